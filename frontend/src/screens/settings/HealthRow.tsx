import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '../../components/LinkButton';
import { SettingsRow } from '../../components/SettingsRow';
import { Toggle } from '../../components/Toggle';
import { formatTimestamp } from '../../domain/format';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useHealthImport } from '../../hooks/useHealthImport';
import { selectDeviceState, selectToday } from '../../store/data/selectors';
import { selectIsHealthEnabled } from '../../store/health/selectors';
import { disconnectHealth } from '../../store/health/thunks';
import { sizes, spacing } from '../../theme';
import { HealthImportNotice } from '../health/HealthImportNotice';
import { ImportedMileageOffer } from './ImportedMileageOffer';
import { RowNotice } from './RowNotice';

const STATUSES = {
  off: { text: 'Not connected', color: 'textSecondary' },
  connected: { text: 'Connected', color: 'textSecondary' },
  denied: { text: 'Denied', color: 'warning' },
  unavailable: { text: 'Not available on this phone', color: 'warning' },
  error: { text: 'The last import failed', color: 'error' },
} as const;

export function HealthRow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { healthStatus, healthReadAt } = useAppSelector(selectDeviceState);
  const isEnabled = useAppSelector(selectIsHealthEnabled);
  const { importFromHealth, isImporting, outcome, clearOutcome, mileageOfferProps } =
    useHealthImport();
  const status = STATUSES[healthStatus];
  const statusText =
    healthStatus === 'connected' && healthReadAt
      ? `${status.text} · ${formatTimestamp(healthReadAt, today)}`
      : status.text;

  function turnOffHealth(): void {
    clearOutcome();
    mileageOfferProps.onClose();
    void dispatch(disconnectHealth());
  }

  return (
    <>
      <SettingsRow
        title="Health"
        icon="heart"
        tone="error"
        description={isImporting ? 'Reading your runs…' : statusText}
        descriptionColor={isImporting ? 'textSecondary' : status.color}
      >
        <Toggle
          label="Health"
          value={isEnabled || isImporting}
          isDisabled={isImporting}
          onChange={(isOn) => (isOn ? importFromHealth() : turnOffHealth())}
        />
      </SettingsRow>
      {outcome && (
        <RowNotice>
          <HealthImportNotice
            outcome={outcome}
            onEnterRun={() => navigation.navigate('RunForm')}
            onDismiss={clearOutcome}
          />
        </RowNotice>
      )}
      {isEnabled && (
        <View style={styles.importLink}>
          <LinkButton
            isSmall
            label="Import from Health"
            isDisabled={isImporting}
            onPress={importFromHealth}
          />
        </View>
      )}
      <ImportedMileageOffer isInRow {...mileageOfferProps} />
    </>
  );
}

const styles = StyleSheet.create({
  importLink: {
    alignItems: 'flex-start',
    marginTop: -spacing.md,
    marginLeft: sizes.iconBadge + spacing.md,
  },
});
