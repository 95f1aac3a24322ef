import { setTimeout as sleep } from 'node:timers/promises';

import type { Run } from '../../src/domain/records';
import { syncNow } from '../../src/store/sync/thunks';
import { type Device, getSnapshot, readStoredChanges, syncInOrder } from '../server/device';
import { applyEdit, generateEdits, injectFaults } from './scenario';
import { createSimulatedDevice, createSimulatedRunner } from './simulatedDevice';
import { API_URL } from './stack';

const CLOCK_OFFSETS_DAYS = [0, 1, -1];
const EDITS_PER_DEVICE = 30;

async function readStoredRuns(device: Device) {
  const changes = await readStoredChanges(device);
  return changes.flatMap((change) => (change.type === 'run' ? [change.record] : []));
}

/** Edits while its earlier syncs are under way. Resolves to each run version that it held. */
async function editAndSync(device: Device, seed: number) {
  const runVersions: Run[] = [];
  let lastSync = Promise.resolve();
  for (const [index, edit] of generateEdits(seed, EDITS_PER_DEVICE).entries()) {
    expect(await applyEdit(device, edit)).toBe(true);
    runVersions.push(...(await readStoredRuns(device)));
    lastSync = device.store.dispatch(syncNow());
    await (index % 3 === 0 ? lastSync : sleep(edit.amount));
  }
  await lastSync;
  return runVersions;
}

function getNewestUpdateTimes(runs: Run[]) {
  const oldestFirst = [...runs].sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
  return Object.fromEntries(oldestFirst.map(({ id, updatedAt }) => [id, updatedAt]));
}

test.each([1, 2, 3])('three devices converge on a faulty network, seed %i', async (seed) => {
  const { account, devices } = await createSimulatedRunner(API_URL, CLOCK_OFFSETS_DAYS.length);
  const faults = devices.map((device, index) => {
    device.adapters.clock.advanceDays(CLOCK_OFFSETS_DAYS[index]!);
    return injectFaults(device, seed * 10 + index, 1000);
  });

  const runVersions = await Promise.all(
    devices.map((device, index) => editAndSync(device, seed * 10 + index)),
  );
  for (const { stop } of faults) stop();
  await syncInOrder(...devices, ...devices);

  const newDevice = await createSimulatedDevice(API_URL, account);
  for (const device of devices) {
    expect(await readStoredChanges(device)).toEqual(await readStoredChanges(newDevice));
    expect(getSnapshot(device).unsyncedCount).toBe(0);
    expect(device.adapters.crashReporter.reportedErrors).toEqual([]);
  }
  // Each run that any device wrote exists under its one id, in its newest version.
  expect(getNewestUpdateTimes(await readStoredRuns(newDevice))).toEqual(
    getNewestUpdateTimes(runVersions.flat()),
  );
  for (const { dropCounts } of faults) expect(Object.values(dropCounts)).not.toContain(0);
});
