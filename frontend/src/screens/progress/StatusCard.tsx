import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconBadge } from '../../components/IconBadge';
import { Stat, StatRow } from '../../components/Stat';
import { TimeText } from '../../components/TimeText';
import type { ForecastResult } from '../../domain/forecast';
import { isFinalTargetMet, type Progress } from '../../domain/progress';
import { spacing, toneColors } from '../../theme';
import {
  EFFORT_REQUEST_TEXT,
  explainComparison,
  STATUS_STYLES,
  summarizeStatus,
} from './describeStatus';

interface StatusCardProps {
  progress: Progress;
  reference: ForecastResult;
  todayS: number;
  onAddRun: () => void;
}

export function StatusCard({
  progress: { status, recentEffort },
  reference,
  todayS,
  onAddRun,
}: StatusCardProps): ReactElement {
  const { title, icon, tone } = STATUS_STYLES[status.kind];
  const comparison = 'targetS' in status ? status : null;
  const isEffortRequested =
    status.kind !== 'upcoming' && !recentEffort && !isFinalTargetMet(status);
  const judgedTimeS = comparison?.timeS ?? todayS;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.titleColumn}>
          <AppText variant="heading" color={comparison ? toneColors[tone] : 'text'}>
            {title}
          </AppText>
          <AppText variant="bodySmall">{summarizeStatus(status)}</AppText>
        </View>
      </View>
      <Divider />
      <StatRow>
        <Stat label="Start">
          <TimeText variant="numberSmall" seconds={reference.todayS} color="textSecondary" />
        </Stat>
        <Stat label={judgedTimeS === todayS ? 'Today' : 'Effort'}>
          <TimeText variant="numberSmall" seconds={judgedTimeS} />
        </Stat>
        {comparison && comparison.week > 0 ? (
          <Stat label={`Week ${comparison.week}`}>
            <TimeText variant="numberSmall" seconds={comparison.targetS} color="textSecondary" />
          </Stat>
        ) : (
          <Stat label="Week 12">
            <TimeText variant="numberSmall" seconds={reference.week12S} color="textSecondary" />
          </Stat>
        )}
      </StatRow>
      {comparison && (
        <AppText variant="secondary">{explainComparison(comparison, recentEffort)}</AppText>
      )}
      {isEffortRequested && (
        <>
          <AppText variant="secondary">{EFFORT_REQUEST_TEXT}</AppText>
          <Button label="Add a hard run" onPress={onAddRun} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleColumn: { flex: 1 },
});
