import {
  computeDistanceM,
  toCoordinates,
  WALK_RANGE_M,
  type NearbyMemory,
  type RouteResult,
} from '@thenabouts/domain';
import { useState } from 'react';

import type { MapViewport, MapViewProps } from '@/models/map';
import type { NearbyList } from '@/services/map/nearbyCache';
import { frameArea, frameSelection, WORLD_VIEWPORT } from '@/services/map/viewport';
import { selectNearbyCenter } from '@/stores/mapStore';

import { useMapState } from '../useAppStores';

interface MapContent extends Pick<MapViewProps, 'insets'> {
  nearbyList: NearbyList | null;
  selectedMemory: NearbyMemory | null;
  route: RouteResult | null;
}

/** The viewport for the current framing. Its identity changes only when the map should move. */
export function useMapViewport({
  nearbyList,
  selectedMemory,
  route,
  insets,
}: MapContent): MapViewport {
  const framing = useMapState((state) => state.framing);
  const userAnchor = useMapState((state) => state.userAnchor);
  const center = useMapState(selectNearbyCenter) ?? nearbyList?.center;

  let target: MapViewport | null = null;
  if (framing === 'area' && center) {
    target = frameArea(center, nearbyList?.memories ?? []);
  } else if (framing === 'selection' && selectedMemory) {
    const isUserNear = userAnchor && computeDistanceM(userAnchor, selectedMemory) <= WALK_RANGE_M;
    target = frameSelection(
      selectedMemory,
      route?.coordinates.map(toCoordinates) ?? (isUserNear ? [userAnchor] : []),
    );
  }

  const key = JSON.stringify([target, insets]);
  const [current, setCurrent] = useState({ key, viewport: target ?? WORLD_VIEWPORT });
  if (key !== current.key) setCurrent({ key, viewport: target ?? current.viewport });
  return current.viewport;
}
