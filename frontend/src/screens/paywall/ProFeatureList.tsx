import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { radii, sizes, spacing, toneBackgrounds } from '../../theme';

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'calendar', text: 'Targets for all 12 weeks' },
  { icon: 'stopwatch', text: "Each week's paces and splits" },
  { icon: 'stats-chart', text: 'Your progress against the plan' },
  { icon: 'flag', text: '5K, 10K, half and marathon' },
  { icon: 'options', text: 'What extra mileage would gain you' },
  { icon: 'trophy', text: 'The mileage your goal time needs' },
  { icon: 'sync', text: 'Updates itself after every run' },
];

export function ProFeatureList(): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {FEATURES.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.feature}>
          <View style={[styles.icon, toneBackgrounds.info]}>
            <Icon name={icon} color="link" size={sizes.iconSmall} />
          </View>
          <AppText variant="control" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: spacing.sm, borderRadius: radii.badge },
  text: { flex: 1 },
});
