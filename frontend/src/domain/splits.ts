import { RACE_DISTANCES } from './distances';
import { formatDecimal, formatDuration, formatPace, subtractRoundedDurations } from './format';
import type { DistanceKey, Performance, Units } from './records';
import { convertMetresToUnits } from './units';

export interface Split {
  /** Kilometres or miles from the start. */
  distance: number;
  elapsedS: number;
  /** Whole seconds since the previous split, so that the laps add up to the displayed target. */
  lapS: number;
}

interface WeekTarget {
  week: number;
  distance: DistanceKey;
  targetS: number;
}

/** Even-paced splits at each whole unit, and at the finish, which equals `race.durationS`. */
export function computeSplits(race: Performance, units: Units): Split[] {
  const totalDistance = convertMetresToUnits(race.distanceM, units);
  const computeElapsed = (distance: number): number => race.durationS * (distance / totalDistance);
  return Array.from({ length: Math.ceil(totalDistance) }, (_, index) => {
    const distance = Math.min(index + 1, totalDistance);
    const elapsedS = computeElapsed(distance);
    return { distance, elapsedS, lapS: subtractRoundedDurations(elapsedS, computeElapsed(index)) };
  });
}

/** "5 km" or "26.22 mi". */
export function formatSplitDistance(split: Split, units: Units): string {
  return `${formatDecimal(split.distance, 2)} ${units}`;
}

export function formatSplitsText({ week, distance, targetS }: WeekTarget, units: Units): string {
  const { title, distanceM } = RACE_DISTANCES[distance];
  const race = { distanceM, durationS: targetS };
  return [
    `${title} in ${formatDuration(targetS)} (${formatPace(race, units)})`,
    `Week ${week} target from Twelve Out`,
    '',
    ...computeSplits(race, units).map(
      (split) => `${formatSplitDistance(split, units)}  ${formatDuration(split.elapsedS)}`,
    ),
  ].join('\n');
}
