import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/models/device';

export const screenReader: ScreenReader = {
  watchEnabled: (listener) => {
    let isActive = true;
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (isActive) listener(isEnabled);
    });
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => {
      isActive = false;
      subscription.remove();
    };
  },
  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
};
