import { useState, type ReactElement } from 'react';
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
  /** The week that is marked until the chart is touched. */
  initialWeek?: number;
}

const DOT_SIZE = 10;
const TOOLTIP_SLOT_WIDTH = 136;
const TOOLTIP_OFFSET_Y = 34;

/** Holds the touched week in its own state, so that a drag re-renders nothing else. */
export function ChartCursor({ geometry, timesS, initialWeek }: ChartCursorProps): ReactElement {
  const [touchedWeek, setTouchedWeek] = useState<number>();
  const week = touchedWeek ?? initialWeek;
  const timeS = week === undefined ? undefined : timesS[week];

  function handleTouch(event: GestureResponderEvent): void {
    const nearestWeek = geometry.findNearestWeek(event.nativeEvent.locationX);
    if (nearestWeek === week) return;
    playSelectionHaptic();
    setTouchedWeek(nearestWeek);
  }

  return (
    <View
      testID="chart-cursor"
      style={styles.touchArea}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
    >
      {week !== undefined && timeS !== undefined && (
        <WeekMarker geometry={geometry} week={week} timeS={timeS} />
      )}
    </View>
  );
}

interface WeekMarkerProps {
  geometry: ChartGeometry;
  week: number;
  timeS: number;
}

function WeekMarker({ geometry, week, timeS }: WeekMarkerProps): ReactElement {
  const x = geometry.getX(week);
  const y = geometry.getY(timeS);
  const maxTooltipLeft = geometry.right + spacing.md - TOOLTIP_SLOT_WIDTH;
  const lineStyle = { left: x, top: y, height: geometry.bottom - y };
  const dotStyle = { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 };
  const tooltipStyle = {
    left: Math.min(x + spacing.xs, maxTooltipLeft),
    top: Math.max(0, y - TOOLTIP_OFFSET_Y),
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
