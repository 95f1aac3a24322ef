import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../domain/format';
import { fitTimeFontSize, HERO_FONT_SIZE, type TextColor } from '../theme';
import { TimeText } from './TimeText';
import { useLayoutWidth } from './useLayoutWidth';

interface HeroTimeProps {
  seconds: number;
  maxFontSize?: number;
  color?: TextColor;
  isCentered?: boolean;
  testID?: string;
}

const LINE_HEIGHT_EM = 1.1;

/** A screen's main time. It takes the width of its parent and shrinks to fit in it. */
export function HeroTime({
  seconds,
  maxFontSize = HERO_FONT_SIZE,
  ...textProps
}: HeroTimeProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const fontSize = fitTimeFontSize(formatDuration(seconds), width, maxFontSize);
  const fittedStyle = { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM) };
  return (
    <View onLayout={onLayout} style={styles.container}>
      <TimeText
        seconds={seconds}
        allowFontScaling={false}
        numberOfLines={1}
        style={fittedStyle}
        {...textProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
