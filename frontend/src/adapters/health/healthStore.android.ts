import { AppState } from 'react-native';
import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import type { Workout } from '../../domain/healthImport';
import { readDeletions } from './healthConnectDeletions';
import type { HealthPermission, HealthStore } from './types';

type ExerciseSession = RecordResult<'ExerciseSession'>;

const REQUIRED_RECORD_TYPES = ['ExerciseSession', 'Distance'] as const;
/** Without these, reads cover only 30 days before the grant, and only in the foreground. */
const OPTIONAL_RECORD_TYPES = ['ReadHealthDataHistory', 'BackgroundAccessPermission'] as const;
const RUNNING_TYPES: number[] = [ExerciseType.RUNNING, ExerciseType.RUNNING_TREADMILL];

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function hasPermissions(recordTypes: readonly string[]): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return recordTypes.every((recordType) =>
    permissions.some((permission) => permission.recordType === recordType),
  );
}

async function getPermission(): Promise<HealthPermission> {
  return (await hasPermissions(REQUIRED_RECORD_TYPES)) ? 'granted' : 'denied';
}

async function readRunningSessions(since: Date): Promise<ExerciseSession[]> {
  const sessions: ExerciseSession[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime: since.toISOString() },
      pageToken,
    });
    sessions.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return sessions.filter((session) => RUNNING_TYPES.includes(session.exerciseType));
}

/** Counts only the app that recorded the session: a watch and the phone both record distance. */
async function readDistance(session: ExerciseSession, dataOrigin: string): Promise<number> {
  try {
    const { DISTANCE } = await aggregateRecord({
      recordType: 'Distance',
      timeRangeFilter: {
        operator: 'between',
        startTime: session.startTime,
        endTime: session.endTime,
      },
      dataOriginFilter: [dataOrigin],
    });
    return DISTANCE.inMeters;
  } catch (error) {
    // Only an invalid session counts as having no distance. After any other failure, a zero
    // would delete a run that was imported earlier.
    if ((error as { code?: string }).code === 'ARGUMENT_VALIDATION_ERROR') return 0;
    throw error;
  }
}

async function readRunningWorkouts(since: Date): Promise<Workout[]> {
  const workouts: Workout[] = [];
  for (const session of await readRunningSessions(since)) {
    const { id, dataOrigin } = session.metadata ?? {};
    if (!id || !dataOrigin) continue;
    workouts.push({
      externalId: id,
      startedAt: new Date(session.startTime),
      endedAt: new Date(session.endTime),
      distanceM: await readDistance(session, dataOrigin),
    });
  }
  return workouts;
}

/** Reads Health Connect. */
export const healthStore: HealthStore = {
  async requestPermission() {
    if (!(await initializeClient())) return 'unavailable';
    await requestPermission(
      [...REQUIRED_RECORD_TYPES, ...OPTIONAL_RECORD_TYPES].map((recordType) => ({
        accessType: 'read',
        recordType,
      })),
    );
    return getPermission();
  },

  async readWorkouts(since, changeToken) {
    if (!(await initializeClient())) return { status: 'unavailable' };
    if ((await getPermission()) === 'denied') return { status: 'denied' };
    const isInBackground = AppState.currentState === 'background';
    if (isInBackground && !(await hasPermissions(['BackgroundAccessPermission']))) {
      return { status: 'deferred' };
    }
    const workouts = await readRunningWorkouts(since);
    return { status: 'read', workouts, ...(await readDeletions(changeToken, workouts)) };
  },
};
