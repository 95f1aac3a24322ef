import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISTANCE_KEYS, RACE_DISTANCES } from '../domain/distances';
import { formatDistance } from '../domain/format';
import type { DistanceKey, Units } from '../domain/records';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { OptionCard } from './OptionCard';

interface GoalOptionsProps {
  value: DistanceKey;
  units: Units;
  onChange: (distance: DistanceKey) => void;
  isOnSurface?: boolean;
}

export function GoalOptions({
  value,
  units,
  onChange,
  isOnSurface,
}: GoalOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Goal distance" style={styles.options}>
      {DISTANCE_KEYS.map((key) => (
        <OptionCard
          key={key}
          title={RACE_DISTANCES[key].title}
          titleVariant="number"
          trailing={
            <AppText variant="secondary">
              {formatDistance(RACE_DISTANCES[key].distanceM, units)}
            </AppText>
          }
          isSelected={key === value}
          isOnSurface={isOnSurface}
          onPress={() => onChange(key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
