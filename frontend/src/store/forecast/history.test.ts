import * as fc from 'fast-check';

import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import { DISTANCE_KEYS } from '../../domain/distances';
import type { AppStore } from '../createAppStore';
import { selectForecastHistory, selectRuns, selectUser } from '../data/selectors';
import { refreshApp } from '../lifecycle';
import { addRun, deleteManualRun, editManualRun } from '../runs/thunks';
import { selectScenarios } from '../scenarios/selectors';
import { saveScenario } from '../scenarios/thunks';
import { setGoalDistance, setUnits, setWeeklyKm, startNewPlan } from '../settings/thunks';
import { selectForecast, selectPlanWeeks, selectReferenceForecast } from './selectors';
import { setBaseline } from './thunks';

function listTriggers(store: AppStore) {
  return selectForecastHistory(store.getState()).map((forecast) => forecast.trigger);
}

test.each([
  ['runAdded', () => addRun(createRunEntry())],
  ['runEdited', (runId: string) => editManualRun(runId, createRunEntry({ durationS: 2900 }))],
  ['baselineChanged', (runId: string) => setBaseline(runId)],
  ['weeklyDistanceChanged', () => setWeeklyKm(40)],
  ['goalChanged', () => setGoalDistance('half')],
  ['planStarted', () => startNewPlan()],
])('a forecast is written with the trigger %s', async (trigger, createThunk) => {
  const { store } = await createOnboardedRunner();
  await store.dispatch(createThunk(selectRuns(store.getState())[0]!.id));
  expect(listTriggers(store)).toEqual(['onboarding', trigger]);
});

test('opening the app writes no forecast while the result is the same', async () => {
  const { adapters, store } = await createOnboardedRunner();
  adapters.clock.advanceDays(10);
  await store.dispatch(refreshApp());
  expect(listTriggers(store)).toEqual(['onboarding']);
});

test('deleting the only run leaves no forecast', async () => {
  const { store } = await createOnboardedRunner();
  await store.dispatch(deleteManualRun(selectRuns(store.getState())[0]!.id));
  expect(selectForecast(store.getState())).toBeNull();
});

test('a unit change never changes a time', async () => {
  const answersArbitrary = fc.record({
    goalDistance: fc.constantFrom(...DISTANCE_KEYS),
    weeklyKm: fc.double({ min: 0, max: 250, noNaN: true }),
    run: fc
      .double({ min: 4000, max: 20000, noNaN: true })
      .map((distanceM) => createRunEntry({ distanceM })),
  });
  await fc.assert(
    fc.asyncProperty(answersArbitrary, async (answers) => {
      const { store } = await createOnboardedRunner(answers);
      const readTimes = () => [selectForecast(store.getState()), selectPlanWeeks(store.getState())];
      const timesInKm = readTimes();
      await store.dispatch(setUnits('mi'));
      expect(readTimes()).toEqual(timesInKm);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a saved scenario shows its time for the current baseline', async () => {
  const { store } = await createOnboardedRunner();
  await store.dispatch(saveScenario({ extraWeeklyKm: 10, week12S: 2820 }));
  await store.dispatch(addRun(createRunEntry({ durationS: 2500 })));
  expect(selectScenarios(store.getState())[0]?.week12S).toBeCloseTo(2500 * 0.94, 9);
});

describe('the reference forecast', () => {
  async function addFasterRunOn(localDate: string) {
    const { adapters, store } = await createOnboardedRunner();
    adapters.clock.setTime(`${localDate}T18:00:00.000Z`);
    await store.dispatch(addRun(createRunEntry({ durationS: 2900, localDate })));
    return store;
  }

  test('follows a correction on the last day of week 1', async () => {
    const store = await addFasterRunOn('2027-03-14');
    expect(selectReferenceForecast(store.getState())?.todayS).toBe(2900);
  });

  test('stays as it was from week 2 on', async () => {
    const store = await addFasterRunOn('2027-03-15');
    expect(selectReferenceForecast(store.getState())?.todayS).toBe(3000);
  });

  test('is recomputed for a new goal', async () => {
    const store = await addFasterRunOn('2027-03-15');
    await store.dispatch(setGoalDistance('half'));
    expect(selectReferenceForecast(store.getState())?.todayS).toBeCloseTo(6619.2, 1);
  });

  test('starts again with a new plan', async () => {
    const store = await addFasterRunOn('2027-04-14');
    await store.dispatch(startNewPlan());
    expect(selectUser(store.getState())?.planStartDate).toBe('2027-04-19');
    expect(selectReferenceForecast(store.getState())?.todayS).toBe(2900);
  });
});
