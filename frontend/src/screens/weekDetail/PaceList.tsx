import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { SettingsGroup } from '../../components/SettingsGroup';
import { TimeRange } from '../../components/TimeRange';
import { TimeText } from '../../components/TimeText';
import { formatPerformance } from '../../domain/format';
import type { Run, Units } from '../../domain/records';
import { computeTrainingPaces } from '../../domain/trainingPaces';
import { spacing, type Tone } from '../../theme';

interface PaceRowProps extends PropsWithChildren {
  title: string;
  purpose: string;
  icon: IconName;
  tone: Tone;
  units: Units;
}

function PaceRow({ title, purpose, icon, tone, units, children }: PaceRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.textColumn}>
        <View style={styles.titleRow}>
          <AppText variant="row">{title}</AppText>
          <View style={styles.pace}>
            {children}
            <AppText variant="secondary">{`/${units}`}</AppText>
          </View>
        </View>
        <AppText variant="secondary">{purpose}</AppText>
      </View>
    </View>
  );
}

export function PaceList({ run, units }: { run: Run; units: Units }): ReactElement {
  const { easyFastestS, easySlowestS, tempoS, intervalS } = computeTrainingPaces(run, units);
  const caveat =
    run.kind === 'easy'
      ? 'That run counts as easy, so these may be too slow: add a race or a hard run.'
      : 'They change when you run faster, not with the calendar.';
  return (
    <SettingsGroup
      label="Training paces"
      footnote={`From Daniels and Gilbert's equations and your current fitness, ${formatPerformance(run, units)}. ${caveat}`}
    >
      <PaceRow title="Easy" purpose="Most of your running" icon="leaf" tone="gain" units={units}>
        <TimeRange fromS={easyFastestS} toS={easySlowestS} />
      </PaceRow>
      <PaceRow
        title="Tempo"
        purpose="Comfortably hard, about 20 minutes"
        icon="speedometer"
        tone="info"
        units={units}
      >
        <TimeText variant="numberSmall" seconds={tempoS} />
      </PaceRow>
      <PaceRow
        title="Interval"
        purpose="Hard repeats of 3 to 5 minutes"
        icon="flash"
        tone="warning"
        units={units}
      >
        <TimeText variant="numberSmall" seconds={intervalS} />
      </PaceRow>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  textColumn: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pace: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
