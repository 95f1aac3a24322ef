import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  label?: string;
}

export function Card({ label, style, children, ...viewProps }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
