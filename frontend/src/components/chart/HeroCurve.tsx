import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { computeGainShare, PLAN_WEEK_COUNT } from '../../domain/forecast';
import { spacing } from '../../theme';
import { END_MARKER_RADIUS, EndMarker } from './EndMarker';
import { GradientCurve } from './GradientCurve';

interface HeroCurveProps {
  height: number;
  /** The share of the curve that is drawn, from 0 to 1. Without it the curve is complete. */
  progress?: SharedValue<number>;
}

const SEGMENT_COUNT = 48;
const SAMPLE_SHARES = Array.from(
  { length: SEGMENT_COUNT + 1 },
  (_, index) => index / SEGMENT_COUNT,
);
const MARKER_SIZE = 2 * END_MARKER_RADIUS;
const END_INSET = 40;

/** The decorative forecast curve. It extends over the screen's padding to both edges. */
export function HeroCurve({ height, progress }: HeroCurveProps): ReactElement {
  const { width } = useWindowDimensions();
  const curveWidth = width - END_INSET;
  const curveHeight = height - 2 * MARKER_SIZE;
  const points = SAMPLE_SHARES.map((share) => ({
    x: share * curveWidth,
    y: END_MARKER_RADIUS + computeGainShare(share * PLAN_WEEK_COUNT) * curveHeight,
  }));
  const yValues = points.map((point) => point.y);
  const containerStyle = { width, height };

  const clipStyle = useAnimatedStyle(() => ({ width: (progress?.get() ?? 1) * curveWidth }));
  const markerStyle = useAnimatedStyle(() => {
    const share = progress?.get() ?? 1;
    return {
      transform: [
        { translateX: share * curveWidth },
        { translateY: interpolate(share, SAMPLE_SHARES, yValues) },
      ],
    };
  });

  return (
    <View aria-hidden style={[styles.container, containerStyle]}>
      <Animated.View style={[styles.clip, clipStyle]}>
        <Svg width={width} height={height}>
          <GradientCurve points={points} bottom={height} />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.marker, markerStyle]}>
        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
          <EndMarker x={END_MARKER_RADIUS} y={END_MARKER_RADIUS} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', marginHorizontal: -spacing.lg, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  marker: { position: 'absolute', top: -END_MARKER_RADIUS, left: -END_MARKER_RADIUS },
});
