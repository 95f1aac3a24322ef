import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      {...props}
    />
  );
}
