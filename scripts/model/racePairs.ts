import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { IntervalInputs } from '../../frontend/src/domain/predictionIntervalModel';

/** Two races by one runner: the model's inputs, and the time that it should predict. */
export interface RacePair extends IntervalInputs {
  runnerId: string;
  targetDurationS: number;
}

const numberSchema = z.string().min(1).transform(Number).pipe(z.number().nonnegative());
const positiveSchema = numberSchema.pipe(z.number().positive());

const rowSchema = z.object({
  runner_id: z.string().min(1),
  baseline_distance_m: positiveSchema,
  baseline_duration_s: positiveSchema,
  target_distance_m: positiveSchema,
  target_duration_s: positiveSchema,
  weekly_km: numberSchema,
});

export function parseRacePairs(csvText: string): RacePair[] {
  const rows: unknown[] = parse(csvText, { columns: true, skip_empty_lines: true });
  if (rows.length === 0) throw new Error('The CSV file has no data rows');
  return rows.map((row, index) => {
    const { data, error } = rowSchema.safeParse(row);
    if (error) throw new Error(`Data row ${index + 1} is invalid:\n${z.prettifyError(error)}`);
    return {
      runnerId: data.runner_id,
      run: { distanceM: data.baseline_distance_m, durationS: data.baseline_duration_s },
      targetDistanceM: data.target_distance_m,
      targetDurationS: data.target_duration_s,
      weeklyKm: data.weekly_km,
    };
  });
}
