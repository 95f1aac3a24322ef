import type { BillingPlan, PurchaseResult, StoreEntitlement } from '../../adapters/billing/types';
import type { PlanKey } from '../../domain/records';
import { commitEdit } from '../data/transactions';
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

export function purchasePlan(plan: PlanKey): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      const result = await adapters.billing.purchase(plan);
      if (result.status === 'purchased') {
        await dispatch(commitEdit(() => ({ device: { storeEntitlement: result.entitlement } })));
      }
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
      const storeEntitlement = await adapters.billing.restore();
      await dispatch(
        commitEdit(({ snapshot: { device } }) => {
          // The next sync submits an accepted receipt again, which moves it to this account.
          const submittedReceipt = device.submittedReceipt?.isRejected
            ? device.submittedReceipt
            : null;
          return { device: { storeEntitlement, submittedReceipt } };
        }),
      );
    } catch (error) {
      dispatch(reportError(error));
      return 'failed';
    }
    return selectIsPro(getState()) ? 'restored' : 'notFound';
  };
}
