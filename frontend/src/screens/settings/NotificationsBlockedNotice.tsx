import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';

const TITLE = 'Notifications are off';

export function NotificationsBlockedNotice(): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={TITLE}
      text="To get the Monday report, allow notifications for Twelve Out in your phone's settings, then turn it on again."
      actions={[{ label: 'Open phone settings', onPress: () => void Linking.openSettings() }]}
    />
  );
}
