import { createSelector } from '@reduxjs/toolkit';

import { computeProgress } from '../../domain/progress';
import { listForecastChanges } from '../../domain/progressChanges';
import { selectSnapshot, selectToday } from '../data/selectors';
import { selectForecast, selectReferenceForecast } from '../forecast/selectors';

/** Null while there is no forecast. */
export const selectProgress = createSelector(
  [selectSnapshot, selectForecast, selectReferenceForecast, selectToday],
  ({ user, forecasts, runs }, forecast, reference, today) =>
    user && forecast && reference
      ? computeProgress({ user, todayS: forecast.todayS, reference, forecasts, runs, today })
      : null,
);

export const selectForecastChanges = createSelector(
  [selectSnapshot, selectToday],
  ({ user, forecasts, runs }, today) =>
    user ? listForecastChanges({ user, forecasts, runs, today }) : [],
);
