import { postReceipt } from '../api/billing';
import { hasErrorCode } from '../api/errors';
import { writeDeviceState } from '../database/deviceState';
import { upsertRecords } from '../database/recordWrites';
import type { SessionContext } from './context';

function isRejection(error: unknown): boolean {
  return hasErrorCode(error, 'receipt_rejected') || hasErrorCode(error, 'receipt_in_use');
}

/** Stores the server's verdict with its Entitlement, so that Pro never lapses between the two. */
export async function submitReceipt(
  context: SessionContext,
  receipt: string,
  shouldTransfer: boolean,
): Promise<void> {
  const entitlement = await postReceipt(context.api, receipt, shouldTransfer).catch(
    (error: unknown) => (isRejection(error) ? null : Promise.reject(error)),
  );
  await context.writeDatabase(async (connection) => {
    if (entitlement)
      await upsertRecords(connection, [{ type: 'entitlement', record: entitlement }]);
    await writeDeviceState(connection, { submittedReceipt: { receipt, isRejected: !entitlement } });
    // Otherwise the flag stays: a restore may have set it during the request.
    if (shouldTransfer) await writeDeviceState(connection, { shouldTransferReceipt: false });
  });
}
