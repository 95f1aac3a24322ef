import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/billing/selectors';
import { selectProgress } from '../../store/progress/selectors';
import { formatStatus, STATUS_STYLES } from './describeStatus';

export function ProgressLink(): ReactElement | null {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const progress = useAppSelector(selectProgress);
  if (!progress) return null;

  const { icon, tone } = STATUS_STYLES[progress.status.kind];
  return (
    <SettingsGroup>
      {isPro ? (
        <SettingsRow
          title="Progress"
          icon={icon}
          tone={tone}
          description={formatStatus(progress.status)}
          onPress={() => navigation.navigate('Progress')}
        />
      ) : (
        <SettingsRow
          title="Progress"
          icon="lock-closed"
          description="See if you're on track, with Pro"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </SettingsGroup>
  );
}
