import { createSensorModel } from '../../../dev/web/simulator/sensorModel';

/** The declination is large enough to expose a missing or reversed one. */
export const TEST_FIELD = { declinationDeg: 12, horizontalUt: 20, upwardUt: -44 };

export function createUprightPose(azimuthDeg) {
  return { azimuthDeg, pitchDeg: 0, rollDeg: 0 };
}

/** The samples of a phone whose true pose is `getPose(timeS)`. */
export function generateSamples({
  durationS,
  getPose,
  isDisturbedAt = (_timeS) => false,
  rateHz = 50,
  field = TEST_FIELD,
}) {
  const readSensors = createSensorModel();
  return Array.from({ length: Math.round(durationS * rateHz) }, (_, index) => {
    const timestampS = index / rateHz;
    const isDisturbed = isDisturbedAt(timestampS);
    return readSensors({ timestampS, pose: getPose(timestampS), field, isDisturbed });
  });
}
