import { toLocalDate } from '../../domain/dates';
import { computePlanStartDate } from '../../domain/plan';
import type {
  Change,
  DistanceKey,
  ForecastTrigger,
  Timestamp,
  Units,
  User,
} from '../../domain/records';
import type { RunEntry } from '../../domain/runForm';
import { commitEdit } from '../data/transactions';
import { revealFinished, revealRequested } from '../onboarding/slice';
import { createManualRun } from '../runs/thunks';
import type { AppThunk } from '../types';

export interface OnboardingAnswers extends Pick<
  User,
  'units' | 'goalDistance' | 'weeklyKm' | 'weeklyKmSource'
> {
  /** Null when the runs were imported from Health, and so are stored already. */
  run: RunEntry | null;
}

function createUserChange(user: Omit<User, 'timezone' | 'updatedAt'>, now: Timestamp): Change {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { type: 'user', record: { ...user, timezone: timeZone, updatedAt: now } };
}

function saveOnboardingAnswers({
  run,
  ...settings
}: OnboardingAnswers): AppThunk<Promise<boolean>> {
  return commitEdit(({ now, createId }) => {
    const planStartDate = computePlanStartDate(toLocalDate(now));
    const changes = [
      createUserChange({ ...settings, notifyMonday: false, planStartDate, createdAt: now }, now),
    ];
    if (run) changes.push({ type: 'run', record: createManualRun(run, createId(), now) });
    return { changes, trigger: 'onboarding' };
  });
}

export function completeOnboarding(answers: OnboardingAnswers): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    // Requested first, because the stored user alone would open Home.
    dispatch(revealRequested());
    const isSaved = await dispatch(saveOnboardingAnswers(answers));
    if (!isSaved) dispatch(revealFinished());
    return isSaved;
  };
}

export function updateUser(
  values: Partial<User>,
  trigger?: ForecastTrigger,
): AppThunk<Promise<boolean>> {
  return commitEdit(({ snapshot: { user }, now }) => {
    if (!user) throw new Error('updateUser requires a stored user');
    return { changes: [createUserChange({ ...user, ...values }, now)], trigger };
  });
}

export function setUnits(units: Units): AppThunk<Promise<boolean>> {
  return updateUser({ units });
}

export function setGoalDistance(goalDistance: DistanceKey): AppThunk<Promise<boolean>> {
  return updateUser({ goalDistance }, 'goalChanged');
}

/** A typed distance replaces the imported average. */
export function setWeeklyKm(weeklyKm: number): AppThunk<Promise<boolean>> {
  return updateUser({ weeklyKm, weeklyKmSource: 'manual' }, 'weeklyDistanceChanged');
}

export function setWeeklyKmSource(
  weeklyKmSource: User['weeklyKmSource'],
): AppThunk<Promise<boolean>> {
  return updateUser({ weeklyKmSource }, 'weeklyDistanceChanged');
}

export function startNewPlan(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { adapters }) => {
    const planStartDate = computePlanStartDate(toLocalDate(adapters.getCurrentTime()));
    return dispatch(updateUser({ planStartDate }, 'planStarted'));
  };
}
