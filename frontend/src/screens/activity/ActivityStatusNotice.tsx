import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectActivityStatus, selectSkippedRunCount } from '../../store/activity/selectors';
import { spacing } from '../../theme';
import { RowNotice } from '../settings/RowNotice';

interface ActivityStatusNoticeProps {
  failureMessage: string | null;
  onDismissFailure: () => void;
  onReconnect: () => void;
}

/** Explains what keeps runs from arriving, and what to do about it. Null when nothing does. */
export function ActivityStatusNotice({
  failureMessage,
  onDismissFailure,
  onReconnect,
}: ActivityStatusNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const status = useAppSelector(selectActivityStatus);
  const skippedRunCount = useAppSelector(selectSkippedRunCount);

  function renderNotice(): ReactElement | null {
    switch (status) {
      case 'connected':
        return null;
      case 'paused':
        return (
          <Notice
            tone="warning"
            text="Your runs are safe. Renew Pro to import the ones you log in the meantime."
            actions={[{ label: 'Renew Pro', onPress: () => navigation.navigate('Paywall') }]}
          />
        );
      case 'error':
        return (
          <Notice
            tone="error"
            text={
              failureMessage ?? 'The service is down or has refused access. Your runs are safe.'
            }
            actions={[{ label: 'Reconnect', onPress: onReconnect }]}
          />
        );
      case 'disconnected':
        return failureMessage === null ? null : (
          <Notice tone="error" text={failureMessage} onDismiss={onDismissFailure} />
        );
    }
  }

  if (status === 'connected' && skippedRunCount > 0) {
    return (
      <AppText variant="caption" style={styles.caption}>
        {`Skipped ${formatCount(skippedRunCount, 'run')} with no distance or an impossible pace.`}
      </AppText>
    );
  }

  const notice = renderNotice();
  return notice && <RowNotice>{notice}</RowNotice>;
}

const styles = StyleSheet.create({
  caption: { paddingBottom: spacing.lg },
});
