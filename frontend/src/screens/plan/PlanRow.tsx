import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TimeText } from '../../components/TimeText';
import { Touchable } from '../../components/Touchable';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { PLAN_WEEK_COUNT } from '../../domain/forecast';
import {
  formatDuration,
  formatPace,
  formatShortDate,
  formatSpokenDuration,
} from '../../domain/format';
import { getEffectiveTarget, type PlanWeek } from '../../domain/plan';
import type { Units } from '../../domain/records';
import { computePace } from '../../domain/units';
import { colors, radii, spacing, typography } from '../../theme';
import { columnStyles } from './columnStyles';

export type WeekTiming = 'past' | 'current' | 'future';

interface PlanRowProps {
  planWeek: PlanWeek;
  timing: WeekTiming;
  distanceM: number;
  units: Units;
  onPress: () => void;
}

const SPOKEN_UNITS: Record<Units, string> = { km: 'kilometre', mi: 'mile' };

export function PlanRow({
  planWeek,
  timing,
  distanceM,
  units,
  onPress,
}: PlanRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const { week, monday, targetS, adjustedTargetS } = planWeek;
  const performance = { distanceM, durationS: getEffectiveTarget(planWeek) };
  const isCurrent = timing === 'current';
  const mainColor = timing === 'past' ? 'textSecondary' : 'text';
  const detailColor = isCurrent ? 'text' : 'textSecondary';
  const isAdjusted = adjustedTargetS !== null;
  const paceColor = isAdjusted && timing === 'future' ? 'link' : detailColor;
  const isFinalTarget = week === PLAN_WEEK_COUNT && timing === 'future';
  const spokenParts = [
    `Week ${week}`,
    isCurrent && 'this week',
    formatShortDate(monday),
    `target ${formatSpokenDuration(targetS)}`,
    isAdjusted && `adjusted ${formatSpokenDuration(adjustedTargetS)}`,
    `${formatSpokenDuration(computePace(performance, units))} per ${SPOKEN_UNITS[units]}`,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[columnStyles.row, styles.row, isCurrent && styles.currentRow]}
    >
      <View style={[columnStyles.dateGroup, isTextLarge && columnStyles.fullWidth]}>
        <AppText
          variant="numberSmall"
          color={mainColor}
          style={[columnStyles.week, styles.weekNumber]}
        >
          {week}
        </AppText>
        <View>
          <AppText variant="bodySmall" color={mainColor}>
            {formatShortDate(monday)}
          </AppText>
          {isCurrent && <AppText variant="badge">Now</AppText>}
        </View>
      </View>
      <View style={[columnStyles.timeGroup, isAdjusted && styles.adjustedTimeGroup]}>
        <View style={styles.targets}>
          <TimeText
            variant="numberSmall"
            seconds={targetS}
            color={isFinalTarget ? 'gain' : mainColor}
          />
          {isAdjusted && (
            <AppText variant="caption" color={paceColor} maxFontSizeMultiplier={1.3}>
              {`Adjusted ${formatDuration(adjustedTargetS)}`}
            </AppText>
          )}
        </View>
        <AppText
          variant={isAdjusted ? 'caption' : 'secondary'}
          color={paceColor}
          maxFontSizeMultiplier={1.5}
          style={columnStyles.pace}
        >
          {formatPace(performance, units)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, borderRadius: radii.badge },
  currentRow: { backgroundColor: colors.primary },
  weekNumber: { fontSize: typography.heading.fontSize },
  // Puts the pace on the line of the adjusted target, from which it is computed.
  adjustedTimeGroup: { alignItems: 'flex-end' },
  targets: { alignItems: 'flex-end' },
});
