import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface DiscardGuard {
  isClosing: boolean;
  /** Leaves the screen without the question. */
  closeScreen: () => void;
  /** For `DiscardSheet`. */
  sheetProps: { isVisible: boolean; onConfirm: () => void; onCancel: () => void };
}

/** While `hasChanges`, turns the close button, a swipe and Android's back into a question. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'closing'>('editing');
  const isClosing = phase === 'closing';

  usePreventRemove(hasChanges && !isClosing, () => setPhase('confirming'));
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const closeScreen = (): void => setPhase('closing');
  return {
    isClosing,
    closeScreen,
    sheetProps: {
      isVisible: phase === 'confirming',
      onConfirm: closeScreen,
      onCancel: () => setPhase('editing'),
    },
  };
}
