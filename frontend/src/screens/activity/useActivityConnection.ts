import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { selectAccount } from '../../store/account/selectors';
import { selectActivityStatus, selectLastActivityImportAt } from '../../store/activity/selectors';
import {
  connectActivityService,
  disconnectActivityService,
  loadSkippedRunCount,
} from '../../store/activity/thunks';
import { selectIsPro } from '../../store/billing/selectors';
import { toastShown } from '../../store/toast/slice';
import { FAILURE_MESSAGES } from './failureMessages';

interface ActivityConnection {
  /** Opens the Paywall or Sign-in instead, if the runner needs it first. */
  connect: () => void;
  disconnect: () => void;
  /** Describes the connection or disconnection that is under way, if any. */
  pendingLabel: 'Connecting' | 'Disconnecting' | null;
  failureMessage: string | null;
  dismissFailure: () => void;
  /** True once the first connection has imported a run, until `closeMileageOffer`. */
  isMileageOfferVisible: boolean;
  closeMileageOffer: () => void;
}

export function useActivityConnection(): ActivityConnection {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const isConnected = useAppSelector(selectActivityStatus) === 'connected';
  const lastImportAt = useAppSelector(selectLastActivityImportAt);
  const connectTask = usePendingTask();
  const disconnectTask = usePendingTask();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isFirstConnection, setIsFirstConnection] = useState(false);

  useEffect(() => {
    if (isConnected) void dispatch(loadSkippedRunCount());
  }, [dispatch, isConnected, lastImportAt]);

  async function authorizeService(): Promise<void> {
    setFailureMessage(null);
    const outcome = await dispatch(connectActivityService());
    setFailureMessage(FAILURE_MESSAGES[outcome]);
    setIsFirstConnection(lastImportAt === null);
  }

  function connect(): void {
    if (!isPro) navigation.navigate('Paywall');
    else if (!isSignedIn) navigation.navigate('SignIn');
    else connectTask.startTask(authorizeService);
  }

  async function disconnectService(): Promise<void> {
    const message = FAILURE_MESSAGES[await dispatch(disconnectActivityService())];
    if (message) dispatch(toastShown({ tone: 'error', text: message }));
  }

  function getPendingLabel(): ActivityConnection['pendingLabel'] {
    if (connectTask.isPending) return 'Connecting';
    return disconnectTask.isPending ? 'Disconnecting' : null;
  }

  return {
    connect,
    disconnect: () => disconnectTask.startTask(disconnectService),
    pendingLabel: getPendingLabel(),
    failureMessage,
    dismissFailure: () => setFailureMessage(null),
    isMileageOfferVisible: isFirstConnection && isConnected && lastImportAt !== null,
    closeMileageOffer: useCallback(() => setIsFirstConnection(false), []),
  };
}
