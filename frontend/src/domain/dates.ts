import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { LocalDate, Timestamp } from './records';

/** An inclusive range of calendar days. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return formatISO(new Date(instant), { representation: 'date' });
}

/** Returns the first instant of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

/** Returns the Monday on or before `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(localDate)));
}

export function isInDateRange(localDate: LocalDate, { from, to }: DateRange): boolean {
  return localDate >= from && localDate <= to;
}
