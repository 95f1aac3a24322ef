import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet has faded out. Android does not report this. */
  onDismiss?: () => void;
  children: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const backdropStyle = { minHeight: insets.top + spacing.xl };
  const sheetStyle = { paddingBottom: insets.bottom + spacing.lg };

  return (
    <Modal
      visible={isVisible}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable aria-hidden onPress={onClose} style={[styles.backdrop, backdropStyle]} />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, sheetStyle]}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
          >
            {children}
          </ScrollView>
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
  backdrop: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
