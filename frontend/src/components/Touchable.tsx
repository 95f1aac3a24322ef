import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '../theme';
import { playSelectionHaptic } from './haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch target and pressed feedback. */
export function Touchable({
  onPress,
  hasHaptic = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    if (hasHaptic) playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.7 },
});
