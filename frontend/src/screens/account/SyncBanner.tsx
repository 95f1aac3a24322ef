import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { selectSyncProblem, selectUnsyncedCount } from '../../store/sync/selectors';
import { retrySync } from '../../store/sync/thunks';
import { describeUnsyncedChanges } from './accountText';

const OFFLINE_TEXT = 'Offline – showing saved forecast';

/** Renders nothing while sync works, so that an ordinary edit never makes the screen jump. */
export function SyncBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const problem = useAppSelector(selectSyncProblem);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const { isPending, startTask } = usePendingTask();

  const detail = unsyncedCount > 0 ? describeUnsyncedChanges(unsyncedCount) : undefined;
  const retryAction = {
    label: isPending ? 'Retrying' : 'Retry',
    onPress: () => startTask(() => dispatch(retrySync())),
  };

  switch (problem) {
    case null:
      return null;
    case 'offline':
      return <Banner icon="cloud-offline-outline" text={OFFLINE_TEXT} detail={detail} />;
    case 'unreachable':
      return (
        <Banner
          icon="cloud-offline-outline"
          text={OFFLINE_TEXT}
          detail={detail}
          action={retryAction}
        />
      );
    case 'sessionExpired':
      return (
        <Banner
          icon="key-outline"
          text="Your session expired"
          detail={detail}
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      );
    case 'failed':
    case 'rejected':
      return (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          text={problem === 'failed' ? "Couldn't sync" : 'Saved on this phone only'}
          detail={detail}
          action={retryAction}
        />
      );
  }
}
