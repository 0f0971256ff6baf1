import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { Lifecycle } from '@/models/device';

let wakeLockCount = 0;

/** Android rejects both keep-awake calls while the app has no activity. */
function logWakeLockError(error: unknown) {
  console.warn('expo-keep-awake failed.', error);
}

export const lifecycle: Lifecycle = {
  watchForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a permission prompt or Control Centre, with the app still visible.
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  keepScreenAwake: () => {
    wakeLockCount += 1;
    const tag = `wake-lock-${wakeLockCount}`;
    activateKeepAwakeAsync(tag).catch(logWakeLockError);
    return () => void deactivateKeepAwake(tag).catch(logWakeLockError);
  },
};
