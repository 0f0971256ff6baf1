import { toDegrees } from '@thenabouts/domain';

import type { MotionSample, Vector3 } from '@/models/motion';

import { computeFieldDeviationUt } from './fieldDeviation';
import type { GeomagneticField } from './geomagneticField';
import { computeSmoothingFactor, interpolateVectors } from './lowPass';
import {
  computeRotationBetween,
  computeVectorLength,
  createAxisAngleQuaternion,
  multiplyQuaternions,
  offsetAzimuth,
  rotateVector,
} from './quaternion';
import { createYawKalmanFilter } from './yawKalmanFilter';

const INITIAL_VARIANCE_DEG2 = 100;
const MEASUREMENT_NOISE_DEG2_S = 1000;
/** A still phone repeats one error, so measurements gain weight with the angle turned. */
const TURN_WEIGHT_S_PER_DEG = 0.2;
const DEVIATION_SCALE_UT = 5;
const DEVIATION_EXPONENT = 3;
/** Buildings shield the field: they weaken it by up to this fraction and hardly turn it. */
const MAX_ATTENUATION = 0.25;
/** A field that differs from its mean over this time has a source nearby, whatever its strength. */
const FIELD_MEAN_TIME_CONSTANT_S = 0.5;

export interface CompleteMotionSample extends MotionSample {
  rotationRateRadPerS: Vector3;
  magneticFieldUt: Vector3;
}

/** The azimuth that the operating system added between two samples beyond the gyroscope's. */
function computeSystemYawDeg(previous: MotionSample, sample: CompleteMotionSample): number {
  const { rotationRateRadPerS: rate, timestampS, attitude } = sample;
  const angleRad = computeVectorLength(rate) * (timestampS - previous.timestampS);
  const integrated = multiplyQuaternions(
    previous.attitude,
    createAxisAngleQuaternion(rate, angleRad),
  );
  return -toDegrees(computeRotationBetween(integrated, attitude).z);
}

/**
 * Estimates the angle to add to the operating system's azimuth. It follows the gyroscope, and moves
 * toward the magnetic heading only as far as the measured field resembles the undisturbed one.
 */
export function createYawCorrector(field: GeomagneticField, firstSample: CompleteMotionSample) {
  function computeVarianceScale(fieldUt: Vector3, fluctuationUt: number): number {
    const deviationUt = computeFieldDeviationUt(fieldUt, field, MAX_ATTENUATION);
    const ratio = Math.hypot(deviationUt, fluctuationUt) / DEVIATION_SCALE_UT;
    return (1 + ratio ** 2) ** DEVIATION_EXPONENT;
  }

  // The mean is kept in the gyroscope's frame, where the operating system cannot hide a change.
  let meanFieldUt = rotateVector(firstSample.attitude, firstSample.magneticFieldUt);
  let totalSystemYawDeg = 0;
  const kalmanFilter = createYawKalmanFilter(
    INITIAL_VARIANCE_DEG2 * computeVarianceScale(meanFieldUt, 0),
  );

  function updateFluctuationUt(sample: CompleteMotionSample, intervalS: number): number {
    const gyroscopeAttitude = offsetAzimuth(sample.attitude, -totalSystemYawDeg);
    const { x, y, z } = rotateVector(gyroscopeAttitude, sample.magneticFieldUt);
    const factor = computeSmoothingFactor(FIELD_MEAN_TIME_CONSTANT_S, intervalS);
    meanFieldUt = interpolateVectors(meanFieldUt, { x, y, z }, factor);
    return Math.hypot(x - meanFieldUt.x, y - meanFieldUt.y, z - meanFieldUt.z);
  }

  function addSample(previous: MotionSample, sample: CompleteMotionSample) {
    const intervalS = sample.timestampS - previous.timestampS;
    const systemYawDeg = computeSystemYawDeg(previous, sample);
    totalSystemYawDeg += systemYawDeg;
    kalmanFilter.predictState(intervalS, -systemYawDeg);

    const fieldUt = rotateVector(sample.attitude, sample.magneticFieldUt);
    const varianceScale = computeVarianceScale(fieldUt, updateFluctuationUt(sample, intervalS));
    const turnRateDegPerS = toDegrees(rotateVector(sample.attitude, sample.rotationRateRadPerS).z);
    const weightS = intervalS * (1 + TURN_WEIGHT_S_PER_DEG * Math.abs(turnRateDegPerS));
    kalmanFilter.applyMeasurement(
      -toDegrees(Math.atan2(fieldUt.x, fieldUt.y)),
      (MEASUREMENT_NOISE_DEG2_S / weightS) * varianceScale,
    );
  }

  return { addSample, getCorrectionDeg: kalmanFilter.getCorrectionDeg };
}
