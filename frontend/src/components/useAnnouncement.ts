import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message`: the `alert` role alone is silent in VoiceOver and TalkBack. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
