import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../components/SettingsRow';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectAccount, selectIsSessionExpired } from '../../store/account/selectors';
import { selectSyncProblem, selectUnsyncedCount } from '../../store/sync/selectors';
import { describeUnsyncedChanges, PROVIDER_NAMES } from './accountText';

function describeSyncStatus(unsyncedCount: number, hasProblem: boolean): string {
  if (!hasProblem) return unsyncedCount > 0 ? 'Syncing' : 'Up to date';
  return unsyncedCount > 0 ? describeUnsyncedChanges(unsyncedCount) : 'Waiting to sync';
}

export function AccountStatusRow(): ReactElement {
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const hasProblem = useAppSelector(selectSyncProblem) !== null;

  if (!account) {
    return (
      <SettingsRow
        icon="person"
        tone={isSessionExpired ? 'warning' : 'info'}
        title={isSessionExpired ? 'Sign in again' : 'Sign in'}
        description={isSessionExpired ? 'Your session expired' : 'Back up and sync your forecast'}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <SettingsRow
      icon={hasProblem ? 'cloud-offline' : 'cloud-done'}
      tone={hasProblem ? 'warning' : 'gain'}
      title={`${PROVIDER_NAMES[account.provider]} account`}
      value={describeSyncStatus(unsyncedCount, hasProblem)}
      description={account.email ?? undefined}
    />
  );
}
