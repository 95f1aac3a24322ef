import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { ToastSlot } from './ToastSlot';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  topBar?: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** False for a screen whose content is its own virtualised list. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({
  children,
  topBar,
  footer,
  hasTabBar = false,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
}: ScreenProps): ReactElement {
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <SafeAreaView
      testID="screen"
      edges={hasTabBar ? TAB_SCREEN_EDGES : undefined}
      style={styles.screen}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {topBar}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[styles.content, !topBar && styles.contentWithoutTopBar]}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <ToastSlot />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  contentWithoutTopBar: { paddingTop: spacing.lg },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
