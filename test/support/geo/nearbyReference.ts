import assert from 'node:assert/strict';

import { computeDistanceM, NEARBY_LIMITS } from '@thenabouts/domain';

import { assertClose } from '../assertClose';

export function formatNearbyPath(query) {
  return `/memories/nearby?${new URLSearchParams(query)}`;
}

/** The distances that a nearby reply must have, by haversine over every position. */
export function computeNearestDistances(positions, query) {
  const { radiusM = NEARBY_LIMITS.defaultRadiusM, limit = NEARBY_LIMITS.defaultCount } = query;
  return positions
    .map((position) => computeDistanceM(query, position))
    .filter((distanceM) => distanceM <= radiusM)
    .sort((left, right) => left - right)
    .slice(0, limit);
}

/** Compares distances, because memories at an equal distance may come in any order. */
export function assertNearestMemories(memories, query, expectedDistancesM) {
  assert.equal(memories.length, expectedDistancesM.length, JSON.stringify(query));
  assert.equal(new Set(memories.map(({ id }) => id)).size, memories.length);
  memories.forEach((memory, index) => {
    assertClose(computeDistanceM(query, memory), expectedDistancesM[index], 1e-6);
    assertClose(memory.distanceM, expectedDistancesM[index], 1e-3);
  });
}
