import type { SqlConnection } from '../adapters/sqlite/types';

/** Migration n is at index n - 1. A released entry never changes: append a new one. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     type TEXT NOT NULL,
     key TEXT NOT NULL,
     -- Run.localDate or Forecast.computedAt, for date-bounded queries.
     occurred_at TEXT,
     updated_at TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (type, key)
   );
   CREATE INDEX records_by_occurred_at ON records (type, occurred_at);

   CREATE TABLE write_queue (
     type TEXT NOT NULL,
     key TEXT NOT NULL,
     -- Set when the server refused the record, and cleared by its next edit.
     rejection_reason TEXT,
     PRIMARY KEY (type, key)
   );

   CREATE TABLE device_state (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );`,
  // Covers countQueuedWrites: without an account, the queue holds every record.
  `CREATE INDEX write_queue_edits ON write_queue (type, rejection_reason)
   WHERE type <> 'forecast';`,
];

/** Applies each missing migration in a transaction of its own. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, source] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${source}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
