import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
    <AppText variant="caption" isCentered style={styles.footer}>
      Estimate, not a guarantee
      {lastUpdatedAt && ` · Updated ${formatTimestamp(lastUpdatedAt, today)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.xs } });
