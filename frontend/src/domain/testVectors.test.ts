import baselineCases from '../../../test-vectors/baseline.json';
import deduplicationCases from '../../../test-vectors/deduplication.json';
import forecastCases from '../../../test-vectors/forecast.json';
import weeklyDistanceCases from '../../../test-vectors/weekly-distance.json';
import { chooseBaseline } from './baseline';
import { deriveForecast } from './currentForecast';
import { deduplicateRuns } from './deduplication';
import {
  baselineSchema,
  connectionSchema,
  runOverrideSchema,
  runSchema,
  userSchema,
} from './records';
import { findLastImportTime, resolveWeeklyKm } from './weeklyDistance';

const WRITTEN_AT = '2027-03-03T08:00:00.000Z';
const TIME_PRECISION_DIGITS = 3;

interface RunFields {
  id: string;
  startedAt: string;
  deletedAt?: string;
}

function parseTimestamp(text: string | null | undefined) {
  return text ? new Date(text).toISOString() : null;
}

function parseRun(fields: RunFields) {
  const [source, externalId = null] = fields.id.includes(':') ? fields.id.split(':') : ['manual'];
  return runSchema.parse({
    source,
    externalId,
    localDate: fields.startedAt.slice(0, 10),
    kind: 'easy',
    updatedAt: WRITTEN_AT,
    ...fields,
    startedAt: parseTimestamp(fields.startedAt),
    deletedAt: parseTimestamp(fields.deletedAt),
  });
}

function parseUser(fields: object) {
  return userSchema.parse({
    units: 'km',
    goalDistance: '10k',
    weeklyKmSource: 'manual',
    notifyMonday: false,
    timezone: 'UTC',
    planStartDate: '2027-03-08',
    createdAt: WRITTEN_AT,
    updatedAt: WRITTEN_AT,
    ...fields,
  });
}

function getDistinctRuns(vector: { runs: RunFields[]; overrides?: { updatedAt: string }[] }) {
  const overrides = (vector.overrides ?? []).map((fields) =>
    runOverrideSchema.parse({
      kind: null,
      excluded: false,
      ...fields,
      updatedAt: parseTimestamp(fields.updatedAt),
    }),
  );
  return deduplicateRuns(vector.runs.map(parseRun), overrides);
}

describe.each(['in order', 'reversed'])('deduplication, %s', (order) => {
  test.each(deduplicationCases)('$name', (vector) => {
    const runs = order === 'reversed' ? [...vector.runs].reverse() : vector.runs;

    const distinctRuns = getDistinctRuns({ ...vector, runs });

    expect(distinctRuns.map((run) => ({ ...run, copyIds: run.copyIds.sort() }))).toMatchObject(
      vector.expected.map((run) => ({ kind: 'easy', isExcluded: false, ...run })),
    );
  });
});

describe('baseline', () => {
  test.each(baselineCases)('$name', (vector) => {
    const choice = baselineSchema.parse({
      runId: vector.chosenRunId ?? null,
      chosenBy: vector.chosenRunId ? 'user' : 'auto',
      setAt: WRITTEN_AT,
      updatedAt: WRITTEN_AT,
    });

    const baseline = chooseBaseline(getDistinctRuns(vector), choice, vector.today);

    expect(baseline?.run.id ?? null).toBe(vector.expectedRunId);
  });
});

describe('weekly distance', () => {
  test.each(weeklyDistanceCases)('$name', (vector) => {
    const connections = Object.entries(vector.lastSyncAt).map(([kind, lastSyncAt]) =>
      connectionSchema.parse({
        kind,
        status: 'connected',
        lastSyncAt: parseTimestamp(lastSyncAt),
        updatedAt: WRITTEN_AT,
      }),
    );

    const weeklyKm = resolveWeeklyKm(
      parseUser(vector.user),
      getDistinctRuns(vector),
      findLastImportTime(connections),
    );

    expect(weeklyKm).toBeCloseTo(vector.expectedKm, 6);
  });
});

describe('forecast', () => {
  const matchTime = (timeS: number) => expect.closeTo(timeS, TIME_PRECISION_DIGITS);

  test.each(forecastCases)('$name', ({ run, user, expected }) => {
    const forecast = deriveForecast({
      user: parseUser(user),
      runs: getDistinctRuns({ runs: [run] }),
      choice: null,
      lastImportTime: null,
      today: '2027-03-03',
    });

    expect(forecast).toMatchObject({
      gainFraction: expect.closeTo(expected.gainFraction, 6),
      todayS: matchTime(expected.todayS),
      week12S: matchTime(expected.week12S),
      weekly: expected.weekly.map(matchTime),
    });
  });
});
