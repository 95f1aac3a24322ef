import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatTimestamp } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectToday } from '../../store/data/selectors';
import { selectLastUpdatedAt } from '../../store/forecast/selectors';
import { spacing } from '../../theme';

export function HomeFooter(): ReactElement {
  const lastUpdatedAt = useAppSelector(selectLastUpdatedAt);
  const today = useAppSelector(selectToday);
  return (
    <View style={styles.footer}>
      <AppText variant="caption">Estimate, not a guarantee</AppText>
      {lastUpdatedAt && (
        <AppText variant="caption">{`Updated ${formatTimestamp(lastUpdatedAt, today)}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', marginTop: spacing.xs } });
