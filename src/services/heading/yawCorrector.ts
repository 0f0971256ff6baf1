import { normalizeSignedAngleDeg } from '@thenabouts/domain';

const DEVIATION_SCALE_UT = 5;
const MEASUREMENT_NOISE_DEG2_S = 100;
const INNOVATION_SCALE_DEG = 20;
const INITIAL_YAW_VARIANCE_DEG2 = 100;
const INITIAL_DRIFT_SIGMA_DEG_PER_S = 0.4;
const YAW_NOISE_DEG2_PER_S = 0.0278;
const DRIFT_NOISE_DEG2_PER_S3 = 0.000533;

export interface FieldObservation {
  correctionDeg: number;
  deviationUt: number;
}

function computeVarianceScale(deviationUt: number): number {
  return (1 + (deviationUt / DEVIATION_SCALE_UT) ** 2) ** 2;
}

export function createYawCorrector(first: FieldObservation) {
  let correctionDeg = 0;
  let driftDegPerS = 0;
  let yawVariance = INITIAL_YAW_VARIANCE_DEG2 * computeVarianceScale(first.deviationUt);
  let covariance = 0;
  let driftVariance = INITIAL_DRIFT_SIGMA_DEG_PER_S ** 2;

  return function updateCorrection(
    intervalS: number,
    systemYawDeg: number,
    observation: FieldObservation,
  ): number {
    correctionDeg += driftDegPerS * intervalS - systemYawDeg;
    yawVariance += intervalS * (2 * covariance + intervalS * driftVariance + YAW_NOISE_DEG2_PER_S);
    covariance += intervalS * driftVariance;
    driftVariance += intervalS * DRIFT_NOISE_DEG2_PER_S3;

    const innovationDeg = normalizeSignedAngleDeg(observation.correctionDeg - correctionDeg);
    const measurementVariance =
      (MEASUREMENT_NOISE_DEG2_S / intervalS) *
      computeVarianceScale(observation.deviationUt) *
      (1 + innovationDeg ** 2 / (INNOVATION_SCALE_DEG ** 2 + yawVariance));
    const yawGain = yawVariance / (yawVariance + measurementVariance);
    const driftGain = covariance / (yawVariance + measurementVariance);
    correctionDeg += yawGain * innovationDeg;
    driftDegPerS += driftGain * innovationDeg;
    driftVariance -= driftGain * covariance;
    covariance *= 1 - yawGain;
    yawVariance *= 1 - yawGain;
    return correctionDeg;
  };
}
