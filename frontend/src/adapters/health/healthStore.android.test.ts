import { AppState } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { computeHealthImport } from '../../domain/healthImport';
import { healthStore } from './healthStore.android';

jest.mock('react-native-health-connect');

const healthConnect = jest.mocked(HealthConnect);
const since = new Date('2026-12-03T00:00:00Z');
const distanceByOrigin = { 'com.example.watch': 10_000, 'com.example.phone': 9800 };
const emptyChanges = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'new-token',
  changesTokenExpired: false,
  hasMore: false,
};

function createSession(id, exerciseType = 56) {
  return {
    exerciseType,
    startTime: '2027-03-02T07:00:00Z',
    endTime: '2027-03-02T07:50:00Z',
    metadata: { id, dataOrigin: 'com.example.watch' },
  };
}

function grantPermissions(...recordTypes) {
  healthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

async function importSessions(records) {
  healthConnect.readRecords.mockResolvedValue({ records });
  const result = await healthStore.readWorkouts(since, null);
  return computeHealthImport(result, [], '2027-03-03T08:12:00.000Z');
}

beforeEach(() => {
  AppState.currentState = 'active';
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.initialize.mockResolvedValue(true);
  grantPermissions('ExerciseSession', 'Distance');
  healthConnect.getChanges.mockResolvedValue(emptyChanges);
  healthConnect.readRecords.mockResolvedValue({ records: [] });
  healthConnect.aggregateRecord.mockImplementation(async ({ dataOriginFilter }) => {
    const origins = dataOriginFilter ?? Object.keys(distanceByOrigin);
    const inMeters = origins.reduce((sum, origin) => sum + distanceByOrigin[origin], 0);
    return { DISTANCE: { inMeters } };
  });
});

test('asks only to read, and is granted without the optional permissions', async () => {
  expect(await healthStore.requestPermission()).toBe('granted');
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'ExerciseSession' },
    { accessType: 'read', recordType: 'Distance' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
  ]);
});

test('is denied when sessions are allowed but distance is not', async () => {
  grantPermissions('ExerciseSession');

  expect(await healthStore.requestPermission()).toBe('denied');
  expect(await healthStore.readWorkouts(since, null)).toEqual({ status: 'denied' });
});

test.each([1, 2])('is unavailable with SDK status %d', async (sdkStatus) => {
  healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await healthStore.requestPermission()).toBe('unavailable');
  expect(await healthStore.readWorkouts(since, null)).toEqual({ status: 'unavailable' });
});

test('a session with 10 km from a watch and 9.8 km from the phone imports as 10 km', async () => {
  const { changedRuns } = await importSessions([createSession('run')]);

  expect(changedRuns).toMatchObject([{ distanceM: 10_000, durationS: 3000 }]);
});

test('reads outdoor and treadmill runs, and no other exercise', async () => {
  const { changedRuns } = await importSessions([
    createSession('outdoor', 56),
    createSession('treadmill', 57),
    createSession('cycling', 8),
  ]);

  expect(changedRuns.map((run) => run.externalId)).toEqual(['outdoor', 'treadmill']);
});

test('reads every page of sessions', async () => {
  healthConnect.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken === 'page-2'
      ? { records: [createSession('second')], pageToken: '' }
      : { records: [createSession('first')], pageToken: 'page-2' },
  );

  expect(await healthStore.readWorkouts(since, null)).toMatchObject({
    workouts: [{ externalId: 'first' }, { externalId: 'second' }],
  });
});

test('an invalid session is skipped, and the rest are imported', async () => {
  healthConnect.aggregateRecord.mockRejectedValueOnce({ code: 'ARGUMENT_VALIDATION_ERROR' });

  const healthImport = await importSessions([createSession('invalid'), createSession('valid')]);

  expect(healthImport).toMatchObject({ runCount: 1, skippedCount: 1 });
});

test('a service failure rejects, instead of reporting a run with no distance', async () => {
  healthConnect.aggregateRecord.mockRejectedValueOnce({ code: 'UNDERLYING_ERROR' });

  await expect(importSessions([createSession('run')])).rejects.toEqual({
    code: 'UNDERLYING_ERROR',
  });
});

test('defers a read in the background without that permission', async () => {
  AppState.currentState = 'background';

  expect(await healthStore.readWorkouts(since, null)).toEqual({ status: 'deferred' });
});

test('reports the deletions on every page of changes', async () => {
  const { changeToken } = await healthStore.readWorkouts(since, null);
  const pagesByToken = {
    'new-token': {
      deletionChanges: [{ recordId: 'a' }],
      hasMore: true,
      nextChangesToken: 'second',
    },
    second: { deletionChanges: [{ recordId: 'b' }] },
  };
  healthConnect.getChanges.mockImplementation(async ({ changesToken }) => ({
    ...emptyChanges,
    ...pagesByToken[changesToken],
  }));

  expect(await healthStore.readWorkouts(since, changeToken)).toMatchObject({
    deletedExternalIds: ['a', 'b'],
  });
});

describe('after the change token has expired', () => {
  const earlierSession = { ...createSession('earlier'), startTime: '2027-03-02T06:00:00Z' };
  const laterSession = createSession('later');

  async function readRemainingSessions(records) {
    healthConnect.readRecords.mockResolvedValue({ records: [earlierSession, laterSession] });
    const { changeToken } = await healthStore.readWorkouts(since, null);
    healthConnect.readRecords.mockResolvedValue({ records });
    healthConnect.getChanges
      .mockResolvedValueOnce({ ...emptyChanges, changesTokenExpired: true, nextChangesToken: '' })
      .mockResolvedValueOnce({ ...emptyChanges, nextChangesToken: 'replacement' });
    return healthStore.readWorkouts(since, changeToken);
  }

  test('the next read uses a new token', async () => {
    const { changeToken } = await readRemainingSessions([]);
    await healthStore.readWorkouts(since, changeToken);

    expect(healthConnect.getChanges.mock.lastCall[0].changesToken).toBe('replacement');
  });

  test('a session that is gone is reported as deleted', async () => {
    expect((await readRemainingSessions([earlierSession])).deletedExternalIds).toEqual(['later']);
  });

  test('a session from before the readable history is not reported as deleted', async () => {
    expect((await readRemainingSessions([laterSession])).deletedExternalIds).toEqual([]);
  });
});
