import type { AppThunk } from '../types';
import { toastShown } from './slice';

export function reportError(error: unknown): AppThunk {
  return (_dispatch, _getState, { adapters }) => adapters.crashReporter.reportError(error);
}

/** Reports `error`, and shows the runner `text`. */
export function reportFailure(error: unknown, text: string): AppThunk {
  return (dispatch) => {
    dispatch(reportError(error));
    dispatch(toastShown({ tone: 'error', text }));
  };
}
