import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { playSelectionHaptic } from '../../components/haptics';
import type { Units } from '../../domain/records';
import { getMaxExtraDistance } from '../../domain/whatIf';
import { colors, sizes } from '../../theme';

interface ExtraDistanceSliderProps {
  /** In whole `units`. The native slider owns the thumb's position, which starts at 0. */
  value: number;
  units: Units;
  onChange: (value: number) => void;
}

const LABEL = 'Extra each week';

export function ExtraDistanceSlider({
  value,
  units,
  onChange,
}: ExtraDistanceSliderProps): ReactElement {
  const maximumValue = getMaxExtraDistance(units);
  const valueText = `+${value} ${units}`;

  function handleValueChange(nextValue: number): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="row" style={styles.label}>
          {LABEL}
        </AppText>
        <AppText variant="number">{valueText}</AppText>
      </View>
      <Slider
        aria-label={LABEL}
        aria-valuemin={0}
        aria-valuemax={maximumValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        minimumValue={0}
        maximumValue={maximumValue}
        step={1}
        tapToSeek
        onValueChange={handleValueChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
      <View aria-hidden style={styles.row}>
        <AppText variant="secondary">0</AppText>
        <AppText variant="secondary">{`+${maximumValue} ${units}`}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
