import type { DeviceState } from '../../database/deviceState';
import type { Snapshot } from '../../database/snapshot';
import { toLocalDate } from '../../domain/dates';
import type { DistinctRun } from '../../domain/deduplication';
import type { Connection, Forecast, LocalDate, Timestamp, Units, User } from '../../domain/records';
import type { RootState } from '../types';

export const selectStartupStatus = (state: RootState): RootState['data']['status'] =>
  state.data.status;

export const selectSnapshot = (state: RootState): Snapshot => state.data.snapshot;

export const selectNow = (state: RootState): Timestamp => state.data.now;

export const selectToday = (state: RootState): LocalDate => toLocalDate(selectNow(state));

/** Null until onboarding is complete. */
export const selectUser = (state: RootState): User | null => selectSnapshot(state).user;

export const selectUnits = (state: RootState): Units => selectUser(state)?.units ?? 'km';

export const selectRuns = (state: RootState): DistinctRun[] => selectSnapshot(state).runs;

export const selectForecastHistory = (state: RootState): Forecast[] =>
  selectSnapshot(state).forecasts;

export const selectDeviceState = (state: RootState): DeviceState => selectSnapshot(state).device;

export const selectConnection = (
  state: RootState,
  kind: Connection['kind'],
): Connection | undefined =>
  selectSnapshot(state).connections.find((connection) => connection.kind === kind);
