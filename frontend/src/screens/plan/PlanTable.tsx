import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import type { PlanStatus, PlanWeek } from '../../domain/plan';
import type { Units } from '../../domain/records';
import { spacing } from '../../theme';
import { columnStyles } from './columnStyles';
import { PlanRow, type WeekTiming } from './PlanRow';

interface PlanTableProps {
  weeks: PlanWeek[];
  status: PlanStatus;
  distanceM: number;
  units: Units;
  onOpenWeek: (week: number) => void;
}

function getWeekTiming(week: number, status: PlanStatus): WeekTiming {
  if (status.phase !== 'active') return status.phase === 'finished' ? 'past' : 'future';
  if (week === status.week) return 'current';
  return week < status.week ? 'past' : 'future';
}

export function PlanTable({
  weeks,
  status,
  distanceM,
  units,
  onOpenWeek,
}: PlanTableProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <Card style={styles.card}>
      <View aria-hidden style={[columnStyles.row, styles.header]}>
        <View style={[columnStyles.dateGroup, isTextLarge && columnStyles.fullWidth]}>
          <AppText variant="label" style={columnStyles.week}>
            Wk
          </AppText>
          <AppText variant="label">Monday</AppText>
        </View>
        <View style={columnStyles.timeGroup}>
          <AppText variant="label">Target</AppText>
          <AppText variant="label" style={columnStyles.pace}>
            Pace
          </AppText>
        </View>
      </View>
      {weeks.map((planWeek) => (
        <PlanRow
          key={planWeek.week}
          planWeek={planWeek}
          timing={getWeekTiming(planWeek.week, status)}
          distanceM={distanceM}
          units={units}
          onPress={() => onOpenWeek(planWeek.week)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  header: { paddingVertical: spacing.sm },
});
