import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TopBar } from '../../components/TopBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';
import { STEP_NUMBERS, StepProgress } from './StepProgress';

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
  const positionText = `${stepNumber} of ${STEP_NUMBERS.length}`;
  // The steps share one route, so a screen reader does not notice the change by itself.
  useAnnouncement(title);
  return (
    <Screen
      topBar={
        <TopBar
          onBack={navigation.goBack}
          action={
            <AppText
              variant="secondary"
              aria-label={`Step ${positionText}`}
              style={styles.position}
            >
              {positionText}
            </AppText>
          }
        >
          <StepProgress stepNumber={stepNumber} />
        </TopBar>
      }
      footer={footer}
    >
      <View style={styles.header}>
        <ScreenHeader title={title} description={description} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
  position: { marginLeft: spacing.sm, fontVariant: ['tabular-nums'] },
});
