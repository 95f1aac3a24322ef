import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundRefresh } from './registerBackgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const crashReporter = { reportError: jest.fn() };

function runRegisteredTask() {
  const [taskName] = registerTaskAsync.mock.calls[0];
  const [, executeTask] = defineTask.mock.calls.find(([name]) => name === taskName);
  return executeTask();
}

test('the registered task runs the refresh', async () => {
  const refresh = jest.fn();
  registerBackgroundRefresh(refresh, crashReporter);

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a failed refresh is reported, and fails the task', async () => {
  const error = new Error('Failure');
  registerBackgroundRefresh(() => Promise.reject(error), crashReporter);

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});
