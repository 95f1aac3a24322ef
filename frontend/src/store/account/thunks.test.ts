import { createRun, createRunEntry } from '../../../test/factories';
import {
  createSecondDevice,
  createSignedInDevice,
  createSignedOutDevice,
  getRunDurations,
  getSnapshot,
  readStoredChanges,
  signIn,
  startSession,
  syncInOrder,
} from '../../../test/server/device';
import { EXPORT_URL } from '../../../test/server/handlers';
import { EMPTY_SNAPSHOT } from '../../database/snapshot';
import { connectHealth } from '../health/thunks';
import { addRun } from '../runs/thunks';
import { selectAccount, selectIsSessionExpired } from './selectors';
import {
  deleteAccount,
  EXPORT_POLL_INTERVAL_MS,
  exportData,
  MAX_EXPORT_POLL_COUNT,
  signOut,
} from './thunks';

describe('signOut', () => {
  test('clears the phone and revokes the session', async () => {
    const device = await createSignedInDevice();

    await device.store.dispatch(signOut());

    expect(getSnapshot(device)).toEqual(EMPTY_SNAPSHOT);
    expect(await device.adapters.sessionStorage.readSession()).toBeNull();
    expect(device.server.requestedRoutes).toContain('DELETE /auth/session');
  });

  test('works offline', async () => {
    const device = await createSignedInDevice();
    device.adapters.network.setOnline(false);

    expect(await device.store.dispatch(signOut())).toBe(true);
    expect(await readStoredChanges(device)).toEqual([]);
  });

  test('never passes through the expired state, which would open Sign-in', async () => {
    const { store } = await createSignedInDevice();
    const expiredStates = new Set<boolean>();
    store.subscribe(() => expiredStates.add(selectIsSessionExpired(store.getState())));

    await store.dispatch(signOut());

    expect([...expiredStates]).toEqual([false]);
  });

  test('keeps the session when the database cannot be cleared', async () => {
    const { adapters, store } = await createSignedInDevice();
    jest.spyOn(adapters.database, 'execAsync').mockRejectedValueOnce(new Error('Disk full'));

    expect(await store.dispatch(signOut())).toBe(false);
    expect(selectAccount(store.getState())).not.toBeNull();
  });

  test('during a pull drops its page', async () => {
    const device = await createSignedInDevice();
    device.server.writeRecords(device.accountId, [{ type: 'run', record: createRun() }]);
    device.server.runBeforeResponse('GET /sync', () => device.store.dispatch(signOut()));

    await syncInOrder(device);

    expect(getSnapshot(device)).toEqual(EMPTY_SNAPSHOT);
  });

  test('during a pull, then the same account again, gives the current data', async () => {
    const device = await createSignedInDevice();
    const { store, server, accountId } = device;
    server.writeRecords(accountId, [{ type: 'run', record: createRun({ durationS: 2900 }) }]);
    server.runBeforeResponse('GET /sync', async () => {
      await store.dispatch(signOut());
      server.writeRecords(accountId, [{ type: 'run', record: createRun({ durationS: 2800 }) }]);
      await startSession(store);
    });

    await syncInOrder(device);

    expect(getRunDurations(device)).toEqual([2800, 3000]);
    expect(getSnapshot(device).device.syncCursor).toBe(server.getAccount(accountId).revision);
  });

  test('without an account drops a Health import that is under way', async () => {
    const device = await createSignedOutDevice();
    jest.spyOn(device.adapters.health, 'requestPermission').mockImplementation(async () => {
      await device.store.dispatch(signOut());
      return 'granted';
    });

    await device.store.dispatch(connectHealth());

    expect(getSnapshot(device)).toEqual(EMPTY_SNAPSHOT);
  });
});

describe('deleteAccount', () => {
  test('signing in again starts with an empty app', async () => {
    const device = await createSignedInDevice();

    await device.store.dispatch(deleteAccount());

    expect(await signIn(device.store)).not.toBe(device.accountId);
    expect(await readStoredChanges(device)).toEqual([]);
  });

  test('keeps everything when offline', async () => {
    const device = await createSignedInDevice();
    device.adapters.network.setOnline(false);

    expect(await device.store.dispatch(deleteAccount())).toBe('unreachable');
    expect(getRunDurations(device)).toEqual([3000]);
  });

  test('clears the phone when repeated after a lost response', async () => {
    const device = await createSignedInDevice();
    device.server.dropResponseOnce('DELETE /account');
    await device.store.dispatch(deleteAccount());

    await device.store.dispatch(deleteAccount());

    expect(getSnapshot(device)).toEqual(EMPTY_SNAPSHOT);
  });

  test('a second device that was offline clears itself, queue included', async () => {
    const first = await createSignedInDevice();
    const second = await createSecondDevice(first.server);
    await second.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
    await first.store.dispatch(deleteAccount());

    await syncInOrder(second);

    expect(getSnapshot(second)).toEqual(EMPTY_SNAPSHOT);
    expect(await second.adapters.sessionStorage.readSession()).toBeNull();
  });
});

describe('exportData', () => {
  async function startPendingExport() {
    const device = await createSignedInDevice();
    const controller = new AbortController();
    device.server.state.exportStatus = 'pending';
    jest.useFakeTimers();
    const outcome = device.store.dispatch(exportData(controller.signal));
    await jest.advanceTimersByTimeAsync(EXPORT_POLL_INTERVAL_MS / 2);
    return { ...device, controller, outcome };
  }

  afterEach(() => jest.useRealTimers());

  test('pushes the queue before it requests the export', async () => {
    const { store, server } = await createSignedInDevice();
    await store.dispatch(addRun(createRunEntry()));
    server.requestedRoutes.length = 0;

    await store.dispatch(exportData(new AbortController().signal));

    expect(server.requestedRoutes.filter((route) => route.startsWith('POST'))).toEqual([
      'POST /sync',
      'POST /account/exports',
    ]);
  });

  test('opens the link once the export is ready', async () => {
    const { adapters, server, outcome } = await startPendingExport();
    server.state.exportStatus = 'ready';
    await jest.advanceTimersByTimeAsync(EXPORT_POLL_INTERVAL_MS);

    expect(await outcome).toBe('opened');
    expect(adapters.browser.openedUrls).toEqual([EXPORT_URL]);
  });

  test('stops polling for an export that stays pending', async () => {
    const { outcome } = await startPendingExport();
    await jest.advanceTimersByTimeAsync(EXPORT_POLL_INTERVAL_MS * MAX_EXPORT_POLL_COUNT);
    expect(await outcome).toBe('pending');
  });

  test('opens nothing after it is aborted', async () => {
    const { adapters, server, controller, outcome } = await startPendingExport();
    server.state.exportStatus = 'ready';

    controller.abort();
    await outcome;

    expect(adapters.browser.openedUrls).toEqual([]);
  });

  test('names the rate limit', async () => {
    const { store, server } = await createSignedInDevice();
    server.failOnce('POST /account/exports', 429, 'rate_limited');
    expect(await store.dispatch(exportData(new AbortController().signal))).toBe('rateLimited');
  });
});
