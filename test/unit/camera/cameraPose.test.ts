import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { computeCameraPose } from '@/services/heading/cameraPose';
import { computeGeomagneticField } from '@/services/heading/geomagneticField';
import {
  createPoseQuaternion,
  offsetAzimuth,
  rotateVector,
  X_AXIS,
} from '@/services/heading/quaternion';

import { assertClose } from '../../support/assertClose';
import {
  assertAngleClose,
  createAngleArbitrary,
  createPoseArbitrary,
} from '../../support/heading/angles';

const OPTIONS = { seed: 3, numRuns: 1000 };

function roundTripPose(pose) {
  return computeCameraPose(createPoseQuaternion(pose));
}

test('known attitudes give the azimuth of the rear camera', () => {
  const cases = [
    [{ w: Math.SQRT1_2, x: Math.SQRT1_2, y: 0, z: 0 }, 0],
    [{ w: 0.5, x: 0.5, y: -0.5, z: -0.5 }, 90],
    [{ w: 0, x: 0, y: Math.SQRT1_2, z: Math.SQRT1_2 }, 180],
    [{ w: 0.5, x: 0.5, y: 0.5, z: 0.5 }, 270],
  ];
  for (const [attitude, expectedAzimuthDeg] of cases) {
    const { azimuthDeg, pitchDeg, rollDeg } = computeCameraPose(attitude);
    assertAngleClose(azimuthDeg, expectedAzimuthDeg, 1e-9);
    assertClose(Math.hypot(pitchDeg, rollDeg), 0, 1e-9);
  }
});

test('a positive roll lowers the right edge', () => {
  const attitude = createPoseQuaternion({ azimuthDeg: 0, pitchDeg: 0, rollDeg: 30 });
  assertClose(rotateVector(attitude, X_AXIS).z, -0.5, 1e-9);
});

test('the pose is recovered at any pitch and roll, and an offset moves only the azimuth', () => {
  fc.assert(
    fc.property(createPoseArbitrary(70), createAngleArbitrary(-180, 180), (pose, offsetDeg) => {
      const actual = computeCameraPose(offsetAzimuth(createPoseQuaternion(pose), offsetDeg));
      assert.ok(actual.azimuthDeg >= 0 && actual.azimuthDeg < 360);
      assertAngleClose(actual.azimuthDeg, pose.azimuthDeg + offsetDeg, 1e-6);
      assertClose(actual.pitchDeg, pose.pitchDeg, 1e-6);
      assertAngleClose(actual.rollDeg, pose.rollDeg, 1e-6);
    }),
    OPTIONS,
  );
});

test('tilting from the ground to the sky keeps the azimuth', () => {
  fc.assert(
    fc.property(createPoseArbitrary(90, 0), (pose) =>
      assertAngleClose(roundTripPose(pose).azimuthDeg, pose.azimuthDeg, 1e-6),
    ),
    OPTIONS,
  );
});

test('a lowered phone blends into the direction of its top edge without a jump', () => {
  fc.assert(
    fc.property(createPoseArbitrary(0, 90), (pose) => {
      let previousAzimuthDeg = pose.azimuthDeg;
      for (let pitchDeg = -60; pitchDeg >= -90; pitchDeg -= 0.125) {
        const { azimuthDeg } = roundTripPose({ ...pose, pitchDeg });
        assertAngleClose(azimuthDeg, previousAzimuthDeg, 1.5);
        previousAzimuthDeg = azimuthDeg;
      }
      assertAngleClose(previousAzimuthDeg, pose.azimuthDeg + pose.rollDeg, 1e-6);
    }),
    { ...OPTIONS, numRuns: 100 },
  );
});

test('the geomagnetic field has the expected signs, at any date', () => {
  for (const date of ['1970-01-01', '2026-06-01', '2045-01-01']) {
    const helsinki = computeGeomagneticField({ lat: 60.17, lng: 24.94 }, new Date(date));
    assertClose(helsinki.declinationDeg, 10.5, 1.5);
    assertClose(helsinki.horizontalUt, 14.7, 1);
    assertClose(helsinki.upwardUt, -50.8, 1);
    const capeTown = computeGeomagneticField({ lat: -33.92, lng: 18.42 }, new Date(date));
    assert.ok(capeTown.declinationDeg < -20 && capeTown.upwardUt > 0);
  }
});
