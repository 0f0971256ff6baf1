import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeRelativeBearingDeg } from '@thenabouts/domain';
import fc from 'fast-check';

import { layOutMarkers } from '@/services/capture/markerLayout';

import { assertAngleClose, createAngleArbitrary } from '../../support/heading/angles';

const MIN_SEPARATION_DEG = 14;

const sightingsArbitrary = fc.array(
  fc.record({
    bearingDeg: fc.oneof(createAngleArbitrary(0, 360), fc.constantFrom(0, 359)),
    distanceM: fc.integer({ min: 0, max: 99 }),
  }),
  { maxLength: 50, size: 'max' },
);

test('every memory is in exactly one marker, and no two markers overlap', () => {
  fc.assert(
    fc.property(sightingsArbitrary, fc.integer({ min: 1, max: 3 }), (sightings, rowCount) => {
      const groups = layOutMarkers(sightings, rowCount, MIN_SEPARATION_DEG);
      const allMembers = groups.flatMap(({ members }) => members);
      assert.equal(allMembers.length, sightings.length);
      assert.ok(sightings.every((sighting) => allMembers.includes(sighting)));

      groups.forEach(({ primary, members, rowIndex }, index) => {
        assert.ok(rowIndex < rowCount);
        for (const member of members) {
          assert.ok(member.distanceM >= primary.distanceM);
          assertAngleClose(member.bearingDeg, primary.bearingDeg, MIN_SEPARATION_DEG);
        }
        for (const other of groups.slice(0, index).filter((group) => group.rowIndex === rowIndex)) {
          const angleDeg = computeRelativeBearingDeg(other.primary.bearingDeg, primary.bearingDeg);
          assert.ok(Math.abs(angleDeg) >= MIN_SEPARATION_DEG);
        }
      });
    }),
    { seed: 3, numRuns: 300 },
  );
});
