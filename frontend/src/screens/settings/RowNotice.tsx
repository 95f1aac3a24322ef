import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';

/** Holds a `Notice` under a settings row. Its links need the darker ground for contrast. */
export function RowNotice({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {
    marginBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
