import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** Lays out `Stat`s side by side, and wraps them when long times or large text need the width. */
export function StatRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function Stat({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  stat: { flexGrow: 1 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
