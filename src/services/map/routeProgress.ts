import {
  computeDistanceM,
  computePathLengthM,
  computeWalkingDurationS,
  findNearestPointOnPath,
  toLngLat,
  type Coordinates,
  type LngLat,
  type RouteResult,
} from '@thenabouts/domain';

import type { PositionFix } from '@/models/location';

/** Wider than a street, so that walking on its other side is still on the route. */
const OFF_ROUTE_DISTANCE_M = 35;
/** After a failed request, the route is requested again from this far on. */
const RETRY_DISTANCE_M = 100;

function measureRoute(coordinates: LngLat[]): RouteResult {
  const distanceM = Math.round(computePathLengthM(coordinates));
  return { coordinates, distanceM, durationS: computeWalkingDurationS(distanceM) };
}

export function buildStraightRoute(from: Coordinates, to: Coordinates): RouteResult {
  return measureRoute([toLngLat(from), toLngLat(to)]);
}

/** The rest of `route`: from `position` to its nearest point on the route, and onward. */
export function computeRemainingRoute(route: RouteResult, position: Coordinates): RouteResult {
  const { point, segmentIndex } = findNearestPointOnPath(route.coordinates, position);
  return measureRoute([toLngLat(position), point, ...route.coordinates.slice(segmentIndex + 1)]);
}

/** Whether `fix` needs a new request, given the `route` from `origin`, or null if that failed. */
export function needsReroute(
  route: RouteResult | null,
  origin: Coordinates,
  fix: PositionFix,
): boolean {
  const movedM = computeDistanceM(origin, fix);
  if (!route) return movedM > RETRY_DISTANCE_M;
  const offRouteM = findNearestPointOnPath(route.coordinates, fix).distanceM;
  return Math.min(movedM, offRouteM) > Math.max(OFF_ROUTE_DISTANCE_M, fix.accuracyM);
}
