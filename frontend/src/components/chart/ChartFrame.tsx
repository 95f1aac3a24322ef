import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { PLAN_WEEK_COUNT } from '../../domain/forecast';
import { formatDuration } from '../../domain/format';
import { colors, fonts } from '../../theme';
import { useLayoutWidth } from '../useLayoutWidth';
import { computeChartGeometry, type ChartGeometry } from './geometry';

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  /** Every time that the vertical axis must include. */
  timesS: readonly number[];
  height?: number;
  /** Returns SVG elements. */
  renderPlot: (geometry: ChartGeometry) => ReactNode;
  /** Returns views that are laid over the plot. */
  renderOverlay?: (geometry: ChartGeometry) => ReactNode;
}

const DEFAULT_HEIGHT = 148;
const LABEL_PROPS = { fill: colors.textSecondary, fontFamily: fonts.regular, fontSize: 11 };
const LABEL_BASELINE_OFFSET = 4;

/** The axes and grid of a chart of race times over the 12 weeks. */
export function ChartFrame({
  summary,
  timesS,
  height = DEFAULT_HEIGHT,
  renderPlot,
  renderOverlay,
}: ChartFrameProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const geometry = computeChartGeometry(width, height, timesS);
  const weekLabels = [
    { text: 'Start', x: geometry.left, textAnchor: 'start' },
    { text: 'Week 4', x: geometry.getX(4), textAnchor: 'middle' },
    { text: 'Week 8', x: geometry.getX(8), textAnchor: 'middle' },
    { text: `Week ${PLAN_WEEK_COUNT}`, x: width, textAnchor: 'end' },
  ] as const;

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width={width} height={height}>
        {geometry.ticksS.map((tickS) => (
          <G key={tickS}>
            <Line
              x1={geometry.left}
              x2={width}
              y1={geometry.getY(tickS)}
              y2={geometry.getY(tickS)}
              stroke={colors.border}
              strokeDasharray="3 4"
            />
            <SvgText x={0} y={geometry.getY(tickS) + LABEL_BASELINE_OFFSET} {...LABEL_PROPS}>
              {formatDuration(tickS)}
            </SvgText>
          </G>
        ))}
        {weekLabels.map(({ text, ...position }) => (
          <SvgText key={text} y={height - LABEL_BASELINE_OFFSET} {...position} {...LABEL_PROPS}>
            {text}
          </SvgText>
        ))}
        {renderPlot(geometry)}
      </Svg>
      {renderOverlay?.(geometry)}
    </View>
  );
}
