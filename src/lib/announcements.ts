import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` if a screen reader is running. On iOS it waits for the current speech. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces `message` on mount and on each change. On a phone, `role="alert"` announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}

/** Like `useAnnouncement`, but skips the initial `message`. */
export function useChangeAnnouncement(message: string | undefined): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      announceMessage(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
