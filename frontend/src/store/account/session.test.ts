import { createTestAdapters } from '../../../test/adapters';
import { startStore } from '../../../test/factories';
import {
  createSignedInDevice,
  createSignedOutDevice,
  getRunDurations,
  signIn,
  startSession,
  syncInOrder,
} from '../../../test/server/device';
import { selectStartupStatus, selectUser } from '../data/selectors';
import { syncNow } from '../sync/thunks';
import { selectAccount, selectIsSessionExpired } from './selectors';

test('a restart restores the session with no request', async () => {
  const { adapters, server, accountId } = await createSignedInDevice();
  server.requestedRoutes.length = 0;

  const store = await startStore(adapters);

  expect(selectAccount(store.getState())?.id).toBe(accountId);
  expect(server.requestedRoutes).toEqual([]);
});

test('a sync without an account sends nothing', async () => {
  const device = await createSignedOutDevice();
  await syncInOrder(device);
  expect(device.server.requestedRoutes).toEqual([]);
});

test('a session that outlived a reinstall is deleted', async () => {
  const { sessionStorage } = (await createSignedInDevice()).adapters;

  const store = await startStore(createTestAdapters({ sessionStorage }));

  expect(selectAccount(store.getState())).toBeNull();
  expect(selectIsSessionExpired(store.getState())).toBe(false);
  expect(await sessionStorage.readSession()).toBeNull();
});

test('a crash between writing the session and the owner leaves the data signed out', async () => {
  const { adapters, store } = await createSignedOutDevice();
  jest.spyOn(adapters.database, 'withTransactionAsync').mockRejectedValueOnce(new Error('Crash'));
  await expect(signIn(store)).rejects.toThrow('failed');

  const restarted = { adapters, store: await startStore(adapters) };

  expect(selectAccount(restarted.store.getState())).toBeNull();
  expect(getRunDurations(restarted)).toEqual([3000]);
});

test('owned data with no session, as after a phone backup is restored, is expired', async () => {
  const { adapters } = await createSignedInDevice();
  await adapters.sessionStorage.deleteSession();

  const store = await startStore(adapters);

  expect(selectIsSessionExpired(store.getState())).toBe(true);
  expect(selectUser(store.getState())).not.toBeNull();
});

test('the app starts when the secure storage is unreadable, and keeps the session', async () => {
  const { adapters } = await createSignedInDevice();
  jest.spyOn(adapters.sessionStorage, 'readSession').mockRejectedValueOnce(new Error('Locked'));

  const store = await startStore(adapters);

  expect(selectStartupStatus(store.getState())).toBe('ready');
  expect(await adapters.sessionStorage.readSession()).not.toBeNull();
});

test('a month-old token is renewed once, and the new one is stored', async () => {
  const device = await createSignedInDevice();
  const { adapters, server } = device;
  const [firstToken] = server.state.accountIdsByToken.keys();
  adapters.clock.advanceDays(31);
  server.state.now = adapters.getCurrentTime().toISOString();
  await syncInOrder(device, device);
  server.state.accountIdsByToken.delete(firstToken!);

  const store = await startStore(adapters);
  await store.dispatch(syncNow());

  expect(selectAccount(store.getState())).not.toBeNull();
  expect(server.requestedRoutes.filter((route) => route === 'POST /auth/renew')).toHaveLength(1);
});

test('a 401 for a replaced session does not expire the new one', async () => {
  const device = await createSignedInDevice();
  const { store, server } = device;
  server.revokeSessions();
  server.runBeforeResponse('GET /sync', () => startSession(store));

  await syncInOrder(device);

  expect(selectIsSessionExpired(store.getState())).toBe(false);
});
