import { deriveForecast } from '../src/domain/currentForecast';
import { deduplicateRuns } from '../src/domain/deduplication';
import type { Run, User } from '../src/domain/records';
import type { RunEntry } from '../src/domain/runForm';
import { createAppStore } from '../src/store/createAppStore';
import { loadStoredData } from '../src/store/lifecycle';
import { completeOnboarding, type OnboardingAnswers } from '../src/store/settings/thunks';
import { createTestAdapters, DEFAULT_TEST_TIME, type TestAdapters } from './adapters';

export const TODAY = DEFAULT_TEST_TIME.slice(0, 10);

/** A 10 km race in 50:00, today. */
export function createRunEntry(values: Partial<RunEntry> = {}): RunEntry {
  return { distanceM: 10000, durationS: 3000, localDate: TODAY, kind: 'race', ...values };
}

export function createRun(values: Partial<Run> = {}): Run {
  const localDate = values.localDate ?? values.startedAt?.slice(0, 10) ?? TODAY;
  return {
    ...createRunEntry({ localDate }),
    id: 'run-1',
    source: 'manual',
    externalId: null,
    startedAt: `${localDate}T07:00:00.000Z`,
    updatedAt: DEFAULT_TEST_TIME,
    deletedAt: null,
    ...values,
  };
}

/** Trains for a 10K at 30 km a week; the plan starts on Monday 8 March 2027. */
export function createUser(values: Partial<User> = {}): User {
  return {
    units: 'km',
    goalDistance: '10k',
    weeklyKm: 30,
    weeklyKmSource: 'manual',
    notifyMonday: false,
    timezone: 'UTC',
    planStartDate: '2027-03-08',
    createdAt: DEFAULT_TEST_TIME,
    updatedAt: DEFAULT_TEST_TIME,
    ...values,
  };
}

/** The forecast of a runner with one run, on the day of that run. */
export function createCurrentForecast(runValues: Partial<Run> = {}, user: Partial<User> = {}) {
  const run = createRun(runValues);
  return deriveForecast({
    user: createUser(user),
    runs: deduplicateRuns([run], []),
    choice: null,
    lastImportTime: null,
    today: run.localDate,
  })!;
}

/** Starts the app on `adapters`, as after a restart. */
export async function startStore(adapters: TestAdapters) {
  const store = createAppStore(adapters);
  await store.dispatch(loadStoredData());
  return store;
}

/** A runner who has entered 10 km in 50:00 at 30 km a week. */
export async function createOnboardedRunner(
  answers: Partial<OnboardingAnswers> = {},
  adapters: TestAdapters = createTestAdapters(),
) {
  const store = await startStore(adapters);
  await store.dispatch(
    completeOnboarding({
      units: 'km',
      goalDistance: '10k',
      weeklyKm: 30,
      weeklyKmSource: 'manual',
      run: createRunEntry(),
      ...answers,
    }),
  );
  return { adapters, store };
}
