import type { Performance } from './records';

export const PLAN_WEEK_COUNT = 12;
export const RIEGEL_EXPONENT = 1.06;
export const BASE_GAIN = 0.02;
const GAIN_PER_WEEKLY_KM = 0.001;
export const MAX_GAIN = 0.1;
/** The weekly distance at which the gain reaches `MAX_GAIN`. */
export const MAX_GAIN_WEEKLY_KM = 80;
const CURVE_DECAY_PER_WEEK = 0.15;

export interface ForecastResult {
  todayS: number;
  week12S: number;
  gainFraction: number;
  /** The target times of weeks 1 to 12. */
  weekly: number[];
}

/** Riegel's formula. */
export function predictRaceTime(run: Performance, targetDistanceM: number): number {
  return run.durationS * (targetDistanceM / run.distanceM) ** RIEGEL_EXPONENT;
}

export function computeGain(weeklyKm: number): number {
  return Math.min(MAX_GAIN, BASE_GAIN + GAIN_PER_WEEKLY_KM * weeklyKm);
}

/** The share of the total gain that is reached in `week`: 0 at week 0, 1 at week 12. */
export function computeGainShare(week: number): number {
  return (
    (1 - Math.exp(-CURVE_DECAY_PER_WEEK * week)) /
    (1 - Math.exp(-CURVE_DECAY_PER_WEEK * PLAN_WEEK_COUNT))
  );
}

export function computeWeekTarget(todayS: number, gainFraction: number, week: number): number {
  return todayS * (1 - gainFraction * computeGainShare(week));
}

/** All results are unrounded seconds. */
export function computeForecast(
  run: Performance,
  targetDistanceM: number,
  weeklyKm: number,
): ForecastResult {
  const todayS = predictRaceTime(run, targetDistanceM);
  const gainFraction = computeGain(weeklyKm);
  return {
    todayS,
    week12S: computeWeekTarget(todayS, gainFraction, PLAN_WEEK_COUNT),
    gainFraction,
    weekly: Array.from({ length: PLAN_WEEK_COUNT }, (_, index) =>
      computeWeekTarget(todayS, gainFraction, index + 1),
    ),
  };
}
