import type { SqlConnection } from '../adapters/sqlite/types';
import { filterPreferredRuns, RECENT_RUN_DAYS } from '../domain/baseline';
import { addLocalDays, parseLocalDate, toLocalDate } from '../domain/dates';
import { deduplicateRuns, type DistinctRun } from '../domain/deduplication';
import type {
  Baseline,
  Change,
  Connection,
  Entitlement,
  Forecast,
  LocalDate,
  RecordOfType,
  RecordType,
  Scenario,
  User,
} from '../domain/records';
import { AVERAGE_WINDOW_DAYS, findLastImportTime } from '../domain/weeklyDistance';
import { DEFAULT_DEVICE_STATE, type DeviceState, readDeviceState } from './deviceState';
import {
  countQueuedWrites,
  readAllRuns,
  readForecasts,
  readRunsSinceOrNear,
  readUndatedChanges,
} from './recordQueries';

/** The weekly reports look back up to three weeks. */
const REPORT_HISTORY_DAYS = 21;
/** Allows for another device's time zone and clock. A later forecast came from a wrong clock. */
const FUTURE_MARGIN_DAYS = 2;

/** What the screens need on one day. It holds the whole run history only while no run is recent. */
export interface Snapshot {
  user: User | null;
  baseline: Baseline | null;
  entitlement: Entitlement | null;
  connections: Connection[];
  scenarios: Scenario[];
  /** Every run that can affect the forecast, the plan or a report, newest first. */
  runs: DistinctRun[];
  /** Those of the current plan and the last three weeks, and one before them, oldest first. */
  forecasts: Forecast[];
  device: DeviceState;
  unsyncedCount: number;
  rejectedCount: number;
}

export const EMPTY_SNAPSHOT: Snapshot = {
  user: null,
  baseline: null,
  entitlement: null,
  connections: [],
  scenarios: [],
  runs: [],
  forecasts: [],
  device: DEFAULT_DEVICE_STATE,
  unsyncedCount: 0,
  rejectedCount: 0,
};

function filterRecords<Type extends RecordType>(
  changes: Change[],
  type: Type,
): RecordOfType<Type>[] {
  return changes
    .filter((change) => change.type === type)
    .map((change) => change.record as RecordOfType<Type>);
}

function findEarliestDate(first: LocalDate, ...others: (LocalDate | null)[]): LocalDate {
  return others.reduce<LocalDate>(
    (earliest, date) => (date !== null && date < earliest ? date : earliest),
    first,
  );
}

/** Reads and deduplicates the whole run history. */
export async function readAllDistinctRuns(connection: SqlConnection): Promise<DistinctRun[]> {
  const overrides = filterRecords(await readUndatedChanges(connection), 'runOverride');
  return deduplicateRuns(await readAllRuns(connection), overrides);
}

export async function readSnapshot(connection: SqlConnection, today: LocalDate): Promise<Snapshot> {
  const changes = await readUndatedChanges(connection);
  const [user = null] = filterRecords(changes, 'user');
  const [baseline = null] = filterRecords(changes, 'baseline');
  const [entitlement = null] = filterRecords(changes, 'entitlement');
  const connections = filterRecords(changes, 'connection');
  const overrides = filterRecords(changes, 'runOverride');
  const planStartDate = user?.planStartDate ?? null;

  const forecastStartDate = findEarliestDate(
    addLocalDays(today, -REPORT_HISTORY_DAYS),
    planStartDate,
  );
  const forecasts = await readForecasts(
    connection,
    parseLocalDate(forecastStartDate).toISOString(),
    parseLocalDate(addLocalDays(today, FUTURE_MARGIN_DAYS + 1)).toISOString(),
  );

  const lastImportTime = findLastImportTime(connections);
  const runStartDate = findEarliestDate(
    addLocalDays(today, -RECENT_RUN_DAYS - REPORT_HISTORY_DAYS),
    planStartDate,
    lastImportTime && addLocalDays(toLocalDate(lastImportTime), -AVERAGE_WINDOW_DAYS),
  );
  const baselineRunIds = [
    ...forecasts.map((forecast) => forecast.baselineRunId),
    ...(baseline?.runId ? [baseline.runId] : []),
  ];
  // The extra day covers copies of one run that their sources date differently.
  const boundedRuns = deduplicateRuns(
    await readRunsSinceOrNear(connection, addLocalDays(runStartDate, -1), baselineRunIds),
    overrides,
  );
  // With no recent run, the baseline is the best run of the whole history.
  const hasPreferredRun = filterPreferredRuns(boundedRuns, today).length > 0;

  return {
    user,
    baseline,
    entitlement,
    connections,
    scenarios: filterRecords(changes, 'scenario').filter(({ deletedAt }) => deletedAt === null),
    runs: hasPreferredRun ? boundedRuns : deduplicateRuns(await readAllRuns(connection), overrides),
    forecasts,
    device: await readDeviceState(connection),
    ...(await countQueuedWrites(connection)),
  };
}
