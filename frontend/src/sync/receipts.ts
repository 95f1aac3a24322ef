import { postReceipt } from '../api/billing';
import { hasErrorCode } from '../api/errors';
import { writeDeviceState } from '../database/deviceState';
import { upsertRecords } from '../database/recordWrites';
import type { SessionContext } from './context';

/** Stores the server's verdict with its Entitlement, so that Pro never lapses between the two. */
export async function submitReceipt(context: SessionContext, receipt: string): Promise<void> {
  const entitlement = await postReceipt(context.api, receipt).catch((error: unknown) =>
    hasErrorCode(error, 'receipt_rejected') ? null : Promise.reject(error),
  );
  await context.writeDatabase(async (connection) => {
    if (entitlement)
      await upsertRecords(connection, [{ type: 'entitlement', record: entitlement }]);
    await writeDeviceState(connection, { submittedReceipt: { receipt, isRejected: !entitlement } });
  });
}
