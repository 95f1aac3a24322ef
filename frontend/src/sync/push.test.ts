import { createRun, createRunEntry, startStore } from '../../test/factories';
import {
  createSecondDevice,
  createSignedInDevice,
  getRunDurations,
  getSnapshot,
  readStoredChanges,
  syncInOrder,
} from '../../test/server/device';
import { commitEdit } from '../store/data/transactions';
import { addRun, deleteManualRun, editManualRun } from '../store/runs/thunks';
import { selectSyncProblem } from '../store/sync/selectors';
import { retrySync, syncNow } from '../store/sync/thunks';
import { PUSH_BATCH_SIZE } from './push';

const editDuration = (runId: string, durationS: number) =>
  editManualRun(runId, createRunEntry({ durationS }));

test('a run added offline reaches a second device after reconnecting', async () => {
  const first = await createSignedInDevice();
  const second = await createSecondDevice(first.server);
  first.adapters.network.setOnline(false);
  await first.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  await syncInOrder(first);
  expect(getSnapshot(first).unsyncedCount).toBe(1);

  first.adapters.network.setOnline(true);
  await syncInOrder(first, second);

  expect(getRunDurations(second)).toEqual([2900, 3000]);
  expect(getSnapshot(first).unsyncedCount).toBe(0);
});

test('the queue survives a restart', async () => {
  const { adapters, store, server, accountId } = await createSignedInDevice();
  await store.dispatch(addRun(createRunEntry({ durationS: 2900 })));

  await (await startStore(adapters)).dispatch(syncNow());

  expect(server.listRecords(accountId, 'run')).toHaveLength(2);
});

test('a push whose response is lost stores each record once', async () => {
  const device = await createSignedInDevice();
  const { store, server, accountId } = device;
  await store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  server.dropResponseOnce('POST /sync');
  await syncInOrder(device);
  const { revision } = server.getAccount(accountId);
  expect(getSnapshot(device).unsyncedCount).toBe(1);

  await syncInOrder(device);

  expect(server.getAccount(accountId).revision).toBe(revision);
  expect(getRunDurations(device)).toEqual([2900, 3000]);
  expect(getSnapshot(device).unsyncedCount).toBe(0);
});

test('a push that repeats while the first is still on its way stores each record once', async () => {
  const device = await createSignedInDevice();
  const { store, server, accountId } = device;
  await store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  server.interceptOnce('POST /sync', async (respond) => {
    server.runBeforeResponse('GET /sync', respond);
    throw new Error('Timeout');
  });
  server.requestedRoutes.length = 0;

  await syncInOrder(device, device);

  expect(server.requestedRoutes.filter((route) => route === 'POST /sync')).toHaveLength(2);
  expect(server.listRecords(accountId, 'run')).toHaveLength(2);
  expect(getSnapshot(device).unsyncedCount).toBe(0);
});

test('a record edited during its push is pushed again', async () => {
  const device = await createSignedInDevice();
  const { store, server, accountId, runId } = device;
  await store.dispatch(editDuration(runId, 2900));
  server.runBeforeResponse('POST /sync', () => store.dispatch(editDuration(runId, 2800)));

  await syncInOrder(device);

  expect(getRunDurations(device)).toEqual([2800]);
  expect(server.listRecords(accountId, 'run')).toMatchObject([{ durationS: 2800 }]);
});

describe("when another device's edit reaches the server just before the push", () => {
  async function prepareLosingPush() {
    const device = await createSignedInDevice();
    const { store, server, accountId, runId } = device;
    await store.dispatch(editDuration(runId, 2900));
    const record = createRun({ id: runId, durationS: 2700, updatedAt: '2027-03-03T09:00:00.000Z' });
    server.runBeforeResponse('GET /sync', async () => {
      server.writeRecords(accountId, [{ type: 'run', record }]);
      server.failOnce('GET /sync', 503, 'service_unavailable');
    });
    return device;
  }

  test('the returned record replaces the write that lost', async () => {
    const device = await prepareLosingPush();
    await syncInOrder(device);
    expect(getRunDurations(device)).toEqual([2700]);
    expect(getSnapshot(device).unsyncedCount).toBe(0);
  });

  test('the returned record does not replace an edit made during the push', async () => {
    const device = await prepareLosingPush();
    device.adapters.clock.advanceDays(1);
    device.server.runBeforeResponse('POST /sync', () =>
      device.store.dispatch(editDuration(device.runId, 2600)),
    );
    await syncInOrder(device);
    expect(getRunDurations(device)).toEqual([2600]);
  });
});

describe('two devices edit one record offline', () => {
  async function editOnBothDevices(secondEditTime: string) {
    const first = await createSignedInDevice();
    const second = await createSecondDevice(first.server);
    first.adapters.clock.setTime('2027-03-03T09:00:00.000Z');
    await first.store.dispatch(editDuration(first.runId, 2900));
    second.adapters.clock.setTime(secondEditTime);
    await second.store.dispatch(editDuration(first.runId, 2800));
    await syncInOrder(first, second, first);
    expect(await readStoredChanges(first)).toEqual(await readStoredChanges(second));
    return getRunDurations(first);
  }

  test('the later edit wins when it syncs last', async () => {
    expect(await editOnBothDevices('2027-03-03T10:00:00.000Z')).toEqual([2800]);
  });

  test('the later edit wins when it syncs first', async () => {
    expect(await editOnBothDevices('2027-03-03T08:30:00.000Z')).toEqual([2900]);
  });

  test('the stored edit wins a tie', async () => {
    expect(await editOnBothDevices('2027-03-03T09:00:00.000Z')).toEqual([2900]);
  });
});

test.each([
  ['fast', 1],
  ['slow', -1],
])("both devices can still edit when one's clock is a day %s", async (_, offsetDays) => {
  const first = await createSignedInDevice();
  const second = await createSecondDevice(first.server);
  second.adapters.clock.advanceDays(offsetDays);

  await second.store.dispatch(editDuration(first.runId, 2900));
  await syncInOrder(second, first);
  expect(getRunDurations(first)).toEqual([2900]);

  await first.store.dispatch(deleteManualRun(first.runId));
  await syncInOrder(first, second);
  expect(getRunDurations(second)).toEqual([]);
});

describe('one bad record in a batch', () => {
  async function pushBadRecord() {
    const device = await createSignedInDevice();
    device.server.state.isChangeInvalid = (change) =>
      change.type === 'run' && change.record.durationS === 2900;
    await device.store.dispatch(editDuration(device.runId, 2900));
    await device.store.dispatch(addRun(createRunEntry({ durationS: 2800 })));
    await syncInOrder(device);
    return device;
  }

  test('stays on the phone, is counted, and blocks no other', async () => {
    const device = await pushBadRecord();
    expect(getRunDurations(device)).toEqual([2800, 2900]);
    expect(getSnapshot(device)).toMatchObject({ unsyncedCount: 1, rejectedCount: 1 });
    expect(device.server.listRecords(device.accountId, 'run')).toMatchObject([
      { durationS: 3000 },
      { durationS: 2800 },
    ]);
  });

  test('is not sent again by the next sync', async () => {
    const device = await pushBadRecord();
    device.server.requestedRoutes.length = 0;
    await syncInOrder(device);
    expect(device.server.requestedRoutes).toEqual(['GET /sync']);
  });

  test('is sent again after an edit', async () => {
    const device = await pushBadRecord();
    await device.store.dispatch(editDuration(device.runId, 2950));
    await syncInOrder(device);
    expect(getSnapshot(device).unsyncedCount).toBe(0);
  });

  test('is sent again when the runner retries', async () => {
    const device = await pushBadRecord();
    device.server.state.isChangeInvalid = () => false;
    await device.store.dispatch(retrySync());
    expect(getSnapshot(device).unsyncedCount).toBe(0);
  });
});

test("a batch over the account's record limit stays on the phone as rejected", async () => {
  const device = await createSignedInDevice();
  await device.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  device.server.failOnce('POST /sync', 422, 'record_limit_exceeded');

  await syncInOrder(device);

  expect(selectSyncProblem(device.store.getState())).toBe('rejected');
  expect(getRunDurations(device)).toEqual([2900, 3000]);
});

test('a long queue is pushed in batches', async () => {
  const { store, server, accountId } = await createSignedInDevice();
  const changes = Array.from({ length: PUSH_BATCH_SIZE + 1 }, (_, index) => ({
    type: 'run' as const,
    record: createRun({ id: `run-${index}`, localDate: '2025-01-01' }),
  }));
  await store.dispatch(commitEdit(() => ({ changes })));
  server.requestedRoutes.length = 0;

  await store.dispatch(syncNow());

  expect(server.requestedRoutes.filter((route) => route === 'POST /sync')).toHaveLength(2);
  expect(server.listRecords(accountId, 'run')).toHaveLength(PUSH_BATCH_SIZE + 2);
});
