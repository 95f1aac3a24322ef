import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type TextColor } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where `label` is ambiguous out of context. */
  spokenLabel?: string;
  icon?: IconName;
  color?: TextColor;
  isSmall?: boolean;
  isDisabled?: boolean;
}

export function LinkButton({
  label,
  onPress,
  spokenLabel = label,
  icon,
  color = 'link',
  isSmall = false,
  isDisabled = false,
}: LinkButtonProps): ReactElement {
  const labelColor = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable aria-label={spokenLabel} disabled={isDisabled} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} color={labelColor} size={sizes.iconSmall} />}
      <AppText variant={isSmall ? 'control' : 'row'} color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
