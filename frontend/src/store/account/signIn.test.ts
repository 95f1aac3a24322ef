import { TEST_ACCOUNTS } from '../../../dev/fakes/identity';
import {
  createOnboardedRunner,
  createRun,
  createRunEntry,
  startStore,
} from '../../../test/factories';
import {
  createConnectedAdapters,
  createSecondDevice,
  createSignedInDevice,
  createSignedOutDevice,
  getRunDurations,
  getSnapshot,
  readStoredChanges,
  requestSession,
  signIn,
  syncInOrder,
} from '../../../test/server/device';
import { selectRuns } from '../data/selectors';
import { setBaseline } from '../forecast/thunks';
import { connectHealth } from '../health/thunks';
import { addRun } from '../runs/thunks';
import { selectAccount, selectIsSessionExpired } from './selectors';
import { completeSignIn } from './signIn';

test.each(['apple', 'google'] as const)('local data joins a new %s account', async (provider) => {
  const { store, server } = await createSignedOutDevice();

  const accountId = await signIn(store, provider);

  expect(selectAccount(store.getState())).toMatchObject({ id: accountId, provider });
  expect(server.listRecords(accountId, 'user')).toMatchObject([{ weeklyKm: 30 }]);
  expect(server.listRecords(accountId, 'run')).toHaveLength(1);
  expect(server.listRecords(accountId, 'forecast')).toHaveLength(1);
});

test('a new device gets all pages of the account in one update', async () => {
  const first = await createSignedInDevice();
  first.server.state.pageSize = 1;
  const adapters = createConnectedAdapters(first.server);
  const second = { adapters, store: await startStore(adapters) };
  const transactionSpy = jest.spyOn(adapters.database, 'withTransactionAsync');

  await signIn(second.store);

  expect(await readStoredChanges(second)).toEqual(await readStoredChanges(first));
  expect(transactionSpy).toHaveBeenCalledTimes(1);
});

describe('joining an existing account with newer local data', () => {
  async function createNewerDevice(first: Awaited<ReturnType<typeof createSignedInDevice>>) {
    await syncInOrder(first);
    const adapters = createConnectedAdapters(first.server);
    adapters.clock.advanceDays(1);
    const run = createRunEntry({ durationS: 2900 });
    const device = await createOnboardedRunner({ goalDistance: 'marathon', run }, adapters);
    await device.store.dispatch(setBaseline(selectRuns(device.store.getState())[0]!.id));
    return device;
  }

  test("keeps the account's User and Baseline, and the runs of both", async () => {
    const first = await createSignedInDevice();
    await first.store.dispatch(setBaseline(first.runId));
    const second = await createNewerDevice(first);

    await signIn(second.store);
    await syncInOrder(first);

    for (const device of [first, second]) {
      expect(getSnapshot(device).user?.goalDistance).toBe('10k');
      expect(getSnapshot(device).baseline?.runId).toBe(first.runId);
      expect(getRunDurations(device)).toEqual([2900, 3000]);
    }
  });

  test("keeps the account's automatic baseline", async () => {
    const second = await createNewerDevice(await createSignedInDevice());
    await signIn(second.store);
    expect(getSnapshot(second)).toMatchObject({ baseline: null, unsyncedCount: 0 });
  });

  test("keeps the account's last import time when Health is denied on the new device", async () => {
    const first = await createSignedInDevice();
    const startedAt = '2027-03-01T07:00:00.000Z';
    first.adapters.health.addWorkout({ startedAt, distanceM: 8000, durationS: 2700 });
    await first.store.dispatch(connectHealth());
    const second = await createNewerDevice(first);
    second.adapters.health.setMode('denied');
    await second.store.dispatch(connectHealth());

    await signIn(second.store);

    const { lastSyncAt } = getSnapshot(first).connections[0]!;
    expect(getSnapshot(second).connections).toMatchObject([{ status: 'denied', lastSyncAt }]);
  });
});

test('a failed download changes nothing, and can be repeated', async () => {
  const device = await createSignedOutDevice();
  const { response } = await requestSession(device.store);
  device.server.failOnce('GET /sync', 503, 'service_unavailable');

  expect(await device.store.dispatch(completeSignIn(response))).toBe('unreachable');
  expect(getSnapshot(device).device.ownerUserId).toBeNull();
  expect(await device.adapters.sessionStorage.readSession()).toBeNull();

  expect(await device.store.dispatch(completeSignIn(response))).toBe('signedIn');
});

test('a sign-in cancelled during its download leaves the phone signed out', async () => {
  const device = await createSignedOutDevice();
  const { response } = await requestSession(device.store);
  const controller = new AbortController();
  device.server.runBeforeResponse('GET /sync', async () => controller.abort());

  await device.store.dispatch(completeSignIn(response, controller.signal));

  expect(selectAccount(device.store.getState())).toBeNull();
});

describe('after a 401 with a full queue', () => {
  async function expireSession() {
    const device = await createSignedInDevice();
    await device.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
    device.server.revokeSessions();
    await syncInOrder(device);
    return device;
  }

  test('the session is expired, and the queue is kept', async () => {
    const device = await expireSession();
    expect(selectIsSessionExpired(device.store.getState())).toBe(true);
    expect(getSnapshot(device).unsyncedCount).toBe(1);
  });

  test('the same account gets the queue, with no warning', async () => {
    const device = await expireSession();
    expect((await requestSession(device.store)).ownerChange).toBeNull();

    await signIn(device.store);

    expect(getRunDurations(await createSecondDevice(device.server))).toEqual([2900, 3000]);
  });

  test('another account needs a warning, and the queue is kept until then', async () => {
    const device = await expireSession();
    device.adapters.identity.selectAccount(TEST_ACCOUNTS[1]);

    expect((await requestSession(device.store)).ownerChange).toBe('clearsData');
    expect(getSnapshot(device).unsyncedCount).toBe(1);
  });

  test('another account gets nothing of the first', async () => {
    const device = await expireSession();
    device.adapters.identity.selectAccount(TEST_ACCOUNTS[1]);

    const otherAccountId = await signIn(device.store);

    expect(device.server.getAccount(otherAccountId).records.size).toBe(0);
    expect(await readStoredChanges(device)).toEqual([]);
    expect(getSnapshot(device).device.syncCursor).toBe(0);
  });
});

test('signing in again repairs a restored server whose revision has passed the cursor', async () => {
  const device = await createSignedInDevice();
  const { server, accountId } = device;
  Object.assign(server.getAccount(accountId), { revision: 0, records: new Map() });
  const records = [2700, 2800, 2900].map((durationS) =>
    createRun({ id: `${durationS}`, durationS }),
  );
  server.writeRecords(
    accountId,
    records.map((record) => ({ type: 'run', record })),
  );
  server.revokeSessions();

  await signIn(device.store);

  expect(getRunDurations(device)).toEqual([2700, 2800, 2900, 3000]);
  expect(server.listRecords(accountId, 'run')).toHaveLength(4);
});
