import type { IconName } from '../../components/Icon';
import { PLAN_WEEK_COUNT } from '../../domain/forecast';
import { formatDurationDifference, formatShortDate } from '../../domain/format';
import type { PlanComparison, Progress, ProgressStatus } from '../../domain/progress';
import type { Tone } from '../../theme';

interface StatusStyle {
  title: string;
  icon: IconName;
  tone: Tone;
}

export const STATUS_STYLES: Record<ProgressStatus['kind'], StatusStyle> = {
  upcoming: { title: 'Starts Monday', icon: 'calendar', tone: 'info' },
  needsEffort: { title: 'Time for a hard effort', icon: 'flash', tone: 'info' },
  ahead: { title: 'Ahead of plan', icon: 'rocket', tone: 'gain' },
  onTrack: { title: 'On track', icon: 'checkmark-circle', tone: 'gain' },
  behind: { title: 'Behind plan', icon: 'hourglass', tone: 'warning' },
};

export const EFFORT_REQUEST_TEXT =
  'Only a race or a hard run shows your fitness. Add one, or mark an imported run as hard, to see where you stand now.';

/** A few words, such as "35 s ahead of plan". */
export function formatStatus(status: ProgressStatus): string {
  if (status.kind === 'ahead') return `${formatDurationDifference(status.aheadS)} ahead of plan`;
  if (status.kind === 'behind') return `${formatDurationDifference(status.aheadS)} behind plan`;
  return STATUS_STYLES[status.kind].title;
}

/** One line, such as "35 s faster than your starting forecast for week 3". */
export function summarizeStatus(status: ProgressStatus): string {
  if (status.kind === 'upcoming') return 'Tracking begins with week 1';
  if (status.kind === 'needsEffort') return 'None in the last four weeks';
  const { aheadS, week } = status;
  const targetText = week === 0 ? 'your starting time' : `your starting forecast for week ${week}`;
  if (aheadS === 0) return `Level with ${targetText}`;
  return `${formatDurationDifference(aheadS)} ${aheadS > 0 ? 'faster' : 'slower'} than ${targetText}`;
}

/** Says which point of the plan `comparison` uses, and why. */
export function explainComparison(
  comparison: PlanComparison,
  recentEffort: Progress['recentEffort'],
): string {
  if (comparison.week === PLAN_WEEK_COUNT) {
    return 'Compared with the 12-week forecast that you started with.';
  }
  if (!recentEffort) return 'Compared with where your starting forecast is now.';
  const dateText = formatShortDate(recentEffort.localDate);
  return comparison.week === 0
    ? `Your effort on ${dateText} belongs to the starting point. A race or hard run from week 2 will show your gain.`
    : `Your best recent effort, on ${dateText}, is compared with your starting forecast for that week.`;
}
