import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { Card } from '../../components/Card';
import { ChartFrame } from '../../components/chart/ChartFrame';
import { ChartLegend } from '../../components/chart/ChartLegend';
import { DashedCurve } from '../../components/chart/DashedCurve';
import { EndMarker } from '../../components/chart/EndMarker';
import { mapTimesToPoints, type ChartGeometry } from '../../components/chart/geometry';
import { GradientCurve } from '../../components/chart/GradientCurve';
import type { ForecastResult } from '../../domain/forecast';
import { formatSpokenDuration } from '../../domain/format';
import { colors } from '../../theme';

interface ProgressChartProps {
  /** Indexed by week, from week 0. */
  weeklyTimesS: number[];
  reference: ForecastResult;
}

const HEIGHT = 176;

function summarizeChart({ weeklyTimesS, reference }: ProgressChartProps): string {
  const timeTexts = weeklyTimesS.flatMap((timeS, week) => {
    if (timeS === weeklyTimesS[week - 1]) return [];
    return `${formatSpokenDuration(timeS)} ${week === 0 ? 'at the start' : `from week ${week}`}`;
  });
  return `Your predicted time: ${timeTexts.join(', ')}. The starting forecast reaches ${formatSpokenDuration(reference.week12S)} in week 12.`;
}

export function ProgressChart({ weeklyTimesS, reference }: ProgressChartProps): ReactElement {
  const referenceTimesS = [reference.todayS, ...reference.weekly];

  function renderPlot(geometry: ChartGeometry): ReactElement {
    const points = mapTimesToPoints(geometry, weeklyTimesS);
    const lastPoint = points.at(-1);
    return (
      <G>
        <DashedCurve points={mapTimesToPoints(geometry, referenceTimesS)} />
        <GradientCurve points={points} bottom={geometry.bottom} />
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={colors.text} />
        ))}
        {lastPoint && <EndMarker {...lastPoint} />}
      </G>
    );
  }

  return (
    <Card label="Predicted time by week">
      <ChartFrame
        summary={summarizeChart({ weeklyTimesS, reference })}
        timesS={[...weeklyTimesS, ...referenceTimesS]}
        height={HEIGHT}
        renderPlot={renderPlot}
      />
      <ChartLegend
        entries={[
          { label: 'You', color: 'gain', mark: 'dot' },
          { label: 'Starting forecast', color: 'textSecondary', mark: 'dashes' },
        ]}
      />
    </Card>
  );
}
