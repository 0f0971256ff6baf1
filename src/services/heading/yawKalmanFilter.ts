import { normalizeSignedAngleDeg } from '@thenabouts/domain';

const INITIAL_DRIFT_SIGMA_DEG_PER_S = 0.4;
const YAW_NOISE_DEG2_PER_S = 0.0278;
const DRIFT_NOISE_DEG2_PER_S3 = 0.000533;
/** A measurement this far from a converged estimate has half the weight. */
const OUTLIER_SCALE_DEG = 20;

/** A Kalman filter of two states: an azimuth correction, which starts at 0, and its drift rate. */
export function createYawKalmanFilter(initialVarianceDeg2: number) {
  let correctionDeg = 0;
  let driftDegPerS = 0;
  let yawVariance = initialVarianceDeg2;
  let covariance = 0;
  let driftVariance = INITIAL_DRIFT_SIGMA_DEG_PER_S ** 2;

  return {
    getCorrectionDeg: () => correctionDeg,

    /** `knownChangeDeg` is the part of the correction's change that is not drift. */
    predictState(intervalS: number, knownChangeDeg: number) {
      correctionDeg += knownChangeDeg + driftDegPerS * intervalS;
      yawVariance +=
        intervalS * (2 * covariance + intervalS * driftVariance + YAW_NOISE_DEG2_PER_S);
      covariance += intervalS * driftVariance;
      driftVariance += intervalS * DRIFT_NOISE_DEG2_PER_S3;
    },

    applyMeasurement(measuredCorrectionDeg: number, varianceDeg2: number) {
      const innovationDeg = normalizeSignedAngleDeg(measuredCorrectionDeg - correctionDeg);
      const outlierScale = 1 + innovationDeg ** 2 / (OUTLIER_SCALE_DEG ** 2 + yawVariance);
      const innovationVariance = yawVariance + varianceDeg2 * outlierScale;
      const yawGain = yawVariance / innovationVariance;
      const driftGain = covariance / innovationVariance;
      correctionDeg += yawGain * innovationDeg;
      driftDegPerS += driftGain * innovationDeg;
      driftVariance -= driftGain * covariance;
      covariance *= 1 - yawGain;
      yawVariance *= 1 - yawGain;
    },
  };
}
