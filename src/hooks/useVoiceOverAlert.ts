import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new non-empty `text` on iOS, where `aria-live` and `role="alert"` do nothing. */
export function useVoiceOverAlert(text: string | null | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
