import type { SqlConnection } from '../adapters/sqlite/types';
import type { Change, Connection } from '../domain/records';
import { findLastImportTime } from '../domain/weeklyDistance';
import { writeDeviceState } from './deviceState';
import { upsertRecords, writeLocalChanges } from './recordWrites';
import { dequeueChanges, findOutdatedIndexes, readQueuedConnections } from './syncQueue';

/** Stores the server's `changes`. Only a queued write with a later `updatedAt` is kept instead. */
export async function storeRemoteChanges(
  connection: SqlConnection,
  changes: Change[],
): Promise<void> {
  const outdatedIndexes = await findOutdatedIndexes(connection, changes);
  const currentChanges = changes.filter((_, index) => !outdatedIndexes.has(index));
  const remoteHealth = findHealthConnection(currentChanges);
  const queuedHealth =
    remoteHealth && findHealthConnection(await readQueuedConnections(connection));
  await upsertRecords(connection, currentChanges);
  await dequeueChanges(connection, currentChanges);
  if (remoteHealth && queuedHealth) await keepImportTime(connection, remoteHealth, queuedHealth);
}

function findHealthConnection(changes: Change[]): Connection | undefined {
  return changes
    .flatMap((change) => (change.type === 'connection' ? [change.record] : []))
    .find(({ kind }) => kind === 'health');
}

/** The imported weekly distance ends at `lastSyncAt`, so a later one outlasts its unpushed write. */
async function keepImportTime(
  connection: SqlConnection,
  winner: Connection,
  loser: Connection,
): Promise<void> {
  const lastSyncAt = findLastImportTime([winner, loser]);
  if (winner.lastSyncAt === lastSyncAt) return;
  await writeLocalChanges(connection, [{ type: 'connection', record: { ...winner, lastSyncAt } }]);
}

/** Deletes the User and Baseline, which must not replace those of an existing account. */
export async function deleteLocalSettings(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    `DELETE FROM records WHERE type IN ('user', 'baseline');
     DELETE FROM write_queue WHERE type IN ('user', 'baseline');`,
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
