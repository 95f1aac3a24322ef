import type { DeviceState } from '../../database/deviceState';
import { selectIsPro } from '../billing/selectors';
import { selectConnection, selectDeviceState } from '../data/selectors';
import type { RootState } from '../types';

/** Permission is per device, so this is the phone's own status and not the synced Connection's. */
export const selectHealthStatus = (state: RootState): DeviceState['healthStatus'] =>
  selectDeviceState(state).healthStatus;

export const selectIsHealthEnabled = (state: RootState): boolean =>
  ['connected', 'error'].includes(selectHealthStatus(state));

export const selectHasAutomaticImports = (state: RootState): boolean =>
  selectIsPro(state) &&
  (selectIsHealthEnabled(state) || selectConnection(state, 'activity')?.status === 'connected');
