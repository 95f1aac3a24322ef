import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { CurrentForecast } from '../../domain/currentForecast';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectUnits } from '../../store/data/selectors';
import { spacing } from '../../theme';
import { GoalResult } from './GoalResult';
import { GoalTimeSheet } from './GoalTimeSheet';

interface GoalTimeCardProps {
  forecast: CurrentForecast;
}

function GoalTimeEditor({ forecast }: GoalTimeCardProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const [goalS, setGoalS] = useState<number | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleSubmit(submittedS: number): void {
    setGoalS(submittedS);
    setIsSheetVisible(false);
  }

  return (
    <Card label={goalS === null ? 'Goal time' : undefined} style={styles.card}>
      {goalS === null ? (
        <AppText variant="bodySmall">
          Have a time in mind? See the weekly distance that it needs.
        </AppText>
      ) : (
        <GoalResult forecast={forecast} goalS={goalS} units={units} />
      )}
      <Button
        variant="secondary"
        label={goalS === null ? 'Enter a goal time' : 'Change goal time'}
        onPress={() => setIsSheetVisible(true)}
      />
      <GoalTimeSheet
        isVisible={isSheetVisible}
        distance={forecast.distance}
        units={units}
        onSubmit={handleSubmit}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

/** A goal time belongs to one distance, so the key clears it when the goal distance changes. */
export function GoalTimeCard({ forecast }: GoalTimeCardProps): ReactElement {
  return <GoalTimeEditor key={forecast.distance} forecast={forecast} />;
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
