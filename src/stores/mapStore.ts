import {
  computeDistanceM,
  placeSchema,
  type Coordinates,
  type NearbyMemory,
  type Place,
} from '@thenabouts/domain';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/models/storage';
import { createStoredValue } from '@/services/storage/storedValue';

/** The nearby list is loaded again after the user has moved this far. */
const RELOAD_DISTANCE_M = 40;

export interface MapState {
  /** The user's position at the last move of `RELOAD_DISTANCE_M`; null without a fix. */
  userAnchor: Coordinates | null;
  /** The place that the user is looking at instead of their own surroundings. */
  browsedPlace: Place | null;
  lastSearch: Place | null;
  selectedMemory: NearbyMemory | null;
  /** The user asked for the walking route to the selected memory. */
  isRouteRequested: boolean;
  /** What the map keeps in view: the loaded area, the selection, or nothing once the user pans. */
  framing: 'area' | 'selection' | 'none';
  updateUserPosition: (position: Coordinates | null) => void;
  browseSearchResult: (place: Place) => void;
  browseMemory: (memory: NearbyMemory) => void;
  browseUserArea: () => void;
  selectMemory: (memory: NearbyMemory | null) => void;
  setRouteRequested: (isRouteRequested: boolean) => void;
  releaseFraming: () => void;
}

/** The point around which memories are loaded. */
export function selectNearbyCenter(state: MapState): Coordinates | null {
  return state.browsedPlace ?? state.userAnchor;
}

export function createMapStore(storage: KeyValueStorage) {
  const storedLastSearch = createStoredValue(storage, 'map.lastSearch', placeSchema);

  return createStore<MapState>((set, get) => ({
    userAnchor: null,
    browsedPlace: null,
    lastSearch: storedLastSearch.readValue(),
    selectedMemory: null,
    isRouteRequested: false,
    framing: 'area',

    updateUserPosition: (position) => {
      const { userAnchor } = get();
      if (position && userAnchor && computeDistanceM(userAnchor, position) < RELOAD_DISTANCE_M) {
        return;
      }
      set({ userAnchor: position && { lat: position.lat, lng: position.lng } });
    },
    browseSearchResult: (place) => {
      storedLastSearch.writeValue(place);
      get().selectMemory(null);
      set({ browsedPlace: place, lastSearch: place, framing: 'area' });
    },
    browseMemory: (memory) => {
      const { lat, lng, placeLabel, title } = memory;
      set({ browsedPlace: { lat, lng, placeLabel: placeLabel ?? title } });
      get().selectMemory(memory);
    },
    browseUserArea: () => set({ browsedPlace: null, framing: 'area' }),
    selectMemory: (memory) =>
      set(({ selectedMemory, isRouteRequested }) => ({
        selectedMemory: memory,
        isRouteRequested: isRouteRequested && memory?.id === selectedMemory?.id,
        framing: memory ? 'selection' : 'none',
      })),
    setRouteRequested: (isRouteRequested) => set({ isRouteRequested, framing: 'selection' }),
    releaseFraming: () => set({ framing: 'none' }),
  }));
}
