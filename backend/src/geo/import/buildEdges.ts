import { computePathLengthM } from '@thenabouts/domain';

import type { StreetEdge } from '../streets/streetEdge';
import { ComponentFinder } from './componentFinder';
import type { NodeIndex } from './nodeIndex';
import type { StreetWay } from './readExtract';

/** Each tile that an edge crosses stores all of it, so long ways are split. */
const MAX_EDGE_VERTEX_COUNT = 32;

type WayPart = Pick<StreetEdge, 'startNode' | 'endNode' | 'path'>;

function countNodeUses(streets: StreetWay[], nodes: NodeIndex): Uint8ClampedArray {
  const useCounts = new Uint8ClampedArray(nodes.size);
  for (const street of streets) {
    if (!street.isWalkable) continue;
    for (const id of street.refs) {
      const index = nodes.findIndex(id);
      useCounts[index] = (useCounts[index] ?? 0) + 1;
    }
  }
  return useCounts;
}

/** Splits a way at junctions and barriers, and leaves a gap where the extract lacks a node. */
function splitWay({ refs }: StreetWay, nodes: NodeIndex, useCounts: Uint8ClampedArray): WayPart[] {
  const parts: WayPart[] = [];
  let part: WayPart | undefined;
  for (const id of refs) {
    const index = nodes.findIndex(id);
    const position = nodes.getPosition(index);
    if (!position) {
      part = undefined;
      continue;
    }
    if (part) {
      part.path.push(position);
      part.endNode = index;
    }
    const isJunction = (useCounts[index] ?? 0) > 1;
    if (
      !part ||
      isJunction ||
      nodes.isBarrier(index) ||
      part.path.length >= MAX_EDGE_VERTEX_COUNT
    ) {
      part = { startNode: index, endNode: index, path: [position] };
      parts.push(part);
    }
  }
  return parts.filter(({ path }) => path.length > 1);
}

/** Analyses the whole network, and returns a function that gives the edges of one of its ways. */
export function createEdgeBuilder(streets: StreetWay[], nodes: NodeIndex) {
  const useCounts = countNodeUses(streets, nodes);
  const listOpenEnds = ({ startNode, endNode }: WayPart) =>
    [startNode, endNode].filter((node) => !nodes.isBarrier(node));

  const components = new ComponentFinder(nodes.size);
  for (const street of streets) {
    if (!street.isWalkable) continue;
    for (const part of splitWay(street, nodes, useCounts)) {
      const [firstEnd, secondEnd] = listOpenEnds(part);
      if (firstEnd === undefined) continue;
      components.addEdge(firstEnd, secondEnd ?? firstEnd, computePathLengthM(part.path));
    }
  }

  let edgeCount = 0;
  function buildEdge(street: StreetWay, part: WayPart): StreetEdge {
    const id = edgeCount++;
    const [openEnd] = street.isWalkable ? listOpenEnds(part) : [];
    return {
      id,
      // An end at a barrier gets a node number of its own, which makes it a dead end.
      startNode: nodes.isBarrier(part.startNode) ? nodes.size + 2 * id : part.startNode,
      endNode: nodes.isBarrier(part.endNode) ? nodes.size + 2 * id + 1 : part.endNode,
      lengthM: computePathLengthM(part.path),
      component: openEnd === undefined ? null : components.findRoutableComponent(openEnd),
      name: street.name,
      isUnderground: street.isUnderground,
      path: part.path,
    };
  }

  return (street: StreetWay): StreetEdge[] =>
    splitWay(street, nodes, useCounts)
      .map((part) => buildEdge(street, part))
      .filter(({ component, name }) => component !== null || name !== null);
}
