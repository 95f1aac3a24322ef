import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, toneBackgrounds, toneColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import { TONE_ICONS } from './toneIcons';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: readonly NoticeAction[];
  onDismiss?: () => void;
}

const DISMISS_ICON_SIZE = 18;

export function Notice({
  text,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  actions = [],
  onDismiss,
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, toneBackgrounds[tone]]}
    >
      <View style={styles.message}>
        <Icon name={icon} color={toneColors[tone]} />
        <View style={styles.textColumn}>
          {title !== undefined && <AppText variant="control">{title}</AppText>}
          <AppText variant="bodySmall">{text}</AppText>
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon="close"
              label="Dismiss"
              color="textSecondary"
              size={DISMISS_ICON_SIZE}
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <LinkButton key={action.label} isSmall {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, borderRadius: radii.card },
  message: { flexDirection: 'row', gap: spacing.md },
  textColumn: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginLeft: sizes.icon + spacing.md,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md },
});
