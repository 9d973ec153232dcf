import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells a phone's screen reader. A browser's hears `role="alert"` instead, which phones ignore. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibility(words);
}

export function useAnnouncement(words: string | null): void {
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
