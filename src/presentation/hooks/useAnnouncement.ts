import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message` to a screen reader. On the phone, `role="alert"` announces nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
