import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title: string;
  label?: string;
  description?: string;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  label,
  description,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titleColumn}>
          {label !== undefined && <AppText variant="label">{label}</AppText>}
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </View>
        {action}
      </View>
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleColumn: { flex: 1 },
});
