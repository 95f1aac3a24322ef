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

/** Half the server's limit, so that a batch fits the request timeout on a slow connection. */
export const PUSH_BATCH_SIZE = 500;

async function postBatch(api: Api, batch: Change[]): Promise<PushResult[]> {
  try {
    return await postChanges(api, batch);
  } catch (error) {
    if (!hasErrorCode(error, 'record_limit_exceeded')) throw error;
    return batch.map(() => ({ status: 'rejected', reason: 'record_limit_exceeded' }));
  }
}

/** A record that was edited during the push stays queued, and its result is ignored. */
async function storeResults(
  connection: SqlConnection,
  batch: Change[],
  results: PushResult[],
): Promise<void> {
  const editedIndexes = await findOutdatedIndexes(connection, batch);
  const acknowledgedChanges: Change[] = [];
  const winningChanges: Change[] = [];
  const rejections: Rejection[] = [];
  for (const [index, change] of batch.entries()) {
    const result = results[index];
    if (!result || editedIndexes.has(index)) continue;
    if (result.status === 'rejected') rejections.push({ change, reason: result.reason });
    else acknowledgedChanges.push(change);
    if (result.status === 'superseded') winningChanges.push(result.change);
  }
  await dequeueChanges(connection, acknowledgedChanges);
  await upsertRecords(connection, winningChanges);
  await markRejected(connection, rejections);
}

/** Pushes until only rejected records are queued. Resolves to the number of records sent. */
export async function pushChanges(context: SessionContext): Promise<number> {
  const batch = await context.readDatabase((connection) =>
    readQueuedChanges(connection, PUSH_BATCH_SIZE),
  );
  if (batch.length === 0) return 0;
  const results = await postBatch(context.api, batch);
  await context.writeDatabase((connection) => storeResults(connection, batch, results));
  return batch.length + (await pushChanges(context));
}
