import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, stackedStyles, type TextColor, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

interface SettingsRowProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  titleColor?: TextColor;
  description?: string;
  descriptionColor?: TextColor;
  value?: string;
  /** Makes the whole row a button. Do not combine it with a control in `children`. */
  onPress?: () => void;
  /** The trailing control or badge. It replaces the chevron. */
  children?: ReactNode;
}

const ROW_HEIGHT = 64;

export function SettingsRow({
  title,
  icon,
  tone,
  titleColor,
  description,
  descriptionColor,
  value,
  onPress,
  children,
}: SettingsRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isStacked = isTextLarge && Boolean(children);
  const rowStyle = [styles.row, isStacked && stackedStyles.row];

  const content = (
    <>
      {icon && !isTextLarge && <IconBadge icon={icon} tone={tone} />}
      <View style={isStacked ? stackedStyles.textColumn : styles.textColumn}>
        <View style={styles.titleRow}>
          <AppText variant="row" color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="bodySmall" color="textSecondary">
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="secondary" color={descriptionColor}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
      {!children && <Icon name="chevron-forward" color="textSecondary" size={sizes.iconSmall} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  textColumn: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
