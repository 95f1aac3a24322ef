/** Breaks each service in turn while 50 devices sync. docs/resilience.md describes the method. */
import { setTimeout as sleep } from 'node:timers/promises';

import { sum } from 'simple-statistics';

import { addRun } from '../../frontend/src/store/runs/thunks';
import { startAutomaticSync } from '../../frontend/src/store/sync/automaticSync';
import { createTodayEntry } from '../../frontend/test/simulation/simulatedDevice';
import { withTemporaryDirectory } from '../temporaryDirectory';
import { retryUntilSuccess, runWithTimeout } from '../waiting';
import {
  assertDevicesConverged,
  assertServerConverged,
  createRunner,
  type Runner,
  sendWebhook,
} from './runner';
import { BACKEND_SERVICE_NAMES, runWithStack, type ServiceName, type Stack } from './stack';
import { runWithTraffic } from './traffic';

const RUNNER_COUNT = 25;
const RESTARTED_SERVICE_NAMES: ServiceName[] = ['postgres', 'redis', 'worker', 'firstApi'];
/** The time before, during and after each outage. */
const STAGE_DURATION_MS = 4000;
/** Longer than a phone's longest backoff plus a job's first retries. */
const RECOVERY_TIMEOUT_MS = 120_000;
const TEST_TIMEOUT_MS = 15 * 60_000;

function waitForConvergence(runners: Runner[]): Promise<void> {
  return retryUntilSuccess(async () => {
    for (const runner of runners) await assertDevicesConverged(runner);
  }, RECOVERY_TIMEOUT_MS);
}

/** Idle devices sync only when their socket says so, so a silent socket fails this check. */
async function checkLiveUpdates(runners: Runner[]): Promise<void> {
  await Promise.all(runners.map((runner) => sendWebhook(runner, runner.devices[0])));
  await waitForConvergence(runners);
  for (const { devices } of runners) {
    await devices[1].store.dispatch(addRun(createTodayEntry(devices[1], 2900)));
  }
  await waitForConvergence(runners);
}

async function checkRecovery(name: string, stack: Stack, runners: Runner[]): Promise<void> {
  const startMs = performance.now();
  await waitForConvergence(runners);
  const convergenceS = (performance.now() - startMs) / 1000;
  await checkLiveUpdates(runners);
  for (const runner of runners) await assertServerConverged(runner, stack.apiUrls[0]);
  console.log(`${name}: converged ${convergenceS.toFixed(1)} s after the last edit`);
}

async function restartService(stack: Stack, name: ServiceName): Promise<void> {
  await sleep(STAGE_DURATION_MS);
  await stack.killService(name);
  await sleep(STAGE_DURATION_MS);
  await stack.startService(name);
  await sleep(STAGE_DURATION_MS);
}

/** Discards acknowledged writes on the server, so the devices must upload them again. */
async function restoreOldBackup(stack: Stack): Promise<void> {
  await stack.cluster.createBackup();
  await sleep(STAGE_DURATION_MS);
  for (const name of BACKEND_SERVICE_NAMES) await stack.killService(name);
  await stack.cluster.restoreBackup();
  for (const name of BACKEND_SERVICE_NAMES) await stack.startService(name);
}

async function testResilience(stack: Stack): Promise<void> {
  const runners: Runner[] = [];
  while (runners.length < RUNNER_COUNT) runners.push(await createRunner(stack.apiUrls));
  for (const { store } of runners.flatMap(({ devices }) => devices)) {
    store.dispatch(startAutomaticSync());
  }

  for (const [index, name] of RESTARTED_SERVICE_NAMES.entries()) {
    const options = { seed: index + 1, hasWebhooks: true };
    await runWithTraffic(runners, options, () => restartService(stack, name));
    await checkRecovery(`Restart of ${name}`, stack, runners);
  }
  // No webhooks: a run that only the server wrote returns with a reconciliation, hours later.
  await runWithTraffic(runners, { seed: 0, hasWebhooks: false }, () => restoreOldBackup(stack));
  await checkRecovery('Restore from a backup', stack, runners);

  const writeCount = sum(runners.map((runner) => runner.acknowledgedChanges.length));
  const webhookCount = sum(runners.map((runner) => runner.acknowledgedRunIds.length));
  console.log(`None of ${writeCount} acknowledged writes and ${webhookCount} webhooks was lost.`);
}

// Registered before any server starts, so that an interrupt during start-up also cleans up.
const interruptSignal = new Promise<NodeJS.Signals>((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});

function runBoundedTest(stack: Stack): Promise<void> {
  return Promise.race([
    runWithTimeout(() => testResilience(stack), TEST_TIMEOUT_MS),
    interruptSignal.then((signal) => Promise.reject(new Error(`Interrupted by ${signal}`))),
  ]);
}

// The explicit exit ends the devices' retry timers.
withTemporaryDirectory((directory) => runWithStack(directory, runBoundedTest)).then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
