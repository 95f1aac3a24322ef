import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/chart/ChartLegend';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { PLAN_WEEK_COUNT } from '../../domain/forecast';
import { formatWeeklyDistance } from '../../domain/format';
import type { Units } from '../../domain/records';
import { convertKmToUnits } from '../../domain/units';
import { colors, fonts } from '../../theme';

interface DistanceBarsProps {
  /** One value for each week that has begun. */
  distancesKm: number[];
  /** The weekly distance that the forecast assumes. */
  assumedKm: number;
  units: Units;
}

const HEIGHT = 124;
const PLOT_TOP = 18;
const PLOT_BOTTOM = 104;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_SHARE = 0.68;
const LABEL_GAP = 5;
const LABEL_PROPS = { fontFamily: fonts.regular, fontSize: 11, textAnchor: 'middle' } as const;

function summarizeBars(distancesKm: number[], units: Units): string {
  const weekTexts = distancesKm.map(
    (distanceKm, index) => `week ${index + 1}, ${formatWeeklyDistance(distanceKm, units)}`,
  );
  return `Distance run: ${weekTexts.join('; ') || 'no week has begun'}.`;
}

export function DistanceBars({ distancesKm, assumedKm, units }: DistanceBarsProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const columnWidth = width / PLAN_WEEK_COUNT;
  const barWidth = columnWidth * BAR_WIDTH_SHARE;
  const maxKm = Math.max(1, assumedKm, ...distancesKm);
  const getY = (distanceKm: number): number =>
    PLOT_BOTTOM - Math.max(MIN_BAR_HEIGHT, (distanceKm / maxKm) * (PLOT_BOTTOM - PLOT_TOP));

  function renderBar(index: number): ReactElement {
    const distanceKm = distancesKm[index] ?? 0;
    const centerX = (index + 0.5) * columnWidth;
    const top = getY(distanceKm);
    const isLatest = index === distancesKm.length - 1;
    const barColor = isLatest ? colors.link : colors.primary;
    return (
      <G key={index}>
        <Rect
          x={centerX - barWidth / 2}
          y={top}
          width={barWidth}
          height={PLOT_BOTTOM - top}
          rx={4}
          fill={distanceKm > 0 ? barColor : colors.border}
        />
        {index < distancesKm.length && (
          <SvgText x={centerX} y={top - LABEL_GAP} fill={colors.text} {...LABEL_PROPS}>
            {Math.round(convertKmToUnits(distanceKm, units))}
          </SvgText>
        )}
        <SvgText x={centerX} y={HEIGHT - LABEL_GAP} fill={colors.textSecondary} {...LABEL_PROPS}>
          {index + 1}
        </SvgText>
      </G>
    );
  }

  return (
    <Card label={`Distance by week (${units})`}>
      <View
        accessible
        role="img"
        aria-label={summarizeBars(distancesKm, units)}
        onLayout={onLayout}
      >
        <Svg width={width} height={HEIGHT}>
          <Line
            x2={width}
            y1={getY(assumedKm)}
            y2={getY(assumedKm)}
            stroke={colors.outline}
            strokeDasharray="4 4"
          />
          {Array.from({ length: PLAN_WEEK_COUNT }, (_, index) => renderBar(index))}
        </Svg>
      </View>
      <ChartLegend
        entries={[
          {
            label: `Forecast assumes ${formatWeeklyDistance(assumedKm, units)} a week`,
            color: 'textSecondary',
            mark: 'dashes',
          },
        ]}
      />
      <AppText variant="caption">The bars count only runs that you added or imported.</AppText>
    </Card>
  );
}
