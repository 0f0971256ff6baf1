import type { LocationSource } from '@/models/location';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

import { countSubscription } from '../simulator/activityStore';
import { createPermissionSource } from '../simulator/permissions';
import { settingsStore, watchSetting } from '../simulator/settingsStore';

const FIX_INTERVAL_MS = 1000;

export const location: LocationSource = {
  ...createPermissionSource('location'),

  watchPosition: (onFix, onUnavailable) => {
    function emitFix() {
      const { position, isLocationAvailable, permissions } = settingsStore.getState();
      if (isLocationAvailable && permissions.location === 'granted') {
        onFix({ ...position, timestampMs: Date.now() });
      }
    }

    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    return combineUnsubscribes(
      () => clearInterval(timer),
      countSubscription('location'),
      watchSetting('position', emitFix),
      watchSetting('isLocationAvailable', (isAvailable) => {
        if (!isAvailable) onUnavailable();
      }),
    );
  },
};
