import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors } from '../../theme';

const DASH_X_POSITIONS = [0, 40, 106, 146];

function BlankTime(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={180} height={52} fill={colors.border}>
        {DASH_X_POSITIONS.map((x) => (
          <Rect key={x} x={x} y={20} width={34} height={12} rx={2} />
        ))}
        <Circle cx={90} cy={9} r={8} />
        <Circle cx={90} cy={43} r={8} />
      </Svg>
    </View>
  );
}

/** What a tab shows while no run can be a baseline. `children` follow the main button. */
export function NoForecast({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<BlankTime />}
      title={title}
      message="A race or a hard training run works best."
    >
      <Button label="Enter a run" onPress={() => navigation.navigate('RunForm')} />
      {children}
    </EmptyState>
  );
}
