import type { Coordinates } from '@thenabouts/domain';
import { useState } from 'react';

import type { DraftSpot } from '@/models/draft';
import type { MapViewport } from '@/models/map';
import { WORLD_VIEWPORT } from '@/services/map/viewport';

import { useMapState } from '../useAppStores';
import { useNearbyQuery } from '../useNearbyQuery';

const STREET_ZOOM = 16;
/** Below this zoom a fingertip covers more than a kilometre. */
const MIN_PLACEMENT_ZOOM = 11;
const ZOOM_STEP = 4;

/** The editor map's viewport. It follows the pin only when something other than a gesture moves it. */
export function useSpotViewport(spot: DraftSpot | null, fix: Coordinates | null) {
  const browsedPlace = useMapState((state) => state.browsedPlace);
  const nearbyCenter = useNearbyQuery().data?.center;
  const initialCenter = spot ?? fix ?? browsedPlace ?? nearbyCenter;
  const [viewport, setViewport] = useState<MapViewport>(
    initialCenter ? { center: initialCenter, zoom: STREET_ZOOM } : WORLD_VIEWPORT,
  );
  const [zoom, setZoom] = useState(initialCenter ? STREET_ZOOM : 0);
  const framePoint = (center: Coordinates) => setViewport({ center, zoom: STREET_ZOOM });

  const [previousSpot, setPreviousSpot] = useState(spot);
  if (spot !== previousSpot) {
    setPreviousSpot(spot);
    // New coordinates that already have a label come from the server's copy, not from a gesture.
    const isMoved = spot?.lat !== previousSpot?.lat || spot?.lng !== previousSpot?.lng;
    if (spot && isMoved && (spot.isLabelResolved || !previousSpot)) framePoint(spot);
  }

  return {
    viewport,
    framePoint,
    setZoom,
    isTooFarToPlacePin: !spot && zoom < MIN_PLACEMENT_ZOOM,
    zoomToward: (center: Coordinates) => setViewport({ center, zoom: zoom + ZOOM_STEP }),
  };
}
