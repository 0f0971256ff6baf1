import { toDegrees } from '@thenabouts/domain';

import type { MotionSample, Quaternion, Vector3 } from '@/models/motion';
import type { CameraPose } from '@/models/pose';

import { createAttitudeStabilizer } from './attitudeStabilizer';
import { computeCameraPose } from './cameraPose';
import type { GeomagneticField } from './geomagneticField';
import {
  computeRotationBetween,
  computeVectorLength,
  createAxisAngleQuaternion,
  multiplyQuaternions,
  offsetAzimuth,
  rotateVector,
} from './quaternion';
import { createYawCorrector } from './yawCorrector';

const MAX_SAMPLE_GAP_S = 0.15;
const DEVIATION_MEAN_TIME_CONSTANT_S = 20;
const UNRELIABLE_DEVIATION_UT = 19;
const RELIABLE_DEVIATION_UT = 17;

export interface HeadingEstimate {
  /** Refers to true north. */
  pose: CameraPose;
  isCompassUnreliable: boolean;
}

function computeSystemYawDeg(
  from: Quaternion,
  to: Quaternion,
  rate: Vector3,
  intervalS: number,
): number {
  const step = createAxisAngleQuaternion(rate, computeVectorLength(rate) * intervalS);
  return -toDegrees(computeRotationBetween(multiplyQuaternions(from, step), to).z);
}

export function createHeadingFilter(field: GeomagneticField) {
  const stabilizeAttitude = createAttitudeStabilizer();
  let updateCorrection: ReturnType<typeof createYawCorrector> | null = null;
  let previous: MotionSample | null = null;
  let meanDeviationUt = 0;
  let isCompassUnreliable = false;

  return function estimateHeading(sample: MotionSample): HeadingEstimate {
    const intervalS = previous ? sample.timestampS - previous.timestampS : Infinity;
    let correctionDeg = 0;
    if (sample.magneticFieldUt && sample.rotationRateRadPerS) {
      const { x, y, z } = rotateVector(sample.attitude, sample.magneticFieldUt);
      const observation = {
        correctionDeg: -toDegrees(Math.atan2(x, y)),
        deviationUt: Math.hypot(Math.hypot(x, y) - field.horizontalUt, z - field.upwardUt),
      };
      if (previous && updateCorrection && intervalS <= MAX_SAMPLE_GAP_S) {
        const systemYawDeg = computeSystemYawDeg(
          previous.attitude,
          sample.attitude,
          sample.rotationRateRadPerS,
          intervalS,
        );
        correctionDeg = updateCorrection(intervalS, systemYawDeg, observation);
        meanDeviationUt +=
          ((observation.deviationUt - meanDeviationUt) * intervalS) /
          DEVIATION_MEAN_TIME_CONSTANT_S;
        isCompassUnreliable =
          meanDeviationUt > (isCompassUnreliable ? RELIABLE_DEVIATION_UT : UNRELIABLE_DEVIATION_UT);
      } else {
        updateCorrection = createYawCorrector(observation);
      }
    }
    previous = sample;
    const attitude = offsetAzimuth(sample.attitude, correctionDeg + field.declinationDeg);
    return { pose: computeCameraPose(stabilizeAttitude(attitude, intervalS)), isCompassUnreliable };
  };
}
