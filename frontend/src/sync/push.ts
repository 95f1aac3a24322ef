import type { SqlConnection } from '../adapters/sqlite/types';
import type { Api } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { postChanges, type PushResult } from '../api/sync';
import { upsertRecords } from '../database/recordWrites';
import {
  dequeueChanges,
  findOutdatedIndexes,
  markRejected,
  readQueuedChanges,
  type Rejection,
} from '../database/syncQueue';
import type { Change } from '../domain/records';
import type { SessionContext } from './context';
import { pullChanges } from './pull';

/** Half the server's limit, so that a batch fits the request timeout on a slow connection. */
export const PUSH_BATCH_SIZE = 500;

/** A full account refuses a batch of only new records, which then stay on the phone. */
async function postBatch(api: Api, batch: Change[]): Promise<PushResult[]> {
  try {
    return await postChanges(api, batch);
  } catch (error) {
    if (!hasErrorCode(error, 'record_limit_exceeded')) throw error;
    return batch.map(() => ({ status: 'rejected', reason: 'record_limit_exceeded' }));
  }
}

/** Stores the results that lost or were rejected, unless the record was edited during the push. */
async function storeResults(
  connection: SqlConnection,
  batch: Change[],
  results: PushResult[],
): Promise<void> {
  const editedIndexes = await findOutdatedIndexes(connection, batch);
  const winningChanges: Change[] = [];
  const rejections: Rejection[] = [];
  for (const [index, change] of batch.entries()) {
    const result = results[index];
    if (!result || editedIndexes.has(index)) continue;
    if (result.status === 'rejected') rejections.push({ change, reason: result.reason });
    if (result.status === 'superseded') winningChanges.push(result.change);
  }
  await dequeueChanges(connection, winningChanges);
  await upsertRecords(connection, winningChanges);
  await markRejected(connection, rejections);
}

/**
 * Pushes until only rejected records are queued. An applied record leaves the queue when a pull
 * returns it: the stored cursor then covers it, so its loss in a server restore is detected.
 */
export async function pushChanges(
  context: SessionContext,
  previousBatch: Change[] = [],
): Promise<void> {
  const batch = await context.readDatabase((connection) =>
    readQueuedChanges(connection, PUSH_BATCH_SIZE),
  );
  if (batch.length === 0) return;
  const results = await postBatch(context.api, batch);
  // A pull skips a record that another device overwrites during it. Its repeat is then superseded.
  const isRepeat = JSON.stringify(batch) === JSON.stringify(previousBatch);
  if (isRepeat && results.every(({ status }) => status === 'applied')) {
    throw new Error(`The pull returned none of ${batch.length} applied records`);
  }
  await context.writeDatabase((connection) => storeResults(connection, batch, results));
  await pullChanges(context);
  await pushChanges(context, batch);
}
