import { useCallback } from 'react';
import { showMessage } from 'react-native-flash-message';

import { useRuntime } from '@/contexts/RuntimeContext';

export type ToastTone = 'info' | 'success' | 'warning' | 'danger';

/** Returns a function that shows a short message at the top of the screen and speaks it. */
export function useFlashToast() {
  const { screenReader } = useRuntime().services;
  return useCallback(
    (message: string, tone: ToastTone = 'info') => {
      showMessage({ message, type: tone });
      screenReader.announceText(message);
    },
    [screenReader],
  );
}
