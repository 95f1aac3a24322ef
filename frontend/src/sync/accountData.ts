import type { SqlConnection } from '../adapters/sqlite/types';
import type { SignInResponse } from '../api/auth';
import type { Api } from '../api/client';
import type { PullPage } from '../api/sync';
import { clearDatabase } from '../database/database';
import { readDeviceState, writeDeviceState } from '../database/deviceState';
import { deleteLocalSettings, resetSyncState } from '../database/syncRecords';
import { fetchPages, storePage } from './pull';

export async function fetchAccountData(api: Api): Promise<PullPage[]> {
  const pages: PullPage[] = [];
  await fetchPages(api, 0, (page) => void pages.push(page));
  return pages;
}

/**
 * Makes the account the owner of the phone's data, and stores its `pages`. Records with no owner,
 * or whose owner the server has lost, join the account. Another owner's records are cleared.
 */
export async function joinAccount(
  connection: SqlConnection,
  { account, user, lostAccountId }: SignInResponse,
  pages: PullPage[],
): Promise<void> {
  const { ownerUserId } = await readDeviceState(connection);
  if (ownerUserId === account.id) {
    // The server may have lost records with the session. The pages dequeue those that it has.
    await resetSyncState(connection);
  } else if (ownerUserId === null || ownerUserId === lostAccountId) {
    if (ownerUserId !== null) await resetSyncState(connection);
    if (user) await deleteLocalSettings(connection);
  } else {
    await clearDatabase(connection);
  }
  for (const page of pages) await storePage(connection, page);
  await writeDeviceState(connection, { ownerUserId: account.id });
}
