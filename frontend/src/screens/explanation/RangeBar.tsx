import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { ChartLegend } from '../../components/chart/ChartLegend';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { formatDuration, formatSpokenDuration } from '../../domain/format';
import type { PredictionInterval } from '../../domain/predictionIntervalModel';
import { colors, spacing } from '../../theme';

interface RangeBarProps {
  range: PredictionInterval;
  formulaS: number;
}

const HEIGHT = 24;
const CENTER_Y = HEIGHT / 2;
const SIDE_INSET = 24;
const TRACK_WIDTH = 8;
const MARKER_PROPS = { cy: CENTER_Y, r: 8, stroke: colors.surface, strokeWidth: 3 };
const TRACK_PROPS = {
  y1: CENTER_Y,
  y2: CENTER_Y,
  strokeWidth: TRACK_WIDTH,
  strokeLinecap: 'round',
} as const;

export function RangeBar({ range, formulaS }: RangeBarProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const { lowerBoundS, medianS, upperBoundS } = range;
  const minS = Math.min(lowerBoundS, formulaS);
  const maxS = Math.max(upperBoundS, formulaS);
  const getX = (timeS: number): number =>
    SIDE_INSET + ((timeS - minS) / (maxS - minS)) * (width - 2 * SIDE_INSET);
  const summary = `The formula gives ${formatSpokenDuration(formulaS)}. The typical finish is ${formatSpokenDuration(medianS)}.`;

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.container}>
      <Svg width={width} height={HEIGHT}>
        <Line x1={TRACK_WIDTH} x2={width - TRACK_WIDTH} stroke={colors.border} {...TRACK_PROPS} />
        <Line
          x1={getX(lowerBoundS)}
          x2={getX(upperBoundS)}
          stroke={colors.primary}
          {...TRACK_PROPS}
        />
        <Circle cx={getX(medianS)} fill={colors.link} {...MARKER_PROPS} />
        <Circle cx={getX(formulaS)} fill={colors.text} {...MARKER_PROPS} />
      </Svg>
      <ChartLegend
        entries={[
          { label: `Formula ${formatDuration(formulaS)}`, color: 'text', mark: 'dot' },
          { label: `Typical ${formatDuration(medianS)}`, color: 'link', mark: 'dot' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
