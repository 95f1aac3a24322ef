import { DEFAULT_TEST_TIME } from '../../test/adapters';
import {
  createSecondDevice,
  createSignedInDevice,
  getSnapshot,
  syncInOrder,
} from '../../test/server/device';
import { selectImportedWeeklyKm } from '../store/forecast/selectors';
import { connectHealth } from '../store/health/thunks';

/** One phone imports 40 km. A day later, before either has synced, Health is denied on the other. */
async function createDevices() {
  const importing = await createSignedInDevice();
  const denied = await createSecondDevice(importing.server);
  const startedAt = '2027-03-01T07:00:00.000Z';
  importing.adapters.health.addWorkout({ startedAt, distanceM: 40_000, durationS: 14_000 });
  await importing.store.dispatch(connectHealth());
  denied.adapters.clock.advanceDays(1);
  denied.adapters.health.setMode('denied');
  await denied.store.dispatch(connectHealth());
  return { importing, denied };
}

test.each([
  ['importing', 'denied'],
  ['denied', 'importing'],
] as const)(
  'the imported distance survives when the %s phone syncs first',
  async (first, second) => {
    const devices = await createDevices();

    await syncInOrder(devices[first], devices[second], devices[first]);

    for (const device of Object.values(devices)) {
      expect(getSnapshot(device).connections).toMatchObject([
        { status: 'denied', lastSyncAt: DEFAULT_TEST_TIME },
      ]);
      // The imported 40 km and the onboarding 10K, over four weeks.
      expect(selectImportedWeeklyKm(device.store.getState())).toBe(12.5);
    }
  },
);

test('an import on a corrected clock repairs the weekly distance on both phones', async () => {
  const { importing, denied } = await createDevices();
  importing.adapters.clock.advanceDays(84);
  await importing.store.dispatch(connectHealth());
  await syncInOrder(importing, denied);

  importing.adapters.clock.advanceDays(-84);
  await importing.store.dispatch(connectHealth());
  await syncInOrder(importing, denied, importing);

  for (const device of [importing, denied]) {
    expect(selectImportedWeeklyKm(device.store.getState())).toBe(12.5);
  }
});
