import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { colors } from '../../theme';
import type { Point } from './geometry';

export const END_MARKER_RADIUS = 11;

/** The dot at the end of a curve. Render it inside an `Svg`. */
export function EndMarker({ x, y }: Point): ReactElement {
  return (
    <G>
      <Circle cx={x} cy={y} r={END_MARKER_RADIUS} fill={colors.gain} fillOpacity={0.2} />
      <Circle cx={x} cy={y} r={5} fill={colors.gain} />
    </G>
  );
}
