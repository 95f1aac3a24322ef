import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkButton } from '../../components/LinkButton';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useHealthImport } from '../../hooks/useHealthImport';
import { selectForecast } from '../../store/forecast/selectors';
import { selectIsHealthEnabled } from '../../store/health/selectors';
import { SyncBanner } from '../account/SyncBanner';
import { HealthImportNotice } from '../health/HealthImportNotice';
import { ImportedMileageOffer } from '../settings/ImportedMileageOffer';
import { EmptyHome } from './EmptyHome';
import { ForecastOverview } from './ForecastOverview';
import { HomeFooter } from './HomeFooter';
import { usePullToRefresh } from './usePullToRefresh';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const forecast = useAppSelector(selectForecast);
  const isHealthEnabled = useAppSelector(selectIsHealthEnabled);
  const { isRefreshing, refreshData } = usePullToRefresh();
  const { importFromHealth, isImporting, outcome, clearOutcome, mileageOfferProps } =
    useHealthImport();

  function handleEnterRun(): void {
    clearOutcome();
    navigation.navigate('RunForm');
  }

  const importNotice = (
    <HealthImportNotice outcome={outcome} onEnterRun={handleEnterRun} onDismiss={clearOutcome} />
  );

  return (
    <Screen hasTabBar isRefreshing={isRefreshing} onRefresh={refreshData}>
      <SyncBanner />
      <ImportedMileageOffer {...mileageOfferProps} />
      {forecast ? (
        <>
          <ForecastOverview key={forecast.distance} goalForecast={forecast} />
          {importNotice}
          {isHealthEnabled && (
            <LinkButton
              label="Import from Health"
              icon="heart"
              isSmall
              isDisabled={isImporting}
              onPress={importFromHealth}
            />
          )}
          <HomeFooter />
        </>
      ) : (
        <EmptyHome
          importNotice={importNotice}
          isImporting={isImporting}
          onImport={importFromHealth}
        />
      )}
    </Screen>
  );
}
