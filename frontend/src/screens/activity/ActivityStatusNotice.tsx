import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectActivityStatus, selectSkippedRunCount } from '../../store/activity/selectors';
import { spacing } from '../../theme';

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
        return skippedRunCount === 0 ? null : (
          <AppText variant="caption">
            {`Skipped ${formatCount(skippedRunCount, 'run')} with no distance or an impossible pace.`}
          </AppText>
        );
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

  const notice = renderNotice();
  return notice && <View style={styles.notice}>{notice}</View>;
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.lg },
});
