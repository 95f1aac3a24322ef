import type { SqlConnection, SqlValue } from '../adapters/sqlite/types';
import {
  type Change,
  changeSchema,
  type Forecast,
  forecastSchema,
  type LocalDate,
  type Run,
  runSchema,
  type Timestamp,
} from '../domain/records';

/** Runs a query that selects `type` and `body`. Stored state is never trusted on read. */
export async function queryChanges(
  connection: SqlConnection,
  source: string,
  params: SqlValue[],
): Promise<Change[]> {
  const rows = await connection.getAllAsync<{ type: string; body: string }>(source, params);
  return rows.map(({ type, body }) => changeSchema.parse({ type, record: JSON.parse(body) }));
}

/** Every record that is neither a run nor a forecast. Their number does not grow with training. */
export function readUndatedChanges(connection: SqlConnection): Promise<Change[]> {
  return queryChanges(
    connection,
    `SELECT type, body FROM records
     WHERE type IN ('user', 'baseline', 'entitlement', 'connection', 'runOverride', 'scenario')`,
    [],
  );
}

/** The forecasts from `from` until before `to`, and the last one before them, oldest first. */
export async function readForecasts(
  connection: SqlConnection,
  from: Timestamp,
  to: Timestamp,
): Promise<Forecast[]> {
  const rows = await connection.getAllAsync<{ body: string }>(
    `SELECT body FROM records
     WHERE type = 'forecast' AND occurred_at < ? AND occurred_at >= coalesce(
       (SELECT max(occurred_at) FROM records WHERE type = 'forecast' AND occurred_at < ?), '')
     ORDER BY occurred_at, rowid`,
    [to, from],
  );
  return rows.map((row) => forecastSchema.parse(JSON.parse(row.body)));
}

async function queryRuns(
  connection: SqlConnection,
  source: string,
  params: SqlValue[],
): Promise<Run[]> {
  const rows = await connection.getAllAsync<{ body: string }>(source, params);
  return rows.map((row) => runSchema.parse(JSON.parse(row.body)));
}

/** Like every run query here, the result includes tombstones. */
export function readAllRuns(connection: SqlConnection): Promise<Run[]> {
  return queryRuns(
    connection,
    `SELECT body FROM records WHERE type = 'run' ORDER BY occurred_at`,
    [],
  );
}

export function readRunsById(connection: SqlConnection, runIds: string[]): Promise<Run[]> {
  return queryRuns(
    connection,
    `SELECT body FROM records WHERE type = 'run' AND key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(runIds)],
  );
}

/** The runs from `from` on, and those within a day of any of `runIds`, which may be its copies. */
export function readRunsSinceOrNear(
  connection: SqlConnection,
  from: LocalDate,
  runIds: string[],
): Promise<Run[]> {
  return queryRuns(
    connection,
    `SELECT body FROM records WHERE type = 'run' AND occurred_at >= ?
     UNION
     SELECT nearby.body FROM records AS anchor
     CROSS JOIN records AS nearby ON nearby.type = 'run' AND nearby.occurred_at
       BETWEEN date(anchor.occurred_at, '-1 day') AND date(anchor.occurred_at, '+1 day')
     WHERE anchor.type = 'run' AND anchor.key IN (SELECT value FROM json_each(?))`,
    [from, JSON.stringify(runIds)],
  );
}

export async function countQueuedWrites(
  connection: SqlConnection,
): Promise<{ unsyncedCount: number; rejectedCount: number }> {
  // A forecast is a by-product of an edit, so the runner does not count it as a change.
  const [counts] = await connection.getAllAsync<{ unsyncedCount: number; rejectedCount: number }>(
    `SELECT count(*) AS unsyncedCount, count(rejection_reason) AS rejectedCount
     FROM write_queue WHERE type <> 'forecast'`,
    [],
  );
  return counts ?? { unsyncedCount: 0, rejectedCount: 0 };
}
