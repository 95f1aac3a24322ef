import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../components/SettingsRow';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { selectAccount } from '../../store/account/selectors';
import { exportData, type ExportOutcome } from '../../store/account/thunks';
import { TaskRow } from './TaskRow';
import { useTaskError } from './useTaskError';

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
  const { isPending, startTask } = usePendingTask();
  const [error, setError] = useTaskError();

  async function requestExport(): Promise<void> {
    setError(null);
    const outcome = await dispatch(exportData(getUnmountSignal()));
    setError(ERROR_MESSAGES[outcome] ?? null);
  }

  if (!account) {
    return (
      <SettingsRow
        {...ROW_PROPS}
        description="Needs an account"
        onPress={() => navigation.navigate('SignIn', { reason: 'export' })}
      />
    );
  }
  return (
    <TaskRow
      {...ROW_PROPS}
      description="Runs and forecasts as CSV and JSON"
      pendingDescription="Preparing your export"
      isPending={isPending}
      error={error}
      onPress={() => startTask(requestExport)}
    />
  );
}
