import { createAction } from '@reduxjs/toolkit';

import type { SqlConnection } from '../../adapters/sqlite/types';
import { runInTransaction } from '../../database/database';
import { type DeviceState, writeDeviceState } from '../../database/deviceState';
import { writeLocalChanges } from '../../database/recordWrites';
import { readSnapshot, type Snapshot } from '../../database/snapshot';
import { toLocalDate } from '../../domain/dates';
import type { Change, ForecastTrigger, Timestamp } from '../../domain/records';
import { reportFailure } from '../toast/thunks';
import type { AppThunk } from '../types';
import { recordForecast, recordWeeklyReports } from './derivedRecords';
import { selectSnapshot } from './selectors';
import { snapshotLoaded } from './slice';

export const SAVE_FAILURE_MESSAGE = "Couldn't save that. Check your phone's storage and try again.";

/** Dispatched after a transaction that may have added to the write queue. */
export const localChangesCommitted = createAction('data/localChangesCommitted');

export interface Edit {
  changes?: Change[];
  device?: Partial<DeviceState>;
  /** When set, a Forecast with this cause is written in the same transaction. */
  trigger?: ForecastTrigger;
}

export interface EditContext {
  connection: SqlConnection;
  /** The stored state before the edit. */
  snapshot: Snapshot;
  now: Timestamp;
  createId: () => string;
}

type EditBuilder = (context: EditContext) => Edit | Promise<Edit>;

/**
 * The only way that stored data changes: runs `task` in a transaction, then replaces the store's
 * snapshot with what the database holds. `task` may return a forecast trigger. Rejects on failure.
 */
export function updateDatabase(
  task: (connection: SqlConnection, now: Timestamp) => Promise<ForecastTrigger | void>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { adapters, database }) =>
    database.runExclusive(async (connection) => {
      const now = adapters.getCurrentTime().toISOString();
      const snapshot = await runInTransaction(connection, async () => {
        const trigger = await task(connection, now);
        const stored = await readSnapshot(connection, toLocalDate(now));
        const withForecast = trigger
          ? await recordForecast(connection, stored, { id: adapters.createId(), trigger, now })
          : stored;
        return recordWeeklyReports(connection, withForecast, now);
      });
      dispatch(snapshotLoaded({ snapshot, now }));
    });
}

/** Stores and queues the runner's edit. On failure it shows a message and resolves to false. */
export function commitEdit(buildEdit: EditBuilder): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { adapters: { createId } }) => {
    try {
      await dispatch(
        updateDatabase(async (connection, now) => {
          const snapshot = selectSnapshot(getState());
          const edit = await buildEdit({ connection, snapshot, now, createId });
          await writeLocalChanges(connection, edit.changes ?? []);
          if (edit.device) await writeDeviceState(connection, edit.device);
          return edit.trigger;
        }),
      );
    } catch (error) {
      dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE));
      return false;
    }
    dispatch(localChangesCommitted());
    return true;
  };
}
