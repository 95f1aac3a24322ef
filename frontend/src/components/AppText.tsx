import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { textColors, typography, type TextColor, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];
const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'number', 'numberSmall'];

export function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      aria-level={textProps.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[typography[variant], textColors[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
