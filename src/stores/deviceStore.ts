import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/models/device';
import type { PlatformServices } from '@/models/services';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

export interface DeviceState {
  /** The phone's own connectivity. `useIsOffline` also covers an unreachable backend. */
  isOnline: boolean;
  isForeground: boolean;
  isScreenReaderEnabled: boolean;
  startWatching: () => Unsubscribe;
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;

export function createDeviceStore({
  connectivity,
  lifecycle,
  screenReader,
}: Pick<PlatformServices, 'connectivity' | 'lifecycle' | 'screenReader'>) {
  return createStore<DeviceState>((set) => ({
    isOnline: true,
    isForeground: true,
    isScreenReaderEnabled: false,
    startWatching: () =>
      combineUnsubscribes(
        connectivity.watchOnline((isOnline) => set({ isOnline })),
        lifecycle.watchForeground((isForeground) => set({ isForeground })),
        screenReader.watchEnabled((isScreenReaderEnabled) => set({ isScreenReaderEnabled })),
      ),
  }));
}
