import { canBeBaseline, computeRankingTime, getRecentStartDate } from './baseline';
import type { DistinctRun } from './deduplication';
import type { LocalDate, Run } from './records';
import { isDistanceInLimits, isPaceInLimits, MIN_RUN_DISTANCE_M } from './runLimits';

const RUN_SOURCE_LABELS: Record<Run['source'], string> = {
  manual: 'Entered by you',
  health: 'Health',
  activity: 'Activity service',
};

/** `serviceName` is the activity service's display name, or null while it is unknown. */
export function describeRunSource(source: Run['source'], serviceName: string | null): string {
  return source === 'activity' && serviceName ? serviceName : RUN_SOURCE_LABELS[source];
}

const GROUP_KEYS = ['recent', 'olderRaces', 'olderRuns', 'unusable'] as const;

export type CandidateGroupKey = (typeof GROUP_KEYS)[number];

interface CandidateGroup {
  key: CandidateGroupKey;
  data: DistinctRun[];
}

/** Null for an old import that is not a race and that the runner never changed. */
function getGroupKey(
  run: DistinctRun,
  recentStartDate: LocalDate,
  baselineRunId: string | undefined,
): CandidateGroupKey | null {
  const isRecent = run.localDate >= recentStartDate;
  const isListed =
    isRecent ||
    run.kind === 'race' ||
    run.source === 'manual' ||
    run.override !== null ||
    run.id === baselineRunId;
  if (!isListed) return null;
  if (!canBeBaseline(run)) return 'unusable';
  if (isRecent) return 'recent';
  return run.kind === 'race' ? 'olderRaces' : 'olderRuns';
}

/** The non-empty groups of the baseline picker, each with its fastest run first. */
export function groupBaselineCandidates(
  runs: DistinctRun[],
  today: LocalDate,
  baselineRunId: string | undefined,
): CandidateGroup[] {
  const recentStartDate = getRecentStartDate(today);
  return GROUP_KEYS.map((key) => ({
    key,
    data: runs
      .filter((run) => getGroupKey(run, recentStartDate, baselineRunId) === key)
      .sort((left, right) => computeRankingTime(left) - computeRankingTime(right)),
  })).filter((group) => group.data.length > 0);
}

/** Why `run` cannot be a baseline, or null when it can. */
export function describeUnusableRun(run: DistinctRun): string | null {
  if (run.isExcluded) return 'Excluded from your forecast and your mileage.';
  const describeFault = (fault: string): string =>
    `Too ${fault} to forecast from. It still counts as mileage.`;
  if (!isDistanceInLimits(run.distanceM)) {
    return describeFault(run.distanceM < MIN_RUN_DISTANCE_M ? 'short' : 'long');
  }
  // An import skips any run that is too fast.
  return isPaceInLimits(run) ? null : describeFault('slow');
}
