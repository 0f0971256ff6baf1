import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { DeviceState } from '@/stores/deviceStore';
import type { LocationState } from '@/stores/locationStore';
import type { MapState } from '@/stores/mapStore';
import type { SessionState } from '@/stores/sessionStore';

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRuntime().sessionStore, selector);
}

export function useDeviceState<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useRuntime().deviceStore, selector);
}

export function useLocationState<Value>(selector: (state: LocationState) => Value): Value {
  return useStore(useRuntime().locationStore, selector);
}

export function useMapState<Value>(selector: (state: MapState) => Value): Value {
  return useStore(useRuntime().mapStore, selector);
}
