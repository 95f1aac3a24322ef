import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import {
  selectActivityServiceName,
  selectIsActivityServiceLoaded,
} from '../store/activity/selectors';
import { loadActivityService } from '../store/activity/thunks';
import { selectIsOnline } from '../store/sync/selectors';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** Null when no service is on offer. Asks the server on each focus and reconnect until it answers. */
export function useActivityServiceName(): string | null {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectIsActivityServiceLoaded);
  const isOnline = useAppSelector(selectIsOnline);

  useFocusEffect(
    useCallback(() => {
      if (isOnline && !isLoaded) void dispatch(loadActivityService());
    }, [dispatch, isLoaded, isOnline]),
  );

  return useAppSelector(selectActivityServiceName);
}
