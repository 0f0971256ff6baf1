import {
  computeDistanceM,
  computePathLengthM,
  computeWalkingDurationS,
  toLngLat,
  type Coordinates,
  type LngLat,
  type RouteResult,
} from '@thenabouts/domain';

import { findMinimum } from '../collections';
import { findShortestPath } from './shortestPath';
import { getSnapCost, listSnapCandidates, type StreetPoint } from './snapToStreet';
import { roundPosition } from './streetEdge';
import type { StreetGraph } from './streetGraph';

/** An endpoint farther than this from a walkable street is outside the imported area. */
const MAX_SNAP_DISTANCE_M = 500;
/** Bounds the search: a route exceeds the straight line by at most two hours of walking. */
const MAX_DETOUR_M = 10_000;

/** The best point to join each connected component near `position`. */
async function snapToComponents(graph: StreetGraph, position: Coordinates) {
  const candidates = await listSnapCandidates(
    graph,
    position,
    MAX_SNAP_DISTANCE_M,
    ({ component }) => component !== null,
  );
  // Of equal keys the last one stays, so the cheapest comes last.
  candidates.sort((left, right) => getSnapCost(right) - getSnapCost(left));
  return new Map(candidates.map((candidate) => [candidate.edge.component, candidate]));
}

async function snapEndpoints(graph: StreetGraph, from: Coordinates, to: Coordinates) {
  const starts = await snapToComponents(graph, from);
  const ends = await snapToComponents(graph, to);
  const connectedPairs = [...starts].flatMap(([component, start]): [StreetPoint, StreetPoint][] => {
    const end = ends.get(component);
    return end ? [[start, end]] : [];
  });
  return findMinimum(connectedPairs, ([start, end]) => getSnapCost(start) + getSnapCost(end));
}

function removeRepeatedVertices(path: LngLat[]): LngLat[] {
  return path.filter(
    ([lng, lat], index) => lng !== path[index - 1]?.[0] || lat !== path[index - 1]?.[1],
  );
}

/** The shortest walk, starting exactly at `from` and ending exactly at `to`. */
export async function findWalkingRoute(
  graph: StreetGraph,
  from: Coordinates,
  to: Coordinates,
): Promise<RouteResult | null> {
  const endpoints = await snapEndpoints(graph, from, to);
  const maxLengthM = computeDistanceM(from, to) + MAX_DETOUR_M;
  const path = endpoints && (await findShortestPath(graph, ...endpoints, maxLengthM));
  if (!path) return null;
  const coordinates = removeRepeatedVertices([
    toLngLat(from),
    ...path.map(roundPosition),
    toLngLat(to),
  ]);
  // A GeoJSON line needs two positions, also when both endpoints are one point on a street.
  if (coordinates.length === 1) coordinates.push(toLngLat(to));
  const distanceM = Math.round(computePathLengthM(coordinates));
  return { coordinates, distanceM, durationS: computeWalkingDurationS(distanceM) };
}
