import {
  findNearestPointOnPath,
  type Coordinates,
  type NearestPathPoint,
} from '@thenabouts/domain';

import { findMinimum } from '../collections';
import type { StreetEdge } from './streetEdge';
import type { StreetGraph } from './streetGraph';

/** Most positions are this near to a street, which spares loading the tiles of the full radius. */
const INITIAL_RADIUS_M = 60;
const MAX_LABEL_DISTANCE_M = 300;
/** People are rarely in the tunnel below them, so its distance counts this many times. */
const UNDERGROUND_DISTANCE_FACTOR = 4;

export interface StreetPoint extends NearestPathPoint {
  edge: StreetEdge;
}

export function getSnapCost({ edge, distanceM }: StreetPoint): number {
  return edge.isUnderground ? distanceM * UNDERGROUND_DISTANCE_FACTOR : distanceM;
}

/** The nearest point of each eligible edge within `radiusM`. */
async function listStreetPoints(
  graph: StreetGraph,
  position: Coordinates,
  radiusM: number,
  isEligible: (edge: StreetEdge) => boolean,
): Promise<StreetPoint[]> {
  const edges = await graph.listEdgesAround(position, radiusM);
  return edges.filter(isEligible).flatMap((edge) => {
    const nearest = findNearestPointOnPath(edge.path, position);
    return nearest.distanceM <= radiusM ? { ...nearest, edge } : [];
  });
}

/** Like `listStreetPoints`, but looks beyond the immediate surroundings only if they are empty. */
export async function listSnapCandidates(
  graph: StreetGraph,
  position: Coordinates,
  maxDistanceM: number,
  isEligible: (edge: StreetEdge) => boolean,
): Promise<StreetPoint[]> {
  const nearPoints = await listStreetPoints(graph, position, INITIAL_RADIUS_M, isEligible);
  return nearPoints.length > 0
    ? nearPoints
    : listStreetPoints(graph, position, maxDistanceM, isEligible);
}

export async function findStreetName(
  graph: StreetGraph,
  position: Coordinates,
): Promise<string | null> {
  const isNamed = ({ name }: StreetEdge) => name !== null;
  const candidates = await listSnapCandidates(graph, position, MAX_LABEL_DISTANCE_M, isNamed);
  return findMinimum(candidates, getSnapCost)?.edge.name ?? null;
}
