import type { CurrentForecast } from './currentForecast';
import { RACE_DISTANCES } from './distances';
import { MAX_GAIN_WEEKLY_KM } from './forecast';
import { formatPace } from './format';
import { type DurationText, durationTextSchema, type FieldResult, parseField } from './numberInput';
import type { DistanceKey, Units } from './records';
import { suggestShiftedTime } from './runForm';
import { isPaceInLimits } from './runLimits';
import { convertKmToUnits, convertUnitsToKm } from './units';
import { computeWhatIf } from './whatIf';

export type GoalAssessment =
  | { kind: 'reachedToday' }
  | { kind: 'onCourse' }
  /** The 12-week forecast reaches the goal, but the plan's adjusted last target does not. */
  | { kind: 'afterPlan' }
  | { kind: 'needsDistance'; weeklyKm: number; week12S: number; isSteepIncrease: boolean }
  /** `week12S` is the best time that the forecast allows, and `weeklyKm` what it takes. */
  | { kind: 'outOfReach'; weeklyKm: number; week12S: number; isSteepIncrease: boolean };

export function parseGoalTime(
  text: DurationText,
  distance: DistanceKey,
  units: Units,
): FieldResult<number> {
  const { distanceM, noun } = RACE_DISTANCES[distance];
  const duration = parseField(durationTextSchema, text);
  if (duration.value === undefined) return duration;
  const race = { distanceM, durationS: duration.value };
  if (isPaceInLimits(race)) return duration;
  const advice =
    suggestShiftedTime(text, distanceM) ?? `Enter your finish time for the whole ${noun}.`;
  return { error: `That's a pace of ${formatPace(race, units)}. ${advice}` };
}

/** Whole `units` a week, from the current distance to the first one that reaches the gain cap. */
function listLongerWeeklyKm(currentKm: number, units: Units): number[] {
  const maxDistance = Math.ceil(convertKmToUnits(MAX_GAIN_WEEKLY_KM, units));
  return Array.from({ length: maxDistance }, (_, index) =>
    convertUnitsToKm(index + 1, units),
  ).filter((weeklyKm) => weeklyKm > currentKm);
}

/** Finds the least whole weekly distance whose displayed week-12 time is `goalS` or faster. */
export function assessGoalTime(
  forecast: CurrentForecast,
  goalS: number,
  units: Units,
  adjustedWeek12S: number | null = null,
): GoalAssessment {
  const reachesGoal = (timeS: number): boolean => Math.round(timeS) <= goalS;
  if (reachesGoal(forecast.todayS)) return { kind: 'reachedToday' };
  if (reachesGoal(adjustedWeek12S ?? forecast.week12S)) return { kind: 'onCourse' };
  if (reachesGoal(forecast.week12S)) return { kind: 'afterPlan' };

  const options = listLongerWeeklyKm(forecast.weeklyKm, units).map((weeklyKm) => {
    const { week12S, isSteepIncrease } = computeWhatIf(forecast, weeklyKm - forecast.weeklyKm);
    return { weeklyKm, week12S, isSteepIncrease };
  });
  const sufficientOption = options.find(({ week12S }) => reachesGoal(week12S));
  if (sufficientOption) return { kind: 'needsDistance', ...sufficientOption };

  const { weeklyKm, week12S } = forecast;
  const bestOption = options.at(-1) ?? { weeklyKm, week12S, isSteepIncrease: false };
  return { kind: 'outOfReach', ...bestOption };
}
