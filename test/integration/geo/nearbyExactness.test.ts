import { after, before, test } from 'node:test';

import { computeDestination } from '@thenabouts/domain';

import { insertMemories } from '../../../dev/loadTest/insertMemories';
import { createRandomGenerator } from '../../../dev/town/random';
import {
  assertNearestMemories,
  computeNearestDistances,
  formatNearbyPath,
} from '../../support/geo/nearbyReference';
import { expectSuccess } from '../../support/httpClient';
import { startTestBackend } from '../../support/testBackend';

const CENTERS = {
  'a northern city': { lat: 35.6, lng: 139 },
  'its mirror image across the equator': { lat: -35.6, lng: 139 },
  'the equator': { lat: 0.001, lng: 32 },
  'the antimeridian': { lat: -16.8, lng: 180 },
  'the north pole': { lat: 90, lng: 0 },
  'the south pole': { lat: -89.999, lng: 77 },
};
/** Its memories are nearly equally far away, so their order in the plane is far from true. */
const RING_CENTER = { lat: 20, lng: -100 };
const SHARED_SPOT = { lat: 48, lng: 11 };

const random = createRandomGenerator(7);
const offsetRandomly = (center, distanceM) => computeDestination(center, random(0, 360), distanceM);
const scatterAround = (center) => offsetRandomly(center, 10 ** random(1, 4.8));
const positions = [
  ...Object.values(CENTERS).flatMap((center) =>
    Array.from({ length: 600 }, () => scatterAround(center)),
  ),
  ...Array.from({ length: 600 }, () => offsetRandomly(RING_CENTER, random(39_990, 40_010))),
  ...Array(300).fill(SHARED_SPOT),
  ...[0, 5e-324, -5e-324, 1e-310, 1e-200, 1e-160].map((angle) => ({ lat: angle, lng: angle })),
];

const backend = await startTestBackend();
before(() => insertMemories(backend.database, positions));
after(backend.stop);

async function assertExactReply(query) {
  const memories = await expectSuccess(backend.visitor.get(formatNearbyPath(query)));
  assertNearestMemories(memories, query, computeNearestDistances(positions, query));
}

for (const [name, center] of Object.entries({
  ...CENTERS,
  'angles that underflow when squared': { lat: 1e-315, lng: 1e-315 },
  'the centre of a ring': RING_CENTER,
  'many memories at one spot': SHARED_SPOT,
  'an empty place that mirrors that spot': { ...SHARED_SPOT, lat: -SHARED_SPOT.lat },
})) {
  test(`nearby equals brute force around ${name}`, async () => {
    for (const radiusM of [1, 300, 5000, 40_000, 50_000]) {
      for (const limit of [1, 50, 200]) {
        await assertExactReply({ ...center, radiusM, limit });
        await assertExactReply({ ...scatterAround(center), radiusM, limit });
      }
    }
  });
}
