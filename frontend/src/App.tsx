import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { DatePicker } from './adapters/datePicker/types';
import { ErrorState } from './components/ErrorState';
import { LoadingState } from './components/LoadingState';
import { Screen } from './components/Screen';
import { useAppDispatch, useAppSelector } from './hooks/storeHooks';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useAutomaticSync } from './hooks/useAutomaticSync';
import { DatePickerContext } from './hooks/useDatePicker';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppStore } from './store/createAppStore';
import { selectStartupStatus } from './store/data/selectors';
import { loadStoredData } from './store/lifecycle';
import { reportError } from './store/toast/thunks';
import { fontAssets } from './theme';

interface AppProps {
  store: AppStore;
  DatePicker: DatePicker;
}

void preventAutoHideAsync();

export function App({ store, DatePicker }: AppProps): ReactElement {
  return (
    <Provider store={store}>
      <DatePickerContext value={DatePicker}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onError={(error) => store.dispatch(reportError(error))}
          >
            <Startup />
          </ErrorBoundary>
        </SafeAreaProvider>
      </DatePickerContext>
    </Provider>
  );
}

/** Loads the fonts and the stored data in parallel, behind the splash screen. */
function Startup(): ReactElement | null {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectStartupStatus);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  useAppLifecycle();
  useAutomaticSync();

  useEffect(() => {
    if (fontError) dispatch(reportError(fontError));
  }, [dispatch, fontError]);

  useEffect(() => {
    if (areFontsSettled && status !== 'loading') hide();
  }, [areFontsSettled, status]);

  if (!areFontsSettled) return null;
  if (status === 'ready') return <RootNavigator />;
  return (
    <Screen>
      {status === 'loading' ? (
        <LoadingState label="Loading your forecast" />
      ) : (
        <ErrorState
          title="Couldn't open your data"
          message="Nothing has been deleted. Check that your phone has free storage, then try again."
          onRetry={() => dispatch(loadStoredData())}
        />
      )}
    </Screen>
  );
}

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  // The error may have occurred before `Startup` hid the splash screen.
  useEffect(() => hide(), []);
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your runs and your forecast are safe on this phone."
        retryLabel="Reload"
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
