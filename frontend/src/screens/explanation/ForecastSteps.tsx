import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { TimeText } from '../../components/TimeText';
import type { BaselineSelection } from '../../domain/baseline';
import type { CurrentForecast } from '../../domain/currentForecast';
import { RACE_DISTANCES } from '../../domain/distances';
import { BASE_GAIN, MAX_GAIN, MAX_GAIN_WEEKLY_KM, RIEGEL_EXPONENT } from '../../domain/forecast';
import {
  formatDate,
  formatDistance,
  formatDuration,
  formatPace,
  formatPercent,
  formatPerformance,
  formatWeeklyDistance,
  RUN_KIND_LABELS,
} from '../../domain/format';
import type { LocalDate, Units } from '../../domain/records';
import { RangeStep } from './RangeStep';
import { Step } from './Step';

interface ForecastStepsProps {
  forecast: CurrentForecast;
  units: Units;
  today: LocalDate;
}

function describeChoice({ chosenBy, isOld, isShort }: BaselineSelection): string {
  if (chosenBy === 'user') return 'You chose this run.';
  if (!isOld && !isShort) return 'It is your best recent run.';
  const qualities = [isOld && 'recent', isShort && 'longer'].filter(Boolean).join(', ');
  return `It is your best run so far. A ${qualities} one would be surer.`;
}

function describeFormula({ baseline, distance, distanceM }: CurrentForecast): string {
  const { noun } = RACE_DISTANCES[distance];
  if (baseline.run.distanceM === distanceM) {
    return `Your run was a ${noun}, so its time stands. For other distances, Riegel's formula allows for pace fading as a race gets longer.`;
  }
  return `Pace fades as a race gets longer. Riegel's formula allows for that to turn your run into a ${noun} time.`;
}

function describeGain({ weeklyKm, gainFraction }: CurrentForecast, units: Units): string {
  return (
    `Everyone starts from ${formatPercent(BASE_GAIN)}, and your ` +
    `${formatWeeklyDistance(weeklyKm, units)} a week adds ${formatPercent(gainFraction - BASE_GAIN)}. ` +
    `The gain stops at ${formatPercent(MAX_GAIN)}, from ` +
    `${formatWeeklyDistance(MAX_GAIN_WEEKLY_KM, units)} a week.`
  );
}

export function ForecastSteps({ forecast, units, today }: ForecastStepsProps): ReactElement {
  const { baseline, distanceM, todayS, week12S, gainFraction } = forecast;
  const { run } = baseline;
  const distanceRatioText = `${formatDistance(distanceM, units)} ÷ ${formatDistance(run.distanceM, units)}`;
  return (
    <>
      <Step
        icon="footsteps"
        title="Your run"
        result={<AppText variant="numberSmall">{formatPerformance(run, units)}</AppText>}
      >
        <AppText variant="bodySmall">
          {`${RUN_KIND_LABELS[run.kind]} on ${formatDate(run.localDate, today)}, at ${formatPace(run, units)}. ${describeChoice(baseline)}`}
        </AppText>
      </Step>
      <Step
        icon="stopwatch"
        title="Your time today"
        result={<TimeText variant="numberSmall" seconds={todayS} />}
      >
        <AppText variant="bodySmall">{describeFormula(forecast)}</AppText>
        <AppText variant="secondary">
          {`${formatDuration(run.durationS)} × (${distanceRatioText}) to the power of ${RIEGEL_EXPONENT}`}
        </AppText>
      </Step>
      <Step
        icon="trending-down"
        tone="gain"
        title="Your gain"
        result={
          <AppText variant="numberSmall" color="gain">
            {formatPercent(gainFraction)}
          </AppText>
        }
      >
        <AppText variant="bodySmall">{describeGain(forecast, units)}</AppText>
        <AppText variant="bodySmall">
          This gain is an assumption, not a measurement. Studies of 8 to 12 weeks of training
          typically find 3 to 6%.
        </AppText>
        <AppText variant="caption">Nuuttila 2022, Muñoz 2014, Festa 2020.</AppText>
      </Step>
      <Step
        icon="flag"
        tone="gain"
        title="Your time in 12 weeks"
        result={<TimeText variant="numberSmall" seconds={week12S} />}
      >
        <AppText variant="bodySmall">
          {`That is ${formatDuration(todayS)} less ${formatPercent(gainFraction)}. The forecast puts most of the gain in the first weeks, then levels off.`}
        </AppText>
      </Step>
      <RangeStep forecast={forecast} units={units} />
    </>
  );
}
