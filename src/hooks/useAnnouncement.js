import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new, non-empty `text` to screen readers. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
