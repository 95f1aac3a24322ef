import { createOnboardedRunner } from '../../../test/factories';
import { addRunInWeek, advanceToWeek } from '../../../test/planHelpers';
import { selectRuns } from '../data/selectors';
import { setBaseline } from '../forecast/thunks';
import { refreshApp } from '../lifecycle';
import { deleteManualRun } from '../runs/thunks';
import { setGoalDistance, setWeeklyKm, startNewPlan } from '../settings/thunks';
import { selectProgress } from './selectors';

let runner;
const getProgress = () => selectProgress(runner.store.getState());

beforeEach(async () => {
  runner = await createOnboardedRunner();
});

describe('status against a plan from 50:00 to 47:30', () => {
  it('is upcoming before week 1', () => {
    expect(getProgress().status).toEqual({ kind: 'upcoming' });
  });

  it.each([
    [2900, 'ahead', 35],
    [2920, 'ahead', 15],
    [2921, 'onTrack', 14],
    [2949, 'onTrack', -14],
    [2950, 'behind', -15],
  ])('%i s in week 3, whose target is 48:55, is %s', async (durationS, kind, aheadS) => {
    await addRunInWeek(runner, 3, { durationS });

    expect(getProgress().status).toMatchObject({ kind, aheadS, week: 3 });
  });

  it('does not fall behind while the starting run is the newest effort', async () => {
    await advanceToWeek(runner, 4);

    expect(getProgress().status).toMatchObject({ kind: 'onTrack', aheadS: 0, week: 0 });
  });

  it('treats a run in week 1 as the starting point', async () => {
    await addRunInWeek(runner, 1, { durationS: 2800 });

    expect(getProgress().status).toMatchObject({ kind: 'onTrack', targetS: 2800, week: 0 });
  });

  it('reads the curve in the week of the effort, not in the current week', async () => {
    await addRunInWeek(runner, 3, { durationS: 2935 });
    await advanceToWeek(runner, 6);

    expect(getProgress().status).toMatchObject({ kind: 'onTrack', week: 3 });
  });

  it('is behind when a later hard run brings no gain', async () => {
    await addRunInWeek(runner, 6, { durationS: 3050, kind: 'hard' });

    expect(getProgress().status).toMatchObject({ kind: 'behind', aheadS: -157, week: 6 });
  });

  it('judges a new race by its own time while an older run stays chosen', async () => {
    await runner.store.dispatch(setBaseline(selectRuns(runner.store.getState())[0].id));
    await addRunInWeek(runner, 6, { durationS: 2820 });

    expect(getProgress().status).toMatchObject({ kind: 'ahead', timeS: 2820, aheadS: 73, week: 6 });
  });

  it('keeps judging a recent race after a slower hard run', async () => {
    await addRunInWeek(runner, 5, { durationS: 2820 });
    await addRunInWeek(runner, 6, { durationS: 3100, kind: 'hard' });

    expect(getProgress().status).toMatchObject({ kind: 'ahead', timeS: 2820, week: 5 });
  });

  it('judges a mid-plan race that is slower than the recent starting run', async () => {
    await addRunInWeek(runner, 3, { durationS: 3050 });

    expect(getProgress().status).toMatchObject({ kind: 'behind', timeS: 3050, week: 3 });
  });

  it.each([
    ['2027-03-30', 'onTrack'],
    ['2027-03-31', 'needsEffort'],
  ])('on %s, after an effort on 3 March, is %s', async (localDate, kind) => {
    runner.adapters.clock.setTime(`${localDate}T12:00:00Z`);
    await runner.store.dispatch(refreshApp());

    expect(getProgress().status.kind).toBe(kind);
  });

  it('is never behind on the evidence of an easy run', async () => {
    await addRunInWeek(runner, 6, { durationS: 2960, kind: 'easy' });

    expect(getProgress().status.kind).toBe('needsEffort');
  });

  it('stays ahead without a recent effort while the time beats the current week', async () => {
    await addRunInWeek(runner, 2, { durationS: 2700 });
    await advanceToWeek(runner, 9);

    expect(getProgress()).toMatchObject({ status: { kind: 'ahead', week: 9 }, recentEffort: null });
  });

  it('keeps the reference when the weekly distance changes mid-plan', async () => {
    await addRunInWeek(runner, 3, { durationS: 2900 });
    await runner.store.dispatch(setWeeklyKm(70));

    expect(getProgress().status.aheadS).toBe(35);
  });

  it('keeps the result against week 12 in the weeks after the plan', async () => {
    await addRunInWeek(runner, 11, { durationS: 2820 });
    await advanceToWeek(runner, 18);

    expect(getProgress().status).toMatchObject({ kind: 'ahead', aheadS: 30, week: 12 });
  });

  it('asks for an effort after a plan whose last four weeks had none', async () => {
    await advanceToWeek(runner, 13);

    expect(getProgress().status.kind).toBe('needsEffort');
  });
});

describe('weekly values', () => {
  it('lists the predicted time from the start to the current week', async () => {
    await addRunInWeek(runner, 3, { durationS: 2900 });
    await advanceToWeek(runner, 5);

    expect(getProgress().weeklyTimesS).toEqual([3000, 3000, 3000, 2900, 2900, 2900]);
  });

  it('recomputes earlier weeks for a new goal', async () => {
    await advanceToWeek(runner, 3);
    await runner.store.dispatch(setGoalDistance('half'));

    expect(getProgress().weeklyTimesS.map(Math.round)).toEqual([6619, 6619, 6619, 6619]);
  });

  it('sums the distance of each week that has begun', async () => {
    await addRunInWeek(runner, 2, { distanceM: 12000, durationS: 4400, kind: 'easy' });
    await addRunInWeek(runner, 2, { distanceM: 6000, durationS: 2200, kind: 'easy' });
    await advanceToWeek(runner, 3);

    expect(getProgress().weeklyDistancesKm).toEqual([0, 18, 0]);
  });

  it('starts again with a new plan', async () => {
    await addRunInWeek(runner, 12, { durationS: 2820 });
    await advanceToWeek(runner, 13);
    await runner.store.dispatch(startNewPlan());

    expect(getProgress()).toMatchObject({ weeklyTimesS: [2820, 2820], weeklyDistancesKm: [0] });
  });
});

it('is null with no runs', async () => {
  await runner.store.dispatch(deleteManualRun(selectRuns(runner.store.getState())[0].id));

  expect(getProgress()).toBeNull();
});
