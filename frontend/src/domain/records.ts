import { z } from 'zod';

/** A UTC instant with millisecond precision, so that string order equals time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });
/** A calendar day in the runner's time zone, as `yyyy-MM-dd`. */
const localDateSchema = z.iso.date();

export type Timestamp = z.infer<typeof timestampSchema>;
export type LocalDate = z.infer<typeof localDateSchema>;

const unitsSchema = z.enum(['km', 'mi']);
const distanceKeySchema = z.enum(['5k', '10k', 'half', 'marathon']);
export const planKeySchema = z.enum(['yearly', 'weekly']);
export const runKindSchema = z.enum(['race', 'hard', 'easy']);

export const userSchema = z.object({
  units: unitsSchema,
  goalDistance: distanceKeySchema,
  weeklyKm: z.number(),
  weeklyKmSource: z.enum(['manual', 'auto']),
  notifyMonday: z.boolean(),
  timezone: z.string(),
  planStartDate: localDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const runSchema = z.object({
  id: z.string(),
  source: z.enum(['manual', 'health', 'activity']),
  externalId: z.string().nullable(),
  distanceM: z.number(),
  durationS: z.number(),
  startedAt: timestampSchema,
  localDate: localDateSchema,
  kind: runKindSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export const runOverrideSchema = z.object({
  runId: z.string(),
  kind: runKindSchema.nullable(),
  excluded: z.boolean(),
  updatedAt: timestampSchema,
});

export const baselineSchema = z.object({
  runId: z.string().nullable(),
  chosenBy: z.enum(['auto', 'user']),
  setAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const forecastSchema = z.object({
  id: z.string(),
  baselineRunId: z.string(),
  distance: distanceKeySchema,
  todayS: z.number(),
  week12S: z.number(),
  gainFraction: z.number(),
  weekly: z.array(z.number()),
  baselineDistanceM: z.number(),
  baselineDurationS: z.number(),
  weeklyKm: z.number(),
  trigger: z.enum([
    'onboarding',
    'runAdded',
    'runEdited',
    'runDeleted',
    'import',
    'baselineChanged',
    'weeklyDistanceChanged',
    'goalChanged',
    'planStarted',
    'appOpened',
  ]),
  computedAt: timestampSchema,
  updatedAt: timestampSchema,
});

const scenarioSchema = z.object({
  id: z.string(),
  extraWeeklyKm: z.number(),
  week12S: z.number(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export const connectionSchema = z.object({
  kind: z.enum(['health', 'activity']),
  status: z.enum(['connected', 'denied', 'revoked', 'error']),
  lastSyncAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const entitlementSchema = z.object({
  pro: z.boolean(),
  plan: planKeySchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const weeklyReportSchema = z.object({
  weekStart: localDateSchema,
  distance: distanceKeySchema,
  runCount: z.number(),
  km: z.number(),
  prevWeek12S: z.number(),
  newWeek12S: z.number(),
});

/** One synced record with its type: the unit that is stored, queued, pushed and pulled. */
export const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('user'), record: userSchema }),
  z.object({ type: z.literal('run'), record: runSchema }),
  z.object({ type: z.literal('runOverride'), record: runOverrideSchema }),
  z.object({ type: z.literal('baseline'), record: baselineSchema }),
  z.object({ type: z.literal('forecast'), record: forecastSchema }),
  z.object({ type: z.literal('scenario'), record: scenarioSchema }),
  z.object({ type: z.literal('connection'), record: connectionSchema }),
  z.object({ type: z.literal('entitlement'), record: entitlementSchema }),
]);

export type Units = z.infer<typeof unitsSchema>;
export type DistanceKey = z.infer<typeof distanceKeySchema>;
export type PlanKey = z.infer<typeof planKeySchema>;
export type RunKind = z.infer<typeof runKindSchema>;
export type User = z.infer<typeof userSchema>;
export type Run = z.infer<typeof runSchema>;
export type RunOverride = z.infer<typeof runOverrideSchema>;
export type Baseline = z.infer<typeof baselineSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
export type ForecastTrigger = Forecast['trigger'];
export type Scenario = z.infer<typeof scenarioSchema>;
export type Connection = z.infer<typeof connectionSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type WeeklyReport = z.infer<typeof weeklyReportSchema>;
export type Change = z.infer<typeof changeSchema>;
export type RecordType = Change['type'];
export type RecordOfType<Type extends RecordType> = Extract<Change, { type: Type }>['record'];

/** The two measurements of a run that a prediction needs. */
export type Performance = Pick<Run, 'distanceM' | 'durationS'>;
