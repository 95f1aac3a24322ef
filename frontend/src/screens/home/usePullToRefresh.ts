import { formatCount } from '../../domain/format';
import { useAppDispatch } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { refreshHealth, type HealthImportOutcome } from '../../store/health/thunks';
import { syncNow } from '../../store/sync/thunks';
import { toastShown, type ToastMessage } from '../../store/toast/slice';

interface PullToRefresh {
  isRefreshing: boolean;
  refreshData: () => void;
}

function describeImport(outcome: HealthImportOutcome): ToastMessage | null {
  if (outcome.status === 'dropped') return null;
  if (outcome.status !== 'imported') {
    return { tone: 'error', text: "Couldn't read Health. Check its connection in Settings." };
  }
  if (outcome.newRunCount === 0) return null;
  return { tone: 'success', text: `${formatCount(outcome.newRunCount, 'new run')} from Health.` };
}

export function usePullToRefresh(): PullToRefresh {
  const dispatch = useAppDispatch();
  const { isPending, startTask } = usePendingTask();

  async function importAndSync(): Promise<void> {
    const outcome = await dispatch(refreshHealth());
    const message = outcome && describeImport(outcome);
    if (message) dispatch(toastShown(message));
    await dispatch(syncNow());
  }

  return { isRefreshing: isPending, refreshData: () => startTask(importAndSync) };
}
