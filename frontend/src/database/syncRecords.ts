import type { SqlConnection } from '../adapters/sqlite/types';
import type { Change, Connection, Timestamp } from '../domain/records';
import { findLastImportTime } from '../domain/weeklyDistance';
import { writeDeviceState } from './deviceState';
import { readUndatedChanges } from './recordQueries';
import { upsertRecords, writeLocalChanges } from './recordWrites';
import { dequeueChanges, findOutdatedIndexes } from './syncQueue';

/** Stores the server's `changes`. Only a queued write with a later `updatedAt` is kept instead. */
export async function storeRemoteChanges(
  connection: SqlConnection,
  changes: Change[],
): Promise<void> {
  const remoteHealth = findHealthConnection(changes);
  const localHealth = remoteHealth && (await readHealthConnection(connection));
  const outdatedIndexes = await findOutdatedIndexes(connection, changes);
  const currentChanges = changes.filter((_, index) => !outdatedIndexes.has(index));
  await upsertRecords(connection, currentChanges);
  await dequeueChanges(connection, currentChanges);
  if (remoteHealth && localHealth) {
    const winner = findHealthConnection(currentChanges) ?? localHealth;
    await keepImportTime(connection, winner, findLastImportTime([localHealth, remoteHealth]));
  }
}

function findHealthConnection(changes: Change[]): Connection | undefined {
  return changes
    .flatMap((change) => (change.type === 'connection' ? [change.record] : []))
    .find(({ kind }) => kind === 'health');
}

async function readHealthConnection(connection: SqlConnection): Promise<Connection | undefined> {
  return findHealthConnection(await readUndatedChanges(connection));
}

/** The imported weekly distance ends at `lastSyncAt`, so it survives whichever write wins. */
async function keepImportTime(
  connection: SqlConnection,
  winner: Connection,
  lastSyncAt: Timestamp | null,
): Promise<void> {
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
