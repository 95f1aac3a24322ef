import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RACE_DISTANCES } from '../../domain/distances';
import { formatDuration } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/billing/selectors';
import { selectUnits } from '../../store/data/selectors';
import { selectForecast, selectPlanStatus, selectPlanWeeks } from '../../store/forecast/selectors';
import { NoForecast } from '../home/NoForecast';
import { PaywallContent } from '../paywall/PaywallContent';
import { PlanResultCard } from './PlanResultCard';
import { PlanTable } from './PlanTable';

const TITLE = 'Your 12 weeks';

export function PlanScreen(): ReactElement {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const forecast = useAppSelector(selectForecast);
  const status = useAppSelector(selectPlanStatus);
  const weeks = useAppSelector(selectPlanWeeks);
  const units = useAppSelector(selectUnits);

  if (!isPro) return <PaywallContent />;
  if (!forecast || !status) {
    return (
      <Screen hasTabBar>
        <ScreenHeader label="Plan" title={TITLE} />
        <NoForecast title="Add one recent run to get your plan" />
      </Screen>
    );
  }

  const { distance, distanceM, todayS, week12S } = forecast;
  const firstAdjustedWeek = weeks.find((week) => week.adjustedTargetS !== null);
  return (
    <Screen hasTabBar>
      <ScreenHeader
        label={`${RACE_DISTANCES[distance].shortTitle} · ${formatDuration(todayS)} to ${formatDuration(week12S)}`}
        title={TITLE}
      />
      {status.phase === 'upcoming' && (
        <Notice icon="calendar" text="Starts Monday. Until then, run as usual." />
      )}
      <PlanResultCard />
      {firstAdjustedWeek && (
        <Notice
          text={`Your forecast is based on a run in week ${firstAdjustedWeek.week}. Adjusted targets count only the weeks after it, and the paces follow them.`}
        />
      )}
      <PlanTable
        weeks={weeks}
        status={status}
        distanceM={distanceM}
        units={units}
        onOpenWeek={(week) => navigation.navigate('WeekDetail', { week })}
      />
      <AppText variant="caption" isCentered>
        Tap a week for its training paces and splits.
      </AppText>
    </Screen>
  );
}
