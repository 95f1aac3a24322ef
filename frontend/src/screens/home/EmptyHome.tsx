import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RACE_DISTANCES } from '../../domain/distances';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectUser } from '../../store/data/selectors';
import { NoForecast } from './NoForecast';

interface EmptyHomeProps {
  importNotice: ReactNode;
  isImporting: boolean;
  onImport: () => void;
}

export function EmptyHome({ importNotice, isImporting, onImport }: EmptyHomeProps): ReactElement {
  const user = useAppSelector(selectUser);
  return (
    <>
      <ScreenHeader
        label="Twelve Out"
        title={`Your ${user ? RACE_DISTANCES[user.goalDistance].noun : 'forecast'}`}
      />
      {importNotice}
      <NoForecast title="Add one recent run to get your forecast">
        <Button
          label="Import from Health"
          variant="secondary"
          icon="heart"
          iconColor="error"
          isLoading={isImporting}
          onPress={onImport}
        />
      </NoForecast>
    </>
  );
}
