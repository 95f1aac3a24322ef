import type { Scenario } from '../../domain/records';
import { commitEdit } from '../data/transactions';
import type { AppThunk } from '../types';

/** Saving the same extra distance again adds nothing. */
export function saveScenario(
  values: Pick<Scenario, 'extraWeeklyKm' | 'week12S'>,
): AppThunk<Promise<boolean>> {
  return commitEdit(({ snapshot, now, createId }) => {
    if (snapshot.scenarios.some(({ extraWeeklyKm }) => extraWeeklyKm === values.extraWeeklyKm)) {
      return {};
    }
    const record = { ...values, id: createId(), createdAt: now, updatedAt: now, deletedAt: null };
    return { changes: [{ type: 'scenario', record }] };
  });
}

export function deleteScenario(scenario: Scenario): AppThunk<Promise<boolean>> {
  return commitEdit(({ now }) => ({
    changes: [{ type: 'scenario', record: { ...scenario, updatedAt: now, deletedAt: now } }],
  }));
}
