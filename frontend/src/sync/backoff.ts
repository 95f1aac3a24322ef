export const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

interface BackoffTimer {
  /** Replaces any pending call. Each delay is about twice the previous one. */
  schedule(callback: () => void): void;
  /** Cancels the pending call, and returns to the initial delay. */
  reset(): void;
}

/** From half to all of the exponential delay, so that phones do not retry together. */
export function computeBackoffDelay(retryCount: number, jitterFraction: number): number {
  const maxDelayMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** retryCount);
  return (maxDelayMs * (1 + jitterFraction)) / 2;
}

export function createBackoffTimer(): BackoffTimer {
  let retryCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule(callback) {
      clearTimeout(timer);
      timer = setTimeout(callback, computeBackoffDelay(retryCount, Math.random()));
      retryCount += 1;
    },
    reset() {
      clearTimeout(timer);
      retryCount = 0;
    },
  };
}
