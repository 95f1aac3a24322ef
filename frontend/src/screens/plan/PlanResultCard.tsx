import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Stat, StatRow } from '../../components/Stat';
import { TimeText } from '../../components/TimeText';
import { formatDurationDifference } from '../../domain/format';
import type { ProgressStatus } from '../../domain/progress';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import {
  selectForecast,
  selectPlanStatus,
  selectReferenceForecast,
} from '../../store/forecast/selectors';
import { selectProgress } from '../../store/progress/selectors';
import { startNewPlan } from '../../store/settings/thunks';
import { spacing } from '../../theme';

function describeResult(status: ProgressStatus): string {
  if (!('aheadS' in status)) return 'Add a race or a hard run to see how far you came.';
  const margin = formatDurationDifference(status.aheadS);
  if (status.aheadS === 0) return 'You matched your forecast.';
  if (status.aheadS > 0) return `You beat your forecast by ${margin}.`;
  return status.kind === 'onTrack'
    ? `You finished within ${margin} of your forecast.`
    : `You finished ${margin} short of your forecast.`;
}

/** The result against the reference forecast. Null until week 12 has ended. */
export function PlanResultCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPlanStatus);
  const progress = useAppSelector(selectProgress);
  const forecast = useAppSelector(selectForecast);
  const reference = useAppSelector(selectReferenceForecast);
  if (status?.phase !== 'finished' || !progress || !forecast || !reference) return null;

  const isReached = progress.status.kind === 'ahead' || progress.status.kind === 'onTrack';
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconBadge icon={isReached ? 'trophy' : 'flag'} tone={isReached ? 'gain' : 'info'} />
        <View style={styles.textColumn}>
          <AppText variant="row">Your 12 weeks are done</AppText>
          <AppText variant="secondary">{describeResult(progress.status)}</AppText>
        </View>
      </View>
      <StatRow>
        <Stat label="Start">
          <TimeText variant="numberSmall" seconds={reference.todayS} />
        </Stat>
        <Stat label="Forecast">
          <TimeText variant="numberSmall" seconds={reference.week12S} />
        </Stat>
        <Stat label="Now">
          <TimeText
            variant="numberSmall"
            seconds={'timeS' in progress.status ? progress.status.timeS : forecast.todayS}
            color={isReached ? 'gain' : 'text'}
          />
        </Stat>
      </StatRow>
      <Button label="Start a new 12 weeks" onPress={() => dispatch(startNewPlan())} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textColumn: { flex: 1 },
});
