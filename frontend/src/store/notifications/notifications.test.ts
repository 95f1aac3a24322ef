import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import type { RunEntry } from '../../domain/runForm';
import { purchasePlan } from '../billing/thunks';
import { selectRuns } from '../data/selectors';
import { connectHealth } from '../health/thunks';
import { refreshApp } from '../lifecycle';
import { addRun, editManualRun } from '../runs/thunks';
import { setGoalDistance, setUnits, setWeeklyKm } from '../settings/thunks';
import { selectMondayReportStatus, selectWeeklyReportCard } from './selectors';
import { disableMondayReport, enableMondayReport, rescheduleNotifications } from './thunks';

const NO_RUNS_TEXT = 'No runs logged last week – forecast unchanged.';

/** Onboarded on Wednesday 3 March 2027 with a 50:00 10K, and the report turned on. */
async function createNotifiedRunner() {
  const { adapters, store } = await createOnboardedRunner();
  await store.dispatch(enableMondayReport());
  return {
    adapters,
    store,
    async addRunAt(time: string, values: Partial<RunEntry>) {
      adapters.clock.setTime(time);
      await store.dispatch(addRun(createRunEntry({ localDate: time.slice(0, 10), ...values })));
    },
    async openAppAt(time: string) {
      adapters.clock.setTime(time);
      await store.dispatch(refreshApp());
    },
    async getScheduled() {
      await store.dispatch(rescheduleNotifications());
      return adapters.notifier.getScheduledNotifications();
    },
    getCardText: () => selectWeeklyReportCard(store.getState())?.text,
  };
}

describe('the text', () => {
  test('holds when the week had runs but no change', async () => {
    const runner = await createNotifiedRunner();
    expect((await runner.getScheduled())[0]?.text).toBe(
      'Last week: 10 km. Your 10K forecast holds at 47:30.',
    );
  });

  test("includes Sunday evening's run", async () => {
    const runner = await createNotifiedRunner();
    await runner.addRunAt('2027-03-07T21:30:00Z', { durationS: 2900 });
    expect((await runner.getScheduled())[0]?.text).toBe(
      'Last week: 20 km. Your 10K forecast moved from 47:30 to 45:55.',
    );
  });

  test('does not report a corrected time as a gain', async () => {
    const runner = await createNotifiedRunner();
    const [run] = selectRuns(runner.store.getState());
    await runner.store.dispatch(editManualRun(run!.id, createRunEntry({ durationS: 2900 })));
    expect((await runner.getScheduled())[0]?.text).toMatch(/holds at 45:55/);
  });

  test('says so when the week had no runs', async () => {
    const runner = await createNotifiedRunner();
    await runner.openAppAt('2027-03-10T12:00:00Z');
    expect((await runner.getScheduled())[0]?.text).toBe(NO_RUNS_TEXT);
  });

  test("uses the runner's units", async () => {
    const runner = await createNotifiedRunner();
    await runner.store.dispatch(setUnits('mi'));
    expect((await runner.getScheduled())[0]?.text).toMatch(/^Last week: 6\.2 mi\./);
  });

  test('never compares two distances after a goal change', async () => {
    const runner = await createNotifiedRunner();
    await runner.addRunAt('2027-03-10T12:00:00Z', { durationS: 3600, kind: 'easy' });
    await runner.store.dispatch(setGoalDistance('half'));
    expect((await runner.getScheduled())[0]?.text).toMatch(
      /half marathon forecast holds at 1:44:48/,
    );
  });

  test('reports a gain once when its run is entered after the week ends', async () => {
    const runner = await createNotifiedRunner();
    await runner.addRunAt('2027-03-08T07:00:00Z', { durationS: 2900, localDate: '2027-03-07' });
    await runner.addRunAt('2027-03-10T12:00:00Z', { durationS: 3600, kind: 'easy' });
    expect((await runner.getScheduled())[0]?.text).toMatch(/holds at 45:55/);
  });

  test("in Brisbane, a run at 06:00 on Monday is in the new week's report", async () => {
    setTimezone('Australia/Brisbane');
    const runner = await createNotifiedRunner();
    await runner.addRunAt('2027-03-08T06:50:00+10:00', { distanceM: 5000, durationS: 1200 });
    expect((await runner.getScheduled()).slice(0, 2).map(({ text }) => text)).toEqual([
      'Last week: 10 km. Your 10K forecast holds at 47:30.',
      'Last week: 5 km. Your 10K forecast moved from 47:30 to 39:37.',
    ]);
  });
});

describe('the schedule', () => {
  test('in New York is 08:00 local on both sides of the clock change', async () => {
    setTimezone('America/New_York');
    const runner = await createNotifiedRunner();
    expect((await runner.getScheduled()).slice(0, 2).map(({ deliverAt }) => deliverAt)).toEqual([
      new Date('2027-03-08T08:00:00-05:00').toISOString(),
      new Date('2027-03-15T08:00:00-04:00').toISOString(),
    ]);
  });

  test('has the no-runs text on the three later Mondays', async () => {
    const runner = await createNotifiedRunner();
    const laterTexts = (await runner.getScheduled()).slice(1).map(({ text }) => text);
    expect(laterTexts).toEqual(Array(3).fill(NO_RUNS_TEXT));
  });

  test('has no later Mondays while imports are automatic', async () => {
    const runner = await createNotifiedRunner();
    await runner.store.dispatch(purchasePlan('yearly'));
    await runner.store.dispatch(connectHealth());
    expect(await runner.getScheduled()).toHaveLength(1);
  });

  test('claims no empty week while a locked phone has kept Health unread', async () => {
    const runner = await createNotifiedRunner();
    await runner.store.dispatch(purchasePlan('yearly'));
    await runner.store.dispatch(connectHealth());
    jest.spyOn(runner.adapters.health, 'readWorkouts').mockResolvedValue({ status: 'deferred' });
    await runner.openAppAt('2027-03-14T03:00:00Z');
    expect(await runner.getScheduled()).toEqual([]);
  });

  test("leaves this morning's notification to arrive late", async () => {
    const runner = await createNotifiedRunner();
    await runner.getScheduled();
    const cancel = jest.spyOn(runner.adapters.notifier, 'cancel');
    await runner.openAppAt('2027-03-08T08:05:00Z');
    await runner.getScheduled();
    expect(cancel).toHaveBeenLastCalledWith(new Date('2027-03-08T08:05:00Z'));
  });

  test('is renewed by a data change alone', async () => {
    const runner = await createNotifiedRunner();
    await runner.addRunAt('2027-03-04T12:00:00Z', { durationS: 3600 });
    await new Promise(setImmediate);
    expect(runner.adapters.notifier.getScheduledNotifications()[0]?.text).toMatch(/20 km/);
  });

  test('is empty once the report is turned off', async () => {
    const runner = await createNotifiedRunner();
    await runner.store.dispatch(disableMondayReport());
    expect(await runner.getScheduled()).toEqual([]);
  });

  test('is empty once the permission is withdrawn', async () => {
    const runner = await createNotifiedRunner();
    runner.adapters.notifier.setPermission('refused');
    expect(await runner.getScheduled()).toEqual([]);
    expect(selectMondayReportStatus(runner.store.getState())).toBe('blocked');
  });
});

describe('the card', () => {
  test('is absent before the first Monday at 08:00', async () => {
    const runner = await createNotifiedRunner();
    await runner.openAppAt('2027-03-08T07:59:00Z');
    expect(runner.getCardText()).toBeUndefined();
  });

  test('keeps the text that was delivered after a later settings change', async () => {
    const runner = await createNotifiedRunner();
    const [notification] = await runner.getScheduled();
    await runner.openAppAt('2027-03-08T08:00:00Z');
    await runner.store.dispatch(setWeeklyKm(60));
    expect(runner.getCardText()).toBe(notification?.text);
  });

  test('counts a run of last week that is entered after delivery', async () => {
    const runner = await createNotifiedRunner();
    await runner.addRunAt('2027-03-09T12:00:00Z', { durationS: 3600, localDate: '2027-03-07' });
    expect(runner.getCardText()).toMatch(/^Last week: 20 km\./);
  });
});
