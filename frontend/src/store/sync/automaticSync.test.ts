import { http } from 'msw';

import { createRun, createRunEntry } from '../../../test/factories';
import { TEST_API_URL } from '../../../test/network';
import {
  createSignedInDevice,
  createSignedOutDevice,
  getRunDurations,
  getSnapshot,
  startSession,
} from '../../../test/server/device';
import { createErrorResponse } from '../../../test/server/handlers';
import { INITIAL_BACKOFF_MS } from '../../sync/backoff';
import { selectIsSessionExpired } from '../account/selectors';
import { signOut } from '../account/thunks';
import { purchasePlan } from '../billing/thunks';
import { addRun } from '../runs/thunks';
import { startAutomaticSync } from './automaticSync';
import { selectSyncProblem } from './selectors';

/** Lets requests finish while no timer becomes due. */
const flushRequests = () => jest.advanceTimersByTimeAsync(0);

async function startSyncingDevice() {
  const device = await createSignedInDevice();
  const stopSync = device.store.dispatch(startAutomaticSync());
  await flushRequests();
  device.server.requestedRoutes.length = 0;
  return { ...device, stopSync, sockets: device.adapters.network.sockets };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('an edit is pushed with no delay', async () => {
  const { store, server, accountId } = await startSyncingDevice();
  await store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  await flushRequests();
  expect(server.listRecords(accountId, 'run')).toHaveLength(2);
});

test("a purchase's receipt is submitted with no delay", async () => {
  const { store, server, accountId } = await startSyncingDevice();
  await store.dispatch(purchasePlan('yearly'));
  await flushRequests();
  expect(server.listRecords(accountId, 'entitlement')).toMatchObject([{ pro: true }]);
});

test('signing in pushes the local data and opens the first socket', async () => {
  const { adapters, store, server } = await createSignedOutDevice();
  store.dispatch(startAutomaticSync());

  const accountId = await startSession(store);
  await flushRequests();

  expect(server.listRecords(accountId, 'run')).toHaveLength(1);
  expect(adapters.network.sockets).toHaveLength(1);
});

test('the queue waits while offline, and is pushed on reconnecting', async () => {
  const device = await startSyncingDevice();
  device.adapters.network.setOnline(false);
  await device.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  expect(jest.getTimerCount()).toBe(0);

  device.adapters.network.setOnline(true);
  await flushRequests();

  expect(getSnapshot(device).unsyncedCount).toBe(0);
});

test.each([
  [429, 'rate_limited'],
  [503, 'service_unavailable'],
] as const)('status %i keeps the queue, and the sync is retried', async (status, code) => {
  const device = await startSyncingDevice();
  device.server.failOnce('POST /sync', status, code);
  await device.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  await flushRequests();
  expect(selectSyncProblem(device.store.getState())).toBe('unreachable');
  expect(getSnapshot(device).unsyncedCount).toBe(1);

  await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);

  expect(selectSyncProblem(device.store.getState())).toBeNull();
  expect(getSnapshot(device).unsyncedCount).toBe(0);
});

test('each retry waits twice as long', async () => {
  const { store, server } = await startSyncingDevice();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const requestTimes: number[] = [];
  const startTime = Date.now();
  server.use(
    http.get(`${TEST_API_URL}/sync`, () => {
      requestTimes.push(Date.now() - startTime);
      return createErrorResponse(503, 'service_unavailable');
    }),
  );

  await store.dispatch(addRun(createRunEntry()));
  await jest.advanceTimersByTimeAsync(7000);

  expect(requestTimes).toEqual([0, 750, 2250, 5250]);
});

test('stopping leaves no timer, socket or listener', async () => {
  const { store, server, sockets, stopSync } = await startSyncingDevice();
  server.failOnce('GET /sync', 503, 'service_unavailable');
  await store.dispatch(addRun(createRunEntry()));
  await flushRequests();

  stopSync();
  await store.dispatch(addRun(createRunEntry()));
  await flushRequests();

  expect(jest.getTimerCount()).toBe(0);
  expect(sockets[0]!.readyState).toBe(3);
  expect(server.requestedRoutes).toEqual(['GET /sync']);
});

describe('the socket', () => {
  test('sends the token as its first message, and not in its URL', async () => {
    const { server, sockets } = await startSyncingDevice();
    const [sessionToken] = server.state.accountIdsByToken.keys();

    sockets[0]!.emitOpen();

    expect(sockets[0]!.url).toBe('ws://api.test/ws');
    expect(sockets[0]!.sentMessages).toEqual([JSON.stringify({ sessionToken })]);
  });

  test.each(['ready', 'changed'])('starts a pull on "%s"', async (type) => {
    const device = await startSyncingDevice();
    const record = createRun({ durationS: 2900 });
    device.server.writeRecords(device.accountId, [{ type: 'run', record }]);

    device.sockets[0]!.emitMessage(JSON.stringify({ type }));
    await flushRequests();

    expect(getRunDurations(device)).toEqual([2900, 3000]);
  });

  test('reconnects after a backoff', async () => {
    const { sockets } = await startSyncingDevice();
    sockets[0]!.emitClose();
    expect(sockets).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);

    expect(sockets).toHaveLength(2);
  });

  test('expires the session and stays closed when the server revoked it', async () => {
    const { store, server, sockets } = await startSyncingDevice();
    server.revokeSessions();

    sockets[0]!.emitClose(4401);
    await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);

    expect(selectIsSessionExpired(store.getState())).toBe(true);
    expect(sockets).toHaveLength(1);
  });

  test('closes at sign-out', async () => {
    const { store, sockets } = await startSyncingDevice();
    await store.dispatch(signOut());
    expect(sockets.filter(({ readyState }) => readyState !== 3)).toEqual([]);
  });
});
