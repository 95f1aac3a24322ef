import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectAccount } from '../../store/account/selectors';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { ExampleForecast } from './ExampleForecast';

/** Below this window height, the larger title pushes the description under the buttons. */
const MIN_HEIGHT_FOR_DISPLAY_TITLE = 640;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const account = useAppSelector(selectAccount);
  const { height } = useWindowDimensions();
  return (
    <Screen
      footer={
        <>
          <Button label="Get started" onPress={() => navigation.navigate('Onboarding')} />
          {account ? (
            <AppText variant="secondary" isCentered>
              {"You're signed in. Your forecast will be saved to your account."}
            </AppText>
          ) : (
            <Button
              label="Sign in"
              variant="secondary"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      }
    >
      <View style={styles.brand}>
        <Logo />
        <AppText variant="heading">Twelve Out</AppText>
      </View>
      <ExampleForecast />
      <AppText variant={height < MIN_HEIGHT_FOR_DISPLAY_TITLE ? 'title' : 'display'} role="heading">
        How fast could you be in 12 weeks?
      </AppText>
      <AppText color="textSecondary">
        One recent run is all it takes to see your race time today, and where training can take it.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
