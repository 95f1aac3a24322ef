import { useAppDispatch } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import type { PurchaseOutcome, RestoreOutcome } from '../../store/billing/thunks';
import type { ToastMessage } from '../../store/toast/slice';
import type { AppThunk } from '../../store/types';
import { BILLING_MESSAGES } from './billingMessages';

interface BillingAction {
  /** Runs a purchase or a restore, one at a time. */
  startBillingAction: (thunk: AppThunk<Promise<PurchaseOutcome | RestoreOutcome>>) => void;
  isPending: boolean;
}

export function useBillingAction(showMessage: (message: ToastMessage) => void): BillingAction {
  const dispatch = useAppDispatch();
  const { isPending, startTask } = usePendingTask();
  return {
    startBillingAction: (thunk) =>
      startTask(async () => showMessage(BILLING_MESSAGES[await dispatch(thunk)])),
    isPending,
  };
}
