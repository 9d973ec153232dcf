import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Tells a phone's screen reader. A browser's hears `role="alert"` instead, which phones ignore. */
export function announce(words: string): void {
  // Unless it is queued, VoiceOver cuts it off as the focus moves.
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

/** A browser cannot tell, and react-native-web always answers yes. */
export async function hasScreenReader(): Promise<boolean> {
  return Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();
}

export function useAnnouncement(words: string | null): void {
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
