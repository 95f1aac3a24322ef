import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';

interface OfferScreenProps {
  icon: IconName;
  title: string;
  message: string;
  acceptButton: ReactNode;
  onSkip: () => void;
  children: ReactNode;
}

export function OfferScreen({
  icon,
  title,
  message,
  acceptButton,
  onSkip,
  children,
}: OfferScreenProps): ReactElement {
  useAnnouncement(title);
  return (
    <Screen
      footer={
        <>
          {acceptButton}
          <Button label="Not now" variant="secondary" onPress={onSkip} />
        </>
      }
    >
      <EmptyState illustration={<IconBadge icon={icon} isLarge />} title={title} message={message}>
        {children}
      </EmptyState>
    </Screen>
  );
}
