// Lets Expo's config loader import other TypeScript files, such as the plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { PALETTES } from './src/theme/palettes';

const APPLICATION_ID = 'com.daystint.app';

const config: ExpoConfig = {
  name: 'Daystint',
  slug: 'daystint',
  scheme: 'daystint',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.primary,
    },
    // Added by Expo's template and by expo-calendar, which the app uses only on iOS.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/mark-black.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/mark-white.png', backgroundColor: PALETTES.dark.background },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'Daystint uses the microphone when you speak a command to log time.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Daystint shows your events on the timeline so that you can track them. It never changes your calendars.',
        remindersPermission: false,
      },
    ],
    './plugins/withoutPushEntitlement.ts',
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withStorageBackup.ts',
    './plugins/withStorageLimit.ts',
  ],
};

export default config;
