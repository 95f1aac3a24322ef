import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneBackgrounds, toneColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';
import type { NoticeAction } from './Notice';

interface BannerProps {
  icon: IconName;
  text: string;
  detail?: string;
  tone?: Tone;
  action?: NoticeAction;
}

export function Banner({
  icon,
  text,
  detail,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const color = toneColors[tone];
  return (
    <View style={[styles.banner, toneBackgrounds[tone]]}>
      <Icon name={icon} color={color} />
      <View style={styles.textColumn}>
        <AppText variant="control" color={color}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={color}>
            {detail}
          </AppText>
        )}
      </View>
      {action && <LinkButton isSmall color="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.badge,
  },
  textColumn: { flex: 1, paddingVertical: spacing.sm },
});
