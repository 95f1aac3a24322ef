import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { RACE_DISTANCES } from '../../domain/distances';
import { parseGoalTime } from '../../domain/goalTime';
import { EMPTY_DURATION_TEXT } from '../../domain/numberInput';
import type { DistanceKey, Units } from '../../domain/records';
import { DurationFields } from '../runForm/DurationFields';

interface GoalTimeSheetProps {
  isVisible: boolean;
  distance: DistanceKey;
  units: Units;
  onSubmit: (goalS: number) => void;
  onClose: () => void;
}

/** Keeps the typed time while it is closed. */
export function GoalTimeSheet({
  isVisible,
  distance,
  units,
  onSubmit,
  onClose,
}: GoalTimeSheetProps): ReactElement {
  const [text, setText] = useState(EMPTY_DURATION_TEXT);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const { value: goalS, error } = parseGoalTime(text, distance, units);

  function handleSubmit(): void {
    setIsErrorVisible(goalS === undefined);
    if (goalS !== undefined) onSubmit(goalS);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Your goal time"
      onClose={onClose}
      footer={<Button label="See what it takes" onPress={handleSubmit} />}
    >
      <AppText variant="label">{`${RACE_DISTANCES[distance].title} finish time`}</AppText>
      <DurationFields
        value={text}
        onChange={setText}
        error={isErrorVisible ? error : undefined}
        isOnSurface
      />
    </BottomSheet>
  );
}
