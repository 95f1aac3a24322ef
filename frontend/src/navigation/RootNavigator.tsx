import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/storeHooks';
import { BaselinePickerScreen } from '../screens/baselinePicker/BaselinePickerScreen';
import { ExplanationScreen } from '../screens/explanation/ExplanationScreen';
import { ImportedRunScreen } from '../screens/importedRun/ImportedRunScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { RevealScreen } from '../screens/reveal/RevealScreen';
import type { StackParamList } from '../screens/routes';
import { RunFormScreen } from '../screens/runForm/RunFormScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { WeekDetailScreen } from '../screens/weekDetail/WeekDetailScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { selectUser } from '../store/data/selectors';
import { selectIsRevealPending } from '../store/onboarding/slice';
import type { RootState } from '../store/types';
import { navigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import { ToastLayout } from './ToastLayout';

const Stack = createNativeStackNavigator<StackParamList>();

function selectStage(state: RootState): 'onboarding' | 'reveal' | 'main' {
  if (!selectUser(state)) return 'onboarding';
  return selectIsRevealPending(state) ? 'reveal' : 'main';
}

export function RootNavigator(): ReactElement {
  const stage = useAppSelector(selectStage);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ToastLayout>{children}</ToastLayout>}
      >
        {stage === 'onboarding' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          </>
        )}
        {stage === 'reveal' && (
          <Stack.Screen name="Reveal" component={RevealScreen} options={{ animation: 'fade' }} />
        )}
        {stage === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
            <Stack.Screen name="BaselinePicker" component={BaselinePickerScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="WeekDetail" component={WeekDetailScreen} />
            {/* Full screen, because an iOS sheet's offset breaks keyboard avoidance. */}
            <Stack.Screen
              name="RunForm"
              component={RunFormScreen}
              options={{ presentation: 'fullScreenModal' }}
            />
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen name="ImportedRun" component={ImportedRunScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Explanation" component={ExplanationScreen} />
            </Stack.Group>
          </>
        )}
        {/* The key closes these screens when the stage changes. */}
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
