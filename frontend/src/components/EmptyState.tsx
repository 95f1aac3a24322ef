import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.explanation}>
        {illustration}
        <AppText variant="heading" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  explanation: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  title: { maxWidth: 260, marginTop: spacing.sm },
});
