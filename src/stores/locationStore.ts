import { isLowAccuracy } from '@thenabouts/domain';
import { createStore } from 'zustand/vanilla';

import type { PermissionStatus, Unsubscribe } from '@/models/device';
import type { PositionFix } from '@/models/location';
import type { PlatformServices } from '@/models/services';

import type { DeviceStore } from './deviceStore';

export interface LocationState {
  /** Null until it has been read. */
  permission: PermissionStatus | null;
  fix: PositionFix | null;
  /** The permission is granted but the phone gives no fix, as with location services off. */
  isUnavailable: boolean;
  /** Follows the position while the app is in the foreground. Asks for the permission once. */
  startWatching: () => Unsubscribe;
  /** Shows the system prompt if it can still be shown, and otherwise opens the settings. */
  enableLocation: () => Promise<void>;
}

export function selectHasLowAccuracy({ fix }: LocationState): boolean {
  return fix !== null && isLowAccuracy(fix.accuracyM);
}

/** Whether the user has to act before the app can get a fix. */
export function selectIsLocationOff({ permission, isUnavailable }: LocationState): boolean {
  return permission !== null && (permission !== 'granted' || isUnavailable);
}

export function createLocationStore(
  { location, links }: Pick<PlatformServices, 'location' | 'links'>,
  deviceStore: DeviceStore,
) {
  return createStore<LocationState>((set) => {
    let isStarted = false;
    let stopPositionWatch: Unsubscribe | null = null;

    function setPositionWatchEnabled(isEnabled: boolean) {
      if (isEnabled) {
        stopPositionWatch ??= location.watchPosition(
          (fix) => set({ fix, isUnavailable: false }),
          () => set({ fix: null, isUnavailable: true }),
        );
      } else {
        stopPositionWatch?.();
        stopPositionWatch = null;
      }
    }

    function applyPermission(permission: PermissionStatus) {
      const isGranted = permission === 'granted';
      set(isGranted ? { permission } : { permission, fix: null });
      setPositionWatchEnabled(isGranted && isStarted && deviceStore.getState().isForeground);
    }

    /** Returns whether the system prompt was shown. */
    async function promptIfUndetermined(): Promise<boolean> {
      const permission = await location.getPermission();
      applyPermission(permission);
      if (permission !== 'undetermined') return false;
      applyPermission(await location.requestPermission());
      return true;
    }

    return {
      permission: null,
      fix: null,
      isUnavailable: false,

      startWatching: () => {
        isStarted = true;
        void promptIfUndetermined();
        const unsubscribe = deviceStore.subscribe(({ isForeground }, previous) => {
          if (isForeground === previous.isForeground) return;
          if (isForeground) void location.getPermission().then(applyPermission);
          else setPositionWatchEnabled(false);
        });
        return () => {
          isStarted = false;
          unsubscribe();
          setPositionWatchEnabled(false);
        };
      },
      enableLocation: async () => {
        if (!(await promptIfUndetermined())) await links.openSettings();
      },
    };
  });
}
