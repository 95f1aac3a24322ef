import { useState } from 'react';

import { useAppDispatch } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { enableMondayReport } from '../../store/notifications/thunks';

interface MondayReport {
  enableReport: () => void;
  isPending: boolean;
  /** Whether the phone refused the latest request for permission. */
  isRefused: boolean;
}

export function useMondayReport(onEnabled?: () => void): MondayReport {
  const dispatch = useAppDispatch();
  const { isPending, startTask } = usePendingTask();
  const [isRefused, setIsRefused] = useState(false);

  function enableReport(): void {
    startTask(async () => {
      const outcome = await dispatch(enableMondayReport());
      setIsRefused(outcome === 'refused');
      if (outcome === 'enabled') onEnabled?.();
    });
  }

  return { enableReport, isPending, isRefused };
}
