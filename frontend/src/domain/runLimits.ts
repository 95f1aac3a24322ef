import type { Performance } from './records';
import { computePace } from './units';

export const MIN_RUN_DISTANCE_M = 1000;
export const MAX_RUN_DISTANCE_M = 50000;
export const FASTEST_PACE_S_PER_KM = 150;
export const SLOWEST_PACE_S_PER_KM = 900;
export const MAX_RUN_AGE_DAYS = 365;

/** Keeps the inclusive pace limits inclusive after a floating-point division. */
const PACE_TOLERANCE_S = 1e-6;

export function isDistanceInLimits(distanceM: number): boolean {
  return distanceM >= MIN_RUN_DISTANCE_M && distanceM <= MAX_RUN_DISTANCE_M;
}

export function isPaceInLimits(performance: Performance): boolean {
  const paceS = computePace(performance, 'km');
  return (
    paceS >= FASTEST_PACE_S_PER_KM - PACE_TOLERANCE_S &&
    paceS <= SLOWEST_PACE_S_PER_KM + PACE_TOLERANCE_S
  );
}

/** An imported run outside these limits counts as weekly distance, but is never a baseline. */
export function isPerformanceInLimits(performance: Performance): boolean {
  return isDistanceInLimits(performance.distanceM) && isPaceInLimits(performance);
}
