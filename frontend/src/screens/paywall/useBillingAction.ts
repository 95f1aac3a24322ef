import { useAppDispatch } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import type { PurchaseOutcome, RestoreOutcome } from '../../store/billing/thunks';
import { toastDismissed, toastShown } from '../../store/toast/slice';
import type { AppThunk } from '../../store/types';
import { BILLING_MESSAGES } from './billingMessages';

type BillingThunk = AppThunk<Promise<PurchaseOutcome | RestoreOutcome>>;

interface BillingAction {
  /** Runs a purchase or a restore, one at a time, and tells the runner its outcome. */
  startBillingAction: (thunk: BillingThunk) => void;
  isPending: boolean;
}

export function useBillingAction(): BillingAction {
  const dispatch = useAppDispatch();
  const { isPending, startTask } = usePendingTask();

  function startBillingAction(thunk: BillingThunk): void {
    startTask(async () => {
      dispatch(toastDismissed());
      const outcome = await dispatch(thunk);
      dispatch(toastShown(BILLING_MESSAGES[outcome]));
    });
  }

  return { startBillingAction, isPending };
}
