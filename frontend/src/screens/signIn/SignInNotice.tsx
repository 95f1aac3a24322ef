import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsOnline } from '../../store/sync/selectors';
import type { SignInState } from './useSignIn';

const FAILURE_TITLE = "Couldn't sign in";

/** Says why signing in is not possible, or why it failed. */
export function SignInNotice({ state }: { state: SignInState }): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  useAnnouncement(state.status === 'failed' ? FAILURE_TITLE : null);

  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title="You're offline"
        text="Connect to the internet to sign in."
      />
    );
  }
  if (state.status !== 'failed') return null;
  return (
    <Notice
      tone="error"
      title={FAILURE_TITLE}
      text={
        state.failure === 'unreachable'
          ? "Twelve Out isn't responding. Check your connection."
          : 'Something went wrong. Nothing on this phone has changed.'
      }
      actions={[{ label: 'Try again', onPress: state.retry }]}
    />
  );
}
