import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TimeText } from '../../components/TimeText';
import { formatDuration, formatSpokenDuration } from '../../domain/format';
import type { Performance, Units } from '../../domain/records';
import { computeSplits, formatSplitDistance, type Split } from '../../domain/splits';
import { radii, spacing, toneBackgrounds } from '../../theme';

interface SplitRowProps {
  split: Split;
  units: Units;
  isFinish: boolean;
}

const MARKED_SPLIT_INTERVAL = 5;
/** Three columns of digits stop fitting a small phone beyond this. */
const MAX_FONT_SCALE = 1.4;

function SplitRow({ split, units, isFinish }: SplitRowProps): ReactElement {
  const distanceText = formatSplitDistance(split, units);
  const isMarked = split.distance % MARKED_SPLIT_INTERVAL === 0;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${distanceText} at ${formatSpokenDuration(split.elapsedS)}`}
      style={[styles.row, isMarked && toneBackgrounds.neutral, isFinish && toneBackgrounds.gain]}
    >
      <AppText variant="control" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.distance}>
        {distanceText}
      </AppText>
      <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDuration(split.lapS)}
      </AppText>
      <TimeText
        variant="numberSmall"
        seconds={split.elapsedS}
        color={isFinish ? 'gain' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.elapsed}
      />
    </View>
  );
}

export function SplitTable({ race, units }: { race: Performance; units: Units }): ReactElement {
  const splits = computeSplits(race, units);
  const headingProps = { variant: 'label', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <>
      <AppText variant="label" role="heading" style={styles.heading}>
        Race splits, at an even pace
      </AppText>
      <Card style={styles.card}>
        <View aria-hidden style={styles.row}>
          <AppText {...headingProps} style={styles.distance}>
            Distance
          </AppText>
          <AppText {...headingProps}>Lap</AppText>
          <AppText {...headingProps} style={styles.elapsed}>
            Time
          </AppText>
        </View>
        <View role="list">
          {splits.map((split, index) => (
            <SplitRow
              key={split.distance}
              split={split}
              units={units}
              isFinish={index === splits.length - 1}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  card: { gap: 0, padding: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  distance: { flex: 1 },
  elapsed: { flex: 1, textAlign: 'right' },
});
