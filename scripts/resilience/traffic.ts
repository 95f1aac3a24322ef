import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { applyEdit, generateEdits } from '../../frontend/test/simulation/scenario';
import { type Runner, sendWebhook } from './runner';

const MAX_EDITS_PER_DEVICE = 100;
const WEBHOOK_EDIT_INTERVAL = 4;
/** An edit's `amount` is 1 to 30, so a device waits 1.5 s on average. */
const DELAY_PER_AMOUNT_MS = 100;

interface TrafficOptions {
  seed: number;
  hasWebhooks: boolean;
}

/** Every device edits at random until `task` is done. A refused webhook is not sent again. */
export async function runWithTraffic(
  runners: Runner[],
  { seed, hasWebhooks }: TrafficOptions,
  task: () => Promise<void>,
): Promise<void> {
  let isTaskRunning = true;
  const senders = runners.flatMap((runner) => runner.devices.map((device) => ({ runner, device })));
  const editLoops = senders.map(async ({ runner, device }, deviceIndex) => {
    const edits = generateEdits(seed * senders.length + deviceIndex, MAX_EDITS_PER_DEVICE);
    for (const [editIndex, edit] of edits.entries()) {
      await sleep(edit.amount * DELAY_PER_AMOUNT_MS);
      if (!isTaskRunning) return;
      await applyEdit(device, edit);
      assert.deepEqual(device.adapters.crashReporter.reportedErrors, []);
      if (hasWebhooks && (deviceIndex + editIndex) % WEBHOOK_EDIT_INTERVAL === 0) {
        await Promise.allSettled([sendWebhook(runner, device)]);
      }
    }
  });
  const stopTraffic = (): void => {
    isTaskRunning = false;
  };
  await Promise.all([task().finally(stopTraffic), ...editLoops]);
}
