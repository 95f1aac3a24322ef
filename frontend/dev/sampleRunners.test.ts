import { selectIsPro } from '../src/store/billing/selectors';
import { createAppStore } from '../src/store/createAppStore';
import { selectSnapshot } from '../src/store/data/selectors';
import { createTestAdapters, DEFAULT_TEST_TIME } from '../test/adapters';
import { replaySampleRunner, SAMPLE_RUNNERS } from './sampleRunners';

test.each(Object.entries(SAMPLE_RUNNERS))('the %s sample loads', async (_name, runner) => {
  const adapters = createTestAdapters();
  const store = createAppStore(adapters);

  await store.dispatch(replaySampleRunner(runner, adapters.clock));

  expect(selectSnapshot(store.getState()).runs).toHaveLength(runner.runs.length);
  expect(selectIsPro(store.getState())).toBe(runner.isPro);
  expect(adapters.getCurrentTime()).toEqual(new Date(DEFAULT_TEST_TIME));
});
