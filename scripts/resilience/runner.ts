/** One account with a device on each API process, and the writes that the server acknowledged. */
import assert from 'node:assert/strict';

import type { TestAccount } from '../../frontend/dev/fakes/identity';
import type { components } from '../../frontend/src/api/schema';
import { getRecordKey } from '../../frontend/src/database/recordWrites';
import type { Change, Timestamp } from '../../frontend/src/domain/records';
import { selectSyncProblem } from '../../frontend/src/store/sync/selectors';
import { type Device, getSnapshot, readStoredChanges } from '../../frontend/test/server/device';
import { connectAthlete, logActivityRace } from '../../frontend/test/simulation/athlete';
import {
  createSimulatedDevice,
  createSimulatedRunner,
} from '../../frontend/test/simulation/simulatedDevice';

export interface Runner {
  account: TestAccount;
  devices: [Device, Device];
  /** The changes that a push answered with `applied`. */
  acknowledgedChanges: Change[];
  /** The runs whose webhook was answered with 200. */
  acknowledgedRunIds: string[];
}

function recordAppliedChanges({ adapters }: Device, acknowledgedChanges: Change[]): void {
  adapters.network.connectBackend(async (request) => {
    if (request.method !== 'POST' || !request.url.endsWith('/sync')) return fetch(request);
    const { changes }: { changes: Change[] } = await request.clone().json();
    const response = await fetch(request);
    if (response.ok) {
      const { results }: components['schemas']['PushResponse'] = await response.clone().json();
      acknowledgedChanges.push(
        ...changes.filter((_, index) => results[index]?.status === 'applied'),
      );
    }
    return response;
  });
}

/** A runner with Pro and a connection to the activity service. */
export async function createRunner([firstApiUrl, secondApiUrl]: [string, string]): Promise<Runner> {
  const { account, devices } = await createSimulatedRunner(firstApiUrl, 1);
  const [firstDevice] = devices as [Device];
  await connectAthlete(firstDevice);
  const runner: Runner = {
    account,
    devices: [firstDevice, await createSimulatedDevice(secondApiUrl, account)],
    acknowledgedChanges: [],
    acknowledgedRunIds: [],
  };
  for (const device of runner.devices) recordAppliedChanges(device, runner.acknowledgedChanges);
  return runner;
}

/** Sends a webhook to the API process of `device`. Rejects if it is not acknowledged. */
export async function sendWebhook(runner: Runner, device: Device): Promise<void> {
  // Runs that overlap in time would count as one.
  const ageHours = runner.acknowledgedRunIds.length + 1;
  runner.acknowledgedRunIds.push(await logActivityRace(device, 3000, ageHours));
}

function getChangeKey(change: Change): string {
  return `${change.type}/${getRecordKey(change)}`;
}

function assertNoWriteLost(runner: Runner, storedChanges: Change[]): void {
  const updateTimes = new Map<string, Timestamp>(
    storedChanges.map((change) => [getChangeKey(change), change.record.updatedAt]),
  );
  for (const change of runner.acknowledgedChanges) {
    const key = getChangeKey(change);
    const { updatedAt } = change.record;
    assert((updateTimes.get(key) ?? '') >= updatedAt, `${key} lost its write of ${updatedAt}`);
  }
  for (const runId of runner.acknowledgedRunIds) {
    assert(updateTimes.has(`run/${runId}`), `${runId} was not imported`);
  }
}

/** Reads only the devices' own data, so it starts no sync. */
export async function assertDevicesConverged(runner: Runner): Promise<void> {
  for (const device of runner.devices) {
    assert.equal(selectSyncProblem(device.store.getState()), null);
    assert.equal(getSnapshot(device).unsyncedCount, 0, 'A device has queued writes');
    assert.deepEqual(device.adapters.crashReporter.reportedErrors, []);
  }
  const storedChanges = await readStoredChanges(runner.devices[0]);
  assertNoWriteLost(runner, storedChanges);
  assert.deepEqual(await readStoredChanges(runner.devices[1]), storedChanges);
}

/** A fresh install holds what the server holds, and nothing else. */
export async function assertServerConverged(runner: Runner, apiUrl: string): Promise<void> {
  const serverChanges = await readStoredChanges(
    await createSimulatedDevice(apiUrl, runner.account),
  );
  assertNoWriteLost(runner, serverChanges);
  assert.deepEqual(await readStoredChanges(runner.devices[0]), serverChanges);
}
