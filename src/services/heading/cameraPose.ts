import { normalizeAzimuthDeg, toDegrees } from '@thenabouts/domain';

import type { Quaternion } from '@/models/motion';
import type { CameraPose } from '@/models/pose';

import { rotateVector, X_AXIS, Y_AXIS } from './quaternion';

const REAR_CAMERA_AXIS = { x: 0, y: 0, z: -1 };
const FLAT_BLEND_START_DEG = 70;
const FLAT_BLEND_END_DEG = 85;

/** Rises smoothly from 0 to 1 as the camera axis approaches the vertical. */
function computeFlatWeight(pitchDeg: number): number {
  const fraction =
    (Math.abs(pitchDeg) - FLAT_BLEND_START_DEG) / (FLAT_BLEND_END_DEG - FLAT_BLEND_START_DEG);
  const clamped = Math.min(1, Math.max(0, fraction));
  return clamped ** 2 * (3 - 2 * clamped);
}

/**
 * The inverse of `createPoseQuaternion`. A vertical camera axis has neither azimuth nor roll, so
 * near it the azimuth blends into the direction of the top edge and the roll into 0.
 */
export function computeCameraPose(attitude: Quaternion): CameraPose {
  const forward = rotateVector(attitude, REAR_CAMERA_AXIS);
  const top = rotateVector(attitude, Y_AXIS);
  const right = rotateVector(attitude, X_AXIS);
  const cosPitch = Math.hypot(forward.x, forward.y);
  const pitchDeg = toDegrees(Math.atan2(forward.z, cosPitch));

  const flatWeight = computeFlatWeight(pitchDeg);
  const cameraScale = flatWeight < 1 ? (1 - flatWeight) / cosPitch : 0;
  // With the camera pointing at the sky, the top edge points behind the user.
  const topScale = -Math.sign(pitchDeg) * flatWeight;
  const east = cameraScale * forward.x + topScale * top.x;
  const north = cameraScale * forward.y + topScale * top.y;

  return {
    azimuthDeg: normalizeAzimuthDeg(toDegrees(Math.atan2(east, north))),
    pitchDeg,
    rollDeg: toDegrees(Math.atan2(-right.z * cameraScale, top.z * cameraScale + flatWeight)),
  };
}
