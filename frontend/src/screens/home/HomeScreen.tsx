import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectForecast } from '../../store/forecast/selectors';
import { SyncBanner } from '../account/SyncBanner';
import { ImportedMileageOffer } from '../settings/ImportedMileageOffer';
import { EmptyHome } from './EmptyHome';
import { ForecastOverview } from './ForecastOverview';
import { usePullToRefresh } from './usePullToRefresh';

export function HomeScreen(): ReactElement {
  const forecast = useAppSelector(selectForecast);
  const { isRefreshing, refreshData } = usePullToRefresh();
  const [isMileageOfferVisible, setIsMileageOfferVisible] = useState(false);

  return (
    <Screen hasTabBar isRefreshing={isRefreshing} onRefresh={refreshData}>
      <SyncBanner />
      {forecast ? (
        <ForecastOverview key={forecast.distance} goalForecast={forecast} />
      ) : (
        <EmptyHome onRunsImported={() => setIsMileageOfferVisible(true)} />
      )}
      <ImportedMileageOffer
        visible={isMileageOfferVisible}
        onClose={() => setIsMileageOfferVisible(false)}
      />
    </Screen>
  );
}
