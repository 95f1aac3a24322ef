import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { AppSettings } from './appSettings';
import { registerBackgroundRefresh } from './src/adapters/backgroundTask/registerBackgroundRefresh';
import { unavailableBilling } from './src/adapters/billing/unavailableBilling';
import { systemBrowser } from './src/adapters/browser/systemBrowser';
import { createBugsnagReporter } from './src/adapters/crashReporter/createBugsnagReporter';
import { NativeDatePicker } from './src/adapters/datePicker/NativeDatePicker';
import { healthStore } from './src/adapters/health/healthStore';
import { createOAuthIdentity } from './src/adapters/identity/createOAuthIdentity';
import { createNetwork } from './src/adapters/network/createNetwork';
import { createNotifeeNotifier } from './src/adapters/notifier/createNotifeeNotifier';
import { secureSessionStorage } from './src/adapters/sessionStorage/secureSessionStorage';
import { shareSheet } from './src/adapters/sharing/shareSheet';
import { openDatabase } from './src/adapters/sqlite/openDatabase';
import { App } from './src/App';
import { createAppStore } from './src/store/createAppStore';
import { refreshInBackground } from './src/store/lifecycle';

const settings: AppSettings = Constants.expoConfig?.extra?.settings;
const googleClientId =
  Platform.OS === 'ios' ? settings.googleIosClientId : settings.googleAndroidClientId;

// Configuring NetInfo drops its subscribers, so this comes before Bugsnag subscribes.
const network = createNetwork(settings.apiUrl);
const crashReporter = createBugsnagReporter(settings.bugsnagApiKey);

const store = createAppStore({
  billing: unavailableBilling,
  browser: systemBrowser,
  crashReporter,
  health: healthStore,
  identity: createOAuthIdentity({ ...settings, googleClientId }, systemBrowser),
  network,
  notifier: createNotifeeNotifier(),
  sessionStorage: secureSessionStorage,
  sharing: shareSheet,
  createId: randomUUID,
  getCurrentTime: () => new Date(),
  openDatabase,
});

registerBackgroundRefresh(() => store.dispatch(refreshInBackground()), crashReporter);
registerRootComponent(() => createElement(App, { store, DatePicker: NativeDatePicker }));
