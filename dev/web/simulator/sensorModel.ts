import { toDegrees } from '@thenabouts/domain';

import type { MotionSample, Quaternion, Vector3 } from '@/models/motion';
import type { CameraPose } from '@/models/pose';
import type { GeomagneticField } from '@/services/heading/geomagneticField';
import {
  conjugateQuaternion,
  createPoseQuaternion,
  multiplyQuaternions,
  offsetAzimuth,
  rotateVector,
} from '@/services/heading/quaternion';

/** Time constant with which the operating system's heading follows a changed field. */
const FUSION_TIME_CONSTANT_S = 2;

interface SensorConditions {
  timestampS: number;
  /** The true pose. */
  pose: CameraPose;
  field: GeomagneticField;
  isDisturbed: boolean;
}

/** The field of a steel structure nearby, in magnetic East-North-Up. */
function computeDisturbanceUt(timestampS: number): Vector3 {
  return { x: 16 + 6 * Math.sin(timestampS / 2), y: 0, z: -38 };
}

/** The body rate that turns `from` into `to` within `intervalS`. */
function computeRotationRate(from: Quaternion, to: Quaternion, intervalS: number): Vector3 {
  const { w, x, y, z } = multiplyQuaternions(conjugateQuaternion(from), to);
  const halfAngleSine = Math.hypot(x, y, z);
  if (halfAngleSine === 0 || intervalS === 0) return { x: 0, y: 0, z: 0 };
  const scale = (2 * Math.atan(halfAngleSine / w)) / halfAngleSine / intervalS;
  return { x: x * scale, y: y * scale, z: z * scale };
}

/**
 * Returns a function that gives a phone's reading for each of a sequence of conditions. A
 * disturbance bends the field and pulls the fused attitude along; the gyroscope does not see it.
 */
export function createSensorModel(): (conditions: SensorConditions) => MotionSample {
  let previous: { timestampS: number; attitude: Quaternion } | null = null;
  let headingErrorDeg = 0;

  return ({ timestampS, pose, field, isDisturbed }) => {
    const attitude = offsetAzimuth(createPoseQuaternion(pose), -field.declinationDeg);
    const last = previous ?? { timestampS, attitude };
    const intervalS = timestampS - last.timestampS;
    previous = { timestampS, attitude };

    const { x, y, z } = isDisturbed ? computeDisturbanceUt(timestampS) : { x: 0, y: 0, z: 0 };
    const fieldUt = { x, y: y + field.horizontalUt, z: z + field.upwardUt };
    const fieldErrorDeg = -toDegrees(Math.atan2(fieldUt.x, fieldUt.y));
    headingErrorDeg +=
      (fieldErrorDeg - headingErrorDeg) * (1 - Math.exp(-intervalS / FUSION_TIME_CONSTANT_S));

    return {
      timestampS,
      attitude: offsetAzimuth(attitude, headingErrorDeg),
      rotationRateRadPerS: computeRotationRate(last.attitude, attitude, intervalS),
      magneticFieldUt: rotateVector(conjugateQuaternion(attitude), fieldUt),
    };
  };
}
