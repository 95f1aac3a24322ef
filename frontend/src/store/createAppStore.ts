import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import type { Adapters } from '../adapters/types';
import { createDatabase } from '../database/database';
import { createCoalescingRunner } from '../sync/coalescingRunner';
import { snapshotLoaded } from './data/slice';
import { rescheduleNotifications } from './notifications/thunks';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, Services } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(adapters: Adapters): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch>({
    onError: (error) => adapters.crashReporter.reportError(error),
  });
  listeners.startListening({
    actionCreator: snapshotLoaded,
    effect: (_action, { dispatch }) => dispatch(rescheduleNotifications()),
  });

  const services: Services = {
    adapters,
    database: createDatabase(adapters.openDatabase),
    limitNotifierConcurrency: pLimit(1),
    runSyncTask: createCoalescingRunner(),
    startListening: listeners.startListening,
  };

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every run on each action. The state is parsed JSON that Immer freezes.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
