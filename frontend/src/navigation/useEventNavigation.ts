import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { selectIsSessionExpired } from '../store/account/selectors';
import { subscribeToNotificationPresses } from '../store/notifications/thunks';

/** Opens Sign-in when the session expires, and Home when a notification is tapped. */
export function useEventNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  useEffect(() => {
    if (isSessionExpired) navigation.navigate('SignIn');
  }, [isSessionExpired, navigation]);

  useEffect(() => {
    const openHome = (): void => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    return dispatch(subscribeToNotificationPresses(openHome));
  }, [dispatch, navigation]);
}
