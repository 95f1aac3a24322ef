import type { PlanKey } from './records';

interface PricedPlan {
  key: PlanKey;
  price: number;
  currencyCode: string;
}

const WEEKS_PER_PERIOD: Record<PlanKey, number> = { yearly: 52, weekly: 1 };

function computeWeeklyPrice({ key, price }: PricedPlan): number {
  return price / WEEKS_PER_PERIOD[key];
}

/** "$0.77", in the phone's locale. */
export function formatWeeklyPrice(plan: PricedPlan): string {
  const options = { style: 'currency', currency: plan.currencyCode } as const;
  return new Intl.NumberFormat(undefined, options).format(computeWeeklyPrice(plan));
}

/** Whether `plan` costs less a week than every other of at least two `plans`. */
export function isBestValue(plan: PricedPlan, plans: PricedPlan[]): boolean {
  const otherPlans = plans.filter((other) => other.key !== plan.key);
  return (
    otherPlans.length > 0 &&
    otherPlans.every((other) => computeWeeklyPrice(plan) < computeWeeklyPrice(other))
  );
}
