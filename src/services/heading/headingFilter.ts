import type { MotionSample } from '@/models/motion';
import type { CameraPose } from '@/models/pose';

import { createAttitudeStabilizer } from './attitudeStabilizer';
import { computeCameraPose } from './cameraPose';
import { computeFieldDeviationUt } from './fieldDeviation';
import type { GeomagneticField } from './geomagneticField';
import { offsetAzimuth, rotateVector } from './quaternion';
import { createReliabilityMonitor } from './reliabilityMonitor';
import { createYawCorrector, type CompleteMotionSample } from './yawCorrector';

/** The gyroscope is integrated at 25 Hz or more, with a margin for irregular delivery. */
const MAX_INTEGRATION_INTERVAL_S = 0.06;
/** The correction outlasts dropped frames, as when the camera starts, but no longer gap. */
const MAX_HOLD_DURATION_S = 1;

export interface HeadingEstimate {
  /** Refers to true north. */
  pose: CameraPose;
  isCompassUnreliable: boolean;
}

function isCompleteSample(sample: MotionSample): sample is CompleteMotionSample {
  return sample.rotationRateRadPerS !== null && sample.magneticFieldUt !== null;
}

/**
 * Keeps the operating system's tilt and corrects its azimuth for magnetic disturbance. Without a
 * usable gyroscope or magnetometer it gives the operating system's attitude.
 */
export function createHeadingFilter(field: GeomagneticField) {
  const stabilizeAttitude = createAttitudeStabilizer();
  const reliabilityMonitor = createReliabilityMonitor();
  let corrector: ReturnType<typeof createYawCorrector> | null = null;
  let correctedAtS = -Infinity;
  let previous: MotionSample | null = null;

  return function estimateHeading(sample: MotionSample): HeadingEstimate {
    const intervalS = sample.timestampS - (previous?.timestampS ?? -Infinity);
    if (sample.timestampS - correctedAtS > MAX_HOLD_DURATION_S) corrector = null;
    if (previous && isCompleteSample(sample) && intervalS <= MAX_INTEGRATION_INTERVAL_S) {
      corrector ??= createYawCorrector(field, sample);
      corrector.addSample(previous, sample);
      correctedAtS = sample.timestampS;
    }
    previous = sample;

    if (sample.magneticFieldUt) {
      const fieldUt = rotateVector(sample.attitude, sample.magneticFieldUt);
      reliabilityMonitor.addDeviation(computeFieldDeviationUt(fieldUt, field), intervalS);
    }

    const offsetDeg = (corrector?.getCorrectionDeg() ?? 0) + field.declinationDeg;
    const attitude = stabilizeAttitude(offsetAzimuth(sample.attitude, offsetDeg), intervalS);
    return {
      pose: computeCameraPose(attitude),
      isCompassUnreliable: reliabilityMonitor.isUnreliable(),
    };
  };
}
