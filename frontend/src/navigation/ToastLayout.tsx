import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { Toast } from '../components/Toast';
import { ToastContext } from '../components/ToastSlot';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { selectToast, toastDismissed } from '../store/toast/slice';

/** Passes the toast to the focused screen only, because the other screens stay mounted. */
export function ToastLayout({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const isFocused = useIsFocused();
  const toastElement = toast && isFocused && (
    <Toast
      message={toast.text}
      tone={toast.tone === 'success' ? 'gain' : toast.tone}
      onDismiss={() => dispatch(toastDismissed())}
    />
  );
  return <ToastContext value={toastElement}>{children}</ToastContext>;
}
