import type { BillingPlan, PurchaseResult } from '../../adapters/billing/types';
import type { PlanKey } from '../../domain/records';
import { commitEdit } from '../data/transactions';
import { reportError } from '../toast/thunks';
import type { AppThunk } from '../types';
import { selectIsPro } from './selectors';
import { storeEntitlementLoaded } from './slice';

export type PurchaseOutcome = PurchaseResult['status'] | 'failed';
export type RestoreOutcome = 'restored' | 'notFound' | 'failed';

/** Rejects when the store is unreachable. */
export function loadPlans(): AppThunk<Promise<BillingPlan[]>> {
  return (_dispatch, _getState, { adapters }) => adapters.billing.getPlans();
}

/** When the store is unreachable, the last known purchase stands until it expires. */
export function refreshStoreEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      dispatch(storeEntitlementLoaded(await adapters.billing.currentEntitlement()));
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

export function purchasePlan(plan: PlanKey): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      const result = await adapters.billing.purchase(plan);
      if (result.status === 'purchased') dispatch(storeEntitlementLoaded(result.entitlement));
      return result.status;
    } catch (error) {
      dispatch(reportError(error));
      return 'failed';
    }
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { adapters }) => {
    try {
      dispatch(storeEntitlementLoaded(await adapters.billing.restore()));
    } catch (error) {
      dispatch(reportError(error));
      return 'failed';
    }
    // The next sync submits an accepted receipt again, which moves it to this account.
    await dispatch(
      commitEdit(({ snapshot: { device } }) =>
        device.submittedReceipt?.isRejected ? {} : { device: { submittedReceipt: null } },
      ),
    );
    return selectIsPro(getState()) ? 'restored' : 'notFound';
  };
}
