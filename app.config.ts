import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

const NAVY = '#182D49';
const GOLD = '#E9AD14';
const SKY_BLUE = '#7DBCEC';

/** A development build needs these to reach Metro and show its overlay. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  // From Firebase Messaging, a dependency of expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // From expo-application, a dependency of expo-notifications.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From ShortcutBadger, a dependency of expo-notifications.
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

const isDevelopmentBuild = process.env['APP_VARIANT'] === 'development';
const applicationId = isDevelopmentBuild
  ? 'app.sowbook.mobile.dev'
  : 'app.sowbook.mobile';

const config: ExpoConfig = {
  name: isDevelopmentBuild ? 'Sowbook Dev' : 'Sowbook',
  slug: 'sowbook',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: NAVY,
  icon: './assets/icons/app-icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
  },
  plugins: [
    ['./plugins/with-accent-color.ts', { light: NAVY, dark: SKY_BLUE }],
    './plugins/with-camera-storage-permission.ts',
    './plugins/without-push-entitlement.ts',
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: GOLD },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Sowbook uses the camera to add a photo of your seedlings to an observation.',
        photosPermission:
          'Sowbook copies the photo you choose into an observation. It stays on this phone.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 200,
        backgroundColor: NAVY,
      },
    ],
    // The app's text is English, so its layout is never mirrored.
    ['expo-localization', { supportsRTL: false }],
  ],
};

export default config;
