import { http, HttpResponse } from 'msw';

import { createRunEntry } from '../../test/factories';
import { TEST_API_URL } from '../../test/network';
import {
  createSecondDevice,
  createSignedInDevice,
  getRunDurations,
  getSnapshot,
  requestSession,
  syncInOrder,
} from '../../test/server/device';
import { completeSignIn } from '../store/account/signIn';
import { commitEdit } from '../store/data/transactions';
import { addRun } from '../store/runs/thunks';
import { selectSyncProblem } from '../store/sync/selectors';

test('a phone repairs a restored server after another device has passed its cursor', async () => {
  const first = await createSignedInDevice();
  const second = await createSecondDevice(first.server);
  const restoreBackup = first.server.createBackup();
  await first.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  await syncInOrder(first);
  restoreBackup();
  await second.store.dispatch(addRun(createRunEntry({ durationS: 2800 })));
  await second.store.dispatch(addRun(createRunEntry({ durationS: 2700 })));

  await syncInOrder(second, first, second);

  expect(getRunDurations(first)).toEqual([2700, 2800, 2900, 3000]);
  expect(getRunDurations(second)).toEqual([2700, 2800, 2900, 3000]);
});

test('a write that was applied but not yet pulled survives a restore', async () => {
  const device = await createSignedInDevice();
  const { store, server, accountId } = device;
  const restoreBackup = server.createBackup();
  await store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  server.runBeforeResponse('POST /sync', async () =>
    server.failOnce('GET /sync', 503, 'service_unavailable'),
  );
  await syncInOrder(device);
  restoreBackup();

  await syncInOrder(device);

  expect(server.listRecords(accountId, 'run')).toHaveLength(2);
});

test('a write that is applied but never pulled fails the sync and stays queued', async () => {
  const device = await createSignedInDevice();
  await device.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
  device.server.use(
    http.post(`${TEST_API_URL}/sync`, async ({ request }) => {
      const { changes } = (await request.json()) as { changes: unknown[] };
      return HttpResponse.json({ results: changes.map(() => ({ status: 'applied' })) });
    }),
  );

  await syncInOrder(device);

  expect(selectSyncProblem(device.store.getState())).toBe('failed');
  expect(getSnapshot(device).unsyncedCount).toBe(1);
});

test('a write that another device overwrites during its pull does not fail the sync', async () => {
  const device = await createSignedInDevice();
  const { store, server, accountId } = device;
  const user = getSnapshot(device).user!;
  await store.dispatch(commitEdit(() => ({ changes: [{ type: 'user', record: user }] })));
  server.runBeforeResponse('POST /sync', async () => {
    const cursor = getSnapshot(device).device.syncCursor;
    const record = { ...user, weeklyKm: 50, updatedAt: '2027-03-04T00:00:00.000Z' };
    server.writeRecords(accountId, [{ type: 'user', record }]);
    server.interceptOnce('GET /sync', async () =>
      HttpResponse.json({ changes: [], cursor, hasMore: false }),
    );
  });

  await syncInOrder(device);

  expect(selectSyncProblem(store.getState())).toBeNull();
  expect(getSnapshot(device).user?.weeklyKm).toBe(50);
});

test("a new session stays unused if the previous session's cursor cannot be replaced", async () => {
  const device = await createSignedInDevice();
  device.server.revokeSessions();
  await syncInOrder(device);
  const { response } = await requestSession(device.store);
  jest.spyOn(device.adapters.database, 'runAsync').mockRejectedValueOnce(new Error('Disk full'));

  await device.store.dispatch(completeSignIn(response));

  expect(selectSyncProblem(device.store.getState())).toBe('sessionExpired');
});
