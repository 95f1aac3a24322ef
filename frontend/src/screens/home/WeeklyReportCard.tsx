import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { dismissNotice } from '../../store/forecast/thunks';
import { selectWeeklyReportCard } from '../../store/notifications/selectors';

export function WeeklyReportCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const card = useAppSelector(selectWeeklyReportCard);
  if (!card) return null;
  return (
    <Notice
      icon="calendar"
      title="Monday report"
      text={card.text}
      onDismiss={() => dispatch(dismissNotice(card.noticeId))}
    />
  );
}
