import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Must clear `isVisible` synchronously. It can safely navigate or present another modal. */
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/**
 * iOS runs one modal transition at a time, and a second one can leave the app unresponsive.
 * So `onConfirm` runs only after the sheet has been dismissed.
 */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel = 'Cancel',
  isDestructive = false,
}: ConfirmSheetProps): ReactElement {
  const [isConfirmed, setIsConfirmed] = useState(false);

  function handleConfirmPress(): void {
    // Android has no such limit, and no dismissal event.
    if (Platform.OS === 'android') onConfirm();
    else setIsConfirmed(true);
  }

  function handleDismiss(): void {
    if (!isConfirmed) return;
    setIsConfirmed(false);
    onConfirm();
  }

  return (
    <BottomSheet
      isVisible={isVisible && !isConfirmed}
      title={title}
      onClose={onCancel}
      onDismiss={handleDismiss}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={handleConfirmPress}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </BottomSheet>
  );
}
