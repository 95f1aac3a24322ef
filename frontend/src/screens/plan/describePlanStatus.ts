import { PLAN_WEEK_COUNT } from '../../domain/forecast';
import type { PlanStatus } from '../../domain/plan';

export function describePlanStatus(status: PlanStatus | null): string {
  if (status?.phase === 'active') return `Week ${status.week} of ${PLAN_WEEK_COUNT}`;
  return status?.phase === 'finished' ? 'Plan complete' : 'Week 1 starts Monday';
}
