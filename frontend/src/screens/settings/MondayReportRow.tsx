import type { ReactElement } from 'react';

import { SettingsRow } from '../../components/SettingsRow';
import { Toggle } from '../../components/Toggle';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectMondayReportStatus } from '../../store/notifications/selectors';
import { disableMondayReport } from '../../store/notifications/thunks';
import { NotificationsBlockedNotice } from './NotificationsBlockedNotice';
import { RowNotice } from './RowNotice';
import { useMondayReport } from './useMondayReport';

export function MondayReportRow(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectMondayReportStatus);
  const { enableReport, isPending, isRefused } = useMondayReport();
  const isBlocked = status === 'blocked';
  return (
    <>
      <SettingsRow
        title="Monday report"
        icon="notifications"
        tone="warning"
        description={isBlocked ? 'Turn on to allow it on this phone' : 'Mondays at 08:00'}
        descriptionColor={isBlocked ? 'warning' : 'textSecondary'}
      >
        <Toggle
          label="Monday report"
          value={status === 'on'}
          isDisabled={isPending}
          onChange={(isOn) => (isOn ? enableReport() : void dispatch(disableMondayReport()))}
        />
      </SettingsRow>
      {isRefused && status !== 'on' && (
        <RowNotice>
          <NotificationsBlockedNotice />
        </RowNotice>
      )}
    </>
  );
}
