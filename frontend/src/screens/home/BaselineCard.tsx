import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { LinkButton } from '../../components/LinkButton';
import {
  MIN_BASELINE_DISTANCE_M,
  RECENT_RUN_DAYS,
  type BaselineSelection,
} from '../../domain/baseline';
import { formatDate, formatDistance, formatPerformance } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectToday, selectUnits } from '../../store/data/selectors';
import { spacing } from '../../theme';

export function BaselineCard({ baseline }: { baseline: BaselineSelection }): ReactElement {
  const navigation = useNavigation();
  const units = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  const { run, isOld, isShort } = baseline;
  const caveats = [
    isOld && `over ${RECENT_RUN_DAYS} days old`,
    isShort && `shorter than ${formatDistance(MIN_BASELINE_DISTANCE_M, units)}`,
  ].filter(Boolean);

  return (
    <Card>
      <View style={styles.row}>
        <IconBadge icon="trophy" />
        <View accessible style={styles.textColumn}>
          <AppText variant="secondary">
            {run.source === 'manual' ? 'Based on:' : 'Based on (elapsed time):'}
          </AppText>
          <AppText variant="control">
            {`${formatPerformance(run, units)} on ${formatDate(run.localDate, today)}`}
          </AppText>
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
