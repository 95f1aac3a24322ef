import type { SqlConnection } from '../adapters/sqlite/types';
import type { Change } from '../domain/records';
import { queryChanges } from './recordQueries';
import { encodeChanges, getRecordKey } from './recordWrites';

export interface Rejection {
  change: Change;
  reason: string;
}

/** The oldest `limit` queued records that the server has not rejected. */
export function readQueuedChanges(connection: SqlConnection, limit: number): Promise<Change[]> {
  return queryChanges(
    connection,
    `SELECT type, body FROM write_queue CROSS JOIN records USING (type, key)
     WHERE rejection_reason IS NULL ORDER BY write_queue.rowid LIMIT ?`,
    [limit],
  );
}

export function readQueuedConnections(connection: SqlConnection): Promise<Change[]> {
  return queryChanges(
    connection,
    `SELECT type, body FROM write_queue CROSS JOIN records USING (type, key)
     WHERE type = 'connection'`,
    [],
  );
}

/** The indexes of those `changes` whose record has a queued write with a later `updatedAt`. */
export async function findOutdatedIndexes(
  connection: SqlConnection,
  changes: Change[],
): Promise<Set<number>> {
  const rows = await connection.getAllAsync<{ change_index: number }>(
    `SELECT change.key AS change_index FROM json_each(?) AS change
     CROSS JOIN write_queue
       ON write_queue.type = change.value ->> 0 AND write_queue.key = change.value ->> 1
     CROSS JOIN records ON records.type = write_queue.type AND records.key = write_queue.key
     WHERE records.updated_at > change.value ->> 3`,
    [encodeChanges(changes)],
  );
  return new Set(rows.map((row) => row.change_index));
}

export async function dequeueChanges(connection: SqlConnection, changes: Change[]): Promise<void> {
  await connection.runAsync(
    `DELETE FROM write_queue
     WHERE (type, key) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(changes.map((change) => [change.type, getRecordKey(change)]))],
  );
}

/** Keeps the records queued, but leaves them out of later pushes. */
export async function markRejected(
  connection: SqlConnection,
  rejections: Rejection[],
): Promise<void> {
  const rows = rejections.map(({ change, reason }) => [change.type, getRecordKey(change), reason]);
  await connection.runAsync(
    `INSERT OR REPLACE INTO write_queue (type, key, rejection_reason)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function clearRejections(connection: SqlConnection): Promise<void> {
  await connection.execAsync('UPDATE write_queue SET rejection_reason = NULL');
}
