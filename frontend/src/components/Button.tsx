import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, type TextColor } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  iconColor?: TextColor;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const labelColor = variant === 'destructive' ? 'error' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={iconColor ?? labelColor} />}
      <AppText variant="row" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border },
  destructive: { borderWidth: 1, borderColor: colors.error },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
