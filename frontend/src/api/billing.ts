import { type Entitlement, entitlementSchema } from '../domain/records';
import type { Api } from './client';

export function postReceipt(
  api: Api,
  receipt: string,
  shouldTransfer: boolean,
): Promise<Entitlement> {
  return api.request(
    (client) => client.POST('/billing/receipts', { body: { receipt, shouldTransfer } }),
    entitlementSchema,
  );
}
