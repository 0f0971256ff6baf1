import { toRadians } from '@thenabouts/domain';

import type { Quaternion, Vector3 } from '@/models/motion';
import type { CameraPose } from '@/models/pose';

export const X_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
export const Y_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
export const Z_AXIS: Vector3 = { x: 0, y: 0, z: 1 };

export function computeVectorLength({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

/** Hamilton product: the rotation `right` followed by the rotation `left`. */
export function multiplyQuaternions(left: Quaternion, right: Quaternion): Quaternion {
  return {
    w: left.w * right.w - left.x * right.x - left.y * right.y - left.z * right.z,
    x: left.w * right.x + left.x * right.w + left.y * right.z - left.z * right.y,
    y: left.w * right.y - left.x * right.z + left.y * right.w + left.z * right.x,
    z: left.w * right.z + left.x * right.y - left.y * right.x + left.z * right.w,
  };
}

/** The inverse of a unit quaternion. */
export function conjugateQuaternion({ w, x, y, z }: Quaternion): Quaternion {
  return { w, x: -x, y: -y, z: -z };
}

export function normalizeQuaternion({ w, x, y, z }: Quaternion): Quaternion {
  const norm = Math.hypot(w, x, y, z);
  return { w: w / norm, x: x / norm, y: y / norm, z: z / norm };
}

export function rotateVector(rotation: Quaternion, vector: Vector3): Vector3 {
  const { x, y, z } = multiplyQuaternions(
    multiplyQuaternions(rotation, { w: 0, x: vector.x, y: vector.y, z: vector.z }),
    conjugateQuaternion(rotation),
  );
  return { x, y, z };
}

/** A right-handed rotation about `axis`, which has any length. A zero axis gives the identity. */
export function createAxisAngleQuaternion(axis: Vector3, angleRad: number): Quaternion {
  const axisLength = computeVectorLength(axis);
  if (axisLength === 0) return { w: 1, x: 0, y: 0, z: 0 };
  const scale = Math.sin(angleRad / 2) / axisLength;
  return { w: Math.cos(angleRad / 2), x: axis.x * scale, y: axis.y * scale, z: axis.z * scale };
}

/** The shortest world-frame rotation between two attitudes, as its axis times its radians. */
export function computeRotationBetween(from: Quaternion, to: Quaternion): Vector3 {
  const { w, x, y, z } = multiplyQuaternions(to, conjugateQuaternion(from));
  const sinHalfAngle = Math.hypot(x, y, z);
  const scale = sinHalfAngle === 0 ? 0 : (2 * Math.atan(sinHalfAngle / w)) / sinHalfAngle;
  return { x: x * scale, y: y * scale, z: z * scale };
}

/** The rotation Rz(alpha)·Rx(beta)·Ry(gamma), as `DeviceMotion.rotation` describes it. */
export function createEulerZxyQuaternion(
  alphaRad: number,
  betaRad: number,
  gammaRad: number,
): Quaternion {
  return multiplyQuaternions(
    multiplyQuaternions(
      createAxisAngleQuaternion(Z_AXIS, alphaRad),
      createAxisAngleQuaternion(X_AXIS, betaRad),
    ),
    createAxisAngleQuaternion(Y_AXIS, gammaRad),
  );
}

/** The rotation from device axes to East-North-Up that gives the rear camera this pose. */
export function createPoseQuaternion({ azimuthDeg, pitchDeg, rollDeg }: CameraPose): Quaternion {
  return multiplyQuaternions(
    createEulerZxyQuaternion(toRadians(-azimuthDeg), toRadians(90 + pitchDeg), 0),
    createAxisAngleQuaternion(Z_AXIS, toRadians(-rollDeg)),
  );
}

/** Turns `attitude` about the world's vertical, so that every azimuth grows by `offsetDeg`. */
export function offsetAzimuth(attitude: Quaternion, offsetDeg: number): Quaternion {
  return multiplyQuaternions(createAxisAngleQuaternion(Z_AXIS, toRadians(-offsetDeg)), attitude);
}
