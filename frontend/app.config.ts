import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import type { AppSettings } from './appSettings';

const BACKGROUND_COLOR = '#0f172a';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. Copy frontend/.env.example to frontend/.env.`);
  return value;
}

const appId = requireSetting('APP_ID', process.env.APP_ID);
const privacyPolicyUrl = requireSetting('PRIVACY_POLICY_URL', process.env.PRIVACY_POLICY_URL);

const settings: AppSettings = {
  apiUrl: requireSetting('API_URL', process.env.API_URL).replace(/\/$/, ''),
  appleClientId: requireSetting('APPLE_CLIENT_ID', process.env.APPLE_CLIENT_ID),
  googleIosClientId: requireSetting('GOOGLE_IOS_CLIENT_ID', process.env.GOOGLE_IOS_CLIENT_ID),
  googleAndroidClientId: requireSetting(
    'GOOGLE_ANDROID_CLIENT_ID',
    process.env.GOOGLE_ANDROID_CLIENT_ID,
  ),
  bugsnagApiKey: process.env.BUGSNAG_API_KEY ?? '',
};

/** Notifee ships its Android core in its npm package. Gradle resolves this from android/app. */
const notifeeMavenRepository = path.relative(
  path.join(__dirname, 'android/app'),
  path.join(require.resolve('@notifee/react-native/package.json'), '../android/libs'),
);

const config: ExpoConfig = {
  name: 'Twelve Out',
  slug: 'twelve-out',
  version: '1.0.0',
  // Google redirects to the application ID's scheme.
  scheme: ['twelveout', appId],
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // The database holds health data.
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-build-properties',
      // Health Connect needs API level 26.
      { android: { minSdkVersion: 26, extraMavenRepos: [notifeeMavenRepository] } },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Twelve Out reads the distance and time of your runs to forecast your race times.',
        // App Store Connect requires this text even of an app that only reads.
        NSHealthUpdateUsageDescription: 'Twelve Out never writes to Health.',
        background: false,
      },
    ],
    ['./plugins/withHealthRationale.ts', { privacyPolicyUrl }],
    ['./plugins/withNotificationIcon.ts', { image: './assets/notification-icon.png' }],
  ],
  extra: { settings },
};

export default config;
