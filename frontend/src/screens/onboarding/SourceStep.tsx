import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { findAutomaticBaseline, RECENT_RUN_DAYS } from '../../domain/baseline';
import { formatDate, formatPace, formatPerformance } from '../../domain/format';
import type { Units } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useHealthImport } from '../../hooks/useHealthImport';
import { selectRuns, selectToday } from '../../store/data/selectors';
import type { HealthImportOutcome } from '../../store/health/thunks';
import { colors } from '../../theme';
import { HealthImportNotice } from '../health/HealthImportNotice';
import { StepScreen } from './StepScreen';

interface SourceStepProps {
  units: Units;
  onEnterRun: () => void;
  onContinue: () => void;
}

export function SourceStep({ units, onEnterRun, onContinue }: SourceStepProps): ReactElement {
  const today = useAppSelector(selectToday);
  const bestRun = findAutomaticBaseline(useAppSelector(selectRuns), today);
  const { importFromHealth, isImporting } = useHealthImport();
  const [outcome, setOutcome] = useState<HealthImportOutcome | null>(null);

  async function importRuns(): Promise<void> {
    if (isImporting) return;
    setOutcome(null);
    setOutcome(await importFromHealth());
  }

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
      <SettingsGroup>
        <SettingsRow
          title="Import from Health"
          icon="heart"
          tone="error"
          description={
            isImporting ? 'Reading your runs…' : 'Finds your best run and your weekly mileage'
          }
          onPress={() => void importRuns()}
        >
          {isImporting && <ActivityIndicator color={colors.link} aria-hidden />}
        </SettingsRow>
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          title="Enter a run"
          icon="create"
          description="All you need is a distance and a time"
          onPress={onEnterRun}
        />
      </SettingsGroup>
      <AppText variant="caption">
        From Health, Twelve Out reads only the date, distance and time of your runs in the last{' '}
        {RECENT_RUN_DAYS} days; with Pro, also in the background. They leave this phone only if you
        sign in.
      </AppText>
    </StepScreen>
  );
}
