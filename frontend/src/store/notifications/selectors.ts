import { createSelector } from '@reduxjs/toolkit';

import { addLocalDays } from '../../domain/dates';
import { formatWeeklyReport, getPendingWeekStart } from '../../domain/weeklyReport';
import { selectDeviceState, selectNow, selectUser } from '../data/selectors';
import type { RootState } from '../types';

/** `blocked`: the report is turned on for the account, but this phone does not allow it. */
export const selectMondayReportStatus = (state: RootState): 'off' | 'on' | 'blocked' => {
  if (!selectUser(state)?.notifyMonday) return 'off';
  return state.notifications.hasPermission === false ? 'blocked' : 'on';
};

/** The report of the latest Monday at 08:00, until the runner dismisses it. */
export const selectWeeklyReportCard = createSelector(
  [selectUser, selectDeviceState, selectNow],
  (user, { weeklyReports, dismissedNoticeIds }, now) => {
    const weekStart = addLocalDays(getPendingWeekStart(now), -7);
    const report = weeklyReports.find((candidate) => candidate.weekStart === weekStart);
    const noticeId = `weeklyReport:${weekStart}`;
    if (!user || !report || dismissedNoticeIds.includes(noticeId)) return null;
    return { noticeId, report, text: formatWeeklyReport(report, user) };
  },
);
