import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type TextColor } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: TextColor;
  size?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = sizes.iconLarge,
  isFilled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge },
  filled: { backgroundColor: colors.surface },
});
