import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LinkButton } from '../../components/LinkButton';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TimeText } from '../../components/TimeText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useThunkResult } from '../../hooks/useThunkResult';
import { selectSubscription } from '../../store/billing/selectors';
import { loadPlans, purchasePlan, restorePurchases } from '../../store/billing/thunks';
import { selectForecast } from '../../store/forecast/selectors';
import { type ToastMessage, toastShown } from '../../store/toast/slice';
import { spacing } from '../../theme';
import { LegalLinks } from '../legal/LegalLinks';
import { PlanPicker } from './PlanPicker';
import { ProFeatureList } from './ProFeatureList';
import { useBillingAction } from './useBillingAction';

/** A whole screen. Without a `topBar`, it is laid out as the content of a tab. */
export function PaywallContent({ topBar }: { topBar?: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const forecast = useAppSelector(selectForecast);
  const isLapsed = useAppSelector(selectSubscription).status === 'lapsed';
  const plans = useThunkResult(loadPlans);
  const [message, setMessage] = useState<ToastMessage | null>(null);
  // A success removes this screen, so its message is a toast.
  const { startBillingAction, isPending } = useBillingAction((result) => {
    if (result.tone === 'success') dispatch(toastShown(result));
    else setMessage(result);
  });
  const visibleMessage = isPending ? null : message;
  useAnnouncement(visibleMessage?.text);

  return (
    <Screen
      topBar={topBar}
      hasTabBar={!topBar}
      footer={
        visibleMessage && (
          <Notice
            tone={visibleMessage.tone === 'error' ? 'error' : 'info'}
            text={visibleMessage.text}
            onDismiss={() => setMessage(null)}
          />
        )
      }
    >
      <View style={styles.header}>
        <AppText variant="label" color="link">
          Twelve Out Pro
        </AppText>
        <AppText variant="title" role="heading">
          See every week on the way to{' '}
          {forecast ? (
            <TimeText variant="title" color="gain" seconds={forecast.week12S} />
          ) : (
            'race day'
          )}
        </AppText>
        {isLapsed && (
          <AppText variant="bodySmall" color="warning">
            Your subscription has ended. Your runs and scenarios are still here.
          </AppText>
        )}
      </View>
      <ProFeatureList />
      <View>
        {plans.status === 'loading' && <LoadingState label="Loading plans…" />}
        {plans.status === 'failed' && (
          <Notice
            tone="error"
            icon="cloud-offline"
            title="Couldn't reach the store"
            text="Check your connection to see the plans."
            actions={[{ label: 'Try again', onPress: plans.retry }]}
          />
        )}
        {plans.status === 'loaded' && (
          <PlanPicker
            plans={plans.value}
            isPending={isPending}
            onSubscribe={(plan) => startBillingAction(purchasePlan(plan))}
          />
        )}
        <LegalLinks>
          <LinkButton
            isSmall
            label="Restore"
            spokenLabel="Restore purchases"
            isDisabled={isPending}
            onPress={() => startBillingAction(restorePurchases())}
          />
        </LegalLinks>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs } });
