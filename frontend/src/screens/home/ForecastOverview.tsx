import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ForecastChart } from '../../components/chart/ForecastChart';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { computeForecastForDistance, type CurrentForecast } from '../../domain/currentForecast';
import { DISTANCE_KEYS, RACE_DISTANCES } from '../../domain/distances';
import { buildPlanWeeks } from '../../domain/plan';
import type { DistanceKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/billing/selectors';
import { selectUser } from '../../store/data/selectors';
import { selectPlanStatus } from '../../store/forecast/selectors';
import { describePlanStatus } from '../plan/describePlanStatus';
import { PlanResultCard } from '../plan/PlanResultCard';
import { ProgressLink } from '../progress/ProgressLink';
import { BaselineCard } from './BaselineCard';
import { BaselineQuestion } from './BaselineQuestion';
import { ForecastCard } from './ForecastCard';
import { GoalChangeOffer } from './GoalChangeOffer';
import { LapseNotice } from './LapseNotice';
import { LockedChartCard } from './LockedChartCard';
import { WeeklyReportCard } from './WeeklyReportCard';

export function ForecastOverview({
  goalForecast,
}: {
  goalForecast: CurrentForecast;
}): ReactElement {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const planStatus = useAppSelector(selectPlanStatus);
  const user = useAppSelector(selectUser);
  const [selectedDistance, setSelectedDistance] = useState(goalForecast.distance);
  const forecast = isPro
    ? computeForecastForDistance(goalForecast, selectedDistance)
    : goalForecast;
  const planWeeks = user ? buildPlanWeeks(forecast, user.planStartDate) : [];

  function isDistanceLocked(distance: DistanceKey): boolean {
    return !isPro && distance !== goalForecast.distance;
  }

  function handleDistanceChange(distance: DistanceKey): void {
    if (isDistanceLocked(distance)) navigation.navigate('Paywall');
    else setSelectedDistance(distance);
  }

  return (
    <>
      <ScreenHeader
        label={describePlanStatus(planStatus)}
        title={`Your ${RACE_DISTANCES[forecast.distance].noun}`}
        action={
          <IconButton
            icon="add"
            label="Add run"
            isFilled
            onPress={() => navigation.navigate('RunForm')}
          />
        }
      />
      <PlanResultCard />
      <SegmentedControl
        label="Race distance"
        segments={DISTANCE_KEYS.map((distance) => ({
          value: distance,
          label: RACE_DISTANCES[distance].shortTitle,
          isLocked: isDistanceLocked(distance),
        }))}
        value={forecast.distance}
        onChange={handleDistanceChange}
      />
      {forecast.distance !== goalForecast.distance && (
        <GoalChangeOffer goalDistance={goalForecast.distance} viewedDistance={forecast.distance} />
      )}
      <ForecastCard forecast={forecast} />
      <LapseNotice />
      <BaselineQuestion />
      <WeeklyReportCard />
      {isPro ? (
        <Card label="Weekly targets">
          <ForecastChart
            forecast={forecast}
            adjustedTargetsS={planWeeks.map((week) => week.adjustedTargetS)}
            initialWeek={planStatus?.phase === 'active' ? planStatus.week : undefined}
          />
        </Card>
      ) : (
        <LockedChartCard onUnlock={() => navigation.navigate('Paywall')} />
      )}
      <BaselineCard baseline={forecast.baseline} />
      <ProgressLink />
    </>
  );
}
