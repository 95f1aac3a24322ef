import { useEffect } from 'react';
import { AppState } from 'react-native';

import { selectSubscription } from '../store/billing/selectors';
import { selectNow, selectStartupStatus } from '../store/data/selectors';
import { getNextRefreshDelay, loadStoredData, refreshApp } from '../store/lifecycle';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** Loads the stored data, then refreshes on opening, in the foreground and at each deadline. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(selectStartupStatus) === 'ready';
  const now = useAppSelector(selectNow);
  const subscription = useAppSelector(selectSubscription);

  useEffect(() => {
    void dispatch(loadStoredData());
  }, [dispatch]);

  useEffect(() => {
    if (!isReady) return undefined;
    void dispatch(refreshApp());
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshApp());
    });
    return () => listener.remove();
  }, [dispatch, isReady]);

  useEffect(() => {
    if (!isReady) return undefined;
    const timer = setTimeout(() => void dispatch(refreshApp()), dispatch(getNextRefreshDelay()));
    return () => clearTimeout(timer);
  }, [dispatch, isReady, now, subscription]);
}
