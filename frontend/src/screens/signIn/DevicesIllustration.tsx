import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { formatDuration } from '../../domain/format';
import { colors, fitTimeFontSize, fonts } from '../../theme';

const MIN_HEIGHT = 110;
const EXAMPLE_TIME_S = 2850;
const CURVE_PATH = 'M14 112C32 156 60 176 108 180';

function Phone({ transform, timeText }: { transform: string; timeText: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect width={124} height={216} rx={22} fill={colors.surface} stroke={colors.outline} />
      <Rect x={46} y={10} width={32} height={8} rx={4} fill={colors.background} />
      <Rect x={14} y={38} width={44} height={6} rx={3} fill={colors.border} />
      <Text
        x={14}
        y={86}
        fill={colors.text}
        fontFamily={fonts.number}
        fontSize={fitTimeFontSize(timeText, 96, 42)}
      >
        {timeText}
      </Text>
      <Path d={`${CURVE_PATH}V198H14Z`} fill={colors.primary} opacity={0.22} />
      <Path d={CURVE_PATH} fill="none" stroke={colors.link} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={108} cy={180} r={5} fill={colors.gain} />
    </G>
  );
}

/** Two phones with one forecast. It fills the spare height, if there is enough. */
export function DevicesIllustration({ timeS = EXAMPLE_TIME_S }: { timeS?: number }): ReactElement {
  const timeText = formatDuration(timeS);
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.container}
    >
      {height >= MIN_HEIGHT && (
        <Svg width="100%" height={height} viewBox="0 0 340 300" style={StyleSheet.absoluteFill}>
          <Circle cx={170} cy={150} r={148} fill={colors.primary} opacity={0.07} />
          <Circle cx={170} cy={150} r={108} fill={colors.primary} opacity={0.1} />
          <Phone timeText={timeText} transform="translate(20 52) rotate(-7)" />
          <Phone timeText={timeText} transform="translate(197 37) rotate(7)" />
          <Circle cx={170} cy={150} r={30} fill={colors.background} />
          <Circle cx={170} cy={150} r={25} fill={colors.primary} />
          <Path
            d="M159 144H181L175 138M181 156H159L165 162"
            fill="none"
            stroke={colors.text}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
