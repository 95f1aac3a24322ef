import { createTestAdapters } from '../../../test/adapters';
import { createOnboardedRunner, createRunEntry, startStore } from '../../../test/factories';
import { loadStoredData } from '../lifecycle';
import { addRun } from '../runs/thunks';
import { selectToast } from '../toast/slice';
import { selectRuns, selectSnapshot, selectStartupStatus } from './selectors';
import { SAVE_FAILURE_MESSAGE } from './transactions';

/** The forecast is the last write of an edit, so the run has been written by then. */
const FAIL_FORECAST_WRITES = `
  CREATE TRIGGER fail_forecast BEFORE INSERT ON records WHEN NEW.type = 'forecast'
  BEGIN SELECT RAISE(ABORT, 'disk full'); END`;

test('everything is still there after a restart', async () => {
  const { adapters, store } = await createOnboardedRunner();
  const restartedStore = await startStore(adapters);
  expect(selectSnapshot(restartedStore.getState())).toEqual(selectSnapshot(store.getState()));
});

test('a new forecast takes its stored position, before one from a clock that is ahead', async () => {
  const { adapters, store } = await createOnboardedRunner();
  adapters.clock.advanceDays(-1);
  await store.dispatch(addRun(createRunEntry({ localDate: '2027-03-01' })));
  const { forecasts } = selectSnapshot(store.getState());
  expect(forecasts.map(({ trigger }) => trigger)).toEqual(['runAdded', 'onboarding']);
  expect(selectSnapshot((await startStore(adapters)).getState()).forecasts).toEqual(forecasts);
});

test('a failed write is shown to the runner', async () => {
  const { adapters, store } = await createOnboardedRunner();
  await adapters.database.execAsync(FAIL_FORECAST_WRITES);
  expect(await store.dispatch(addRun(createRunEntry()))).toBe(false);
  expect(selectToast(store.getState())).toEqual({ tone: 'error', text: SAVE_FAILURE_MESSAGE });
});

test('a failed write stores no part of its edit', async () => {
  const { adapters, store } = await createOnboardedRunner();
  await adapters.database.execAsync(FAIL_FORECAST_WRITES);
  await store.dispatch(addRun(createRunEntry()));
  expect(selectRuns((await startStore(adapters)).getState())).toHaveLength(1);
});

test('a database that failed to open is whole after a retry', async () => {
  const { adapters } = await createOnboardedRunner();
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('database is locked'))
    .mockResolvedValue(adapters.database);
  const store = await startStore(createTestAdapters({ openDatabase }));
  expect(selectStartupStatus(store.getState())).toBe('failed');
  await store.dispatch(loadStoredData());
  expect(selectRuns(store.getState())).toHaveLength(1);
});
