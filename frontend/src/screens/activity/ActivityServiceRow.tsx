import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { LinkButton } from '../../components/LinkButton';
import { SettingsRow } from '../../components/SettingsRow';
import { formatTimestamp } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectAccount } from '../../store/account/selectors';
import {
  selectActivityServiceName,
  selectActivityStatus,
  selectLastActivityImportAt,
} from '../../store/activity/selectors';
import { selectIsPro } from '../../store/billing/selectors';
import { selectToday } from '../../store/data/selectors';
import { colors, type TextColor } from '../../theme';
import { ImportedMileageOffer } from '../settings/ImportedMileageOffer';
import { ActivityStatusNotice } from './ActivityStatusNotice';
import { DisconnectSheet } from './DisconnectSheet';
import { useActivityConnection } from './useActivityConnection';

export function ActivityServiceRow(): ReactElement | null {
  const navigation = useNavigation();
  const serviceName = useAppSelector(selectActivityServiceName);
  const status = useAppSelector(selectActivityStatus);
  const lastImportAt = useAppSelector(selectLastActivityImportAt);
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const connection = useActivityConnection();
  const [isDisconnectVisible, setIsDisconnectVisible] = useState(false);
  if (serviceName === null) return null;

  function describeStatus(): { description: string; descriptionColor?: TextColor } {
    if (connection.pendingLabel) return { description: `${connection.pendingLabel}…` };
    switch (status) {
      case 'connected':
        return {
          description: lastImportAt
            ? `Last import ${formatTimestamp(lastImportAt, today)}`
            : 'Connected · no runs yet',
        };
      case 'error':
        return { description: 'Not importing', descriptionColor: 'error' };
      case 'paused':
        return { description: 'Paused: Pro has ended', descriptionColor: 'warning' };
      case 'disconnected':
        if (!isPro) return { description: 'Included in Pro' };
        return { description: isSignedIn ? 'Not connected' : 'Sign in to connect' };
    }
  }

  function confirmDisconnection(): void {
    connection.dismissFailure();
    if (isSignedIn) setIsDisconnectVisible(true);
    else navigation.navigate('SignIn');
  }

  function disconnectService(): void {
    setIsDisconnectVisible(false);
    connection.disconnect();
  }

  const action =
    status === 'disconnected'
      ? { label: 'Connect', onPress: connection.connect }
      : { label: 'Disconnect', onPress: confirmDisconnection, isSmall: true };

  return (
    <>
      <SettingsRow title={serviceName} icon="sync" tone="gain" {...describeStatus()}>
        {connection.pendingLabel ? (
          <ActivityIndicator aria-label={connection.pendingLabel} color={colors.link} />
        ) : (
          <LinkButton spokenLabel={`${action.label} ${serviceName}`} {...action} />
        )}
      </SettingsRow>
      {!connection.pendingLabel && (
        <ActivityStatusNotice
          failureMessage={connection.failureMessage}
          onDismissFailure={connection.dismissFailure}
          onReconnect={connection.connect}
        />
      )}
      <DisconnectSheet
        serviceName={serviceName}
        isVisible={isDisconnectVisible}
        onConfirm={disconnectService}
        onCancel={() => setIsDisconnectVisible(false)}
      />
      <ImportedMileageOffer
        isInRow
        isVisible={connection.isMileageOfferVisible}
        onClose={connection.closeMileageOffer}
      />
    </>
  );
}
