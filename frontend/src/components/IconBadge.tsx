import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, toneBackgrounds, toneColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

const LARGE_BADGE_SIZE = 72;

export function IconBadge({ icon, tone = 'info', isLarge = false }: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, toneBackgrounds[tone], isLarge && styles.large]}>
      <Icon
        name={icon}
        color={toneColors[tone]}
        size={isLarge ? LARGE_BADGE_SIZE / 2 : sizes.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.iconBadge,
    height: sizes.iconBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  large: { width: LARGE_BADGE_SIZE, height: LARGE_BADGE_SIZE, borderRadius: radii.card },
});
