import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import type { AppStore } from '../src/store/createAppStore';
import type { DevActions } from './actions';
import { DevDatePicker } from './adapters';
import { DeveloperMenu } from './menu/DeveloperMenu';

export function DevApp({ store, actions }: { store: AppStore; actions: DevActions }): ReactElement {
  return (
    <SafeAreaProvider>
      <App store={store} DatePicker={DevDatePicker} />
      <DeveloperMenu actions={actions} />
    </SafeAreaProvider>
  );
}
