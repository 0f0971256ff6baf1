import { computeDistanceM, type Coordinates, type NearbyMemory } from '@thenabouts/domain';

/** Pins closer than this cover each other at street zoom. */
const SAME_SPOT_RADIUS_M = 10;

/** Memories that share one pin. The pin stands at the first. */
export type PinGroup = [NearbyMemory, ...NearbyMemory[]];

/** Returns the memories with `distanceM` measured from `origin`, nearest first. */
export function sortByDistance(memories: NearbyMemory[], origin: Coordinates): NearbyMemory[] {
  return memories
    .map((memory) => ({ ...memory, distanceM: computeDistanceM(origin, memory) }))
    .sort((left, right) => left.distanceM - right.distanceM);
}

/** Groups in id order, so that a group stays the same while the user moves. */
export function groupBySpot(memories: NearbyMemory[]): PinGroup[] {
  const groups: PinGroup[] = [];
  for (const memory of [...memories].sort((left, right) => (left.id < right.id ? -1 : 1))) {
    const group = groups.find(([first]) => computeDistanceM(first, memory) < SAME_SPOT_RADIUS_M);
    if (group) group.push(memory);
    else groups.push([memory]);
  }
  return groups;
}
