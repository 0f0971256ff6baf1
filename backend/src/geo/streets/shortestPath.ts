import {
  computeDistanceM,
  computePathLengthM,
  toCoordinates,
  type Coordinates,
  type LngLat,
} from '@thenabouts/domain';
import TinyQueue from 'tinyqueue';

import type { StreetPoint } from './snapToStreet';
import type { StreetGraph } from './streetGraph';
import { TILE_SIZE_M } from './tileGrid';

/** Reaching a tile that is not loaded also loads those around it, to save round trips. */
const PREFETCH_RADIUS_M = TILE_SIZE_M;
const DESTINATION_NODE = -1;

/** Arrival at `node` along `path`, which is traversed backward if `isReversed`. */
interface Step {
  node: number;
  position: Coordinates;
  path: LngLat[];
  isReversed: boolean;
  walkedM: number;
  /** `walkedM` plus the straight-line distance to the destination. */
  estimateM: number;
  previous?: Step;
}

/** The two ways along its edge from a street point to a node. */
function listExits({ edge, point, segmentIndex }: StreetPoint) {
  return [
    { node: edge.startNode, path: [point, ...edge.path.slice(0, segmentIndex + 1).reverse()] },
    {
      node: edge.endNode,
      path: [point, ...edge.path.slice(Math.min(segmentIndex + 1, edge.path.length - 1))],
    },
  ].map((exit) => ({ ...exit, lengthM: computePathLengthM(exit.path) }));
}

function getPathWithinEdge(from: StreetPoint, to: StreetPoint): LngLat[] {
  if (from.segmentIndex > to.segmentIndex) return getPathWithinEdge(to, from).reverse();
  return [
    from.point,
    ...from.edge.path.slice(from.segmentIndex + 1, to.segmentIndex + 1),
    to.point,
  ];
}

function joinSteps(lastStep: Step): LngLat[] {
  const paths: LngLat[][] = [];
  for (let step: Step | undefined = lastStep; step; step = step.previous) {
    paths.push(step.isReversed ? step.path.toReversed() : step.path);
  }
  return paths.reverse().flat();
}

/** A* that loads tiles as the search reaches them. Null if no path is within `maxLengthM`. */
export async function findShortestPath(
  graph: StreetGraph,
  from: StreetPoint,
  to: StreetPoint,
  maxLengthM: number,
): Promise<LngLat[] | null> {
  const destination = toCoordinates(to.point);
  const destinationExits = listExits(to);
  const queue = new TinyQueue<Step>([], (left, right) => left.estimateM - right.estimateM);
  const minWalkedByNode = new Map<number, number>();

  function enqueueStep(
    previous: Step | undefined,
    node: number,
    { path, lengthM }: { path: LngLat[]; lengthM: number },
    isReversed: boolean,
  ): void {
    const walkedM = (previous?.walkedM ?? 0) + lengthM;
    const end = path.at(isReversed ? 0 : -1);
    if (!end || walkedM >= (minWalkedByNode.get(node) ?? Infinity)) return;
    const position = toCoordinates(end);
    const estimateM = walkedM + computeDistanceM(position, destination);
    if (estimateM > maxLengthM) return;
    minWalkedByNode.set(node, walkedM);
    queue.push({ node, position, path, isReversed, walkedM, estimateM, previous });
  }

  for (const exit of listExits(from)) enqueueStep(undefined, exit.node, exit, false);
  if (from.edge.id === to.edge.id) {
    const path = getPathWithinEdge(from, to);
    enqueueStep(undefined, DESTINATION_NODE, { path, lengthM: computePathLengthM(path) }, false);
  }

  for (let step = queue.pop(); step; step = queue.pop()) {
    const { node, position } = step;
    if (node === DESTINATION_NODE) return joinSteps(step);
    if (step.walkedM !== minWalkedByNode.get(node)) continue;
    if (!graph.isLoaded(position)) await graph.loadAround(position, PREFETCH_RADIUS_M);

    for (const exit of destinationExits) {
      if (exit.node === node) enqueueStep(step, DESTINATION_NODE, exit, true);
    }
    for (const edge of graph.listEdgesAt(node, position)) {
      const isReversed = edge.endNode === node;
      enqueueStep(step, isReversed ? edge.startNode : edge.endNode, edge, isReversed);
    }
  }
  return null;
}
