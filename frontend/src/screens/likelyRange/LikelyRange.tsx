import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { TimeRange } from '../../components/TimeRange';
import type { CurrentForecast } from '../../domain/currentForecast';
import { computeLikelyRange } from '../../domain/predictionInterval';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectUnits } from '../../store/data/selectors';
import { spacing } from '../../theme';
import { describeRangePosition } from './describeRange';

/** Renders nothing where the data does not support a range. */
export function LikelyRange({ forecast }: { forecast: CurrentForecast }): ReactElement | null {
  const units = useAppSelector(selectUnits);
  const range = computeLikelyRange(forecast);
  if (!range) return null;

  const positionText = describeRangePosition(range, forecast, units);
  return (
    <>
      <Divider />
      <View accessible>
        <View style={styles.row}>
          <AppText variant="label">Likely range today</AppText>
          <TimeRange fromS={range.lowerBoundS} toS={range.upperBoundS} testID="likely-range" />
        </View>
        <AppText variant="secondary">Where 8 in 10 similar runners finish.</AppText>
      </View>
      {positionText && (
        <AppText
          variant="secondary"
          color={range.position === 'fasterThanRange' ? 'warning' : 'textSecondary'}
        >
          {positionText}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
