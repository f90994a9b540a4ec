import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { App } from '../src/App';
import type { Services } from '../src/presentation/services';
import { getBrowserSimulator } from './browser/browserSimulator';
import { browserKeyValueStorage, openBrowserDatabase } from './browser/browserStorage';
import { simulateFontScale } from './browser/fontScale';
import { FakeMapView } from './browser/map/FakeMapView';
import './browser/preview.css';
import { PreviewFrame } from './browser/PreviewFrame';
import { createFakeServices } from './fakes/fakeServices';

/** A narrower window, such as a tablet's, shows the app alone. */
const MIN_PANEL_WINDOW_WIDTH = 900;

const simulator = getBrowserSimulator();
const services: Services = {
  ...createFakeServices(simulator, {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    keyValueStorage: browserKeyValueStorage,
    openDatabase: openBrowserDatabase,
    reloadApp: () => location.reload(),
  }),
  MapView: FakeMapView,
};

const hasPanel = window.innerWidth >= MIN_PANEL_WINDOW_WIDTH;
const isRightToLeft = !hasPanel && services.layoutDirection.isRightToLeft;
// react-native-web reads the direction from a View; modals, which are outside it, inherit the document's.
const directionProps = { dir: isRightToLeft ? 'rtl' : 'ltr', lang: isRightToLeft ? 'ar' : 'en' };
Object.assign(document.documentElement, directionProps);

if (simulator.getState().fontScale !== 1) simulateFontScale(simulator.getState().fontScale);

function Preview(): ReactElement {
  if (hasPanel) return <PreviewFrame simulator={simulator} apiUrl={services.apiUrl} />;
  return (
    <View {...directionProps} style={{ flex: 1 }}>
      <App services={services} />
    </View>
  );
}

registerRootComponent(Preview);
