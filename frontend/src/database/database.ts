import pLimit from 'p-limit';

import type { SqlConnection } from '../adapters/sqlite/types';
import { migrateDatabase } from './migrations';

export interface Database {
  /**
   * Runs `task` with sole use of the connection, since overlapping expo-sqlite transactions
   * corrupt each other. A task must not wait for another task.
   */
  runExclusive<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates on first use. After a failure, the next task tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const limitConcurrency = pLimit(1);
  let migratedConnection: SqlConnection | undefined;

  async function openAndMigrate(): Promise<SqlConnection> {
    const connection = await openConnection();
    await migrateDatabase(connection);
    return connection;
  }

  return {
    runExclusive: (task) =>
      limitConcurrency(async () => {
        migratedConnection ??= await openAndMigrate();
        return task(migratedConnection);
      }),
  };
}

/** `withTransactionAsync`, but resolving to the result of `task`. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  let result!: Result;
  await connection.withTransactionAsync(async () => {
    result = await task();
  });
  return result;
}

/** Removes everything but the store's purchase, which belongs to the phone and not to an account. */
export async function clearDatabase(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    `DELETE FROM records;
     DELETE FROM write_queue;
     DELETE FROM device_state WHERE key <> 'storeEntitlement';`,
  );
}
