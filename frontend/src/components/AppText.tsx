import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { textColors, typography, type TextColor, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];

const DEFAULT_MAX_FONT_SCALE = 2;
/** Text that is already large grows less, and a heading stays smaller than a title. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.7,
  number: 1.3,
  numberSmall: 1.3,
};

export function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], textColors[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
