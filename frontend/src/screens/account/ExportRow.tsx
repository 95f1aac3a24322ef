import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { SettingsRow } from '../../components/SettingsRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { selectAccount } from '../../store/account/selectors';
import { exportData, type ExportOutcome } from '../../store/account/thunks';
import { colors } from '../../theme';

const ROW_PROPS = { icon: 'download', title: 'Export my data' } as const;

const ERROR_MESSAGES: Partial<Record<ExportOutcome, string>> = {
  pending: 'This is taking a while. Try again in a few minutes.',
  rateLimited: "You've exported a lot recently. Try again later.",
  unreachable: 'Exporting needs a connection. Reconnect and try again.',
  failed: "Couldn't prepare your export. Try again.",
};

export function ExportRow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const getUnmountSignal = useUnmountSignal();
  const account = useAppSelector(selectAccount);
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState<string>();
  useAnnouncement(error);

  async function handleExport(): Promise<void> {
    setIsExporting(true);
    setError(undefined);
    setError(ERROR_MESSAGES[await dispatch(exportData(getUnmountSignal()))]);
    setIsExporting(false);
  }

  if (!account) {
    return (
      <SettingsRow
        {...ROW_PROPS}
        description="Needs an account"
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (isExporting) {
    return (
      <SettingsRow {...ROW_PROPS} description="Preparing your export">
        <ActivityIndicator color={colors.link} aria-hidden />
      </SettingsRow>
    );
  }
  return (
    <SettingsRow
      {...ROW_PROPS}
      description={error ?? 'Runs and forecasts as CSV and JSON'}
      descriptionColor={error ? 'error' : undefined}
      onPress={handleExport}
    />
  );
}
