import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** The columns of the plan table. With large text, the times wrap under the date. */
export const columnStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  dateGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  timeGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
  fullWidth: { width: '100%' },
  week: { minWidth: 28 },
  pace: { minWidth: 70, textAlign: 'right' },
});
