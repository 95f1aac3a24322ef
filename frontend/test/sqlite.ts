import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../src/adapters/sqlite/types';

/** better-sqlite3's error class comes from outside Jest's sandbox, where `Error` differs. */
async function runStatement<Result>(statement: () => Result): Promise<Result> {
  try {
    return statement();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

/** Runs the app's SQL in Node. Transactions behave as in expo-sqlite: they must not overlap. */
export function createSqliteConnection(path = ':memory:'): SqlConnection {
  const database = new Database(path);

  async function execAsync(source: string) {
    await runStatement(() => database.exec(source));
  }

  return {
    execAsync,
    runAsync: (source, params) => runStatement(() => database.prepare(source).run(params)),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      runStatement(() =>
        Array.from(database.prepare(source).all(params), (row) => ({ ...(row as Row) })),
      ),
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
