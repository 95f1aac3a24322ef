import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../theme';

const STEP_NUMBERS = [1, 2, 3, 4];

export function StepProgress({ stepNumber }: { stepNumber: number }): ReactElement {
  const positionText = `${stepNumber} of ${STEP_NUMBERS.length}`;
  return (
    <View style={styles.row}>
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={[styles.bar, number <= stepNumber && styles.reachedBar]} />
      ))}
      <AppText variant="secondary" aria-label={`Step ${positionText}`} style={styles.position}>
        {positionText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1, height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
  position: { marginLeft: spacing.sm, fontVariant: ['tabular-nums'] },
});
