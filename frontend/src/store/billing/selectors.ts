import { createSelector } from '@reduxjs/toolkit';

import type { StoreEntitlement } from '../../adapters/billing/types';
import type { PlanKey, Timestamp } from '../../domain/records';
import { selectDeviceState, selectNow, selectSnapshot } from '../data/selectors';
import type { RootState } from '../types';

export type Subscription =
  | { status: 'free' }
  | { status: 'lapsed' }
  | { status: 'active'; plan: PlanKey; expiresAt: Timestamp };

/** This device's purchase, while the server has not yet answered its receipt. */
export const selectUnsubmittedEntitlement = (state: RootState): StoreEntitlement | null => {
  const { storeEntitlement, submittedReceipt } = selectDeviceState(state);
  return storeEntitlement?.receipt === submittedReceipt?.receipt ? null : storeEntitlement;
};

export const selectSubscription = createSelector(
  [selectSnapshot, selectUnsubmittedEntitlement, selectNow],
  ({ entitlement }, unsubmittedEntitlement, now): Subscription => {
    for (const candidate of [unsubmittedEntitlement, entitlement?.pro ? entitlement : null]) {
      if (candidate?.plan && candidate.expiresAt && candidate.expiresAt > now) {
        return { status: 'active', plan: candidate.plan, expiresAt: candidate.expiresAt };
      }
    }
    return { status: (entitlement ?? unsubmittedEntitlement) ? 'lapsed' : 'free' };
  },
);

export const selectIsPro = (state: RootState): boolean =>
  selectSubscription(state).status === 'active';

/** Null unless Pro has lapsed and the notice is not dismissed. Each expiry time has its own id. */
export const selectLapseNoticeId = (state: RootState): string | null => {
  if (selectSubscription(state).status !== 'lapsed') return null;
  const { entitlement, device } = selectSnapshot(state);
  const expiryTimes = [entitlement?.expiresAt ?? '', device.storeEntitlement?.expiresAt ?? ''];
  const noticeId = `proLapsed:${expiryTimes.sort().at(-1)}`;
  return device.dismissedNoticeIds.includes(noticeId) ? null : noticeId;
};
