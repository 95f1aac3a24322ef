import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TopBar } from '../../components/TopBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { StepProgress } from './StepProgress';

interface StepScreenProps {
  stepNumber: number;
  title: string;
  description: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  stepNumber,
  title,
  description,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const navigation = useNavigation();
  // The steps share one route, so a screen reader does not notice the change by itself.
  useAnnouncement(title);
  return (
    <Screen
      topBar={
        <TopBar onBack={navigation.goBack}>
          <StepProgress stepNumber={stepNumber} />
        </TopBar>
      }
      footer={footer}
    >
      <ScreenHeader title={title} description={description} />
      {children}
    </Screen>
  );
}
