import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import { buildLinePath, type Point } from './geometry';

/** A comparison line. Render it inside an `Svg`. */
export function DashedCurve({ points }: { points: readonly Point[] }): ReactElement {
  return (
    <Path
      d={buildLinePath(points)}
      fill="none"
      stroke={colors.textSecondary}
      strokeWidth={2}
      strokeDasharray="4 5"
    />
  );
}
