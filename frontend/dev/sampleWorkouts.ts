import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { FakeWorkout } from './fakes/healthStore';

const WEEK_COUNT = 8;

/** 30 km a week. The fastest run is 8 km in 40:00. */
const TRAINING_WEEK = [
  { daysAgo: 1, distanceM: 8000, durationS: 2880 },
  { daysAgo: 3, distanceM: 8000, durationS: 2400 },
  { daysAgo: 5, distanceM: 14_000, durationS: 5180 },
];

/** What the fake health store holds on a fresh install. Each earlier week is a little slower. */
export function createSampleWorkouts(now: Date): FakeWorkout[] {
  const thisMorning = set(now, { hours: 7, minutes: 0, seconds: 0, milliseconds: 0 });
  return Array.from({ length: WEEK_COUNT }, (_, weeksAgo) =>
    TRAINING_WEEK.map(({ daysAgo, distanceM, durationS }) => {
      const startedAt = subDays(thisMorning, weeksAgo * 7 + daysAgo).toISOString();
      return {
        externalId: `sample-${startedAt}`,
        startedAt,
        distanceM,
        durationS: durationS + weeksAgo * 15,
      };
    }),
  ).flat();
}
