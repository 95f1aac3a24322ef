import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { findAutomaticBaseline, RECENT_RUN_DAYS } from '../../domain/baseline';
import { formatDate, formatPace, formatPerformance } from '../../domain/format';
import type { Units } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useHealthImport } from '../../hooks/useHealthImport';
import { selectRuns, selectToday } from '../../store/data/selectors';
import { HealthImportNotice } from '../health/HealthImportNotice';
import { SourceCard } from './SourceCard';
import { StepScreen } from './StepScreen';

interface SourceStepProps {
  units: Units;
  onEnterRun: () => void;
  onContinue: () => void;
}

export function SourceStep({ units, onEnterRun, onContinue }: SourceStepProps): ReactElement {
  const today = useAppSelector(selectToday);
  const bestRun = findAutomaticBaseline(useAppSelector(selectRuns), today);
  const { importFromHealth, isImporting, outcome } = useHealthImport();

  return (
    <StepScreen
      stepNumber={3}
      title="Start from a recent run"
      description="A race or a hard training run works best."
      footer={bestRun && <Button label="Continue" onPress={onContinue} />}
    >
      <HealthImportNotice outcome={outcome} onEnterRun={onEnterRun} />
      {bestRun && (
        <Card label="Your best run">
          <AppText variant="number">{formatPerformance(bestRun, units)}</AppText>
          <AppText variant="secondary">
            {formatDate(bestRun.localDate, today)} · {formatPace(bestRun, units)} · You can change
            it later
          </AppText>
        </Card>
      )}
      <SourceCard
        title="Import from Health"
        icon="heart"
        tone="error"
        description={isImporting ? 'Reading your runs…' : 'Finds your best run and your mileage'}
        isLoading={isImporting}
        onPress={importFromHealth}
      />
      <SourceCard
        title="Enter a run"
        icon="stopwatch"
        description="Just a distance and a time"
        onPress={onEnterRun}
      />
      <AppText variant="caption">
        From Health, Twelve Out reads only the date, distance and time of your runs in the last{' '}
        {RECENT_RUN_DAYS} days; with Pro, also in the background. They leave this phone only if you
        sign in.
      </AppText>
    </StepScreen>
  );
}
