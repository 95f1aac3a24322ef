import {
  type BaselineSelection,
  computeRankingTime,
  filterPreferredRuns,
  findBestRun,
  findUsableRun,
  getRecentStartDate,
} from './baseline';
import type { DistinctRun } from './deduplication';
import type { Baseline, Forecast, LocalDate } from './records';

const SUSPICIOUS_IMPROVEMENT = 0.1;

/**
 * - `suspiciousImport`: `run`, the baseline, improved the forecast by more than 10%.
 * - `expiredBaseline`: `run` is over 90 days old, and a slower run replaced it.
 * - `fasterRun`: `run` is newer and faster than the runner's choice.
 * - `unknownKind`: `run`, the baseline, is an import with no type.
 */
type BaselineNoticeType = 'suspiciousImport' | 'expiredBaseline' | 'fasterRun' | 'unknownKind';

interface BaselineNotice {
  /** Stable, so that a dismissal can be stored. */
  id: string;
  type: BaselineNoticeType;
  run: DistinctRun;
}

interface BaselineNoticeInputs {
  baseline: BaselineSelection;
  choice: Baseline | null;
  runs: DistinctRun[];
  /** Oldest first. */
  forecasts: Forecast[];
  today: LocalDate;
}

/** The last forecast from another baseline, unless the runner made the swap. */
function findReplacedForecast({ baseline, forecasts }: BaselineNoticeInputs): Forecast | undefined {
  const index = forecasts.findLastIndex(
    (forecast) => !baseline.run.copyIds.includes(forecast.baselineRunId),
  );
  const isSwappedByRunner =
    baseline.chosenBy === 'user' || forecasts[index + 1]?.trigger === 'baselineChanged';
  return isSwappedByRunner ? undefined : forecasts[index];
}

/**
 * Replays the history of baselines, comparing each with the last trusted one. So a second faulty
 * import is still questioned after the first one has been excluded or ignored.
 */
function findSuspiciousImport(inputs: BaselineNoticeInputs): DistinctRun | undefined {
  const { baseline, runs, forecasts } = inputs;
  if (baseline.chosenBy === 'user') return undefined;
  const earlierRuns = forecasts.flatMap(
    (record) => findUsableRun(runs, record.baselineRunId) ?? [],
  );
  const trustedRuns: DistinctRun[] = [];
  for (const run of [...earlierRuns, baseline.run]) {
    const lastTrustedRun = trustedRuns.at(-1);
    const isReviewed = run.source === 'manual' || run.override !== null;
    const isPlausible =
      !lastTrustedRun ||
      computeRankingTime(run) >= (1 - SUSPICIOUS_IMPROVEMENT) * computeRankingTime(lastTrustedRun);
    if (isReviewed || isPlausible || trustedRuns.includes(run)) trustedRuns.push(run);
  }
  return trustedRuns.includes(baseline.run) ? undefined : baseline.run;
}

function findExpiredBaseline(inputs: BaselineNoticeInputs): DistinctRun | undefined {
  const replacedForecast = findReplacedForecast(inputs);
  const run = replacedForecast && findUsableRun(inputs.runs, replacedForecast.baselineRunId);
  if (!run || run.localDate >= getRecentStartDate(inputs.today)) return undefined;
  return computeRankingTime(run) < computeRankingTime(inputs.baseline.run) ? run : undefined;
}

function findFasterRun(inputs: BaselineNoticeInputs): DistinctRun | undefined {
  const { baseline, choice, runs, today } = inputs;
  if (!choice || baseline.chosenBy === 'auto') return undefined;
  const chosenTimeS = computeRankingTime(baseline.run);
  return findBestRun(
    filterPreferredRuns(runs, today).filter(
      (run) =>
        (run.startedAt > baseline.run.startedAt || run.updatedAt >= choice.setAt) &&
        computeRankingTime(run) < chosenTimeS,
    ),
  );
}

/** An import is `easy` unless its source marks it as a race or a workout. */
function isKindUnknown(run: DistinctRun): boolean {
  return run.source !== 'manual' && run.kind === 'easy' && !run.override?.kind;
}

/** Returns the questions to ask about the baseline, most urgent first. */
export function listBaselineNotices(inputs: BaselineNoticeInputs): BaselineNotice[] {
  const { run: baselineRun } = inputs.baseline;
  const candidates: [BaselineNoticeType, DistinctRun | undefined][] = [
    ['suspiciousImport', findSuspiciousImport(inputs)],
    ['expiredBaseline', findExpiredBaseline(inputs)],
    ['fasterRun', findFasterRun(inputs)],
    ['unknownKind', isKindUnknown(baselineRun) ? baselineRun : undefined],
  ];
  return candidates.flatMap(([type, run]) => (run ? { id: `${type}:${run.id}`, type, run } : []));
}
