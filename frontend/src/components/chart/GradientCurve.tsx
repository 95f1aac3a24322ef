import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../theme';
import { buildLinePath, type Point } from './geometry';

interface GradientCurveProps {
  points: readonly Point[];
  /** The y coordinate at which the area under the curve has faded out. */
  bottom: number;
}

/** A line that turns from blue to green, over a fading area. Render it inside an `Svg`. */
export function GradientCurve({ points, bottom }: GradientCurveProps): ReactElement {
  const id = useId();
  const xValues = points.map((point) => point.x);
  const left = Math.min(...xValues);
  const right = Math.max(...xValues);
  const linePath = buildLinePath(points);
  return (
    <G>
      <Defs>
        <LinearGradient
          id={`${id}line`}
          gradientUnits="userSpaceOnUse"
          x1={left}
          x2={right}
          y1={0}
          y2={0}
        >
          <Stop offset={0} stopColor={colors.link} />
          <Stop offset={1} stopColor={colors.gain} />
        </LinearGradient>
        <LinearGradient id={`${id}area`} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.5} />
          <Stop offset={0.9} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${bottom}H${left}Z`} fill={`url(#${id}area)`} />
      <Path
        d={linePath}
        fill="none"
        stroke={`url(#${id}line)`}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
