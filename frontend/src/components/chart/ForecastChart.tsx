import type { ReactElement } from 'react';

import { PLAN_WEEK_COUNT, type ForecastResult } from '../../domain/forecast';
import { formatSpokenDuration } from '../../domain/format';
import { ChartCursor } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { DashedCurve } from './DashedCurve';
import { EndMarker } from './EndMarker';
import { mapTimesToPoints } from './geometry';
import { GradientCurve } from './GradientCurve';

interface ForecastChartProps {
  forecast: ForecastResult;
  /** Drawn dashed. */
  comparison?: ForecastResult;
  /** Of weeks 1 to 12, for the tooltip; null for a week with none. */
  adjustedTargetsS?: (number | null)[];
  /** The week that is marked until the chart is touched. */
  initialWeek?: number;
  height?: number;
}

function listTimes(forecast: ForecastResult): number[] {
  return [forecast.todayS, ...forecast.weekly];
}

function summarizeChart(forecast: ForecastResult, comparison?: ForecastResult): string {
  const today = formatSpokenDuration(forecast.todayS);
  const week12 = formatSpokenDuration(forecast.week12S);
  const summary = `Weekly targets fall from ${today} today to ${week12} in week ${PLAN_WEEK_COUNT}`;
  return comparison
    ? `${summary}, compared with ${formatSpokenDuration(comparison.week12S)}.`
    : `${summary}.`;
}

export function ForecastChart({
  forecast,
  comparison,
  adjustedTargetsS = [],
  initialWeek,
  height,
}: ForecastChartProps): ReactElement {
  const timesS = listTimes(forecast);
  const comparisonTimesS = comparison ? listTimes(comparison) : [];
  return (
    <ChartFrame
      summary={summarizeChart(forecast, comparison)}
      timesS={[...timesS, ...comparisonTimesS]}
      height={height}
      renderPlot={(geometry) => (
        <>
          {comparison && <DashedCurve points={mapTimesToPoints(geometry, comparisonTimesS)} />}
          <GradientCurve points={mapTimesToPoints(geometry, timesS)} bottom={geometry.bottom} />
          <EndMarker x={geometry.right} y={geometry.getY(forecast.week12S)} />
        </>
      )}
      renderOverlay={(geometry) => (
        <ChartCursor
          geometry={geometry}
          timesS={timesS}
          adjustedTimesS={[null, ...adjustedTargetsS]}
          initialWeek={initialWeek}
        />
      )}
    />
  );
}
