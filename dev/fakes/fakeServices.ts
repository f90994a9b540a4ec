import { version } from '../../package.json';
import { bundledContent, loadCityTable } from '../../src/bundledData';
import type { DeviceServices } from '../../src/domain/services/deviceServices';
import type { KeyValueStorage, SqlConnection } from '../../src/domain/services/storageServices';
import type { DeviceSimulator } from './deviceSimulator';
import { createFakeLinkService, createFakeNotificationService } from './fakeOutputs';
import { createFakeHeadingService, createFakeLocationService } from './fakeSensors';
import { injectStorageFaults } from './fakeStorage';
import { createBundledContent, TEST_CONTENT } from './testContent';

/** What differs between the browser preview and a test. */
interface FakeHost {
  apiUrl: string;
  keyValueStorage: KeyValueStorage;
  openDatabase(): Promise<SqlConnection>;
  reloadApp(): void;
}

export function createFakeServices(simulator: DeviceSimulator, host: FakeHost): DeviceServices {
  const { getState, updateState, subscribe } = simulator;
  return {
    apiUrl: getState().apiUrl ?? host.apiUrl,
    appVersion: version,
    bundledContent:
      getState().bundledContent === 'test' ? createBundledContent(TEST_CONTENT) : bundledContent,
    clock: { getNow: () => new Date(Date.now() + getState().clockOffsetMs) },
    haptics: { playSuccess: () => updateState({ hapticCount: getState().hapticCount + 1 }) },
    heading: createFakeHeadingService(simulator),
    hideSplashScreen: () => undefined,
    isForeground: { getValue: () => getState().isForeground, subscribe },
    isOnline: { getValue: () => getState().isOnline, subscribe },
    keyValueStorage: host.keyValueStorage,
    layoutDirection: {
      isRightToLeft: getState().isRightToLeft,
      async reloadWithDirection(isRightToLeft) {
        updateState({ isRightToLeft });
        host.reloadApp();
      },
    },
    links: createFakeLinkService(simulator),
    loadCityTable,
    locale: { getLanguageCode: () => getState().languageCode, getTimeZone: () => getState().timeZone },
    location: createFakeLocationService(simulator),
    notifications: createFakeNotificationService(simulator),
    openDatabase: async () => injectStorageFaults(await host.openDatabase(), simulator),
  };
}
