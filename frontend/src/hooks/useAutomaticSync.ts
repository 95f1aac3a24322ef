import { useEffect } from 'react';
import { AppState } from 'react-native';

import { selectStartupStatus } from '../store/data/selectors';
import { startAutomaticSync } from '../store/sync/automaticSync';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** Syncs while the app is open. In the background the system drops sockets without notice. */
export function useAutomaticSync(): void {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(selectStartupStatus) === 'ready';

  useEffect(() => {
    if (!isReady) return undefined;
    let stopSync = dispatch(startAutomaticSync());
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'inactive') return;
      stopSync();
      if (appState === 'active') stopSync = dispatch(startAutomaticSync());
    });
    return () => {
      listener.remove();
      stopSync();
    };
  }, [dispatch, isReady]);
}
