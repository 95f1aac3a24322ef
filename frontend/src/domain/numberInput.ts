import { z } from 'zod';

const MAX_INPUT_LENGTH = 12;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** A phone's keypad types its locale's digits: full-width, Arabic-Indic or Persian. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .trim();
}

const numberTextSchema = z
  .string()
  .transform(normalizeDigits)
  .pipe(z.string().max(MAX_INPUT_LENGTH, 'That number is too long.'));

/** Reads "4,3", "4.3" and " 4.3 " as 4.3, and refuses "1,000" as ambiguous. */
export function createDecimalTextSchema(emptyMessage: string): z.ZodType<number, string> {
  return numberTextSchema
    .pipe(
      z
        .string()
        .min(1, emptyMessage)
        .regex(DECIMAL_PATTERN, 'Use digits only, such as 10 or 4.3.')
        .refine((text) => !THOUSANDS_PATTERN.test(text), {
          error: 'That comma could mean thousands. Use at most two digits after a comma.',
        }),
    )
    .transform((text) => Number(text.replace(',', '.')));
}

const timePartSchema = numberTextSchema
  .pipe(z.string().regex(/^\d*$/, 'Use whole numbers for hours, minutes and seconds.'))
  .transform(Number);

/** Reads the three time fields as seconds. An empty field is 0, and 90 minutes is 1:30:00. */
export const durationTextSchema = z
  .object({ hours: timePartSchema, minutes: timePartSchema, seconds: timePartSchema })
  .transform(({ hours, minutes, seconds }) => hours * 3600 + minutes * 60 + seconds)
  .pipe(z.number().positive('Enter a time.'));

export type DurationText = z.input<typeof durationTextSchema>;

export const EMPTY_DURATION_TEXT: DurationText = { hours: '', minutes: '', seconds: '' };

export type FieldResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

/** Returns the value of one form field, or the first message about it. */
export function parseField<Value, Input>(
  schema: z.ZodType<Value, Input>,
  input: Input,
): FieldResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  return { error: result.error.issues[0]?.message ?? result.error.message };
}
