import type { SqlConnection } from '../adapters/sqlite/types';
import type { Api } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { fetchPage, type PullPage } from '../api/sync';
import { readDeviceState, writeDeviceState } from '../database/deviceState';
import { resetSyncState, storeRemoteChanges } from '../database/syncRecords';
import type { SessionContext } from './context';

/** Passes each page after `since` to `handlePage`, which is not called when nothing changed. */
export async function fetchPages(
  api: Api,
  since: number,
  handlePage: (page: PullPage) => Promise<void> | void,
): Promise<void> {
  const page = await fetchPage(api, since);
  if (page.cursor !== since) await handlePage(page);
  if (page.hasMore) await fetchPages(api, page.cursor, handlePage);
}

export async function storePage(connection: SqlConnection, page: PullPage): Promise<void> {
  await storeRemoteChanges(connection, page.changes);
  await writeDeviceState(connection, { syncCursor: page.cursor });
}

async function pullFromStoredCursor(context: SessionContext): Promise<void> {
  const { syncCursor } = await context.readDatabase(readDeviceState);
  await fetchPages(context.api, syncCursor, (page) =>
    context.writeDatabase((connection) => storePage(connection, page)),
  );
}

export async function pullChanges(context: SessionContext): Promise<void> {
  try {
    await pullFromStoredCursor(context);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_invalid')) throw error;
    // The server has no record of issuing the cursor, so it was restored from an older backup.
    await context.writeDatabase(resetSyncState);
    await pullFromStoredCursor(context);
  }
}
