import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { IconName } from '../../components/Icon';
import { SettingsRow } from '../../components/SettingsRow';

interface DestructiveRowProps {
  icon: IconName;
  title: string;
  question: string;
  message: string;
  confirmLabel: string;
  /** Draws the row in the error colour. */
  isPermanent?: boolean;
  /** Resolves to the error to show in the sheet, or to null to close it. */
  onConfirm: () => Promise<string | null>;
}

/** A settings row whose action needs a confirmation. */
export function DestructiveRow({
  icon,
  title,
  question,
  message,
  confirmLabel,
  isPermanent = false,
  onConfirm,
}: DestructiveRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function handleOpen(): void {
    setError(null);
    setIsOpen(true);
  }

  async function handleConfirm(): Promise<void> {
    setIsLoading(true);
    setError(null);
    const errorMessage = await onConfirm();
    setIsLoading(false);
    setError(errorMessage);
    setIsOpen(errorMessage !== null);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        tone={isPermanent ? 'error' : 'neutral'}
        title={title}
        titleColor={isPermanent ? 'error' : undefined}
        onPress={handleOpen}
      />
      <ConfirmSheet
        isVisible={isOpen}
        isDestructive
        isLoading={isLoading}
        title={question}
        message={message}
        confirmLabel={confirmLabel}
        error={error}
        onConfirm={handleConfirm}
        // A request that has been sent cannot be cancelled, so the sheet stays until it ends.
        onCancel={() => setIsOpen(isLoading)}
      />
    </>
  );
}
