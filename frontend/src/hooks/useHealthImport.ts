import { useCallback, useState } from 'react';

import { selectIsHealthEnabled } from '../store/health/selectors';
import { connectHealth, type HealthImportOutcome } from '../store/health/thunks';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { usePendingTask } from './usePendingTask';

interface HealthImport {
  importFromHealth: () => void;
  isImporting: boolean;
  outcome: HealthImportOutcome | null;
  clearOutcome: () => void;
  /** For `ImportedMileageOffer`: visible once the first connection has imported a run. */
  mileageOfferProps: { isVisible: boolean; onClose: () => void };
}

/** Asks for Health permission and imports, for a screen that shows the progress and the outcome. */
export function useHealthImport(): HealthImport {
  const dispatch = useAppDispatch();
  const isFirstConnection = !useAppSelector(selectIsHealthEnabled);
  const { isPending, startTask } = usePendingTask();
  const [outcome, setOutcome] = useState<HealthImportOutcome | null>(null);
  const [isMileageOfferVisible, setIsMileageOfferVisible] = useState(false);
  const closeMileageOffer = useCallback(() => setIsMileageOfferVisible(false), []);

  async function importRuns(): Promise<void> {
    setOutcome(null);
    const newOutcome = await dispatch(connectHealth());
    setOutcome(newOutcome);
    if (isFirstConnection && newOutcome.status === 'imported' && newOutcome.runCount > 0) {
      setIsMileageOfferVisible(true);
    }
  }

  return {
    importFromHealth: () => startTask(importRuns),
    isImporting: isPending,
    outcome,
    clearOutcome: () => setOutcome(null),
    mileageOfferProps: { isVisible: isMileageOfferVisible, onClose: closeMileageOffer },
  };
}
