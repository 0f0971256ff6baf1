import {
  computeDestination,
  computeDistanceM,
  NEARBY_LIMITS,
  normalizeSignedAngleDeg,
  type Coordinates,
} from '@thenabouts/domain';

import type { MapInsets, MapViewport } from '@/models/map';

const MIN_AREA_RADIUS_M = 150;
const PREFERRED_AREA_RADIUS_M = 250;
const SELECTION_MARGIN_M = 90;
const MAX_BOTTOM_INSET_FRACTION = 0.6;
const MIN_FRAME_HEIGHT = 140;

export const WORLD_VIEWPORT: MapViewport = { center: { lat: 30, lng: 0 }, zoom: 1 };

/** `pointCount` points, clockwise from north, on a circle around `center`. */
export function buildCircle(center: Coordinates, radiusM: number, pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) =>
    computeDestination(center, (index * 360) / pointCount, radiusM),
  );
}

/** Longitudes are unwrapped around `reference`, so the box stays small at the antimeridian. */
function computeBounds(reference: Coordinates, points: Coordinates[]): MapViewport {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(
    ({ lng }) => reference.lng + normalizeSignedAngleDeg(lng - reference.lng),
  );
  return { bounds: [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)] };
}

/** A neighbourhood around `center`, widened where needed to include the nearest memory. */
export function frameArea(center: Coordinates, memories: Coordinates[]): MapViewport {
  const distancesM = memories
    .map((memory) => computeDistanceM(center, memory))
    .filter((distanceM) => distanceM <= NEARBY_LIMITS.defaultRadiusM);
  const limitM = Math.max(PREFERRED_AREA_RADIUS_M, Math.min(...distancesM));
  const radiusM = Math.max(
    MIN_AREA_RADIUS_M,
    ...distancesM.filter((distanceM) => distanceM <= limitM),
  );
  return computeBounds(center, buildCircle(center, radiusM, 4));
}

export function frameSelection(memory: Coordinates, otherPoints: Coordinates[]): MapViewport {
  const marginM = otherPoints.length > 0 ? SELECTION_MARGIN_M : PREFERRED_AREA_RADIUS_M;
  return computeBounds(memory, [...buildCircle(memory, marginM, 4), ...otherPoints]);
}

/** Reduces the insets where they would leave the map no room to fit a viewport between them. */
export function limitInsets(insets: MapInsets, mapHeight: number): MapInsets {
  const bottom = Math.round(Math.min(insets.bottom, mapHeight * MAX_BOTTOM_INSET_FRACTION));
  const maxTop = Math.max(0, mapHeight - bottom - MIN_FRAME_HEIGHT);
  return { top: Math.min(insets.top, maxTop), bottom };
}
