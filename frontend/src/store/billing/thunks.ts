import type { BillingPlan, PurchaseResult, StoreEntitlement } from '../../adapters/billing/types';
import type { DeviceState } from '../../database/deviceState';
import type { PlanKey } from '../../domain/records';
import { selectOwnerUserId } from '../account/selectors';
import { selectDeviceState } from '../data/selectors';
import { commitEdit } from '../data/transactions';
import { syncNow } from '../sync/thunks';
import { reportError } from '../toast/thunks';
import type { AppThunk } from '../types';
import { selectIsPro } from './selectors';

export type PurchaseOutcome = PurchaseResult['status'] | 'failed';
export type RestoreOutcome = 'restored' | 'notFound' | 'failed';

/** Rejects when the store is unreachable. */
export function loadPlans(): AppThunk<Promise<BillingPlan[]>> {
  return (_dispatch, _getState, { adapters }) => adapters.billing.getPlans();
}

/** Resolves to undefined when the store is unreachable: the stored purchase then stands. */
export function fetchStoreEntitlement(): AppThunk<Promise<StoreEntitlement | null | undefined>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      return await adapters.billing.currentEntitlement();
    } catch (error) {
      dispatch(reportError(error));
      return undefined;
    }
  };
}

/** A pending transfer ends with its purchase, so that a later renewal moves no subscription. */
export function mergeStoreEntitlement(
  { shouldTransferReceipt }: DeviceState,
  storeEntitlement: StoreEntitlement | null | undefined,
): Partial<DeviceState> {
  if (storeEntitlement === undefined) return {};
  return {
    storeEntitlement,
    shouldTransferReceipt: shouldTransferReceipt && storeEntitlement !== null,
  };
}

/** Stores the purchase. The next sync gives it to this account, even if another one holds it. */
function claimEntitlement(storeEntitlement: StoreEntitlement | null): AppThunk<Promise<boolean>> {
  const shouldTransferReceipt = storeEntitlement !== null;
  return commitEdit(() => ({ device: { storeEntitlement, shouldTransferReceipt } }));
}

export function purchasePlan(plan: PlanKey): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      const result = await adapters.billing.purchase(plan);
      if (result.status === 'purchased') {
        await dispatch(claimEntitlement(result.entitlement));
      }
      return result.status;
    } catch (error) {
      dispatch(reportError(error));
      return 'failed';
    }
  };
}

/** With an account, waits for the server's answer. A rejected receipt gives no Pro until then. */
export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { adapters }) => {
    try {
      await dispatch(claimEntitlement(await adapters.billing.restore()));
    } catch (error) {
      dispatch(reportError(error));
      return 'failed';
    }
    await dispatch(syncNow());
    const state = getState();
    if (selectIsPro(state)) return 'restored';
    const isUnanswered =
      selectOwnerUserId(state) !== null && selectDeviceState(state).shouldTransferReceipt;
    return isUnanswered ? 'failed' : 'notFound';
  };
}
