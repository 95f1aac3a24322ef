import type { DistanceKey } from './records';

interface RaceDistance {
  distanceM: number;
  /** For a heading or a list row. */
  title: string;
  /** For a chip or a segment. */
  shortTitle: string;
  /** For the middle of a sentence. */
  noun: string;
}

export const RACE_DISTANCES: Record<DistanceKey, RaceDistance> = {
  '5k': { distanceM: 5000, title: '5K', shortTitle: '5K', noun: '5K' },
  '10k': { distanceM: 10000, title: '10K', shortTitle: '10K', noun: '10K' },
  half: { distanceM: 21097.5, title: 'Half marathon', shortTitle: 'Half', noun: 'half marathon' },
  marathon: { distanceM: 42195, title: 'Marathon', shortTitle: 'Marathon', noun: 'marathon' },
};

export const DISTANCE_KEYS: readonly DistanceKey[] = ['5k', '10k', 'half', 'marathon'];
