import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { CrashReporter } from '../crashReporter/types';

const TASK_NAME = 'refresh-forecast';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call this at an entry point's module scope: the system may run the task with nothing mounted. */
export function registerBackgroundRefresh(
  refresh: () => Promise<unknown>,
  crashReporter: CrashReporter,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    crashReporter.reportError,
  );
}
