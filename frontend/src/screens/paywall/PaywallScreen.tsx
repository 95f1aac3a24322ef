import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { TopBar } from '../../components/TopBar';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/billing/selectors';
import type { ScreenProps } from '../routes';
import { PaywallContent } from './PaywallContent';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isFocused, isPro, navigation]);

  return <PaywallContent topBar={<TopBar onClose={navigation.goBack} />} />;
}
