import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge } from '../../components/Badge';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { toLocalDate } from '../../domain/dates';
import { formatLongDate } from '../../domain/format';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectSubscription } from '../../store/billing/selectors';
import { restorePurchases } from '../../store/billing/thunks';
import { toastShown } from '../../store/toast/slice';
import { colors } from '../../theme';
import { useBillingAction } from '../paywall/useBillingAction';

const UPGRADE_ROWS = {
  free: { title: 'Free plan', description: 'See what Pro adds' },
  lapsed: { title: 'Pro has ended', description: 'Subscribe again to unlock your plan' },
};

export function SubscriptionSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const subscription = useAppSelector(selectSubscription);
  const { startBillingAction, isPending } = useBillingAction((message) =>
    dispatch(toastShown(message)),
  );
  const isActive = subscription.status === 'active';
  return (
    <SettingsGroup
      label="Subscription"
      footnote={isActive ? "Change or cancel it in your app store's subscriptions." : undefined}
    >
      {isActive ? (
        <SettingsRow
          title={`Pro, ${subscription.plan}`}
          icon="star"
          description={`Paid until ${formatLongDate(toLocalDate(subscription.expiresAt))}`}
        >
          <Badge label="Active" />
        </SettingsRow>
      ) : (
        <SettingsRow
          {...UPGRADE_ROWS[subscription.status]}
          icon="star-outline"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <SettingsRow
        title="Restore purchases"
        icon="refresh"
        onPress={() => startBillingAction(restorePurchases())}
      >
        {isPending && <ActivityIndicator color={colors.link} aria-hidden />}
      </SettingsRow>
    </SettingsGroup>
  );
}
