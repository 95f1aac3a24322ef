import { createMemoryStorage, createTestAdapters } from '../../test/adapters';
import { createFakeClock } from './clock';

const workout = { startedAt: '2027-03-02T07:00:00.000Z', distanceM: 10_000, durationS: 3000 };

test("a fake's state survives a reload", () => {
  const storage = createMemoryStorage();
  const getSystemTime = () => new Date('2027-03-03T08:00:00Z');
  createFakeClock(storage, getSystemTime).advanceDays(7);

  const reloadedClock = createFakeClock(storage, getSystemTime);

  expect(reloadedClock.getCurrentTime()).toEqual(new Date('2027-03-10T08:00:00Z'));
});

test('a renewal adds a period to the same transaction', async () => {
  const { billing } = createTestAdapters();
  const { entitlement } = await billing.purchase('weekly');

  billing.renewSubscription();

  const renewal = await billing.currentEntitlement();
  expect(renewal.expiresAt).toBe('2027-03-17T08:12:00.000Z');
  expect(renewal.receipt).toBe(entitlement.receipt.replace('2027-03-10', '2027-03-17'));
});

test('a deleted workout is reported once', async () => {
  const { health } = createTestAdapters();
  const externalId = health.addWorkout(workout);
  const firstRead = await health.readWorkouts(new Date(0), null);

  health.deleteWorkout(externalId);

  const secondRead = await health.readWorkouts(new Date(0), firstRead.changeToken);
  const thirdRead = await health.readWorkouts(new Date(0), secondRead.changeToken);
  expect(secondRead).toMatchObject({ workouts: [], deletedExternalIds: [externalId] });
  expect(thirdRead.deletedExternalIds).toEqual([]);
});
