import { useState } from 'react';

import type { IdentityProvider } from '../../adapters/identity/types';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { type RequestFailure, revokeSession } from '../../store/account/session';
import {
  authenticateWithProvider,
  completeSignIn,
  type OwnerChange,
  type SignInResponse,
} from '../../store/account/signIn';
import { toastShown } from '../../store/toast/slice';

export type SignInState =
  | { status: 'idle' | 'authenticating' | 'loading' }
  /** Waits for the runner to agree to what happens to the phone's data. */
  | { status: 'confirming'; ownerChange: OwnerChange; confirm: () => void; cancel: () => void }
  | { status: 'failed'; failure: RequestFailure; retry: () => void };

interface SignIn {
  state: SignInState;
  signIn: (provider: IdentityProvider) => Promise<void>;
}

/** Leaving the screen cancels a sign-in that is under way. */
export function useSignIn(onSignedIn: () => void): SignIn {
  const dispatch = useAppDispatch();
  const getUnmountSignal = useUnmountSignal();
  const [state, setState] = useState<SignInState>({ status: 'idle' });

  async function loadAccount(response: SignInResponse): Promise<void> {
    setState({ status: 'loading' });
    const signal = getUnmountSignal();
    const outcome = await dispatch(completeSignIn(response, signal));
    if (outcome === 'signedIn') {
      dispatch(toastShown({ tone: 'success', text: "You're signed in." }));
      if (!signal.aborted) onSignedIn();
    } else if (outcome !== 'cancelled') {
      setState({ status: 'failed', failure: outcome, retry: () => void loadAccount(response) });
    }
  }

  function requestConfirmation(response: SignInResponse, ownerChange: OwnerChange): void {
    setState({
      status: 'confirming',
      ownerChange,
      confirm: () => void loadAccount(response),
      cancel: () => {
        void dispatch(revokeSession(response));
        setState({ status: 'idle' });
      },
    });
  }

  async function signIn(provider: IdentityProvider): Promise<void> {
    setState({ status: 'authenticating' });
    const outcome = await dispatch(authenticateWithProvider(provider));
    if (outcome.status === 'cancelled') {
      setState({ status: 'idle' });
    } else if (outcome.status !== 'authenticated') {
      setState({ status: 'failed', failure: outcome.status, retry: () => void signIn(provider) });
    } else if (outcome.ownerChange) {
      requestConfirmation(outcome.response, outcome.ownerChange);
    } else {
      await loadAccount(outcome.response);
    }
  }

  return { state, signIn };
}
