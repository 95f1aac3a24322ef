import { PLAN_WEEK_COUNT } from '../../domain/forecast';

export interface Point {
  x: number;
  y: number;
}

export interface ChartGeometry {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** Round times for the horizontal grid lines. */
  ticksS: number[];
  getX: (week: number) => number;
  getY: (timeS: number) => number;
  findNearestWeek: (x: number) => number;
}

const TICK_STEPS_S = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1800];
const LARGEST_TICK_STEP_S = 3600;
const MAX_TICK_INTERVAL_COUNT = 4;
const MIN_TIME_RANGE_S = 10;
/** The space under the fastest time, as a share of the time range. */
const LOWER_MARGIN_SHARE = 0.18;
const INSETS = { top: 12, right: 12, bottom: 24 };

function computeTicks(minS: number, maxS: number): number[] {
  const stepS =
    TICK_STEPS_S.find((candidateS) => (maxS - minS) / candidateS <= MAX_TICK_INTERVAL_COUNT) ??
    LARGEST_TICK_STEP_S;
  const firstIndex = Math.ceil(minS / stepS);
  const tickCount = Math.floor(maxS / stepS) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * stepS);
}

/** Maps weeks 0 to 12 and the range of `timesS` onto a plot. Slower times are higher. */
export function computeChartGeometry(
  width: number,
  height: number,
  timesS: readonly number[],
): ChartGeometry {
  const maxS = Math.max(...timesS);
  const rangeS = Math.max(maxS - Math.min(...timesS), MIN_TIME_RANGE_S) * (1 + LOWER_MARGIN_SHARE);
  // Labels with hours are wider.
  const left = maxS >= 3600 ? 56 : 42;
  const right = width - INSETS.right;
  const bottom = height - INSETS.bottom;
  const weekWidth = (right - left) / PLAN_WEEK_COUNT;
  return {
    left,
    right,
    top: INSETS.top,
    bottom,
    ticksS: computeTicks(maxS - rangeS, maxS),
    getX: (week) => left + week * weekWidth,
    getY: (timeS) => INSETS.top + ((maxS - timeS) / rangeS) * (bottom - INSETS.top),
    findNearestWeek: (x) =>
      Math.min(PLAN_WEEK_COUNT, Math.max(0, Math.round((x - left) / weekWidth))),
  };
}

/** `timesS` is indexed by week, from week 0. */
export function mapTimesToPoints(geometry: ChartGeometry, timesS: readonly number[]): Point[] {
  return timesS.map((timeS, week) => ({ x: geometry.getX(week), y: geometry.getY(timeS) }));
}

export function buildLinePath(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}
