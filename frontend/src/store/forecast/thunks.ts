import type { Change, Timestamp } from '../../domain/records';
import { commitEdit } from '../data/transactions';
import type { AppThunk } from '../types';

const MAX_DISMISSED_NOTICE_COUNT = 100;

/** A `runId` of null means the automatic choice. */
export function createBaselineChange(runId: string | null, now: Timestamp): Change {
  const chosenBy = runId === null ? 'auto' : 'user';
  return { type: 'baseline', record: { runId, chosenBy, setAt: now, updatedAt: now } };
}

/** Bases the forecast on the run `runId`, or on the automatic choice when it is null. */
export function setBaseline(runId: string | null): AppThunk<Promise<boolean>> {
  return commitEdit(({ now }) => ({
    changes: [createBaselineChange(runId, now)],
    trigger: 'baselineChanged',
  }));
}

export function dismissNotice(noticeId: string): AppThunk<Promise<boolean>> {
  return commitEdit(({ snapshot }) => {
    const noticeIds = [...snapshot.device.dismissedNoticeIds, noticeId];
    return { device: { dismissedNoticeIds: noticeIds.slice(-MAX_DISMISSED_NOTICE_COUNT) } };
  });
}
