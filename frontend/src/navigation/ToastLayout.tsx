import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { Toast } from '../components/Toast';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { selectToast, toastDismissed } from '../store/toast/slice';

/** Shows the toast inside the focused screen: on iOS a modal screen covers the root view. */
export function ToastLayout({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {toast && isFocused && (
        <Toast
          message={toast.text}
          tone={toast.tone === 'success' ? 'gain' : toast.tone}
          onDismiss={() => dispatch(toastDismissed())}
        />
      )}
    </>
  );
}
