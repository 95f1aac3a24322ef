import { DEFAULT_TEST_TIME } from '../../test/adapters';
import { createRun, createRunEntry } from '../../test/factories';
import {
  createSecondDevice,
  createSignedInDevice,
  getRunDurations,
  getSnapshot,
  readStoredChanges,
  syncInOrder,
} from '../../test/server/device';
import type { Change, Run } from '../domain/records';
import { selectIsPro } from '../store/billing/selectors';
import { purchasePlan } from '../store/billing/thunks';
import { refreshInBackground } from '../store/lifecycle';
import { addRun, editManualRun } from '../store/runs/thunks';
import { syncNow } from '../store/sync/thunks';

function createRunChanges(count: number, values: Partial<Run> = {}): Change[] {
  return Array.from({ length: count }, (_, index) => ({
    type: 'run',
    record: createRun({ id: `run-${index}`, durationS: 2800 + index, ...values }),
  }));
}

test("a page that ends in the middle of one push's records loses none of them", async () => {
  const first = await createSignedInDevice();
  const second = await createSecondDevice(first.server);
  await first.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  await first.store.dispatch(addRun(createRunEntry({ durationS: 2800 })));
  await syncInOrder(first);
  first.server.state.pageSize = 3;

  await syncInOrder(second);

  expect(await readStoredChanges(second)).toEqual(await readStoredChanges(first));
});

test('an interrupted pull resumes after its last stored page', async () => {
  const device = await createSignedInDevice();
  const { server, accountId } = device;
  server.writeRecords(accountId, createRunChanges(3));
  server.state.pageSize = 2;
  server.runBeforeResponse('GET /sync', async () => server.dropResponseOnce('GET /sync'));
  await syncInOrder(device);
  expect(getRunDurations(device)).toEqual([2800, 2801, 3000]);
  server.requestedRoutes.length = 0;

  await syncInOrder(device);

  expect(getRunDurations(device)).toEqual([2800, 2801, 2802, 3000]);
  expect(server.requestedRoutes).toEqual(['GET /sync']);
});

test('a page is not stored without its cursor', async () => {
  const device = await createSignedInDevice();
  const storedChanges = await readStoredChanges(device);
  device.server.writeRecords(device.accountId, createRunChanges(1));
  const { runAsync } = device.adapters.database;
  jest
    .spyOn(device.adapters.database, 'runAsync')
    .mockImplementation((source, params) =>
      source.includes('device_state')
        ? Promise.reject(new Error('Disk full'))
        : runAsync(source, params),
    );

  await syncInOrder(device);

  expect(await readStoredChanges(device)).toEqual(storedChanges);
  expect(device.adapters.crashReporter.reportedErrors).toEqual([new Error('Disk full')]);
});

test('a pull does not overwrite a newer edit made while it was under way', async () => {
  const device = await createSignedInDevice();
  const { adapters, store, server, accountId, runId } = device;
  const updatedAt = '2027-03-03T09:00:00.000Z';
  server.writeRecords(accountId, createRunChanges(1, { id: runId, updatedAt }));
  adapters.clock.advanceDays(1);
  server.runBeforeResponse('GET /sync', () =>
    store.dispatch(editManualRun(runId, createRunEntry({ durationS: 2700 }))),
  );

  await syncInOrder(device);

  expect(getRunDurations(device)).toEqual([2700]);
});

test('a pull writes no Forecast, although it changes the baseline', async () => {
  const device = await createSignedInDevice();
  const { forecasts } = getSnapshot(device);
  device.server.writeRecords(device.accountId, createRunChanges(1));

  await syncInOrder(device);

  expect(getRunDurations(device)).toEqual([2800, 3000]);
  expect(getSnapshot(device).forecasts).toEqual(forecasts);
});

test('a pull with no changes opens no transaction', async () => {
  const device = await createSignedInDevice();
  const transactionSpy = jest.spyOn(device.adapters.database, 'withTransactionAsync');
  await syncInOrder(device);
  expect(transactionSpy).not.toHaveBeenCalled();
});

test('the statement count of a page does not grow with its size', async () => {
  async function countStatements(runCount: number) {
    const device = await createSignedInDevice();
    const changes = createRunChanges(runCount, { localDate: '2025-01-01' });
    device.server.writeRecords(device.accountId, changes);
    const spies = (['runAsync', 'getAllAsync', 'execAsync'] as const).map((methodName) =>
      jest.spyOn(device.adapters.database, methodName),
    );
    await syncInOrder(device);
    return spies.map((spy) => spy.mock.calls.length);
  }
  expect(await countStatements(1000)).toEqual(await countStatements(1));
});

test('calls made during a sync share one later sync', async () => {
  const { store, server } = await createSignedInDevice();
  server.requestedRoutes.length = 0;
  let laterSyncs: Promise<void>[] = [];
  server.runBeforeResponse('GET /sync', async () => {
    laterSyncs = [store.dispatch(syncNow()), store.dispatch(syncNow())];
  });

  await store.dispatch(syncNow());
  await Promise.all(laterSyncs);

  expect(server.requestedRoutes).toEqual(['GET /sync', 'GET /sync']);
});

test('the background task syncs', async () => {
  const device = await createSignedInDevice();
  device.server.writeRecords(device.accountId, createRunChanges(1));
  await device.store.dispatch(refreshInBackground());
  expect(getRunDurations(device)).toEqual([2800, 3000]);
});

describe('after the server is restored from an old backup', () => {
  async function restoreEmptyBackup(serverChanges: Change[] = []) {
    const device = await createSignedInDevice();
    device.server.writeRecords(device.accountId, serverChanges);
    await device.store.dispatch(purchasePlan('yearly'));
    await syncInOrder(device);
    Object.assign(device.server.getAccount(device.accountId), { revision: 0, records: new Map() });
    device.server.state.issuedCursorsBySession.clear();
    return device;
  }

  test('the phone pushes everything again, even if its queue would pass the old cursor', async () => {
    const device = await restoreEmptyBackup();
    for (const durationS of [2700, 2800, 2900]) {
      await device.store.dispatch(addRun(createRunEntry({ durationS })));
    }
    await syncInOrder(device);

    const second = await createSecondDevice(device.server);

    expect(getRunDurations(second)).toEqual([2700, 2800, 2900, 3000]);
    expect(selectIsPro(second.store.getState())).toBe(true);
  });

  test("the server's own runs stay on the phone and are not pushed", async () => {
    const device = await restoreEmptyBackup([
      ...createRunChanges(1, { id: 'activity:1', source: 'activity', externalId: '1' }),
      {
        type: 'connection',
        record: {
          kind: 'activity',
          status: 'connected',
          lastSyncAt: null,
          updatedAt: DEFAULT_TEST_TIME,
        },
      },
    ]);

    await syncInOrder(device);

    expect(getRunDurations(device)).toEqual([2800, 3000]);
    expect(getSnapshot(device).connections).toEqual([]);
    expect(device.server.listRecords(device.accountId, 'run')).toHaveLength(1);
  });
});
