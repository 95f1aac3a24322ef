import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LinkButton } from '../../components/LinkButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { TopBar } from '../../components/TopBar';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsSessionExpired, selectOwnerAccount } from '../../store/account/selectors';
import { selectForecast } from '../../store/forecast/selectors';
import { selectIsOnline } from '../../store/sync/selectors';
import { spacing } from '../../theme';
import { PROVIDER_NAMES } from '../account/accountText';
import { LegalLinks } from '../legal/LegalLinks';
import type { ScreenProps } from '../routes';
import { DevicesIllustration } from './DevicesIllustration';
import { OwnerChangeSheet } from './OwnerChangeSheet';
import { ProviderButton } from './ProviderButton';
import { SignInHeader } from './SignInHeader';
import { SignInNotice } from './SignInNotice';
import { useSignIn } from './useSignIn';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const ownerAccount = useAppSelector(selectOwnerAccount);
  const forecast = useAppSelector(selectForecast);
  const { state, signIn } = useSignIn(navigation.goBack);

  if (state.status === 'authenticating' || state.status === 'loading') {
    return (
      <Screen topBar={<TopBar onBack={navigation.goBack} />}>
        <LoadingState
          label={state.status === 'loading' ? 'Loading your runs and forecast' : 'Signing you in'}
        />
      </Screen>
    );
  }

  const skipButton = <LinkButton isSmall label="Not now" onPress={navigation.goBack} />;
  const footer = (
    <>
      <ProviderButton provider="apple" isDisabled={!isOnline} onPress={() => signIn('apple')} />
      <ProviderButton provider="google" isDisabled={!isOnline} onPress={() => signIn('google')} />
      <View style={styles.legal}>
        <AppText variant="caption" isCentered>
          By continuing you accept our terms.
        </AppText>
        <LegalLinks />
      </View>
    </>
  );

  return (
    <Screen topBar={<TopBar onBack={navigation.goBack} action={skipButton} />} footer={footer}>
      <DevicesIllustration timeS={forecast?.week12S} />
      <SignInHeader isForExport={route.params?.reason === 'export'} />
      <SignInNotice state={state} />
      {isSessionExpired && ownerAccount && (
        <SettingsGroup>
          <SettingsRow
            icon="person"
            title={`${PROVIDER_NAMES[ownerAccount.provider]} account`}
            description={ownerAccount.email ?? undefined}
          />
        </SettingsGroup>
      )}
      {state.status === 'confirming' && (
        <OwnerChangeSheet
          ownerChange={state.ownerChange}
          onConfirm={state.confirm}
          onCancel={state.cancel}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  legal: { marginBottom: -spacing.md },
});
