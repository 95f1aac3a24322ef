import { createRun } from '../../test/factories';
import { createSqliteConnection } from '../../test/sqlite';
import type { SqlConnection } from '../adapters/sqlite/types';
import type { Run } from '../domain/records';
import { migrateDatabase } from './migrations';
import { countQueuedWrites, readAllRuns } from './recordQueries';
import { writeLocalChanges } from './recordWrites';

let connection: SqlConnection;

beforeEach(async () => {
  connection = createSqliteConnection();
  await migrateDatabase(connection);
});

function writeRun(values: Partial<Run>) {
  return writeLocalChanges(connection, [{ type: 'run', record: createRun(values) }]);
}

test('a record is read back exactly, quotes and all digits included', async () => {
  const run = createRun({ id: `a'b"c\\`, distanceM: 9656.064000000002 });
  await writeRun(run);
  expect(await readAllRuns(connection)).toEqual([run]);
});

test('two edits of one record are one queued write', async () => {
  await writeRun({ durationS: 3000 });
  await writeRun({ durationS: 2900 });
  expect((await countQueuedWrites(connection)).unsyncedCount).toBe(1);
});

test('an edit on a slow clock is still newer than the stored record', async () => {
  await writeRun({ updatedAt: '2027-03-04T00:00:00.000Z' });
  await writeRun({ updatedAt: '2027-03-03T00:00:00.000Z' });
  expect(await readAllRuns(connection)).toMatchObject([{ updatedAt: '2027-03-04T00:00:00.001Z' }]);
});

test('a record that could not be read back is refused', async () => {
  await expect(writeRun({ distanceM: NaN })).rejects.toThrow('distanceM');
});
