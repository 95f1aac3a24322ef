import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { RunIcon } from '../../components/RunIcon';
import { TimeText } from '../../components/TimeText';
import { Touchable } from '../../components/Touchable';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { describeRunSource, describeUnusableRun } from '../../domain/baselineCandidates';
import type { DistinctRun } from '../../domain/deduplication';
import { RACE_DISTANCES } from '../../domain/distances';
import { predictRaceTime } from '../../domain/forecast';
import { formatDate, formatPace, formatPerformance } from '../../domain/format';
import type { LocalDate, RunKind, User } from '../../domain/records';
import { colors, radii, sizes, spacing, stackedStyles } from '../../theme';

interface RunRowProps {
  run: DistinctRun;
  user: User;
  today: LocalDate;
  serviceName: string | null;
  isSelected: boolean;
  isBest: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

const KIND_LABELS: Record<RunKind, string> = { race: 'Race', hard: 'Hard', easy: 'Easy' };
const MIN_WIDTH_FOR_ICON = 375;
const NO_BREAK_SPACE = '\u00a0';

export function RunRow({
  run,
  user: { units, goalDistance },
  today,
  serviceName,
  isSelected,
  isBest,
  onSelect,
  onEdit,
}: RunRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const goal = RACE_DISTANCES[goalDistance];
  const unusableReason = describeUnusableRun(run);
  const isImported = run.source !== 'manual';
  const title = formatPerformance(run, units);
  const dateText = formatDate(run.localDate, today);
  const paceText = formatPace(run, units).replace(' ', NO_BREAK_SPACE);
  const pressProps = unusableReason
    ? { onPress: onEdit }
    : { onPress: onSelect, role: 'radio' as const, 'aria-checked': isSelected, hasHaptic: true };

  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable {...pressProps} style={[styles.summary, isTextLarge && stackedStyles.row]}>
        {width / fontScale >= MIN_WIDTH_FOR_ICON && (
          <RunIcon run={run} tone={unusableReason ? 'neutral' : 'info'} />
        )}
        <View style={isTextLarge ? stackedStyles.textColumn : styles.details}>
          <View style={styles.line}>
            <AppText variant="control">{title}</AppText>
            {!unusableReason && (
              <TimeText variant="numberSmall" seconds={predictRaceTime(run, goal.distanceM)} />
            )}
          </View>
          <AppText variant="caption">
            {dateText} · {KIND_LABELS[run.kind]} · {paceText}
          </AppText>
          {(isImported || isBest) && (
            <View style={styles.line}>
              {isImported && (
                <AppText variant="caption">
                  {describeRunSource(run.source, serviceName)} · elapsed time
                </AppText>
              )}
              {isBest && <Badge label="Best run" />}
            </View>
          )}
          {unusableReason && (
            <AppText variant="caption" color="warning">
              {unusableReason}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="create-outline"
        label={`Edit ${title} on ${dateText}`}
        color="textSecondary"
        size={sizes.icon}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceSelected },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  details: { flex: 1, gap: spacing.xs / 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
