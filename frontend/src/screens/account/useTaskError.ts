import { useState } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsOnline } from '../../store/sync/selectors';

/** The error message of a row's task. A reconnect clears it. */
export function useTaskError(): [string | null, (error: string | null) => void] {
  const isOnline = useAppSelector(selectIsOnline);
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [error, setError] = useState<string | null>(null);

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setError(null);
  }
  return [error, setError];
}
