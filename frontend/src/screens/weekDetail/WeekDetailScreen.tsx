import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroTime } from '../../components/HeroTime';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TopBar } from '../../components/TopBar';
import { addLocalDays } from '../../domain/dates';
import { RACE_DISTANCES } from '../../domain/distances';
import { formatDuration, formatPace, formatShortDate } from '../../domain/format';
import { getEffectiveTarget } from '../../domain/plan';
import { formatSplitsText } from '../../domain/splits';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/billing/selectors';
import { selectUnits } from '../../store/data/selectors';
import { selectForecast, selectPlanWeeks } from '../../store/forecast/selectors';
import { shareText } from '../../store/sharing/thunks';
import { NoForecast } from '../home/NoForecast';
import { PaywallContent } from '../paywall/PaywallContent';
import type { ScreenProps } from '../routes';
import { PaceList } from './PaceList';
import { SplitTable } from './SplitTable';

const TARGET_FONT_SIZE = 64;

export function WeekDetailScreen({ navigation, route }: ScreenProps<'WeekDetail'>): ReactElement {
  const { week } = route.params;
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const units = useAppSelector(selectUnits);
  const forecast = useAppSelector(selectForecast);
  const planWeek = useAppSelector(selectPlanWeeks)[week - 1];
  const topBar = <TopBar onBack={navigation.goBack} />;

  if (!isPro) return <PaywallContent topBar={topBar} />;
  if (!forecast || !planWeek) {
    return (
      <Screen topBar={topBar}>
        <NoForecast title="Add one recent run to get your paces" />
      </Screen>
    );
  }

  const { distance, distanceM, baseline } = forecast;
  const targetS = getEffectiveTarget(planWeek);
  const race = { distanceM, durationS: targetS };
  const isAdjusted = planWeek.adjustedTargetS !== null;
  const shareButton = (
    <Button
      label="Share splits"
      icon="share-outline"
      onPress={() => dispatch(shareText(formatSplitsText({ week, distance, targetS }, units)))}
    />
  );

  return (
    <Screen topBar={topBar} footer={shareButton}>
      <ScreenHeader
        label={`${formatShortDate(planWeek.monday)} to ${formatShortDate(addLocalDays(planWeek.monday, 6))}`}
        title={`Week ${week}`}
      />
      <Card label={`${RACE_DISTANCES[distance].title} target${isAdjusted ? ', adjusted' : ''}`}>
        <HeroTime seconds={targetS} maxFontSize={TARGET_FONT_SIZE} testID="week-target" />
        <AppText variant="control">{`Race pace ${formatPace(race, units)}`}</AppText>
        {isAdjusted && (
          <AppText variant="secondary">
            {`Adjusted from ${formatDuration(planWeek.targetS)}, to count only the weeks after your run on ${formatShortDate(baseline.run.localDate)}.`}
          </AppText>
        )}
      </Card>
      <PaceList run={baseline.run} units={units} />
      <SplitTable race={race} units={units} />
    </Screen>
  );
}
