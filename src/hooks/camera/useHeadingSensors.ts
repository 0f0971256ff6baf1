import { useEffect } from 'react';

import { useHeadingTracker } from '@/contexts/HeadingContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useDeviceState, useLocationState } from '@/hooks/useAppStores';

/** Runs the heading sensors while `isEnabled`, the app is in the foreground and there is a fix. */
export function useHeadingSensors(isEnabled: boolean): void {
  const tracker = useHeadingTracker();
  const { locationStore } = useRuntime();
  const isForeground = useDeviceState((state) => state.isForeground);
  const hasFix = useLocationState((state) => state.fix !== null);
  const isRunning = isEnabled && isForeground && hasFix;

  useEffect(() => {
    const { fix } = locationStore.getState();
    if (isRunning && fix) return tracker.getState().acquireSensors(fix);
  }, [isRunning, locationStore, tracker]);
}
