import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.link} aria-hidden />
      <AppText role="heading" color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
