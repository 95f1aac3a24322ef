import { useState } from 'react';

import { connectHealth, type HealthImportOutcome } from '../store/health/thunks';
import { useAppDispatch } from './storeHooks';

interface HealthImport {
  importFromHealth: () => Promise<HealthImportOutcome>;
  isImporting: boolean;
}

/** Asks for Health permission and imports, for a control that shows progress meanwhile. */
export function useHealthImport(): HealthImport {
  const dispatch = useAppDispatch();
  const [isImporting, setIsImporting] = useState(false);

  async function importFromHealth(): Promise<HealthImportOutcome> {
    setIsImporting(true);
    const outcome = await dispatch(connectHealth());
    setIsImporting(false);
    return outcome;
  }

  return { importFromHealth, isImporting };
}
