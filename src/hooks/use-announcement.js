import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message as it appears: on a phone, the alert role alone says nothing until it is touched. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && typeof message === 'string') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
