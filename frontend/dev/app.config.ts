import type { ExpoConfig } from 'expo/config';

/** The dev entry has no native code of its own: it runs in Expo Go or in a build of the app. */
const config: ExpoConfig = {
  name: 'Twelve Out (dev)',
  slug: 'twelve-out',
  scheme: 'twelveout',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0f172a',
  web: { output: 'single' },
};

export default config;
