import { getRecentStartDate, RECENT_RUN_DAYS } from './baseline';
import { addLocalDays, getWeekStart, toLocalDate } from './dates';
import type { DistinctRun } from './deduplication';
import { RACE_DISTANCES } from './distances';
import { getBaselinePerformance, recomputeForecast } from './forecastHistory';
import { formatDecimal, formatPerformance, formatWeeklyDistance } from './format';
import type { Forecast, LocalDate, User } from './records';
import { convertKmToUnits } from './units';

/** A plan is made at most this long before its first Monday. */
const PLAN_LEAD_DAYS = 6;

export interface ForecastChange {
  id: string;
  kind: 'baseline' | 'weeklyDistance' | 'goal';
  localDate: LocalDate;
  reason: string;
  /** The time that moved, for the current goal. A goal change moves none. */
  effect: { time: 'today' | 'week12'; fromS: number; toS: number } | null;
}

interface ChangeInputs {
  user: User;
  /** Oldest first. */
  forecasts: Forecast[];
  runs: DistinctRun[];
  today: LocalDate;
}

interface Transition {
  from: Forecast;
  to: Forecast;
}

function hasSameBaseline({ from, to }: Transition): boolean {
  return (
    from.baselineDistanceM === to.baselineDistanceM &&
    from.baselineDurationS === to.baselineDurationS
  );
}

/** Imports and the passing of time move an imported average a little, almost daily. */
function isAutomaticDrift(transition: Transition): boolean {
  const { from, to } = transition;
  return (
    to.trigger !== 'weeklyDistanceChanged' &&
    from.distance === to.distance &&
    hasSameBaseline(transition)
  );
}

/** Pairs each record with its predecessor, merging consecutive drift within a calendar week. */
function listTransitions(forecasts: Forecast[]): Transition[] {
  const getRecordWeek = (record: Forecast): LocalDate =>
    getWeekStart(toLocalDate(record.computedAt));
  const transitions: Transition[] = [];
  forecasts.forEach((to, index) => {
    const from = forecasts[index - 1];
    if (!from) return;
    const last = transitions.at(-1);
    const extendsLast =
      last &&
      isAutomaticDrift(last) &&
      isAutomaticDrift({ from, to }) &&
      getRecordWeek(from) === getRecordWeek(to);
    if (extendsLast) last.to = to;
    else transitions.push({ from, to });
  });
  return transitions;
}

function describeBaselineCause(
  { from, to }: Transition,
  isFaster: boolean,
  runs: DistinctRun[],
): string {
  if (from.baselineRunId === to.baselineRunId) return 'Run corrected';
  if (to.trigger === 'baselineChanged') return 'You switched runs';
  if (to.trigger === 'runDeleted') return 'Run deleted. Now based on';
  if (isFaster) return 'New best run';
  const previousRun = runs.find((run) => run.copyIds.includes(from.baselineRunId));
  if (previousRun?.isExcluded) return 'Run excluded. Now based on';
  const recentStartDate = getRecentStartDate(toLocalDate(to.computedAt));
  const isExpired = previousRun && previousRun.localDate < recentStartDate;
  return isExpired
    ? `Your best run is over ${RECENT_RUN_DAYS} days old. Now based on`
    : 'Now based on';
}

type ChangeDetails = Pick<ForecastChange, 'kind' | 'reason' | 'effect'>;

function findBaselineChange(
  transition: Transition,
  { user, runs }: ChangeInputs,
): ChangeDetails | null {
  if (hasSameBaseline(transition)) return null;
  const fromS = recomputeForecast(transition.from, user.goalDistance).todayS;
  const toS = recomputeForecast(transition.to, user.goalDistance).todayS;
  const cause = describeBaselineCause(transition, toS < fromS, runs);
  const runText = formatPerformance(getBaselinePerformance(transition.to), user.units);
  return {
    kind: 'baseline',
    reason: `${cause}: ${runText}`,
    effect: { time: 'today', fromS, toS },
  };
}

function findWeeklyDistanceChange({ from, to }: Transition, user: User): ChangeDetails | null {
  const { units, goalDistance } = user;
  const toText = formatWeeklyDistance(to.weeklyKm, units);
  if (formatWeeklyDistance(from.weeklyKm, units) === toText) return null;
  const fromText = formatDecimal(convertKmToUnits(from.weeklyKm, units), 1);
  // Both times use the newer baseline, so that the effect is that of the distance alone.
  const fromS = recomputeForecast({ ...to, weeklyKm: from.weeklyKm }, goalDistance).week12S;
  return {
    kind: 'weeklyDistance',
    reason: `Weekly distance ${fromText} → ${toText}`,
    effect: { time: 'week12', fromS, toS: recomputeForecast(to, goalDistance).week12S },
  };
}

function findGoalChange({ from, to }: Transition): ChangeDetails | null {
  if (from.distance === to.distance) return null;
  const reason = `Goal ${RACE_DISTANCES[from.distance].title} → ${RACE_DISTANCES[to.distance].title}`;
  return { kind: 'goal', reason, effect: null };
}

/** The changes of the current plan and of the last week, newest first. */
export function listForecastChanges(inputs: ChangeInputs): ForecastChange[] {
  const { user, forecasts, today } = inputs;
  const leadDate = addLocalDays(today, -PLAN_LEAD_DAYS);
  return listTransitions(forecasts)
    .flatMap((transition) => {
      const { id, computedAt } = transition.to;
      const localDate = toLocalDate(computedAt);
      return [
        findGoalChange(transition),
        findWeeklyDistanceChange(transition, user),
        findBaselineChange(transition, inputs),
      ].flatMap((details) =>
        details ? { ...details, id: `${id}:${details.kind}`, localDate } : [],
      );
    })
    .filter(({ localDate }) => localDate >= user.planStartDate || localDate >= leadDate)
    .reverse();
}
