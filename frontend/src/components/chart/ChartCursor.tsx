import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { formatDuration } from '../../domain/format';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { playSelectionHaptic } from '../haptics';
import type { ChartGeometry } from './geometry';

interface ChartCursorProps {
  geometry: ChartGeometry;
  /** Indexed by week, from week 0. */
  timesS: readonly number[];
  /** Indexed like `timesS`; null for a week with no adjusted target. */
  adjustedTimesS?: readonly (number | null)[];
  /** The week that is marked until the chart is touched. */
  initialWeek?: number;
}

/** A touch that moves less than this distance, in points, is a tap. */
const TOUCH_SLOP = 8;
const DOT_SIZE = 10;
const TOOLTIP_SLOT_WIDTH = 136;
const TOOLTIP_OFFSET_Y = 34;
const TWO_LINE_TOOLTIP_OFFSET_Y = 50;

/**
 * Selects a week on a tap or a horizontal drag, and leaves vertical moves to the scroll view.
 * Holds the touched week in its own state, so that a drag re-renders nothing else.
 */
export function ChartCursor({
  geometry,
  timesS,
  adjustedTimesS,
  initialWeek,
}: ChartCursorProps): ReactElement {
  const [touchedWeek, setTouchedWeek] = useState<number>();
  const touchStartRef = useRef({ pageX: 0, pageY: 0, touchedWeek });
  const week = touchedWeek ?? initialWeek;
  const timeS = week === undefined ? undefined : timesS[week];

  function selectWeek(event: GestureResponderEvent): void {
    const nearestWeek = geometry.findNearestWeek(event.nativeEvent.locationX);
    if (nearestWeek === week) return;
    playSelectionHaptic();
    setTouchedWeek(nearestWeek);
  }

  function recordTouchStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchStartRef.current = { pageX, pageY, touchedWeek };
  }

  function measureMove({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
    const { pageX, pageY } = touchStartRef.current;
    return { x: Math.abs(nativeEvent.pageX - pageX), y: Math.abs(nativeEvent.pageY - pageY) };
  }

  function isHorizontalDrag(event: GestureResponderEvent): boolean {
    const { x, y } = measureMove(event);
    return x >= TOUCH_SLOP && x > y;
  }

  function startDrag(event: GestureResponderEvent): boolean {
    selectWeek(event);
    // Returning true keeps the native scroll view from taking over the drag.
    return true;
  }

  function selectWeekOnTap(event: GestureResponderEvent): void {
    const { x, y } = measureMove(event);
    if (Math.max(x, y) < TOUCH_SLOP) selectWeek(event);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onMoveShouldSetResponder={isHorizontalDrag}
      onResponderGrant={startDrag}
      onResponderMove={selectWeek}
      onResponderTerminate={() => setTouchedWeek(touchStartRef.current.touchedWeek)}
    >
      <View
        testID="chart-cursor"
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderGrant={recordTouchStart}
        onResponderRelease={selectWeekOnTap}
      >
        {week !== undefined && timeS !== undefined && (
          <WeekMarker
            geometry={geometry}
            week={week}
            timeS={timeS}
            adjustedTimeS={adjustedTimesS?.[week] ?? null}
          />
        )}
      </View>
    </View>
  );
}

interface WeekMarkerProps {
  geometry: ChartGeometry;
  week: number;
  timeS: number;
  adjustedTimeS: number | null;
}

function WeekMarker({ geometry, week, timeS, adjustedTimeS }: WeekMarkerProps): ReactElement {
  const x = geometry.getX(week);
  const y = geometry.getY(timeS);
  const maxTooltipLeft = geometry.right + spacing.md - TOOLTIP_SLOT_WIDTH;
  const lineStyle = { left: x, top: y, height: geometry.bottom - y };
  const dotStyle = { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 };
  const tooltipStyle = {
    left: Math.min(x + spacing.xs, maxTooltipLeft),
    top: Math.max(0, y - (adjustedTimeS === null ? TOOLTIP_OFFSET_Y : TWO_LINE_TOOLTIP_OFFSET_Y)),
  };
  return (
    <>
      <View style={[styles.line, lineStyle]} />
      <View style={[styles.dot, dotStyle]} />
      <View style={[styles.tooltipSlot, tooltipStyle]}>
        <View style={styles.tooltip}>
          <AppText variant="badge" allowFontScaling={false}>
            {`${week === 0 ? 'Today' : `Week ${week}`} · ${formatDuration(timeS)}`}
          </AppText>
          {adjustedTimeS !== null && (
            <AppText variant="caption" color="text" allowFontScaling={false}>
              {`Adjusted ${formatDuration(adjustedTimeS)}`}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // `box-only` keeps `locationX` relative to this view when the finger is over the marker.
  touchArea: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  line: { position: 'absolute', width: 1, backgroundColor: colors.link, opacity: 0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  tooltipSlot: { position: 'absolute', width: TOOLTIP_SLOT_WIDTH, alignItems: 'center' },
  tooltip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
});
