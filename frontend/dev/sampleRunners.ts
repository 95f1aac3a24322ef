import { subDays } from 'date-fns/subDays';

import { toLocalDate } from '../src/domain/dates';
import type { Run, User } from '../src/domain/records';
import { purchasePlan } from '../src/store/billing/thunks';
import { refreshApp } from '../src/store/lifecycle';
import { revealFinished } from '../src/store/onboarding/slice';
import { addRun } from '../src/store/runs/thunks';
import { completeOnboarding } from '../src/store/settings/thunks';
import type { AppThunk } from '../src/store/types';
import type { FakeClock } from './fakes/clock';

export interface SampleRun extends Pick<Run, 'distanceM' | 'durationS' | 'kind'> {
  daysAgo: number;
}

export interface SampleRunner extends Pick<User, 'units' | 'goalDistance' | 'weeklyKm'> {
  isPro: boolean;
  /** Oldest first. The runner completes onboarding on the day of the first. */
  runs: SampleRun[];
}

export const SAMPLE_RUNNERS = {
  beginner: {
    units: 'km',
    goalDistance: '5k',
    weeklyKm: 12,
    isPro: false,
    runs: [{ daysAgo: 2, distanceM: 5000, durationS: 1900, kind: 'hard' }],
  },
  marathoner: {
    units: 'km',
    goalDistance: 'marathon',
    weeklyKm: 60,
    isPro: true,
    runs: [
      { daysAgo: 36, distanceM: 21_097.5, durationS: 5780, kind: 'race' },
      { daysAgo: 29, distanceM: 26_000, durationS: 8580, kind: 'easy' },
      { daysAgo: 22, distanceM: 10_000, durationS: 2590, kind: 'hard' },
      { daysAgo: 15, distanceM: 30_000, durationS: 9810, kind: 'easy' },
      { daysAgo: 8, distanceM: 21_097.5, durationS: 5585, kind: 'race' },
      { daysAgo: 4, distanceM: 12_000, durationS: 3900, kind: 'easy' },
      { daysAgo: 1, distanceM: 32_000, durationS: 10_370, kind: 'easy' },
    ],
  },
  miles: {
    units: 'mi',
    goalDistance: 'half',
    weeklyKm: 40.2336,
    isPro: true,
    runs: [
      { daysAgo: 13, distanceM: 10_000, durationS: 2910, kind: 'race' },
      { daysAgo: 6, distanceM: 16_093.44, durationS: 5640, kind: 'easy' },
      { daysAgo: 2, distanceM: 8046.72, durationS: 2345, kind: 'hard' },
    ],
  },
} satisfies Record<string, SampleRunner>;

export type SampleRunnerName = keyof typeof SAMPLE_RUNNERS;

/** Enters each run on its own day, so that the plan and the forecast history are real. */
export function replaySampleRunner(
  { runs, isPro, ...settings }: SampleRunner,
  clock: FakeClock,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const now = clock.getCurrentTime();
    for (const [index, { daysAgo, ...performance }] of runs.entries()) {
      clock.setTime(subDays(now, daysAgo));
      const run = { ...performance, localDate: toLocalDate(clock.getCurrentTime()) };
      await dispatch(
        index === 0
          ? completeOnboarding({ ...settings, weeklyKmSource: 'manual', run })
          : addRun(run),
      );
      dispatch(revealFinished());
    }
    clock.setTime(now);
    if (isPro) await dispatch(purchasePlan('yearly'));
    await dispatch(refreshApp());
  };
}
