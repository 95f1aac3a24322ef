import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';

interface DisconnectSheetProps {
  serviceName: string;
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DisconnectSheet({
  serviceName,
  ...sheetProps
}: DisconnectSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isDestructive
      title={`Disconnect ${serviceName}?`}
      message="New runs will stop arriving on all your devices. The runs already imported stay."
      confirmLabel="Yes, disconnect"
      {...sheetProps}
    />
  );
}
