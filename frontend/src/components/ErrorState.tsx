import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  retryLabel?: string;
}

export function ErrorState({
  title,
  message,
  onRetry,
  retryLabel = 'Try again',
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={<IconBadge icon="alert-circle" tone="error" isLarge />}
      title={title}
      message={message}
    >
      <Button label={retryLabel} onPress={onRetry} />
    </EmptyState>
  );
}
