import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Stat, StatRow } from '../../components/Stat';
import { TimeText } from '../../components/TimeText';
import type { CurrentForecast } from '../../domain/currentForecast';
import { formatDuration, formatWeeklyDistance } from '../../domain/format';
import { assessGoalTime, type GoalAssessment } from '../../domain/goalTime';
import type { Units } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectPlanWeeks } from '../../store/forecast/selectors';
import { SteepIncreaseNotice } from '../whatIf/SteepIncreaseNotice';

interface GoalResultProps {
  forecast: CurrentForecast;
  goalS: number;
  units: Units;
}

function describeAssessment(
  assessment: GoalAssessment,
  forecast: CurrentForecast,
  units: Units,
): string {
  const formatWeekly = (weeklyKm: number): string => formatWeeklyDistance(weeklyKm, units);
  const currentWeek12Text = formatDuration(forecast.week12S);
  switch (assessment.kind) {
    case 'reachedToday':
      return `You could run that today. Aim higher: your 12-week forecast is ${currentWeek12Text}.`;
    case 'onCourse':
      return `You're on course. Your ${formatWeekly(forecast.weeklyKm)} a week forecasts ${currentWeek12Text}.`;
    case 'afterPlan':
      return `Within reach, but after this plan ends. Your ${formatWeekly(forecast.weeklyKm)} a week forecasts ${currentWeek12Text}.`;
    case 'needsDistance':
      return `That is ${formatWeekly(assessment.weeklyKm - forecast.weeklyKm)} a week more than now, and forecasts ${formatDuration(assessment.week12S)}.`;
    case 'outOfReach':
      return `12 weeks is not enough for that. The best forecast is ${formatDuration(assessment.week12S)}, on ${formatWeekly(assessment.weeklyKm)} a week.`;
  }
}

export function GoalResult({ forecast, goalS, units }: GoalResultProps): ReactElement {
  const adjustedWeek12S = useAppSelector(selectPlanWeeks).at(-1)?.adjustedTargetS ?? null;
  const assessment = assessGoalTime(forecast, goalS, units, adjustedWeek12S);
  return (
    <>
      <StatRow>
        <Stat label="Goal time">
          <TimeText seconds={goalS} />
        </Stat>
        {(assessment.kind === 'onCourse' || assessment.kind === 'afterPlan') && (
          <Stat label="Your forecast">
            <TimeText seconds={forecast.week12S} color="gain" />
          </Stat>
        )}
        {assessment.kind === 'needsDistance' && (
          <Stat label="Needs each week">
            <AppText variant="number" color="gain">
              {formatWeeklyDistance(assessment.weeklyKm, units)}
            </AppText>
          </Stat>
        )}
        {assessment.kind === 'outOfReach' && (
          <Stat label="Best in 12 weeks">
            <TimeText seconds={assessment.week12S} color="warning" />
          </Stat>
        )}
      </StatRow>
      <AppText variant="bodySmall" aria-live="polite">
        {describeAssessment(assessment, forecast, units)}
      </AppText>
      {adjustedWeek12S !== null && (
        <AppText variant="secondary">
          {`That forecast takes a full 12 weeks. This plan ends sooner, at an adjusted target of ${formatDuration(adjustedWeek12S)} on your current distance.`}
        </AppText>
      )}
      {'isSteepIncrease' in assessment && assessment.isSteepIncrease && <SteepIncreaseNotice />}
    </>
  );
}
