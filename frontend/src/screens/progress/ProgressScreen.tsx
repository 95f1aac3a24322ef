import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TopBar } from '../../components/TopBar';
import { RACE_DISTANCES } from '../../domain/distances';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/billing/selectors';
import { selectUnits } from '../../store/data/selectors';
import {
  selectForecast,
  selectPlanStatus,
  selectReferenceForecast,
} from '../../store/forecast/selectors';
import { selectForecastChanges, selectProgress } from '../../store/progress/selectors';
import { NoForecast } from '../home/NoForecast';
import { PaywallContent } from '../paywall/PaywallContent';
import { describePlanStatus } from '../plan/describePlanStatus';
import type { ScreenProps } from '../routes';
import { ChangeList } from './ChangeList';
import { DistanceBars } from './DistanceBars';
import { ProgressChart } from './ProgressChart';
import { StatusCard } from './StatusCard';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const units = useAppSelector(selectUnits);
  const forecast = useAppSelector(selectForecast);
  const reference = useAppSelector(selectReferenceForecast);
  const planStatus = useAppSelector(selectPlanStatus);
  const progress = useAppSelector(selectProgress);
  const changes = useAppSelector(selectForecastChanges);
  const topBar = <TopBar onBack={navigation.goBack} />;

  if (!isPro) return <PaywallContent topBar={topBar} />;
  if (!forecast || !reference || !progress) {
    return (
      <Screen topBar={topBar}>
        <NoForecast title="Add one recent run to track your progress" />
      </Screen>
    );
  }

  return (
    <Screen topBar={topBar}>
      <ScreenHeader
        label={`${RACE_DISTANCES[forecast.distance].shortTitle} · ${describePlanStatus(planStatus)}`}
        title="Your progress"
      />
      <StatusCard
        progress={progress}
        reference={reference}
        todayS={forecast.todayS}
        onAddRun={() => navigation.navigate('RunForm')}
      />
      <ProgressChart weeklyTimesS={progress.weeklyTimesS} reference={reference} />
      <DistanceBars
        distancesKm={progress.weeklyDistancesKm}
        assumedKm={forecast.weeklyKm}
        units={units}
      />
      <ChangeList changes={changes} />
    </Screen>
  );
}
