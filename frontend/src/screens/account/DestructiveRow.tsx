import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { IconName } from '../../components/Icon';
import { usePendingTask } from '../../hooks/usePendingTask';
import { TaskRow } from './TaskRow';
import { useTaskError } from './useTaskError';

interface DestructiveRowProps {
  icon: IconName;
  title: string;
  question: string;
  message: string;
  confirmLabel: string;
  pendingDescription: string;
  /** Draws the row in the error colour. */
  isPermanent?: boolean;
  /** Resolves to the error to show in the row, or to null. */
  onConfirm: () => Promise<string | null>;
}

/** A settings row whose action needs a confirmation. */
export function DestructiveRow({
  icon,
  title,
  question,
  message,
  confirmLabel,
  pendingDescription,
  isPermanent = false,
  onConfirm,
}: DestructiveRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { isPending, startTask } = usePendingTask();
  const [error, setError] = useTaskError();

  function handleConfirm(): void {
    setIsOpen(false);
    setError(null);
    startTask(async () => setError(await onConfirm()));
  }

  return (
    <>
      <TaskRow
        icon={icon}
        tone={isPermanent ? 'error' : 'neutral'}
        title={title}
        titleColor={isPermanent ? 'error' : undefined}
        isPending={isPending}
        pendingDescription={pendingDescription}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isVisible={isOpen}
        isDestructive
        title={question}
        message={message}
        confirmLabel={confirmLabel}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
