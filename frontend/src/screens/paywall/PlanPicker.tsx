import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BillingPlan } from '../../adapters/billing/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OptionCard } from '../../components/OptionCard';
import { formatWeeklyPrice, isBestValue } from '../../domain/planPricing';
import type { PlanKey } from '../../domain/records';
import { spacing } from '../../theme';

interface PlanPickerProps {
  plans: BillingPlan[];
  isPending: boolean;
  onSubscribe: (plan: PlanKey) => void;
}

const PLAN_TITLES: Record<PlanKey, string> = { yearly: 'Yearly', weekly: 'Weekly' };
const PLAN_PERIODS: Record<PlanKey, string> = { yearly: 'year', weekly: 'week' };

export function PlanPicker({ plans, isPending, onSubscribe }: PlanPickerProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<PlanKey>('yearly');
  const selectedPlan = plans.find((plan) => plan.key === selectedKey) ?? plans[0];
  if (!selectedPlan) {
    return (
      <Notice
        title="Subscriptions are not available"
        text="Pro can't be bought right now. Your forecast stays free to use."
      />
    );
  }
  const period = PLAN_PERIODS[selectedPlan.key];

  return (
    <View style={styles.column}>
      <View role="radiogroup" aria-label="Subscription plan" style={styles.column}>
        {plans.map((plan) => (
          <OptionCard
            key={plan.key}
            title={PLAN_TITLES[plan.key]}
            badge={isBestValue(plan, plans) && <Badge label="Best value" />}
            description={plan.key === 'yearly' ? `${formatWeeklyPrice(plan)} a week` : undefined}
            trailing={
              <AppText variant="row" maxFontSizeMultiplier={1.3}>
                {plan.localizedPrice} / {PLAN_PERIODS[plan.key]}
              </AppText>
            }
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedKey(plan.key)}
          />
        ))}
      </View>
      <Button
        label={`Subscribe for ${selectedPlan.localizedPrice} a ${period}`}
        isLoading={isPending}
        onPress={() => onSubscribe(selectedPlan.key)}
      />
      <AppText variant="caption" isCentered>
        Renews automatically every {period} until you cancel in your app store. Your forecast is
        free without Pro.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
