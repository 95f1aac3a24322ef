import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';

export const STEP_NUMBERS = [1, 2, 3, 4];

export function StepProgress({ stepNumber }: { stepNumber: number }): ReactElement {
  return (
    <View style={styles.row}>
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={[styles.bar, number <= stepNumber && styles.reachedBar]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1, height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
});
