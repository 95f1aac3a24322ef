import { createCurrentForecast, createRun, createUser } from '../../test/factories';
import { deduplicateRuns } from './deduplication';
import { createForecastRecord } from './forecastHistory';
import { listForecastChanges } from './progressChanges';

const FASTER_RUN = { id: 'run-2', durationS: 2910 };
const SLOWER_RUN = { id: 'run-2', durationS: 3100 };

function createRecord(localDate, trigger, run = {}, user = {}) {
  const cause = { id: localDate, trigger, now: `${localDate}T12:00:00.000Z` };
  return createForecastRecord(createCurrentForecast(run, user), cause);
}

/** The history starts with 10 km in 50:00 at 30 km a week. */
function listChanges(records, { user = {}, runs = [], today = '2027-04-01' } = {}) {
  const forecasts = [createRecord('2027-03-03', 'onboarding'), ...records];
  return listForecastChanges({ user: createUser(user), forecasts, runs, today });
}

const getReasons = (changes) => changes.map(({ reason }) => reason);

it.each([
  ['runAdded', FASTER_RUN, 'New best run: 10.0 km in 48:30'],
  ['import', FASTER_RUN, 'New best run: 10.0 km in 48:30'],
  ['runEdited', { durationS: 2910 }, 'Run corrected: 10.0 km in 48:30'],
  ['baselineChanged', FASTER_RUN, 'You switched runs: 10.0 km in 48:30'],
  ['runDeleted', SLOWER_RUN, 'Run deleted. Now based on: 10.0 km in 51:40'],
  ['import', SLOWER_RUN, 'Now based on: 10.0 km in 51:40'],
])('explains a baseline change caused by %s', (trigger, run, reason) => {
  expect(getReasons(listChanges([createRecord('2027-03-22', trigger, run)]))).toEqual([reason]);
});

it('says when the previous baseline is over 90 days old', () => {
  const runs = deduplicateRuns([createRun({ localDate: '2026-12-21' })], []);

  const [change] = listChanges([createRecord('2027-03-22', 'appOpened', SLOWER_RUN)], { runs });

  expect(change.reason).toMatch(/^Your best run is over 90 days old/);
});

it('says when the previous baseline was excluded', () => {
  const override = { runId: 'run-1', kind: null, excluded: true, updatedAt: '' };
  const runs = deduplicateRuns([createRun({ source: 'health' })], [override]);

  const [change] = listChanges([createRecord('2027-03-22', 'runEdited', SLOWER_RUN)], { runs });

  expect(change.reason).toMatch(/^Run excluded/);
});

it.each([
  ['km', 'Weekly distance 30 → 36 km'],
  ['mi', 'Weekly distance 18.6 → 22.4 mi'],
])('explains a weekly distance change in %s', (units, reason) => {
  const record = createRecord('2027-03-22', 'weeklyDistanceChanged', {}, { weeklyKm: 36 });

  expect(listChanges([record], { user: { units } })).toMatchObject([
    { reason, effect: { time: 'week12', fromS: 2850, toS: 2832 } },
  ]);
});

it('lists both causes of an import that changed the run and the distance', () => {
  const record = createRecord('2027-03-22', 'import', FASTER_RUN, { weeklyKm: 36 });

  expect(listChanges([record]).map(({ kind }) => kind)).toEqual(['baseline', 'weeklyDistance']);
});

it('merges the drift of an imported average within each week, newest first', () => {
  const records = [
    createRecord('2027-03-22', 'import', {}, { weeklyKm: 31 }),
    createRecord('2027-03-24', 'import', {}, { weeklyKm: 33 }),
    createRecord('2027-03-29', 'import', {}, { weeklyKm: 34 }),
  ];

  expect(getReasons(listChanges(records))).toEqual([
    'Weekly distance 33 → 34 km',
    'Weekly distance 30 → 33 km',
  ]);
});

it('gives the times of earlier changes for the current goal', () => {
  const records = [
    createRecord('2027-03-22', 'runAdded', FASTER_RUN),
    createRecord('2027-03-23', 'goalChanged', FASTER_RUN, { goalDistance: 'half' }),
  ];

  const [goalChange, runChange] = listChanges(records, { user: { goalDistance: 'half' } });

  expect(goalChange).toMatchObject({ reason: 'Goal 10K → Half marathon', effect: null });
  expect(Math.round(runChange.effect.fromS)).toBe(6619);
});

it('omits a record that changed nothing', () => {
  expect(listChanges([createRecord('2027-03-22', 'runAdded')])).toEqual([]);
});

it.each([
  ['2027-03-05', 1],
  ['2027-04-01', 0],
])('on %s lists %i change from before the plan', (today, changeCount) => {
  const records = [createRecord('2027-03-04', 'runAdded', FASTER_RUN)];

  expect(listChanges(records, { today })).toHaveLength(changeCount);
});
