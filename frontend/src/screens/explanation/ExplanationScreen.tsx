import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { computeForecastForDistance } from '../../domain/currentForecast';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/billing/selectors';
import { selectToday, selectUnits } from '../../store/data/selectors';
import { selectForecast } from '../../store/forecast/selectors';
import { NoForecast } from '../home/NoForecast';
import type { ScreenProps } from '../routes';
import { ForecastSteps } from './ForecastSteps';

export function ExplanationScreen({ navigation, route }: ScreenProps<'Explanation'>): ReactElement {
  const goalForecast = useAppSelector(selectForecast);
  const isPro = useAppSelector(selectIsPro);
  const units = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  const forecast =
    goalForecast && isPro
      ? computeForecastForDistance(goalForecast, route.params.distance)
      : goalForecast;

  return (
    <Screen topBar={<TopBar title="How this is calculated" onClose={navigation.goBack} />}>
      {forecast ? (
        <>
          <ForecastSteps forecast={forecast} units={units} today={today} />
          <AppText variant="caption" isCentered>
            Estimate, not a guarantee. Course, weather and the day all count.
          </AppText>
        </>
      ) : (
        <NoForecast title="Add one recent run to get your forecast" />
      )}
    </Screen>
  );
}
