import { useEffect, useState } from 'react';

import { reportError } from '../store/toast/thunks';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './storeHooks';

type LoadState<Value> =
  { status: 'loading' | 'failed'; value?: undefined } | { status: 'loaded'; value: Value };

/** Dispatches `createThunk()` on mount and when `reloadKey` changes. A reload keeps the last value. */
export function useThunkResult<Value>(
  createThunk: () => AppThunk<Promise<Value>>,
  reloadKey?: unknown,
): LoadState<Value> & { retry: () => void } {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(createThunk()).then(
      (value) => {
        if (isCurrent) setState({ status: 'loaded', value });
      },
      (error: unknown) => {
        dispatch(reportError(error));
        if (isCurrent) setState({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [createThunk, dispatch, reloadKey, retryCount]);

  function retry(): void {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { ...state, retry };
}
