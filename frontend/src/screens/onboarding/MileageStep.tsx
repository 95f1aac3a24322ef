import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { formatWeeklyDistance } from '../../domain/format';
import type { Units, User } from '../../domain/records';
import { formatWeeklyDistanceText, parseWeeklyDistance } from '../../domain/weeklyDistanceForm';
import { useAppSelector } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { selectImportedWeeklyKm } from '../../store/forecast/selectors';
import { StepScreen } from './StepScreen';

interface MileageStepProps {
  units: Units;
  /** Null until the runner types, while the field shows the imported average. */
  typedText: string | null;
  onChange: (typedText: string | null) => void;
  onCalculate: (mileage: Pick<User, 'weeklyKm' | 'weeklyKmSource'>) => Promise<unknown>;
}

export function MileageStep({
  units,
  typedText,
  onChange,
  onCalculate,
}: MileageStepProps): ReactElement {
  const importedKm = useAppSelector(selectImportedWeeklyKm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { isPending, startTask } = usePendingTask();
  const prefilledText = importedKm === null ? '' : formatWeeklyDistanceText(importedKm, units);
  const text = typedText ?? prefilledText;
  const { value: weeklyKm, error } = parseWeeklyDistance(text, units, importedKm);
  const isImported = importedKm !== null && text === prefilledText;

  function submitMileage(): void {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (weeklyKm === undefined) return;
    startTask(() => onCalculate({ weeklyKm, weeklyKmSource: isImported ? 'auto' : 'manual' }));
  }

  return (
    <StepScreen
      stepNumber={4}
      title="How far do you run each week?"
      description="Think of the last four weeks. It sets how much you can gain."
      footer={<Button label="Calculate" isLoading={isPending} onPress={submitMileage} />}
    >
      <NumberField
        label="Weekly mileage"
        suffix={`${units} a week`}
        value={text}
        error={isSubmitted ? error : undefined}
        onChangeText={onChange}
      />
      {importedKm === null && (
        <Notice
          tone="neutral"
          icon="bulb"
          title="Not sure?"
          text="Multiply your usual distance by the number of times you run in a week. A rough number is enough."
        />
      )}
      {isImported && (
        <Notice
          icon="heart"
          title="Your 4-week average from Health"
          text="Keep it, and it updates with each import. Or type your own."
        />
      )}
      {importedKm !== null && !isImported && (
        <Notice
          tone="neutral"
          text={`Your own number stays until you change it. Health shows ${formatWeeklyDistance(importedKm, units)} a week.`}
          actions={[{ label: 'Use my imported runs', onPress: () => onChange(null) }]}
        />
      )}
    </StepScreen>
  );
}
