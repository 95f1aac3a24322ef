import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, rowCardStyles, sizes, spacing, type TextVariant } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

interface OptionCardProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
  titleVariant?: TextVariant;
  description?: string;
  /** Before the title. */
  leading?: ReactNode;
  /** Beside the title. */
  badge?: ReactNode;
  /** Before the radio mark, or under the title when text is large. */
  trailing?: ReactNode;
  /** Darkens the card, for use on a sheet. */
  isOnSurface?: boolean;
}

export function OptionCard({
  title,
  isSelected,
  onPress,
  titleVariant = 'row',
  description,
  leading,
  badge,
  trailing,
  isOnSurface = false,
}: OptionCardProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={[
        rowCardStyles.card,
        styles.border,
        isOnSurface && styles.darkCard,
        isSelected && styles.selected,
      ]}
    >
      {leading}
      <View style={rowCardStyles.textColumn}>
        <View style={styles.titleRow}>
          <AppText variant={titleVariant} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
        {isTextLarge && trailing}
      </View>
      {!isTextLarge && trailing}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'link' : 'textSecondary'}
        size={sizes.iconLarge}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  border: { borderWidth: 2, borderColor: colors.transparent },
  darkCard: { backgroundColor: colors.background },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceSelected },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
