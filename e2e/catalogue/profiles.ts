import type { Page } from '@playwright/test';

import type { SampleRun, SampleRunner } from '../../frontend/dev/sampleRunners';
import type { Performance } from '../../frontend/src/domain/records';
import { runDevAction } from '../support/device';
import type { TypedRun } from '../support/flows';

export interface RunnerProfile {
  settings: Pick<SampleRunner, 'units' | 'goalDistance' | 'weeklyKm'>;
  race: Performance;
  /** What the runner chooses and types in onboarding. */
  answers: { units: RegExp; goal: RegExp; run: TypedRun; weeklyDistance: number };
  goalTimes: { reachable: string; outOfReach: string };
}

export const PROFILES = {
  '5k-km': {
    settings: { units: 'km', goalDistance: '5k', weeklyKm: 30 },
    race: { distanceM: 10_000, durationS: 3120 },
    answers: {
      units: /^Kilometres/,
      goal: /^5K/,
      run: { distance: 10, time: '52:00' },
      weeklyDistance: 30,
    },
    goalTimes: { reachable: '22:30', outOfReach: '19:59' },
  },
  // This race predicts 10:32:55, as wide as a time gets.
  'marathon-mi': {
    settings: { units: 'mi', goalDistance: 'marathon', weeklyKm: 24.14016 },
    race: { distanceM: 21_097.5, durationS: 18_214 },
    answers: {
      units: /^Miles/,
      goal: /^Marathon/,
      run: { distance: 13.11, time: '5:03:34' },
      weeklyDistance: 15,
    },
    goalTimes: { reachable: '9:33:00', outOfReach: '8:00:00' },
  },
} satisfies Record<string, RunnerProfile>;

/** Runs over the profile's race distance, as days ago, a multiple of its time, and a kind. */
type History = [daysAgo: number, timeFactor: number, kind: SampleRun['kind']][];

const HISTORIES = {
  beforeWeek1: [[0, 1, 'race']],
  inWeek5: [
    [36, 1, 'race'],
    [29, 1.04, 'easy'],
    [26, 1.03, 'easy'],
    [22, 0.99, 'hard'],
    [15, 1.04, 'easy'],
    [12, 1.03, 'easy'],
    [8, 0.965, 'race'],
    [4, 1.02, 'easy'],
    [1, 1.03, 'easy'],
  ],
  behindPlan: [
    [50, 1, 'race'],
    [2, 1.01, 'race'],
  ],
  afterWeek12: [
    [92, 1, 'race'],
    [50, 0.975, 'hard'],
    [5, 0.94, 'race'],
  ],
  expiredRace: [
    [91, 1, 'race'],
    [20, 1.04, 'easy'],
  ],
  oldRace: [[150, 1, 'race']],
} satisfies Record<string, History>;

export async function loadHistory(
  page: Page,
  { settings, race }: RunnerProfile,
  historyName: keyof typeof HISTORIES,
  tier: 'free' | 'pro',
): Promise<void> {
  const runs = HISTORIES[historyName].map(([daysAgo, timeFactor, kind]) => ({
    daysAgo,
    kind,
    distanceM: race.distanceM,
    durationS: Math.round(race.durationS * timeFactor),
  }));
  await runDevAction(page, 'loadRunner', { ...settings, isPro: tier === 'pro', runs });
}
