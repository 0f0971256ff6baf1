import type { NearbyMemory, Profile } from '@thenabouts/domain';
import { useLayoutEffect } from 'react';
import { createStore } from 'zustand/vanilla';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useMapState, useSessionState } from '@/hooks/useAppStores';
import type { Runtime } from '@/stores/runtime';

interface ObservedApp {
  /** Null until the app has mounted. */
  runtime: Runtime | null;
  selectedMemory: NearbyMemory | null;
  profile: Profile | null;
}

export const observedAppStore = createStore<ObservedApp>(() => ({
  runtime: null,
  selectedMemory: null,
  profile: null,
}));

export function getRuntime(): Runtime {
  const { runtime } = observedAppStore.getState();
  if (!runtime) throw new Error('The app has not mounted.');
  return runtime;
}

/** A child of `<App>` that publishes the app's state to the simulator. */
export function AppObserver() {
  const runtime = useRuntime();
  const selectedMemory = useMapState((state) => state.selectedMemory);
  const profile = useSessionState((state) => state.profile);
  useLayoutEffect(
    () => observedAppStore.setState({ runtime, selectedMemory, profile }),
    [runtime, selectedMemory, profile],
  );
  return null;
}
