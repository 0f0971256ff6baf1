import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toRadians } from '@thenabouts/domain';
import fc from 'fast-check';

import {
  computeEdgeArrow,
  createViewport,
  isInViewport,
  projectBearing,
} from '@/services/capture/projection';
import {
  conjugateQuaternion,
  createPoseQuaternion,
  rotateVector,
} from '@/services/heading/quaternion';

import { assertClose } from '../../support/assertClose';
import {
  assertAngleClose,
  createAngleArbitrary,
  createPoseArbitrary,
} from '../../support/heading/angles';

const OPTIONS = { seed: 3, numRuns: 2000 };
const VIEWPORT = createViewport(390, 844, 64);
const ARROW_BOUNDS = { x: 160, y: 230 };

test('half the field of view reaches the edge of the image', () => {
  const { x, y } = projectBearing(0, { azimuthDeg: 0, pitchDeg: 32, rollDeg: 0 }, VIEWPORT);
  assertClose(x, 0, 1e-9);
  assertClose(y, VIEWPORT.height / 2, 1e-9);
});

test('the projection equals a pinhole camera on the attitude quaternion', () => {
  fc.assert(
    fc.property(createPoseArbitrary(90), createAngleArbitrary(-720, 720), (pose, bearingDeg) => {
      const bearing = toRadians(bearingDeg);
      const worldToDevice = conjugateQuaternion(createPoseQuaternion(pose));
      const ray = rotateVector(worldToDevice, { x: Math.sin(bearing), y: Math.cos(bearing), z: 0 });
      const offset = projectBearing(bearingDeg, pose, VIEWPORT);
      if (ray.z >= 0) assert.equal(offset, null);
      if (ray.z < -0.2) {
        assertClose(offset.x, (VIEWPORT.focalLength * ray.x) / -ray.z, 1e-6);
        assertClose(offset.y, (VIEWPORT.focalLength * ray.y) / ray.z, 1e-6);
      }
    }),
    OPTIONS,
  );
});

test('either the spot is on the screen, or an arrow lies on the bounds', () => {
  fc.assert(
    fc.property(createPoseArbitrary(90), createAngleArbitrary(-60, 60), (pose, relativeDeg) => {
      const bearingDeg = pose.azimuthDeg + relativeDeg;
      const offset = projectBearing(bearingDeg, pose, VIEWPORT);
      const arrow = computeEdgeArrow(bearingDeg, pose, VIEWPORT, ARROW_BOUNDS);
      assert.equal(arrow === null, offset !== null && isInViewport(offset, VIEWPORT, 0));
      if (!arrow) return;
      const fractions = [arrow.x / ARROW_BOUNDS.x, arrow.y / ARROW_BOUNDS.y].map(Math.abs);
      assertClose(Math.max(...fractions), 1, 1e-9);
    }),
    OPTIONS,
  );
});

test('the arrow points along the horizon toward the shorter turn', () => {
  fc.assert(
    fc.property(
      createPoseArbitrary(90),
      createAngleArbitrary(40, 179),
      fc.constantFrom(-1, 1),
      (pose, turnDeg, side) => {
        const bearingDeg = pose.azimuthDeg + side * turnDeg;
        const { angleDeg } = computeEdgeArrow(bearingDeg, pose, VIEWPORT, ARROW_BOUNDS);
        assertAngleClose(angleDeg, (side > 0 ? 0 : 180) - pose.rollDeg, 1e-6);
      },
    ),
    OPTIONS,
  );
});

test('within the arc the arrow points toward the horizon', () => {
  for (const pitchDeg of [-90, -50, 50, 90]) {
    const pose = { azimuthDeg: 0, pitchDeg, rollDeg: 0 };
    const { angleDeg } = computeEdgeArrow(0, pose, VIEWPORT, ARROW_BOUNDS);
    assertAngleClose(angleDeg, 90 * Math.sign(pitchDeg), 1e-6);
  }
});
