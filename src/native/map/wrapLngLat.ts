import { normalizeSignedAngleDeg, type Coordinates, type LngLat } from '@thenabouts/domain';

/** A map that shows the antimeridian can report a longitude beyond ±180°. */
export function wrapLngLat([lng, lat]: LngLat): Coordinates {
  return { lat, lng: normalizeSignedAngleDeg(lng) };
}
