import { readRunsById } from '../../database/recordQueries';
import { readAllDistinctRuns, type Snapshot } from '../../database/snapshot';
import type { DistinctRun } from '../../domain/deduplication';
import type { Change, Run, RunOverride, Timestamp } from '../../domain/records';
import { computeManualStartTime, type RunEntry } from '../../domain/runForm';
import { commitEdit, type EditContext } from '../data/transactions';
import { createBaselineChange } from '../forecast/thunks';
import type { AppThunk } from '../types';

export function createManualRun(entry: RunEntry, id: string, now: Timestamp): Run {
  return {
    ...entry,
    id,
    source: 'manual',
    externalId: null,
    startedAt: computeManualStartTime(entry.localDate, now),
    updatedAt: now,
    deletedAt: null,
  };
}

async function readStoredRun({ connection }: EditContext, runId: string): Promise<Run> {
  const [run] = await readRunsById(connection, [runId]);
  if (!run) throw new Error(`No stored run has runId ${runId}`);
  return run;
}

/** Returns to the automatic baseline if the runner had chosen one of `runIds`. */
function releaseBaseline({ baseline }: Snapshot, runIds: string[], now: Timestamp): Change[] {
  const isChosen = runIds.some((runId) => runId === baseline?.runId);
  return isChosen ? [createBaselineChange(null, now)] : [];
}

export function addRun(entry: RunEntry): AppThunk<Promise<boolean>> {
  return commitEdit(({ now, createId }) => ({
    changes: [{ type: 'run', record: createManualRun(entry, createId(), now) }],
    trigger: 'runAdded',
  }));
}

export function editManualRun(runId: string, entry: RunEntry): AppThunk<Promise<boolean>> {
  return commitEdit(async (context) => {
    const storedRun = await readStoredRun(context, runId);
    const run = createManualRun(entry, runId, context.now);
    const startedAt = entry.localDate === storedRun.localDate ? storedRun.startedAt : run.startedAt;
    return { changes: [{ type: 'run', record: { ...run, startedAt } }], trigger: 'runEdited' };
  });
}

export function deleteManualRun(runId: string): AppThunk<Promise<boolean>> {
  return commitEdit(async (context) => {
    const { snapshot, now } = context;
    const record = { ...(await readStoredRun(context, runId)), updatedAt: now, deletedAt: now };
    return {
      changes: [{ type: 'run', record }, ...releaseBaseline(snapshot, [runId], now)],
      trigger: 'runDeleted',
    };
  });
}

/**
 * Sets the type of an imported run, or whether it is excluded. With no `values` it only marks the
 * run as reviewed. Every copy gets the override, so that it outlasts the deletion of any one.
 */
export function overrideImportedRun(
  run: DistinctRun,
  values: Partial<Pick<RunOverride, 'kind' | 'excluded'>>,
): AppThunk<Promise<boolean>> {
  return commitEdit(({ snapshot, now }) => {
    const { kind = run.override?.kind ?? null, excluded = run.isExcluded } = values;
    const overrides = run.copyIds.map((runId): Change => ({
      type: 'runOverride',
      record: { runId, kind, excluded, updatedAt: now },
    }));
    return {
      changes: [...overrides, ...(excluded ? releaseBaseline(snapshot, run.copyIds, now) : [])],
      trigger: 'runEdited',
    };
  });
}

/** Reads the whole history, newest first: the snapshot holds only what the forecast needs. */
export function loadRunHistory(): AppThunk<Promise<DistinctRun[]>> {
  return (_dispatch, _getState, { database }) => database.runExclusive(readAllDistinctRuns);
}
