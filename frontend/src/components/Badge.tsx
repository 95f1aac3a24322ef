import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneBackgrounds, toneColors, type Tone } from '../theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  spokenLabel?: string;
  tone?: Tone;
  isLarge?: boolean;
}

export function Badge({
  label,
  spokenLabel,
  tone = 'gain',
  isLarge = false,
}: BadgeProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, toneBackgrounds[tone], isLarge && styles.large]}>
        <AppText
          variant={isLarge ? 'control' : 'badge'}
          color={tone === 'neutral' ? 'text' : toneColors[tone]}
          isCentered
          aria-label={spokenLabel}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  large: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.card },
});
