import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { OptionCard } from '../../components/OptionCard';
import type { Units } from '../../domain/records';
import { spacing } from '../../theme';
import { StepScreen } from './StepScreen';

interface UnitsStepProps {
  units: Units;
  onChange: (units: Units) => void;
  onContinue: () => void;
}

const OPTIONS = [
  { value: 'km', title: 'Kilometres', description: 'Distances in km, pace per km' },
  { value: 'mi', title: 'Miles', description: 'Distances in miles, pace per mile' },
] as const;

export function UnitsStep({ units, onChange, onContinue }: UnitsStepProps): ReactElement {
  return (
    <StepScreen
      stepNumber={1}
      title="How do you measure your runs?"
      description="Your times are the same either way."
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <View role="radiogroup" aria-label="Units" style={styles.options}>
        {OPTIONS.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            titleVariant="number"
            isSelected={value === units}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
