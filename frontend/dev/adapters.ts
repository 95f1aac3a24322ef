// Gives a phone the `localStorage` that the browser already has.
import 'expo-sqlite/localStorage/install';

import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { systemBrowser } from '../src/adapters/browser/systemBrowser';
import { NativeDatePicker } from '../src/adapters/datePicker/NativeDatePicker';
import { createNonce } from '../src/adapters/identity/nonce';
import { createNetwork } from '../src/adapters/network/createNetwork';
import { secureSessionStorage } from '../src/adapters/sessionStorage/secureSessionStorage';
import { shareSheet } from '../src/adapters/sharing/shareSheet';
import { openDatabase } from '../src/adapters/sqlite/openDatabase';
import type { Adapters } from '../src/adapters/types';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { clipboardSharing, createPreviewBrowser } from './browser/standIns';
import { createFakeBilling, type FakeBilling } from './fakes/billing';
import { createFakeClock, type FakeClock } from './fakes/clock';
import { createDevCredentialIssuer } from './fakes/devBackend';
import { createFakeHealthStore, type FakeHealthStore } from './fakes/healthStore';
import { createFakeIdentity, type FakeIdentity } from './fakes/identity';
import { createFakeNotifier, type FakeNotifier } from './fakes/notifier';
import { createFakeSessionStorage } from './fakes/sessionStorage';
import { devOptions } from './options';
import { createSampleWorkouts } from './sampleWorkouts';

export interface DevAdapters extends Adapters {
  billing: FakeBilling;
  clock: FakeClock;
  health: FakeHealthStore;
  identity: FakeIdentity;
  notifier: FakeNotifier;
}

export const isBrowser = Platform.OS === 'web';

export const DevDatePicker = isBrowser ? BrowserDatePicker : NativeDatePicker;

export function createDevAdapters(): DevAdapters {
  const clock = createFakeClock(
    localStorage,
    () => new Date(Date.now() + devOptions.systemTimeOffsetMs),
  );
  const network = createNetwork(devOptions.apiUrl);
  const sampleWorkouts = createSampleWorkouts(clock.getCurrentTime());
  return {
    billing: createFakeBilling(localStorage, clock.getCurrentTime, randomUUID),
    browser: isBrowser ? createPreviewBrowser(network) : systemBrowser,
    clock,
    crashReporter: { reportError: (error) => console.error(error) },
    health: createFakeHealthStore(localStorage, randomUUID, sampleWorkouts),
    identity: createFakeIdentity(localStorage, createDevCredentialIssuer(network, createNonce)),
    network,
    notifier: createFakeNotifier(localStorage),
    sessionStorage: isBrowser ? createFakeSessionStorage(localStorage) : secureSessionStorage,
    sharing: isBrowser ? clipboardSharing : shareSheet,
    createId: randomUUID,
    getCurrentTime: clock.getCurrentTime,
    openDatabase,
  };
}
