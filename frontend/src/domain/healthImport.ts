import { toLocalDate } from './dates';
import type { Run, Timestamp } from './records';
import { FASTEST_PACE_S_PER_KM } from './runLimits';
import { computePace } from './units';

/** A running workout as a health store reports it. */
export interface Workout {
  externalId: string;
  startedAt: Date;
  endedAt: Date;
  /** Zero when the workout has no distance. */
  distanceM: number;
}

interface HealthImport {
  /** New, edited and deleted runs. Unchanged runs are left out, so that they are not written. */
  changedRuns: Run[];
  /** Usable workouts, changed or not. */
  runCount: number;
  newRunCount: number;
  skippedCount: number;
}

export function createHealthRunId(externalId: string): string {
  return `health:${externalId}`;
}

/** Uses elapsed time: without its pauses, an interval workout would read as a fast race. */
function convertWorkoutToRun(workout: Workout, now: Timestamp): Run | null {
  const { externalId, startedAt, endedAt, distanceM } = workout;
  const durationS = (endedAt.getTime() - startedAt.getTime()) / 1000;
  const isUsable =
    distanceM > 0 && computePace({ distanceM, durationS }, 'km') >= FASTEST_PACE_S_PER_KM;
  if (!isUsable) return null;
  return {
    id: createHealthRunId(externalId),
    source: 'health',
    externalId,
    distanceM,
    durationS,
    startedAt: startedAt.toISOString(),
    localDate: toLocalDate(startedAt),
    kind: 'easy',
    updatedAt: now,
    deletedAt: null,
  };
}

function mergeImportedRun(run: Run, storedRun: Run | undefined): Run | null {
  if (!storedRun) return run;
  if (storedRun.startedAt !== run.startedAt) return run;
  const isUnchanged =
    storedRun.distanceM === run.distanceM &&
    storedRun.durationS === run.durationS &&
    storedRun.deletedAt === null;
  // The stored day stays, because the phone may now be in another time zone.
  return isUnchanged ? null : { ...run, localDate: storedRun.localDate };
}

/** Compares a health store's workouts with `storedRuns`, the stored runs that have their ids. */
export function computeHealthImport(
  { workouts, deletedExternalIds }: { workouts: Workout[]; deletedExternalIds: string[] },
  storedRuns: Run[],
  now: Timestamp,
): HealthImport {
  const storedRunsById = new Map(storedRuns.map((run) => [run.id, run]));
  const runs = workouts.flatMap((workout) => convertWorkoutToRun(workout, now) ?? []);
  const usableIds = new Set(runs.map((run) => run.id));
  const reportedIds = new Set(
    [...deletedExternalIds, ...workouts.map((workout) => workout.externalId)].map(
      createHealthRunId,
    ),
  );
  const deletedRuns = storedRuns
    .filter((run) => run.deletedAt === null && reportedIds.has(run.id) && !usableIds.has(run.id))
    .map((run) => ({ ...run, updatedAt: now, deletedAt: now }));
  const savedRuns = runs.flatMap((run) => mergeImportedRun(run, storedRunsById.get(run.id)) ?? []);
  return {
    changedRuns: [...savedRuns, ...deletedRuns],
    runCount: runs.length,
    newRunCount: runs.filter((run) => !storedRunsById.has(run.id)).length,
    skippedCount: workouts.length - runs.length,
  };
}
