import { setHours } from 'date-fns/setHours';

import { findUsableRun } from './baseline';
import { deriveForecast, type ForecastInputs } from './currentForecast';
import { addLocalDays, getWeekStart, parseLocalDate, toLocalDate } from './dates';
import { RACE_DISTANCES } from './distances';
import { computeForecast, predictRaceTime } from './forecast';
import { findForecastBefore, getBaselinePerformance } from './forecastHistory';
import { formatDuration, formatWeeklyDistance } from './format';
import type { DistanceKey, Forecast, LocalDate, Timestamp, User, WeeklyReport } from './records';
import { filterRunsInWeek, sumDistanceKm } from './weeklyDistance';

const DELIVERY_HOUR = 8;
const LATER_WEEK_COUNT = 3;
const NO_RUNS_TEXT = 'No runs logged last week – forecast unchanged.';

interface WeeklyReportInputs extends ForecastInputs {
  /** Oldest first. */
  forecasts: Forecast[];
  storedReports: WeeklyReport[];
  now: Timestamp;
}

interface MondayNotification {
  text: string;
  deliverAt: Date;
}

/** 08:00 local time on the Monday after the week that starts on `weekStart`. */
export function getDeliveryTime(weekStart: LocalDate): Date {
  return setHours(parseLocalDate(addLocalDays(weekStart, 7)), DELIVERY_HOUR);
}

/** The week that the next notification reports on: last week until 08:00 on Monday. */
export function getPendingWeekStart(now: Timestamp): LocalDate {
  const currentWeekStart = getWeekStart(toLocalDate(now));
  const lastWeekStart = addLocalDays(currentWeekStart, -7);
  return new Date(now) < getDeliveryTime(lastWeekStart) ? lastWeekStart : currentWeekStart;
}

function convertTime(durationS: number, from: DistanceKey, to: DistanceKey): number {
  const { distanceM } = RACE_DISTANCES[from];
  return predictRaceTime({ distanceM, durationS }, RACE_DISTANCES[to].distanceM);
}

/** The 12-week time from the runs up to `sunday` alone, whenever they were stored. */
function computeClosingTime(inputs: ForecastInputs, sunday: LocalDate): number | undefined {
  const weekEnd = parseLocalDate(addLocalDays(sunday, 1)).toISOString();
  const { runs, lastImportTime, today } = inputs;
  return deriveForecast({
    ...inputs,
    runs: runs.filter((run) => run.localDate <= sunday),
    lastImportTime: lastImportTime !== null && lastImportTime > weekEnd ? weekEnd : lastImportTime,
    today: today < sunday ? today : sunday,
  })?.week12S;
}

/** Uses the baseline run as it is stored now, so that a corrected typo does not read as a gain. */
function computeOpeningTime({ runs, user }: ForecastInputs, record: Forecast): number {
  const run = findUsableRun(runs, record.baselineRunId) ?? getBaselinePerformance(record);
  const { distanceM } = RACE_DISTANCES[user.goalDistance];
  return computeForecast(run, distanceM, record.weeklyKm).week12S;
}

/** Null for a week that ended before the runner's first forecast. */
function buildWeeklyReport(
  inputs: WeeklyReportInputs,
  weekStart: LocalDate,
  previousReport: WeeklyReport | undefined,
): WeeklyReport | null {
  const distance = inputs.user.goalDistance;
  const sunday = addLocalDays(weekStart, 6);
  const openingForecast = findForecastBefore(inputs.forecasts, weekStart);
  const newWeek12S = computeClosingTime(inputs, sunday);
  if (!openingForecast || toLocalDate(openingForecast.computedAt) > sunday || !newWeek12S) {
    return null;
  }
  const weekRuns = filterRunsInWeek(inputs.runs, weekStart);
  return {
    weekStart,
    distance,
    runCount: weekRuns.length,
    km: sumDistanceKm(weekRuns),
    prevWeek12S: previousReport
      ? convertTime(previousReport.newWeek12S, previousReport.distance, distance)
      : computeOpeningTime(inputs, openingForecast),
    newWeek12S,
  };
}

/**
 * Returns the reports of the last three weeks, this one included, oldest first.
 * A delivered report stays as it was sent, unless its week's runs have changed since.
 */
export function updateWeeklyReports(inputs: WeeklyReportInputs): WeeklyReport[] {
  const currentWeekStart = getWeekStart(inputs.today);
  const pendingWeekStart = getPendingWeekStart(inputs.now);
  const reports: WeeklyReport[] = [];
  for (const dayOffset of [-14, -7, 0]) {
    const weekStart = addLocalDays(currentWeekStart, dayOffset);
    const storedReport = inputs.storedReports.find((report) => report.weekStart === weekStart);
    const isFinal =
      weekStart < pendingWeekStart &&
      storedReport?.km === sumDistanceKm(filterRunsInWeek(inputs.runs, weekStart));
    const report = isFinal ? storedReport : buildWeeklyReport(inputs, weekStart, reports.at(-1));
    if (report) reports.push(report);
  }
  return reports;
}

export function formatWeeklyReport(report: WeeklyReport, user: User): string {
  if (report.runCount === 0) return NO_RUNS_TEXT;
  const { goalDistance, units } = user;
  const previousText = formatDuration(
    convertTime(report.prevWeek12S, report.distance, goalDistance),
  );
  const newText = formatDuration(convertTime(report.newWeek12S, report.distance, goalDistance));
  const changeText =
    previousText === newText ? `holds at ${newText}` : `moved from ${previousText} to ${newText}`;
  return (
    `Last week: ${formatWeeklyDistance(report.km, units)}. ` +
    `Your ${RACE_DISTANCES[goalDistance].noun} forecast ${changeText}.`
  );
}

/**
 * A notification's text is fixed when it is scheduled, so later Mondays get the no-runs text.
 * While imports are automatic they get none: runs may exist that the app has not seen.
 */
export function listMondayNotifications(inputs: {
  reports: WeeklyReport[];
  user: User;
  now: Timestamp;
  hasAutomaticImports: boolean;
  /** The last read of Health, if Health is imported automatically. */
  healthReadAt: Timestamp | null;
}): MondayNotification[] {
  const { reports, user, now, hasAutomaticImports, healthReadAt } = inputs;
  const pendingWeekStart = getPendingWeekStart(now);
  // Before 08:00 on a Monday, both last week's report and the new week's are pending.
  const pendingReports = reports.filter((report) => report.weekStart >= pendingWeekStart);
  const [nextReport] = pendingReports;
  if (!nextReport) return [];
  const isWeekUnread = healthReadAt !== null && toLocalDate(healthReadAt) < nextReport.weekStart;
  if (isWeekUnread && nextReport.runCount === 0) return [];
  const weekCount = hasAutomaticImports ? 1 : 1 + LATER_WEEK_COUNT;
  return Array.from({ length: weekCount }, (_, index) => {
    const report = pendingReports[index];
    return {
      text: report ? formatWeeklyReport(report, user) : NO_RUNS_TEXT,
      deliverAt: getDeliveryTime(addLocalDays(nextReport.weekStart, 7 * index)),
    };
  });
}
