import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RACE_DISTANCES } from '../../domain/distances';
import { formatWeeklyDistance } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/billing/selectors';
import { selectUnits } from '../../store/data/selectors';
import { selectForecast } from '../../store/forecast/selectors';
import { GoalTimeCard } from '../goalTime/GoalTimeCard';
import { NoForecast } from '../home/NoForecast';
import { PaywallContent } from '../paywall/PaywallContent';
import { SavedScenarios } from './SavedScenarios';
import { ScenarioEditor } from './ScenarioEditor';

const TITLE = 'What if you ran more?';

export function WhatIfScreen(): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const forecast = useAppSelector(selectForecast);
  const units = useAppSelector(selectUnits);

  if (!isPro) return <PaywallContent />;
  if (!forecast) {
    return (
      <Screen hasTabBar>
        <ScreenHeader label="What-if" title={TITLE} />
        <NoForecast title="Add one recent run to try a scenario" />
      </Screen>
    );
  }

  const weeklyDistance = formatWeeklyDistance(forecast.weeklyKm, units);
  return (
    <Screen hasTabBar>
      <ScreenHeader
        label={`${RACE_DISTANCES[forecast.distance].shortTitle} · ${weeklyDistance} a week now`}
        title={TITLE}
      />
      <ScenarioEditor key={units} forecast={forecast} units={units} />
      <SavedScenarios units={units} />
      <GoalTimeCard forecast={forecast} />
    </Screen>
  );
}
