import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  computePathLengthM,
  computeRelativeBearingDeg,
  computeWalkingDurationS,
  EARTH_RADIUS_M,
  findNearestPointOnPath,
  getDistanceBand,
  isLowAccuracy,
  normalizeSignedAngleDeg,
  toLngLat,
} from '@thenabouts/domain';
import fc from 'fast-check';

import { assertClose } from '../../support/assertClose';

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

test('haversine gives known arcs, across the antimeridian and between antipodes too', () => {
  const degreeM = (Math.PI * EARTH_RADIUS_M) / 180;
  assertClose(computeDistanceM({ lat: 48, lng: 15 }, { lat: 49, lng: 15 }), degreeM, 1e-6);
  assertClose(computeDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }), degreeM, 1e-6);
  assertClose(computeDistanceM({ lat: 10, lng: 20 }, { lat: -10, lng: -160 }), 180 * degreeM, 1);
});

test('distance and bearing invert computeDestination', () => {
  const origins = fc.record({
    lat: createNumberArbitrary(-85, 85),
    lng: createNumberArbitrary(-180, 180),
  });
  fc.assert(
    fc.property(
      origins,
      createNumberArbitrary(0, 360),
      createNumberArbitrary(1, 50_000),
      (origin, bearingDeg, distanceM) => {
        const destination = computeDestination(origin, bearingDeg, distanceM);
        assertClose(computeDistanceM(origin, destination), distanceM, 1e-3);
        assertClose(
          normalizeSignedAngleDeg(computeBearingDeg(origin, destination) - bearingDeg),
          0,
          1e-3,
        );
      },
    ),
    { seed: 1 },
  );
});

test('the relative bearing takes the short way across north', () => {
  assert.equal(computeRelativeBearingDeg(10, 350), 20);
  assert.equal(computeRelativeBearingDeg(350, 10), -20);
  assert.equal(Math.abs(computeRelativeBearingDeg(180, 0)), 180);
});

test('100 m and 1,000 m both belong to the walking band', () => {
  assert.deepEqual([0, 99.99, 100, 1000, 1000.01].map(getDistanceBand), [
    'camera',
    'camera',
    'walk',
    'walk',
    'drive',
  ]);
});

test('accuracy is low above 50 m', () => {
  assert.deepEqual([50, 50.1].map(isLowAccuracy), [false, true]);
});

test('walking time is at 5 km/h', () => {
  assert.equal(computeWalkingDurationS(500), 360);
});

test('a position projects onto the nearest segment of a path, or onto its end', () => {
  const start = { lat: 60, lng: 179.999 };
  const corner = computeDestination(start, 90, 200);
  const end = computeDestination(corner, 0, 100);
  const path = [start, corner, end].map(toLngLat);
  assertClose(computePathLengthM(path), 300, 0.01);

  const beside = findNearestPointOnPath(
    path,
    computeDestination(computeDestination(start, 90, 120), 180, 15),
  );
  assert.equal(beside.segmentIndex, 0);
  assertClose(beside.distanceM, 15, 0.05);
  assertClose(findNearestPointOnPath(path, computeDestination(end, 0, 30)).distanceM, 30, 0.05);
});
