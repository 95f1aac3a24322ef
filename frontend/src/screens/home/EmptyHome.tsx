import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RACE_DISTANCES } from '../../domain/distances';
import { useAppSelector } from '../../hooks/storeHooks';
import { useHealthImport } from '../../hooks/useHealthImport';
import { selectUser } from '../../store/data/selectors';
import type { HealthImportOutcome } from '../../store/health/thunks';
import { HealthImportNotice } from '../health/HealthImportNotice';
import { NoForecast } from './NoForecast';

export function EmptyHome({ onRunsImported }: { onRunsImported: () => void }): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const { importFromHealth, isImporting } = useHealthImport();
  const [outcome, setOutcome] = useState<HealthImportOutcome | null>(null);

  async function handleImport(): Promise<void> {
    const result = await importFromHealth();
    setOutcome(result);
    if (result.status === 'imported' && result.runCount > 0) onRunsImported();
  }

  return (
    <>
      <ScreenHeader
        label="Twelve Out"
        title={`Your ${user ? RACE_DISTANCES[user.goalDistance].noun : 'forecast'}`}
      />
      <NoForecast title="Add one recent run to get your forecast">
        <Button
          label="Import from Health"
          variant="secondary"
          icon="heart"
          iconColor="error"
          isLoading={isImporting}
          onPress={handleImport}
        />
        {outcome && (
          <HealthImportNotice outcome={outcome} onEnterRun={() => navigation.navigate('RunForm')} />
        )}
      </NoForecast>
    </>
  );
}
