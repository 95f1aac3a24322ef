import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OfferScreen } from './OfferScreen';

export function SignInOffer({ onDone }: { onDone: () => void }): ReactElement {
  const navigation = useNavigation();
  // The offer ends when the Sign-in screen closes, whether the runner signed in or skipped.
  useEffect(() => navigation.addListener('focus', onDone), [navigation, onDone]);

  return (
    <OfferScreen
      icon="cloud-done"
      title="Keep your forecast safe"
      message="Sign in to back up your runs, and find the same forecast on every device."
      acceptButton={<Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
      onSkip={onDone}
    >
      <AppText variant="secondary" isCentered>
        {"It's free, and you can do it later in Settings."}
      </AppText>
    </OfferScreen>
  );
}
