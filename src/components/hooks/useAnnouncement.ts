import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes to a non-empty text. */
export function useAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current && message !== '') {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}
