import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on a phone, where the alert and status roles are silent. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
