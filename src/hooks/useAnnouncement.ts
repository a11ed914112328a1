// Has the screen reader speak a message when it appears. `aria-live` is no substitute: iOS and Text
// ignore it, and Android drops it when it flattens a View.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
