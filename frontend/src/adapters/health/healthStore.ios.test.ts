import * as HealthKit from '@kingstinct/react-native-healthkit';

import { computeHealthImport } from '../../domain/healthImport';
import { healthStore } from './healthStore.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  WorkoutActivityType: { running: 37 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  isProtectedDataAvailable: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const healthKit = jest.mocked(HealthKit);
const since = new Date('2026-12-03T00:00:00Z');
const intervalWorkout = {
  uuid: 'intervals',
  startDate: new Date('2027-03-02T07:00:00Z'),
  endDate: new Date('2027-03-02T07:34:00Z'),
  duration: { unit: 's', quantity: 22 * 60 },
  totalDistance: { unit: 'meters', quantity: 4800 },
};

async function importSamples(samples) {
  healthKit.queryWorkoutSamples.mockResolvedValue(samples);
  const result = await healthStore.readWorkouts(since, null);
  return computeHealthImport(result, [], '2027-03-03T08:12:00.000Z');
}

beforeEach(() => {
  healthKit.isProtectedDataAvailable.mockReturnValue(true);
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
  healthKit.queryWorkoutSamples.mockResolvedValue([]);
  healthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
    workouts: [],
    deletedSamples: [{ uuid: 'deleted' }],
    newAnchor: 'next-anchor',
  });
});

test('asks to read workouts and nothing else', async () => {
  expect(await healthStore.requestPermission()).toBe('granted');
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKWorkoutTypeIdentifier'],
  });
});

test('is unavailable on a device without Health', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await healthStore.requestPermission()).toBe('unavailable');
  expect(await healthStore.readWorkouts(since, null)).toEqual({ status: 'unavailable' });
});

test('defers the read while the phone is locked', async () => {
  healthKit.isProtectedDataAvailable.mockReturnValue(false);

  expect(await healthStore.readWorkouts(since, null)).toEqual({ status: 'deferred' });
});

test('does not query before the prompt has been shown', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(1);

  expect(await healthStore.readWorkouts(since, null)).toEqual({ status: 'denied' });
  expect(healthKit.queryWorkoutSamplesWithAnchor).not.toHaveBeenCalled();
});

test('queries every running workout since the given time', async () => {
  await healthStore.readWorkouts(since, null);

  expect(healthKit.queryWorkoutSamples).toHaveBeenCalledWith({
    limit: 0,
    filter: { workoutActivityType: 37, date: { startDate: since } },
  });
});

test('a workout with duration 22:00, from 07:00 to 07:34, imports as 34:00', async () => {
  const { changedRuns } = await importSamples([intervalWorkout]);

  expect(changedRuns).toMatchObject([{ distanceM: 4800, durationS: 34 * 60 }]);
});

test('a workout with no distance is skipped, and the rest are imported', async () => {
  const treadmillWorkout = { ...intervalWorkout, uuid: 'treadmill', totalDistance: undefined };

  const healthImport = await importSamples([treadmillWorkout, intervalWorkout]);

  expect(healthImport).toMatchObject({ runCount: 1, skippedCount: 1 });
});

test('reports the deletions since the previous anchor', async () => {
  const result = await healthStore.readWorkouts(since, 'previous-anchor');

  expect(healthKit.queryWorkoutSamplesWithAnchor).toHaveBeenCalledWith(
    expect.objectContaining({ anchor: 'previous-anchor' }),
  );
  expect(result).toMatchObject({ deletedExternalIds: ['deleted'], changeToken: 'next-anchor' });
});

test('rejects when a query fails, instead of reporting no runs', async () => {
  healthKit.queryWorkoutSamples.mockRejectedValue(new Error('Protected data is inaccessible'));

  await expect(healthStore.readWorkouts(since, null)).rejects.toThrow('inaccessible');
});
