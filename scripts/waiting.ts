import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Calls `check` until it does not throw. After `timeoutMs` it rejects with the last error. */
export async function retryUntilSuccess(check: () => unknown, timeoutMs: number): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      await check();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Rejects after `timeoutMs`, without cancelling `task`. */
export function runWithTimeout<Result>(
  task: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const error = new Error(`The task did not finish in ${timeoutMs} ms`);
    const timer = setTimeout(reject, timeoutMs, error);
    task()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
