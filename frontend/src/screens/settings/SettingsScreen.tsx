import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppSelector } from '../../hooks/storeHooks';
import { useActivityServiceName } from '../../hooks/useActivityServiceName';
import { selectAccount } from '../../store/account/selectors';
import { selectUser } from '../../store/data/selectors';
import { AccountSection } from '../account/AccountSection';
import { SyncBanner } from '../account/SyncBanner';
import { ActivityServiceRow } from '../activity/ActivityServiceRow';
import { ForecastSection } from './ForecastSection';
import { HealthRow } from './HealthRow';
import { MondayReportRow } from './MondayReportRow';
import { SubscriptionSection } from './SubscriptionSection';

const ACCOUNT_LABELS = { apple: 'Signed in with Apple', google: 'Signed in with Google' };

export function SettingsScreen(): ReactElement | null {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const account = useAppSelector(selectAccount);
  const activityServiceName = useActivityServiceName();
  if (!user) return null;

  return (
    <Screen hasTabBar>
      <SyncBanner />
      <ScreenHeader
        label={account ? ACCOUNT_LABELS[account.provider] : 'Saved on this phone'}
        title="Settings"
      />
      <ForecastSection user={user} />
      <SettingsGroup label="Connections">
        <HealthRow />
        {activityServiceName !== null && <ActivityServiceRow />}
        <MondayReportRow />
      </SettingsGroup>
      <SubscriptionSection />
      <AccountSection />
      <SettingsGroup label="About">
        <SettingsRow
          title="Terms of use"
          icon="document-text"
          tone="neutral"
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <SettingsRow
          title="Privacy policy"
          icon="shield-checkmark"
          tone="neutral"
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <SettingsRow
          title="Version"
          icon="information-circle"
          tone="neutral"
          value={Constants.expoConfig?.version}
        />
      </SettingsGroup>
    </Screen>
  );
}
