import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../theme';

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.primary} />
        <Path
          d="M25 26C31 54 46 68 72 72"
          fill="none"
          stroke={colors.text}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Circle cx={72} cy={72} r={9} fill={colors.gain} />
      </Svg>
    </View>
  );
}
