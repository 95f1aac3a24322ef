import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

export const MODAL_FADE_DURATION_MS = 50;

/** Unlike the preset's mock, it calls `onDismiss` as a phone does: after the fade, on iOS only. */
export function ModalMock({ visible = true, onDismiss, children }: ModalProps) {
  const wasVisibleRef = useRef(visible);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    const isDismissing = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (!isDismissing || Platform.OS !== 'ios') return undefined;
    const timer = setTimeout(() => reportDismissal(), MODAL_FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visible]);

  return visible ? <View>{children}</View> : null;
}
