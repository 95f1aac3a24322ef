import { createSelector } from '@reduxjs/toolkit';

import { computeWhatIf } from '../../domain/whatIf';
import { selectSnapshot } from '../data/selectors';
import { selectForecast } from '../forecast/selectors';

/** The saved scenarios by extra distance, with `week12S` recomputed for the current forecast. */
export const selectScenarios = createSelector(
  [selectSnapshot, selectForecast],
  ({ scenarios }, forecast) => {
    if (!forecast) return [];
    return scenarios
      .map((scenario) => ({
        ...scenario,
        week12S: computeWhatIf(forecast, scenario.extraWeeklyKm).week12S,
      }))
      .sort((left, right) => left.extraWeeklyKm - right.extraWeeklyKm);
  },
);
