import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LinkButton } from '../../components/LinkButton';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useHealthImport } from '../../hooks/useHealthImport';
import { selectForecast } from '../../store/forecast/selectors';
import { selectIsHealthEnabled } from '../../store/health/selectors';
import type { HealthImportOutcome } from '../../store/health/thunks';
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
  const { importFromHealth, isImporting } = useHealthImport();
  const [importOutcome, setImportOutcome] = useState<HealthImportOutcome | null>(null);
  const [isMileageOfferVisible, setIsMileageOfferVisible] = useState(false);

  async function handleImport(): Promise<void> {
    const isFirstConnection = !isHealthEnabled;
    const outcome = await importFromHealth();
    setImportOutcome(outcome);
    setIsMileageOfferVisible(
      isFirstConnection && outcome.status === 'imported' && outcome.runCount > 0,
    );
  }

  function handleEnterRun(): void {
    setImportOutcome(null);
    navigation.navigate('RunForm');
  }

  const importNotice = (
    <HealthImportNotice
      outcome={importOutcome}
      onEnterRun={handleEnterRun}
      onDismiss={() => setImportOutcome(null)}
    />
  );

  return (
    <Screen hasTabBar isRefreshing={isRefreshing} onRefresh={refreshData}>
      <SyncBanner />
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
              onPress={handleImport}
            />
          )}
          <HomeFooter />
        </>
      ) : (
        <EmptyHome importNotice={importNotice} isImporting={isImporting} onImport={handleImport} />
      )}
      <ImportedMileageOffer
        visible={isMileageOfferVisible}
        onClose={() => setIsMileageOfferVisible(false)}
      />
    </Screen>
  );
}
