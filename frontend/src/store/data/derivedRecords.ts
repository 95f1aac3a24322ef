import type { SqlConnection } from '../../adapters/sqlite/types';
import { writeDeviceState } from '../../database/deviceState';
import { writeLocalChanges } from '../../database/recordWrites';
import type { Snapshot } from '../../database/snapshot';
import { compareStrings } from '../../domain/compare';
import { deriveForecast, type ForecastInputs } from '../../domain/currentForecast';
import { toLocalDate } from '../../domain/dates';
import { createForecastRecord, hasSameResult } from '../../domain/forecastHistory';
import type { ForecastTrigger, LocalDate, Timestamp } from '../../domain/records';
import { findLastImportTime } from '../../domain/weeklyDistance';
import { updateWeeklyReports } from '../../domain/weeklyReport';

/** Null until onboarding is complete. */
export function getForecastInputs(snapshot: Snapshot, today: LocalDate): ForecastInputs | null {
  const { user, runs, baseline, connections } = snapshot;
  const lastImportTime = findLastImportTime(connections);
  return user && { user, runs, choice: baseline, lastImportTime, today };
}

/** Appends the current forecast to the history. `appOpened` does so only if the result changed. */
export async function recordForecast(
  connection: SqlConnection,
  snapshot: Snapshot,
  cause: { id: string; trigger: ForecastTrigger; now: Timestamp },
): Promise<Snapshot> {
  const today = toLocalDate(cause.now);
  const inputs = getForecastInputs(snapshot, today);
  const forecast = inputs && deriveForecast(inputs);
  if (!forecast) return snapshot;
  const newestRecord = snapshot.forecasts.at(-1);
  if (cause.trigger === 'appOpened' && newestRecord && hasSameResult(newestRecord, forecast)) {
    return snapshot;
  }
  const record = createForecastRecord(forecast, cause);
  await writeLocalChanges(connection, [{ type: 'forecast', record }]);
  // A device whose clock is ahead may have written a later record.
  const forecasts = [...snapshot.forecasts, record].sort((left, right) =>
    compareStrings(left.computedAt, right.computedAt),
  );
  return { ...snapshot, forecasts };
}

export async function recordWeeklyReports(
  connection: SqlConnection,
  snapshot: Snapshot,
  now: Timestamp,
): Promise<Snapshot> {
  const inputs = getForecastInputs(snapshot, toLocalDate(now));
  if (!inputs) return snapshot;
  const { forecasts, device } = snapshot;
  const storedReports = device.weeklyReports;
  const weeklyReports = updateWeeklyReports({ ...inputs, forecasts, storedReports, now });
  if (JSON.stringify(weeklyReports) === JSON.stringify(storedReports)) return snapshot;
  await writeDeviceState(connection, { weeklyReports });
  return { ...snapshot, device: { ...device, weeklyReports } };
}
