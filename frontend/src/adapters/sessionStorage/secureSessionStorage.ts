import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SessionStorage } from './types';

const SESSION_KEY = 'session';

/** The background task reads the session while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStorage: SessionStorage = {
  readSession: () => getItemAsync(SESSION_KEY, OPTIONS),
  writeSession: (serializedSession) => setItemAsync(SESSION_KEY, serializedSession, OPTIONS),
  deleteSession: () => deleteItemAsync(SESSION_KEY, OPTIONS),
};
