import { createSqliteConnection } from '../../test/sqlite';
import { createDatabase, runInTransaction } from './database';
import { readDeviceState, writeDeviceState } from './deviceState';
import { migrateDatabase } from './migrations';

test('overlapping transactions run one after the other', async () => {
  const database = createDatabase(async () => createSqliteConnection());
  const incrementCursor = () =>
    database.runExclusive((connection) =>
      runInTransaction(connection, async () => {
        const { syncCursor } = await readDeviceState(connection);
        await writeDeviceState(connection, { syncCursor: syncCursor + 1 });
      }),
    );
  await Promise.all([incrementCursor(), incrementCursor(), incrementCursor()]);
  expect((await database.runExclusive(readDeviceState)).syncCursor).toBe(3);
});

test('migrating again keeps the stored data', async () => {
  const connection = createSqliteConnection();
  await migrateDatabase(connection);
  await writeDeviceState(connection, { syncCursor: 7 });
  await migrateDatabase(connection);
  expect((await readDeviceState(connection)).syncCursor).toBe(7);
});

test('a database from a newer release is refused', async () => {
  const connection = createSqliteConnection();
  await connection.execAsync('PRAGMA user_version = 999');
  await expect(migrateDatabase(connection)).rejects.toThrow('Database version 999 is newer');
});
