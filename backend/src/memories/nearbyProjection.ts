// The plane of the `memories.position` column: a stereographic projection of each hemisphere onto
// the equatorial disc. It has no seam or singularity, and its scale is equal in all directions.
import { EARTH_RADIUS_M, toRadians, type Coordinates } from '@thenabouts/domain';

/** Covers the rounding differences between PostgreSQL's and JavaScript's trigonometry. */
const ROUNDING_MARGIN_M = 1e-6;

export function projectPosition({ lat, lng }: Coordinates): { x: number; y: number } {
  const radius = EARTH_RADIUS_M * Math.tan(toRadians(45 - Math.abs(lat) / 2));
  return { x: radius * Math.cos(toRadians(lng)), y: radius * Math.sin(toRadians(lng)) };
}

/** The radius of a circle in the plane that holds every position within `distanceM` of `center`. */
export function computePlanarRadius(center: Coordinates, distanceM: number): number {
  // The scale, 1 / (1 + sin |lat|), is greatest at the position nearest to the equator.
  const minLatRad = Math.max(0, toRadians(Math.abs(center.lat)) - distanceM / EARTH_RADIUS_M);
  return distanceM / (1 + Math.sin(minLatRad)) + ROUNDING_MARGIN_M;
}
