import { reportFailure } from '../toast/thunks';
import type { AppThunk } from '../types';

/** Opens the system share sheet with `text`, or shows an error toast. */
export function shareText(text: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      await adapters.sharing.shareText(text);
    } catch (error) {
      dispatch(reportFailure(error, "Couldn't open sharing. Try again."));
    }
  };
}
