import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailable,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

import type { HealthStore } from './types';

const PERMISSIONS = { toRead: ['HKWorkoutTypeIdentifier'] } as const;
const NO_LIMIT = 0;

/** Reads HealthKit. */
export const healthStore: HealthStore = {
  async requestPermission() {
    if (!isHealthDataAvailable()) return 'unavailable';
    await requestAuthorization(PERMISSIONS);
    return 'granted';
  },

  async readWorkouts(since, changeToken) {
    if (!isHealthDataAvailable()) return { status: 'unavailable' };
    // The store is encrypted while the phone is locked.
    if (!isProtectedDataAvailable()) return { status: 'deferred' };
    // A query can crash the app if the prompt has never been shown on this phone.
    const requestStatus = await getRequestStatusForAuthorization(PERMISSIONS);
    if (requestStatus !== AuthorizationRequestStatus.unnecessary) return { status: 'denied' };

    const query = {
      limit: NO_LIMIT,
      filter: { workoutActivityType: WorkoutActivityType.running, date: { startDate: since } },
    };
    const changes = await queryWorkoutSamplesWithAnchor({
      ...query,
      anchor: changeToken ?? undefined,
    });
    const samples = await queryWorkoutSamples(query);
    return {
      status: 'read',
      workouts: samples.map((sample) => ({
        externalId: sample.uuid,
        startedAt: sample.startDate,
        endedAt: sample.endDate,
        distanceM: sample.totalDistance?.quantity ?? 0,
      })),
      deletedExternalIds: changes.deletedSamples.map((sample) => sample.uuid),
      changeToken: changes.newAnchor,
    };
  },
};
