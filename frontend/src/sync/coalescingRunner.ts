import pLimit from 'p-limit';

export type CoalescingRunner = (task: () => Promise<void>) => Promise<void>;

/** Runs one task at a time. All calls made during a task share the single run that follows it. */
export function createCoalescingRunner(): CoalescingRunner {
  const limitConcurrency = pLimit(1);
  let nextRun: Promise<void> | null = null;
  return (task) => {
    nextRun ??= limitConcurrency(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
