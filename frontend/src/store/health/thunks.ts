import type { HealthReadResult } from '../../adapters/health/types';
import type { DeviceState } from '../../database/deviceState';
import { readRunsById } from '../../database/recordQueries';
import { getRecentStartDate } from '../../domain/baseline';
import { parseLocalDate, toLocalDate } from '../../domain/dates';
import { computeHealthImport, createHealthRunId } from '../../domain/healthImport';
import type { Change, Connection, Timestamp } from '../../domain/records';
import { selectDeviceState } from '../data/selectors';
import { commitEdit, type Edit, type EditContext } from '../data/transactions';
import { reportError } from '../toast/thunks';
import type { AppThunk } from '../types';
import { selectIsHealthEnabled } from './selectors';

export type HealthImportOutcome =
  | { status: 'imported'; runCount: number; newRunCount: number; skippedCount: number }
  /** `dropped`: the read was deferred, or the runner signed out or turned Health off during it. */
  | { status: 'denied' | 'unavailable' | 'failed' | 'dropped' };

type WorkoutBatch = Extract<HealthReadResult, { status: 'read' }>;
type InactiveStatus = Exclude<DeviceState['healthStatus'], 'connected'>;

const CONNECTION_STATUSES: Record<InactiveStatus, Connection['status']> = {
  off: 'revoked',
  denied: 'denied',
  unavailable: 'error',
  error: 'error',
};

/** Returns no change when the stored Connection already says the same. */
function buildConnectionChanges(
  { snapshot, now }: EditContext,
  status: Connection['status'],
  importTime?: Timestamp,
): Change[] {
  const stored = snapshot.connections.find((connection) => connection.kind === 'health');
  if (stored?.status === status && !importTime) return [];
  const lastSyncAt = importTime ?? stored?.lastSyncAt ?? null;
  return [{ type: 'connection', record: { kind: 'health', status, lastSyncAt, updatedAt: now } }];
}

function buildStatusEdit(context: EditContext, healthStatus: InactiveStatus): Edit {
  const changes = buildConnectionChanges(context, CONNECTION_STATUSES[healthStatus]);
  return { changes, device: { healthStatus } };
}

async function buildImportEdit(
  context: EditContext,
  batch: WorkoutBatch,
): Promise<{ edit: Edit; outcome: HealthImportOutcome }> {
  const { connection, now } = context;
  const externalIds = [
    ...batch.workouts.map((workout) => workout.externalId),
    ...batch.deletedExternalIds,
  ];
  const storedRuns = await readRunsById(connection, externalIds.map(createHealthRunId));
  const { changedRuns, ...counts } = computeHealthImport(batch, storedRuns, now);
  const edit: Edit = {
    changes: [
      ...changedRuns.map((record): Change => ({ type: 'run', record })),
      ...buildConnectionChanges(context, 'connected', counts.runCount > 0 ? now : undefined),
    ],
    device: { healthStatus: 'connected', healthChangeToken: batch.changeToken, healthReadAt: now },
    trigger: changedRuns.length > 0 ? 'import' : 'appOpened',
  };
  return { edit, outcome: { status: 'imported', ...counts } };
}

/** Resolves to a status of `error` when the health store fails. */
function readHealthStore(
  shouldPrompt: boolean,
): AppThunk<Promise<HealthReadResult | { status: 'error' }>> {
  return async (dispatch, getState, { adapters }) => {
    try {
      const permission = shouldPrompt ? await adapters.health.requestPermission() : 'granted';
      if (permission !== 'granted') return { status: permission };
      const since = parseLocalDate(getRecentStartDate(toLocalDate(adapters.getCurrentTime())));
      const { healthChangeToken } = selectDeviceState(getState());
      return await adapters.health.readWorkouts(since, healthChangeToken);
    } catch (error) {
      dispatch(reportError(error));
      return { status: 'error' };
    }
  };
}

function importWorkouts(shouldPrompt: boolean): AppThunk<Promise<HealthImportOutcome>> {
  return async (dispatch, getState) => {
    const { epoch } = getState().account;
    const result = await dispatch(readHealthStore(shouldPrompt));
    if (result.status === 'deferred') return { status: 'dropped' };
    let outcome: HealthImportOutcome = { status: 'dropped' };
    const isSaved = await dispatch(
      commitEdit(async (context) => {
        const isStillEnabled = shouldPrompt || selectIsHealthEnabled(getState());
        if (getState().account.epoch !== epoch || !isStillEnabled) return {};
        if (result.status !== 'read') {
          outcome = { status: result.status === 'error' ? 'failed' : result.status };
          return buildStatusEdit(context, result.status);
        }
        const built = await buildImportEdit(context, result);
        outcome = built.outcome;
        return built.edit;
      }),
    );
    return isSaved ? outcome : { status: 'failed' };
  };
}

/** Asks for permission, then imports the last 90 days. */
export function connectHealth(): AppThunk<Promise<HealthImportOutcome>> {
  return importWorkouts(true);
}

/** Imports without a prompt. Resolves to null when Health is off on this phone. */
export function refreshHealth(): AppThunk<Promise<HealthImportOutcome | null>> {
  return async (dispatch, getState) =>
    selectIsHealthEnabled(getState()) ? dispatch(importWorkouts(false)) : null;
}

/** Stops further imports. The imported runs stay. */
export function disconnectHealth(): AppThunk<Promise<boolean>> {
  return commitEdit((context) => buildStatusEdit(context, 'off'));
}
