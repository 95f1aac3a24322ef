import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Limit } from 'p-limit';

import type { Adapters } from '../adapters/types';
import type { Database } from '../database/database';
import type { CoalescingRunner } from '../sync/coalescingRunner';
import type { rootReducer } from './rootReducer';

/** The extra argument of every thunk. */
export interface Services {
  adapters: Adapters;
  database: Database;
  /** Serialises the cancel-then-schedule sequences of the notifier. */
  limitNotifierConcurrency: Limit;
  runSyncTask: CoalescingRunner;
  startListening: TypedStartListening<RootState, AppDispatch>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
