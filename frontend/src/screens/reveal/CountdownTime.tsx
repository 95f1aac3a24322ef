import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedProps } from 'react-native-reanimated';

import { TimeText } from '../../components/TimeText';
import { formatDuration } from '../../domain/format';
import { colors, fitTimeFontSize, spacing, typography } from '../../theme';

interface CountdownTimeProps {
  fromS: number;
  toS: number;
  progress: SharedValue<number>;
  isFinished: boolean;
}

// Unlike a Text's children, a TextInput's text is a native prop, which the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const MAX_FONT_SIZE = 128;
/** The font's own line height, at which a Text and a TextInput place their digits alike. */
const LINE_HEIGHT_EM = 1.2;

export function CountdownTime({
  fromS,
  toS,
  progress,
  isFinished,
}: CountdownTimeProps): ReactElement {
  const { width } = useWindowDimensions();
  const fontSize = fitTimeFontSize(formatDuration(fromS), width - 2 * spacing.xl, MAX_FONT_SIZE);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM);
  const textStyle = [styles.time, { fontSize, lineHeight, height: lineHeight }];
  const animatedProps = useAnimatedProps(() => {
    // The first frame's timestamp can precede the animation's start, making `progress` negative.
    const text = formatDuration(interpolate(progress.get(), [0, 1], [fromS, toS], 'clamp'));
    return { text, defaultValue: text };
  });

  if (isFinished) {
    return (
      <TimeText testID="reveal-time" seconds={toS} allowFontScaling={false} style={textStyle} />
    );
  }
  return (
    <View aria-hidden style={styles.countdown}>
      <AnimatedTextInput
        testID="reveal-countdown"
        readOnly
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={textStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'stretch', pointerEvents: 'none' },
  time: {
    ...typography.number,
    width: '100%',
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
