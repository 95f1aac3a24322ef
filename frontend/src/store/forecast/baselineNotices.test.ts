import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import type { AppStore } from '../createAppStore';
import { selectRuns } from '../data/selectors';
import { connectHealth } from '../health/thunks';
import { refreshApp } from '../lifecycle';
import { addRun, deleteManualRun, overrideImportedRun } from '../runs/thunks';
import { selectBaselineNotice, selectForecast } from './selectors';
import { dismissNotice, setBaseline } from './thunks';

const getBaseline = (store: AppStore) => selectForecast(store.getState())!.baseline;
const getNotice = (store: AppStore) => selectBaselineNotice(store.getState());

describe('the runner chose the 50:00 run, then adds a 47:00 race', () => {
  async function setUpRunner() {
    const { adapters, store } = await createOnboardedRunner();
    await store.dispatch(setBaseline(getBaseline(store).run.id));
    adapters.clock.advanceDays(1);
    await store.dispatch(addRun(createRunEntry({ durationS: 2820, localDate: '2027-03-04' })));
    return store;
  }

  test('the choice stays', async () => {
    expect(getBaseline(await setUpRunner()).run.durationS).toBe(3000);
  });

  test('the faster race is offered', async () => {
    const store = await setUpRunner();
    expect(getNotice(store)).toMatchObject({ type: 'fasterRun', run: { durationS: 2820 } });
  });

  test('a dismissed offer stays away', async () => {
    const store = await setUpRunner();
    await store.dispatch(dismissNotice(getNotice(store)!.id));
    expect(getNotice(store)).toBeNull();
  });

  test('deleting the chosen run returns to the automatic choice', async () => {
    const store = await setUpRunner();
    await store.dispatch(deleteManualRun(getBaseline(store).run.id));
    expect(getBaseline(store)).toMatchObject({ chosenBy: 'auto', run: { durationS: 2820 } });
  });
});

describe('the baseline race ages, and only an easy run remains', () => {
  async function setUpRunner(ageDays: number) {
    const { adapters, store } = await createOnboardedRunner();
    adapters.clock.advanceDays(80);
    const easyRun = createRunEntry({ durationS: 3600, kind: 'easy', localDate: '2027-05-22' });
    await store.dispatch(addRun(easyRun));
    adapters.clock.advanceDays(ageDays - 80);
    await store.dispatch(refreshApp());
    return store;
  }

  test('at 90 days the race still counts', async () => {
    expect(getBaseline(await setUpRunner(90)).run.durationS).toBe(3000);
  });

  test.each([91, 150])('on opening at %d days the race is offered again', async (ageDays) => {
    const store = await setUpRunner(ageDays);
    expect(getNotice(store)).toMatchObject({ type: 'expiredBaseline', run: { durationS: 3000 } });
  });

  test('keeping the race restores its time', async () => {
    const store = await setUpRunner(91);
    await store.dispatch(setBaseline(getNotice(store)!.run.id));
    expect([selectForecast(store.getState())?.todayS, getNotice(store)]).toEqual([3000, null]);
  });

  test('returning to the automatic choice does not offer the race again', async () => {
    const store = await setUpRunner(91);
    await store.dispatch(setBaseline(getNotice(store)!.run.id));
    await store.dispatch(setBaseline(null));
    expect(getNotice(store)).toBeNull();
  });
});

describe('an imported run becomes the baseline', () => {
  async function importRuns(...durationsS: number[]) {
    const { adapters, store } = await createOnboardedRunner();
    for (const [index, durationS] of durationsS.entries()) {
      const startedAt = `2027-03-0${index + 1}T07:00:00.000Z`;
      adapters.health.addWorkout({ startedAt, distanceM: 10000, durationS });
    }
    await store.dispatch(connectHealth());
    return store;
  }

  test('the runner is asked for its type', async () => {
    expect(getNotice(await importRuns(2800))?.type).toBe('unknownKind');
  });

  test('answering "easy" ends the question', async () => {
    const store = await importRuns(2800);
    await store.dispatch(overrideImportedRun(getBaseline(store).run, { kind: 'easy' }));
    expect(getNotice(store)).toBeNull();
  });

  test('an improvement of over 10% is used, and questioned', async () => {
    const store = await importRuns(2600);
    expect(getNotice(store)).toMatchObject({
      type: 'suspiciousImport',
      run: getBaseline(store).run,
    });
  });

  test('a second implausible import is questioned once the first is excluded', async () => {
    const store = await importRuns(1700, 1750);
    await store.dispatch(overrideImportedRun(getBaseline(store).run, { excluded: true }));
    expect(getNotice(store)).toMatchObject({ type: 'suspiciousImport', run: { durationS: 1750 } });
  });

  test('a chosen run that is excluded and included again stays unchosen', async () => {
    const store = await importRuns(2600);
    const { id } = getBaseline(store).run;
    const findRun = () => selectRuns(store.getState()).find((run) => run.id === id)!;
    await store.dispatch(setBaseline(id));
    await store.dispatch(overrideImportedRun(findRun(), { excluded: true }));
    await store.dispatch(overrideImportedRun(findRun(), { excluded: false }));
    expect(getBaseline(store)).toMatchObject({ chosenBy: 'auto', run: { id } });
  });
});
