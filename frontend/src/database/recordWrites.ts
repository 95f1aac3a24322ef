import type { SqlConnection } from '../adapters/sqlite/types';
import { type Change, changeSchema } from '../domain/records';

/** The key of a record among those of its type. A type with one record has its name as key. */
export function getRecordKey(change: Change): string {
  switch (change.type) {
    case 'run':
    case 'forecast':
    case 'scenario':
      return change.record.id;
    case 'runOverride':
      return change.record.runId;
    case 'connection':
      return change.record.kind;
    case 'user':
    case 'baseline':
    case 'entitlement':
      return change.type;
  }
}

function getOccurrenceTime(change: Change): string | null {
  if (change.type === 'run') return change.record.localDate;
  if (change.type === 'forecast') return change.record.computedAt;
  return null;
}

/**
 * Encodes `changes` as one parameter for `json_each`, so that a batch of any size is one statement.
 * Each element is `[type, key, occurred_at, updated_at, body]`.
 */
export function encodeChanges(changes: Change[]): string {
  return JSON.stringify(
    changes.map((change) => [
      change.type,
      getRecordKey(change),
      getOccurrenceTime(change),
      change.record.updatedAt,
      JSON.stringify(change.record),
    ]),
  );
}

/** Stores `changes` as they are, without queuing them. */
export async function upsertRecords(connection: SqlConnection, changes: Change[]): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO records (type, key, occurred_at, updated_at, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [encodeChanges(changes)],
  );
}

/** Makes each `updatedAt` later than the stored one, so that a slow clock can still edit. */
async function advanceUpdateTimes(connection: SqlConnection, changes: Change[]): Promise<Change[]> {
  const conflicts = await connection.getAllAsync<{ change_index: number; updated_at: string }>(
    `SELECT change.key AS change_index, records.updated_at FROM json_each(?) AS change
     CROSS JOIN records ON records.type = change.value ->> 0 AND records.key = change.value ->> 1
     WHERE records.updated_at >= change.value ->> 3`,
    [encodeChanges(changes)],
  );
  const storedTimesByIndex = new Map(conflicts.map((row) => [row.change_index, row.updated_at]));
  return changes.map(({ type, record }, index) => {
    const storedTime = storedTimesByIndex.get(index);
    const updatedAt = storedTime
      ? new Date(Date.parse(storedTime) + 1).toISOString()
      : record.updatedAt;
    return changeSchema.parse({ type, record: { ...record, updatedAt } });
  });
}

/** Validates and stores this device's own `changes`, and queues them for the next push. */
export async function writeLocalChanges(
  connection: SqlConnection,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) return;
  await upsertRecords(connection, await advanceUpdateTimes(connection, changes));
  await connection.runAsync(
    `INSERT OR REPLACE INTO write_queue (type, key)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [encodeChanges(changes)],
  );
}
