import { secureSessionStorage } from './secureSessionStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

test('keeps a session until it is deleted', async () => {
  await secureSessionStorage.writeSession('token');
  expect(await secureSessionStorage.readSession()).toBe('token');

  await secureSessionStorage.deleteSession();
  expect(await secureSessionStorage.readSession()).toBeNull();
});

test('the session is readable while the phone is locked, and stays on this phone', async () => {
  await secureSessionStorage.writeSession('token');

  expect([...mockKeychain.values()]).toEqual([
    { value: 'token', keychainAccessible: 'afterFirstUnlockThisDeviceOnly' },
  ]);
});
