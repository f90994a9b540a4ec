// Lets this file and Expo import the TypeScript modules in plugins/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { validateBuildEnvironment } from './plugins/buildEnvironment';

const APPLICATION_ID = 'org.makkahheritage.guide';
const BRAND_COLOR = '#1E7A46';
const LIGHT_BACKGROUND_COLOR = '#FAFAF7';
const DARK_BACKGROUND_COLOR = '#121212';

interface NativeTexts {
  launcherLabel: string;
  locationPermission: string;
}

const ENGLISH_TEXTS: NativeTexts = {
  launcherLabel: 'Makkah Heritage',
  locationPermission:
    'Your location gives the qibla, prayer times and the distance to mosques and sites. It is never sent to us.',
};

const ARABIC_TEXTS: NativeTexts = {
  launcherLabel: 'تراث مكة',
  locationPermission:
    'يُستخدم موقعك لتحديد القبلة ومواقيت الصلاة والمسافة إلى المساجد والمعالم، ولا يُرسَل إلينا.',
};

// Added by Expo's template or by a library for a feature that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Push messages and the install referrer, from the dependencies of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from ShortcutBadger in expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function buildLocale(texts: NativeTexts): Record<'ios' | 'android', Record<string, string>> {
  return {
    ios: {
      CFBundleDisplayName: texts.launcherLabel,
      NSLocationWhenInUseUsageDescription: texts.locationPermission,
    },
    android: { app_name: texts.launcherLabel },
  };
}

export default function createConfig(): ExpoConfig {
  validateBuildEnvironment(process.env);
  return {
    name: ENGLISH_TEXTS.launcherLabel,
    slug: 'makkah-heritage-guide',
    version,
    scheme: 'makkahheritage',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/images/icon.png',
    locales: { en: buildLocale(ENGLISH_TEXTS), ar: buildLocale(ARABIC_TEXTS) },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      // An iPad app that allows multitasking must allow every orientation, and headings assume portrait.
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      './plugins/withoutPushEntitlement.ts',
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: ENGLISH_TEXTS.locationPermission,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-sensors', { motionPermission: false }],
      // Either value of `supportsRTL` resets the app's own layout direction at each iOS launch: leave it unset.
      'expo-localization',
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-light.png',
          imageWidth: 200,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
    ],
  };
}
