import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read `text` whenever it changes after mount. iOS announces no role by itself. */
export function useAnnouncement(text: string | null): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== null && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);
}
