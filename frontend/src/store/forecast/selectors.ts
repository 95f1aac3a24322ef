import { createSelector } from '@reduxjs/toolkit';

import { listBaselineNotices } from '../../domain/baselineNotices';
import { deriveForecast } from '../../domain/currentForecast';
import { buildPlanWeeks, computeReferenceForecast, getPlanStatus } from '../../domain/plan';
import type { Timestamp } from '../../domain/records';
import {
  computeAverageWeeklyKm,
  findLastImportTime,
  resolveWeeklyKm,
} from '../../domain/weeklyDistance';
import { getForecastInputs } from '../data/derivedRecords';
import { selectForecastHistory, selectSnapshot, selectToday, selectUser } from '../data/selectors';
import type { RootState } from '../types';

const selectForecastInputs = createSelector([selectSnapshot, selectToday], getForecastInputs);

/** The forecast for the goal distance. Null before onboarding, and with no usable run. */
export const selectForecast = createSelector(
  [selectForecastInputs],
  (inputs) => inputs && deriveForecast(inputs),
);

export const selectLastUpdatedAt = (state: RootState): Timestamp | null =>
  selectForecastHistory(state).at(-1)?.computedAt ?? null;

/** The weekly distance that the forecast uses, typed or imported. */
export const selectWeeklyKm = createSelector([selectForecastInputs], (inputs) =>
  inputs ? resolveWeeklyKm(inputs.user, inputs.runs, inputs.lastImportTime) : 0,
);

/** The 4-week average, or null when no import has returned a run. */
export const selectImportedWeeklyKm = createSelector([selectSnapshot], ({ runs, connections }) => {
  const lastImportTime = findLastImportTime(connections);
  return lastImportTime === null ? null : computeAverageWeeklyKm(runs, lastImportTime);
});

export const selectPlanStatus = createSelector(
  [selectUser, selectToday],
  (user, today) => user && getPlanStatus(user.planStartDate, today),
);

export const selectPlanWeeks = createSelector([selectForecast, selectUser], (forecast, user) =>
  forecast && user ? buildPlanWeeks(forecast, user.planStartDate) : [],
);

export const selectReferenceForecast = createSelector(
  [selectForecastHistory, selectUser],
  (forecasts, user) => user && computeReferenceForecast(forecasts, user),
);

/** The most urgent question about the baseline that the runner has not dismissed. */
export const selectBaselineNotice = createSelector(
  [selectForecast, selectSnapshot, selectToday],
  (forecast, { baseline: choice, runs, forecasts, device }, today) => {
    if (!forecast) return null;
    const { baseline } = forecast;
    const notices = listBaselineNotices({ baseline, choice, runs, forecasts, today });
    return notices.find((notice) => !device.dismissedNoticeIds.includes(notice.id)) ?? null;
  },
);
