import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { selectAccount } from '../../store/account/selectors';
import { selectActivityStatus, selectLastActivityImportAt } from '../../store/activity/selectors';
import { connectActivityService, loadSkippedRunCount } from '../../store/activity/thunks';
import { selectIsPro } from '../../store/billing/selectors';
import { FAILURE_MESSAGES } from './failureMessages';

interface ActivityConnection {
  /** Opens the Paywall or Sign-in instead, if the runner needs it first. */
  connect: () => void;
  isConnecting: boolean;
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
  const { isPending, startTask } = usePendingTask();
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
    else startTask(authorizeService);
  }

  return {
    connect,
    isConnecting: isPending,
    failureMessage,
    dismissFailure: () => setFailureMessage(null),
    isMileageOfferVisible: isFirstConnection && isConnected && lastImportAt !== null,
    closeMileageOffer: useCallback(() => setIsFirstConnection(false), []),
  };
}
