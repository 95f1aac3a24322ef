import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { colors, spacing, type TextColor } from '../../theme';
import { AppText } from '../AppText';

interface LegendEntry {
  label: string;
  color: TextColor;
  mark: 'dot' | 'dashes';
}

function LegendMark({ color, mark }: LegendEntry): ReactElement {
  return mark === 'dot' ? (
    <Svg width={8} height={8}>
      <Circle cx={4} cy={4} r={4} fill={colors[color]} />
    </Svg>
  ) : (
    <Svg width={18} height={2}>
      <Line x2={18} y1={1} y2={1} stroke={colors[color]} strokeWidth={2} strokeDasharray="4 3" />
    </Svg>
  );
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map((entry) => (
        <View key={entry.label} style={styles.entry}>
          <LegendMark {...entry} />
          <AppText variant="caption" style={styles.label}>
            {entry.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
