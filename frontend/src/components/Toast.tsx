import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, toneColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  tone?: Tone;
  onDismiss: () => void;
}

const AUTO_DISMISS_MS = 5000;

/** An error stays until it is dismissed. */
export function Toast({ message, tone = 'error', onDismiss }: ToastProps): ReactElement {
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(message);
  useEffect(() => {
    if (tone === 'error') return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), AUTO_DISMISS_MS);
    return () => clearTimeout(timeoutId);
  }, [message, tone]);

  return (
    <View role="alert" style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={toneColors[tone]} />
      <AppText variant="bodySmall" style={styles.message}>
        {message}
      </AppText>
      <IconButton icon="close" label="Dismiss message" size={sizes.icon} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
