import { compareStrings } from './compare';
import type { LocalDate, Run, RunOverride } from './records';

const START_TOLERANCE_MS = 2 * 60 * 1000;
const MEASUREMENT_TOLERANCE = 0.02;
const MIN_OVERLAP_SHARE = 0.5;
const MIN_PREFERRED_DISTANCE_SHARE = 0.9;

/** One real run: its preferred copy, with the runner's override applied. */
export interface DistinctRun extends Run {
  /** The ids of every stored copy, `id` included. */
  copyIds: string[];
  isExcluded: boolean;
  /** The newest override on any copy. A manual run has none. */
  override: RunOverride | null;
}

interface TimedRun {
  run: Run;
  startMs: number;
  endMs: number;
}

/** The longest copy comes first. */
type CopyGroup = [TimedRun, ...TimedRun[]];

function compareByDistanceThenId(left: Run, right: Run): number {
  return right.distanceM - left.distanceM || compareStrings(left.id, right.id);
}

function isWithinTolerance(left: number, right: number): boolean {
  return Math.abs(left - right) <= MEASUREMENT_TOLERANCE * Math.max(left, right);
}

function isSameRun(left: TimedRun, right: TimedRun): boolean {
  const isSameStartAndDistance =
    Math.abs(left.startMs - right.startMs) <= START_TOLERANCE_MS &&
    isWithinTolerance(left.run.distanceM, right.run.distanceM);
  const overlapMs = Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs);
  const shorterDurationMs = Math.min(left.run.durationS, right.run.durationS) * 1000;
  return isSameStartAndDistance || overlapMs > MIN_OVERLAP_SHARE * shorterDurationMs;
}

/** Splits runs at gaps that no match can span, so that grouping is not quadratic. */
function partitionByTime(runs: Run[]): TimedRun[][] {
  const timedRuns = runs
    .map((run) => {
      const startMs = Date.parse(run.startedAt);
      return { run, startMs, endMs: startMs + run.durationS * 1000 };
    })
    .sort((left, right) => left.startMs - right.startMs);
  const partitions: TimedRun[][] = [];
  let latestEndMs = -Infinity;
  for (const timedRun of timedRuns) {
    if (timedRun.startMs > latestEndMs + START_TOLERANCE_MS) partitions.push([]);
    partitions.at(-1)?.push(timedRun);
    latestEndMs = Math.max(latestEndMs, timedRun.endMs);
  }
  return partitions;
}

function groupCopies(partition: TimedRun[]): CopyGroup[] {
  const groups: CopyGroup[] = [];
  partition.sort((left, right) => compareByDistanceThenId(left.run, right.run));
  for (const timedRun of partition) {
    const matchingGroup = groups.find(([longest]) => isSameRun(longest, timedRun));
    if (matchingGroup) matchingGroup.push(timedRun);
    else groups.push([timedRun]);
  }
  return groups;
}

function compareNewestFirst(left: RunOverride, right: RunOverride): number {
  return compareStrings(right.updatedAt, left.updatedAt) || compareStrings(left.runId, right.runId);
}

/** Lists each field: extending a spread of `run` makes deduplication several times slower in V8. */
function createDistinctRun(run: Run, copyIds: string[], override: RunOverride | null): DistinctRun {
  return {
    id: run.id,
    source: run.source,
    externalId: run.externalId,
    distanceM: run.distanceM,
    durationS: run.durationS,
    startedAt: run.startedAt,
    localDate: run.localDate,
    kind: override?.kind ?? run.kind,
    updatedAt: run.updatedAt,
    deletedAt: run.deletedAt,
    copyIds,
    isExcluded: override?.excluded ?? false,
    override,
  };
}

function resolveGroup(group: CopyGroup, overridesByRunId: Map<string, RunOverride>): DistinctRun {
  const [longest] = group;
  const minDistanceM = MIN_PREFERRED_DISTANCE_SHARE * longest.run.distanceM;
  const { run } =
    group.find((copy) => copy.run.source === 'activity' && copy.run.distanceM >= minDistanceM) ??
    longest;
  const copyIds = group.map((copy) => copy.run.id);
  const [override = null] = copyIds
    .map((runId) => overridesByRunId.get(runId))
    .filter((copyOverride) => copyOverride !== undefined)
    .sort(compareNewestFirst);
  return createDistinctRun(run, copyIds, override);
}

/** A manual run is the official time, so it replaces at most one imported run that it matches. */
function mergeManualRuns(manualRuns: Run[], importedRuns: DistinctRun[]): DistinctRun[] {
  const importedRunsByDate = new Map<LocalDate, DistinctRun[]>(
    manualRuns.map((run) => [run.localDate, []]),
  );
  for (const run of importedRuns) importedRunsByDate.get(run.localDate)?.push(run);
  const replacedRuns = new Set<DistinctRun>();
  const mergedRuns = manualRuns.sort(compareByDistanceThenId).map((run) => {
    const replacedRun = importedRunsByDate
      .get(run.localDate)
      ?.find(
        (importedRun) =>
          !replacedRuns.has(importedRun) &&
          isWithinTolerance(run.distanceM, importedRun.distanceM) &&
          isWithinTolerance(run.durationS, importedRun.durationS),
      );
    if (replacedRun) replacedRuns.add(replacedRun);
    return createDistinctRun(run, [run.id, ...(replacedRun?.copyIds ?? [])], null);
  });
  return [...mergedRuns, ...importedRuns.filter((run) => !replacedRuns.has(run))];
}

/** Returns each real run once, newest first. The order of `runs` does not affect the result. */
export function deduplicateRuns(runs: Run[], overrides: RunOverride[]): DistinctRun[] {
  const liveRuns = runs.filter((run) => run.deletedAt === null);
  const overridesByRunId = new Map(overrides.map((override) => [override.runId, override]));
  const importedRuns: DistinctRun[] = [];
  for (const partition of partitionByTime(liveRuns.filter((run) => run.source !== 'manual'))) {
    for (const group of groupCopies(partition)) {
      importedRuns.push(resolveGroup(group, overridesByRunId));
    }
  }
  const manualRuns = liveRuns.filter((run) => run.source === 'manual');
  return mergeManualRuns(manualRuns, importedRuns).sort(
    (left, right) =>
      compareStrings(right.startedAt, left.startedAt) || compareStrings(left.id, right.id),
  );
}
