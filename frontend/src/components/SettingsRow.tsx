import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type TextColor, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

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
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.textColumn}>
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

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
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
