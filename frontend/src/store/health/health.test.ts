import { createOnboardedRunner } from '../../../test/factories';
import type { NewWorkout } from '../../../dev/fakes/healthStore';
import { purchasePlan } from '../billing/thunks';
import { type AppStore, createAppStore } from '../createAppStore';
import { selectConnection, selectRuns, selectSnapshot } from '../data/selectors';
import { selectImportedWeeklyKm } from '../forecast/selectors';
import { refreshApp, refreshInBackground } from '../lifecycle';
import { overrideImportedRun } from '../runs/thunks';
import { selectHealthStatus } from './selectors';
import { connectHealth, disconnectHealth, refreshHealth } from './thunks';

const WORKOUT = {
  externalId: 'workout-1',
  startedAt: '2027-03-02T07:00:00.000Z',
  distanceM: 12000,
  durationS: 4000,
};

async function importWorkouts(workouts: NewWorkout[]) {
  const { adapters, store } = await createOnboardedRunner({ run: null });
  workouts.forEach(adapters.health.addWorkout);
  const outcome = await store.dispatch(connectHealth());
  return { adapters, store, outcome };
}

const getRuns = (store: AppStore) => selectRuns(store.getState());

test('two workouts 20 seconds and 50 m apart are one run of about 10 km', async () => {
  const { store } = await importWorkouts([
    { startedAt: '2027-03-02T07:00:00.000Z', distanceM: 10000, durationS: 3000 },
    { startedAt: '2027-03-02T07:00:20.000Z', distanceM: 10050, durationS: 3000 },
  ]);
  expect(selectImportedWeeklyKm(store.getState())).toBeCloseTo(10.05 / 4, 9);
});

test('a workout with no distance and one of 739 km in 30:00 are skipped and counted', async () => {
  const { store, outcome } = await importWorkouts([
    { startedAt: '2027-02-27T07:00:00.000Z', distanceM: 0, durationS: 1800 },
    { startedAt: '2027-02-28T07:00:00.000Z', distanceM: 739000, durationS: 1800 },
    WORKOUT,
  ]);
  expect(outcome).toEqual({ status: 'imported', runCount: 1, newRunCount: 1, skippedCount: 2 });
  expect(getRuns(store)).toMatchObject([{ distanceM: 12000 }]);
});

test('a 55 km run counts as weekly distance', async () => {
  const { store } = await importWorkouts([{ ...WORKOUT, distanceM: 55000, durationS: 21000 }]);
  expect(selectImportedWeeklyKm(store.getState())).toBe(55 / 4);
});

test('importing again in another time zone writes no run and no forecast', async () => {
  const { adapters, store } = await importWorkouts([WORKOUT]);
  const { runs, forecasts } = selectSnapshot(store.getState());
  setTimezone('Pacific/Honolulu');
  adapters.clock.advanceDays(1);
  await store.dispatch(refreshHealth());
  expect(selectSnapshot(store.getState())).toMatchObject({ runs, forecasts });
});

test('a run that is cropped at the source stays excluded', async () => {
  const { adapters, store } = await importWorkouts([WORKOUT]);
  await store.dispatch(overrideImportedRun(getRuns(store)[0]!, { excluded: true }));
  adapters.health.editWorkout(WORKOUT.externalId, { distanceM: 10000 });
  await store.dispatch(refreshHealth());
  expect(getRuns(store)).toMatchObject([{ distanceM: 10000, isExcluded: true }]);
});

test('a deletion at the source is followed', async () => {
  const { adapters, store } = await importWorkouts([WORKOUT]);
  adapters.health.deleteWorkout(WORKOUT.externalId);
  await store.dispatch(refreshHealth());
  expect(getRuns(store)).toEqual([]);
});

test.each(['empty', 'denied', 'unavailable', 'failing'] as const)(
  'runs and weekly distance stay while Health is %s',
  async (mode) => {
    const { adapters, store } = await importWorkouts([WORKOUT]);
    adapters.health.setMode(mode);
    adapters.clock.advanceDays(60);
    await store.dispatch(refreshHealth());
    expect(selectImportedWeeklyKm(store.getState())).toBe(3);
  },
);

test('a refused permission sets the connection to denied', async () => {
  const { adapters, store } = await createOnboardedRunner();
  adapters.health.setMode('denied');
  await store.dispatch(connectHealth());
  expect(selectConnection(store.getState(), 'health')?.status).toBe('denied');
});

test('a read that a locked phone defers changes nothing', async () => {
  const { adapters, store } = await importWorkouts([WORKOUT]);
  const snapshot = selectSnapshot(store.getState());
  jest.spyOn(adapters.health, 'readWorkouts').mockResolvedValue({ status: 'deferred' });
  await store.dispatch(refreshHealth());
  expect(selectSnapshot(store.getState())).toEqual(snapshot);
});

test('a read that ends after Health is turned off leaves it off', async () => {
  const { adapters, store } = await importWorkouts([]);
  const { readWorkouts } = adapters.health;
  jest.spyOn(adapters.health, 'readWorkouts').mockImplementation(async (...readArguments) => {
    await store.dispatch(disconnectHealth());
    return readWorkouts(...readArguments);
  });
  await store.dispatch(refreshHealth());
  expect(selectHealthStatus(store.getState())).toBe('off');
});

describe('a new workout after the first import', () => {
  test('is not read on opening for a free runner', async () => {
    const { adapters, store } = await importWorkouts([]);
    adapters.health.addWorkout(WORKOUT);
    await store.dispatch(refreshApp());
    expect(getRuns(store)).toHaveLength(0);
  });

  test('is read on opening for a Pro runner', async () => {
    const { adapters, store } = await importWorkouts([]);
    await store.dispatch(purchasePlan('yearly'));
    adapters.health.addWorkout(WORKOUT);
    await store.dispatch(refreshApp());
    expect(getRuns(store)).toHaveLength(1);
  });

  test('is read in the background for a Pro runner, with the app closed', async () => {
    const { adapters, store } = await importWorkouts([]);
    await store.dispatch(purchasePlan('yearly'));
    adapters.health.addWorkout(WORKOUT);
    const backgroundStore = createAppStore(adapters);
    await backgroundStore.dispatch(refreshInBackground());
    expect(getRuns(backgroundStore)).toHaveLength(1);
  });
});
