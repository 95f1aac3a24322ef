import type { CurrentForecast } from './currentForecast';
import { toLocalDate } from './dates';
import { RACE_DISTANCES } from './distances';
import { computeForecast, type ForecastResult } from './forecast';
import type {
  DistanceKey,
  Forecast,
  ForecastTrigger,
  LocalDate,
  Performance,
  Timestamp,
} from './records';

/** Absorbs the last-digit differences between the server's arithmetic and the phone's. */
const RESULT_TOLERANCE_S = 0.001;

export function createForecastRecord(
  forecast: CurrentForecast,
  { id, trigger, now }: { id: string; trigger: ForecastTrigger; now: Timestamp },
): Forecast {
  const { baseline, distance, todayS, week12S, gainFraction, weekly, weeklyKm } = forecast;
  return {
    id,
    baselineRunId: baseline.run.id,
    distance,
    todayS,
    week12S,
    gainFraction,
    weekly,
    baselineDistanceM: baseline.run.distanceM,
    baselineDurationS: baseline.run.durationS,
    weeklyKm,
    trigger,
    computedAt: now,
    updatedAt: now,
  };
}

export function hasSameResult(record: Forecast, forecast: CurrentForecast): boolean {
  return (
    record.distance === forecast.distance &&
    Math.abs(record.todayS - forecast.todayS) < RESULT_TOLERANCE_S &&
    Math.abs(record.week12S - forecast.week12S) < RESULT_TOLERANCE_S
  );
}

export function getBaselinePerformance(record: Forecast): Performance {
  return { distanceM: record.baselineDistanceM, durationS: record.baselineDurationS };
}

/** Recomputes `record` from its stored inputs, so that a goal change never mixes distances. */
export function recomputeForecast(record: Forecast, distance: DistanceKey): ForecastResult {
  const { distanceM } = RACE_DISTANCES[distance];
  return computeForecast(getBaselinePerformance(record), distanceM, record.weeklyKm);
}

/** The last of `forecasts` (oldest first) from before `localDate`, or else the first one. */
export function findForecastBefore(
  forecasts: Forecast[],
  localDate: LocalDate,
): Forecast | undefined {
  return forecasts.findLast((record) => toLocalDate(record.computedAt) < localDate) ?? forecasts[0];
}
