import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppDispatch } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { disconnectActivityService } from '../../store/activity/thunks';
import { FAILURE_MESSAGES } from './failureMessages';

interface DisconnectSheetProps {
  serviceName: string;
  isVisible: boolean;
  onClose: () => void;
}

export function DisconnectSheet({
  serviceName,
  isVisible,
  onClose,
}: DisconnectSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isPending, startTask } = usePendingTask();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function closeSheet(): void {
    setFailureMessage(null);
    onClose();
  }

  async function disconnectService(): Promise<void> {
    setFailureMessage(null);
    const message = FAILURE_MESSAGES[await dispatch(disconnectActivityService())];
    if (message) setFailureMessage(message);
    else onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title={`Disconnect ${serviceName}?`}
      message="New runs will stop arriving on all your devices. The runs already imported stay."
      confirmLabel="Yes, disconnect"
      isLoading={isPending}
      error={failureMessage}
      onConfirm={() => startTask(disconnectService)}
      onCancel={closeSheet}
    />
  );
}
