import { createRun, createUser, TODAY } from '../../test/factories';
import { createSqliteConnection } from '../../test/sqlite';
import type { Change, Run } from '../domain/records';
import { migrateDatabase } from './migrations';
import { upsertRecords } from './recordWrites';
import { readSnapshot } from './snapshot';

const RECENT_RUN = createRun({ id: 'recent' });
const OLD_RUN = createRun({ id: 'old', localDate: '2025-05-01' });
const updatedAt = RECENT_RUN.updatedAt;

async function readSnapshotRuns(runs: Run[], otherChanges: Change[] = []) {
  const connection = createSqliteConnection();
  await migrateDatabase(connection);
  await upsertRecords(connection, [
    { type: 'user', record: createUser() },
    ...runs.map((record): Change => ({ type: 'run', record })),
    ...otherChanges,
  ]);
  return (await readSnapshot(connection, TODAY)).runs.map((run) => run.copyIds);
}

test('runs that cannot affect the forecast are not read', async () => {
  expect(await readSnapshotRuns([RECENT_RUN, OLD_RUN])).toEqual([['recent']]);
});

test('the whole history is read when no run is recent', async () => {
  expect(await readSnapshotRuns([OLD_RUN])).toEqual([['old']]);
});

test('an old run that the runner chose is read with its copies', async () => {
  const copy = { ...OLD_RUN, id: 'health:1', source: 'health' } as const;
  const record = { runId: 'health:1', chosenBy: 'user', setAt: updatedAt, updatedAt } as const;
  expect(
    await readSnapshotRuns([RECENT_RUN, OLD_RUN, copy], [{ type: 'baseline', record }]),
  ).toEqual([['recent'], ['old', 'health:1']]);
});

test('the four weeks before an old last import are read', async () => {
  const lastSyncAt = '2025-05-28T00:00:00.000Z';
  const record = { kind: 'health', status: 'revoked', lastSyncAt, updatedAt } as const;
  expect(await readSnapshotRuns([RECENT_RUN, OLD_RUN], [{ type: 'connection', record }])).toEqual([
    ['recent'],
    ['old'],
  ]);
});
