import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { RunIcon } from '../../components/RunIcon';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import {
  MIN_BASELINE_DISTANCE_M,
  RECENT_RUN_DAYS,
  type BaselineSelection,
} from '../../domain/baseline';
import { formatDate, formatDistance, formatPerformance } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectToday, selectUnits } from '../../store/data/selectors';
import { spacing, stackedStyles } from '../../theme';

export function BaselineCard({ baseline }: { baseline: BaselineSelection }): ReactElement {
  const navigation = useNavigation();
  const units = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  const isTextLarge = useIsTextLarge();
  const { run, isOld, isShort } = baseline;
  const caveats = [
    isOld && `over ${RECENT_RUN_DAYS} days old`,
    isShort && `shorter than ${formatDistance(MIN_BASELINE_DISTANCE_M, units)}`,
  ].filter(Boolean);

  return (
    <Card>
      <View style={isTextLarge ? stackedStyles.row : styles.row}>
        {!isTextLarge && <RunIcon run={run} />}
        <View accessible style={isTextLarge ? stackedStyles.textColumn : styles.textColumn}>
          <AppText variant="secondary">Based on:</AppText>
          <AppText variant="control">
            {`${formatPerformance(run, units)} on ${formatDate(run.localDate, today)}`}
          </AppText>
          {run.source !== 'manual' && <AppText variant="caption">Elapsed time</AppText>}
        </View>
        <LinkButton label="Change" onPress={() => navigation.navigate('BaselinePicker')} />
      </View>
      {caveats.length > 0 && (
        <AppText variant="secondary" color="warning">
          {`This run is ${caveats.join(' and ')}, so the forecast is less certain. Add a recent race or hard run to sharpen it.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textColumn: { flex: 1 },
});
