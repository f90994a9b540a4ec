import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { version } from './package.json';
import { App } from './src/App';
import { bundledContent, loadCityTable } from './src/bundledData';
import { createHeadingService } from './src/device/heading/headingService';
import { createLocationService } from './src/device/location/locationService';
import { NativeMapView } from './src/device/map/NativeMapView';
import { createNotificationService } from './src/device/notifications/notificationService';
import { openDatabase } from './src/device/storage/sqliteConnection';
import { createForegroundStatus, createOnlineStatus } from './src/device/system/deviceStatus';
import { hapticService } from './src/device/system/hapticService';
import { createLinkService } from './src/device/system/linkService';
import { createLayoutDirectionService, localeService } from './src/device/system/localeServices';
import type { Services } from './src/presentation/services';

void SplashScreen.preventAutoHideAsync();

const services: Services = {
  // app.config.ts fails a release build without it. A development build then works offline.
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  appVersion: version,
  bundledContent,
  clock: { getNow: () => new Date() },
  haptics: hapticService,
  heading: createHeadingService(),
  hideSplashScreen: SplashScreen.hide,
  isForeground: createForegroundStatus(),
  isOnline: createOnlineStatus(),
  keyValueStorage: AsyncStorage,
  layoutDirection: createLayoutDirectionService(),
  links: createLinkService(),
  loadCityTable,
  locale: localeService,
  location: createLocationService(),
  MapView: NativeMapView,
  notifications: createNotificationService(),
  openDatabase,
};

registerRootComponent(() => createElement(App, { services }));
