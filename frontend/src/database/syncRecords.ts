import type { SqlConnection } from '../adapters/sqlite/types';
import type { Change } from '../domain/records';
import { writeDeviceState } from './deviceState';
import { upsertRecords } from './recordWrites';
import { dequeueChanges, findOutdatedIndexes } from './syncQueue';

/** Stores the server's `changes`. Only a queued write with a later `updatedAt` is kept instead. */
export async function storeRemoteChanges(
  connection: SqlConnection,
  changes: Change[],
): Promise<void> {
  const outdatedIndexes = await findOutdatedIndexes(connection, changes);
  const currentChanges = changes.filter((_, index) => !outdatedIndexes.has(index));
  await upsertRecords(connection, currentChanges);
  await dequeueChanges(connection, currentChanges);
}

/**
 * Deletes the local records that must not replace an existing account's: User, Baseline, and a
 * Connection with no import time, which would erase the one behind the imported weekly distance.
 */
export async function deleteLocalSettings(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    `DELETE FROM records
     WHERE type IN ('user', 'baseline') OR (type = 'connection' AND body ->> 'lastSyncAt' IS NULL);
     DELETE FROM write_queue WHERE (type, key) NOT IN (SELECT type, key FROM records);`,
  );
}

/**
 * Prepares a full sync with a server that lost data. Records that only the server writes cannot be
 * pushed: its runs stay on the phone, and its Entitlement and Connection are pulled again.
 */
export async function resetSyncState(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    `DELETE FROM records WHERE type = 'entitlement' OR (type = 'connection' AND key = 'activity');
     INSERT OR REPLACE INTO write_queue (type, key)
     SELECT type, key FROM records
     WHERE NOT (type = 'run' AND body ->> 'source' = 'activity') ORDER BY rowid;`,
  );
  await writeDeviceState(connection, { syncCursor: 0, submittedReceipt: null });
}
