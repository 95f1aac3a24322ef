import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps {
  onBack?: () => void;
  onClose?: () => void;
  title?: string;
  /** Fills the centre in place of `title`. */
  children?: ReactNode;
  action?: ReactNode;
}

export function TopBar({ onBack, onClose, title, children, action }: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      <View style={styles.center}>
        {title !== undefined && (
          <AppText variant="row" role="heading" isCentered>
            {title}
          </AppText>
        )}
        {children}
      </View>
      <View style={styles.trailing}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  leading: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  center: { flex: 1, paddingHorizontal: spacing.xs },
  // With the bar's padding this mirrors `leading`, so that the title is centred on the screen.
  trailing: { minWidth: sizes.touchTarget + spacing.xs - spacing.lg, alignItems: 'flex-end' },
});
