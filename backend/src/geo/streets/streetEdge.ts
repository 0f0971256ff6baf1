import type { LngLat } from '@thenabouts/domain';

/** A piece of street between two junctions. Pedestrians use it in both directions. */
export interface StreetEdge {
  id: number;
  startNode: number;
  endNode: number;
  lengthM: number;
  /** Equal for edges that a walking route can connect. Null if the edge only gives a label. */
  component: number | null;
  name: string | null;
  isUnderground: boolean;
  path: LngLat[];
}

type StoredEdge = [
  id: number,
  startNode: number,
  endNode: number,
  lengthCm: number,
  component: number | null,
  name: string | null,
  undergroundFlag: number,
  /** Alternating longitude and latitude, each as the difference from the previous vertex. */
  deltas: number[],
];

/** OpenStreetMap's precision. */
export const UNITS_PER_DEGREE = 1e7;

export function roundPosition([lng, lat]: LngLat): LngLat {
  const roundDegrees = (degrees: number) =>
    Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
  return [roundDegrees(lng), roundDegrees(lat)];
}

function encodePath(path: readonly LngLat[]): number[] {
  const deltas: number[] = [];
  let previousLng = 0;
  let previousLat = 0;
  for (const position of path) {
    const lng = Math.round(position[0] * UNITS_PER_DEGREE);
    const lat = Math.round(position[1] * UNITS_PER_DEGREE);
    deltas.push(lng - previousLng, lat - previousLat);
    previousLng = lng;
    previousLat = lat;
  }
  return deltas;
}

function decodePath(deltas: readonly number[]): LngLat[] {
  const path: LngLat[] = [];
  let lng = 0;
  let lat = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    lng += deltas[index] ?? 0;
    lat += deltas[index + 1] ?? 0;
    path.push([lng / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE]);
  }
  return path;
}

/** A stored tile is a JSON array of these. */
export function encodeEdge(edge: StreetEdge): string {
  return JSON.stringify([
    edge.id,
    edge.startNode,
    edge.endNode,
    // Rounding up keeps the straight-line distance a lower bound, which A* relies on.
    Math.ceil(edge.lengthM * 100),
    edge.component,
    edge.name,
    Number(edge.isUnderground),
    encodePath(edge.path),
  ] satisfies StoredEdge);
}

export function decodeTile(json: string): StreetEdge[] {
  return (JSON.parse(json) as StoredEdge[]).map(
    ([id, startNode, endNode, lengthCm, component, name, undergroundFlag, deltas]) => ({
      id,
      startNode,
      endNode,
      lengthM: lengthCm / 100,
      component,
      name,
      isUnderground: undergroundFlag === 1,
      path: decodePath(deltas),
    }),
  );
}
