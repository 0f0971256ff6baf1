import { normalizeSignedAngleDeg } from '@thenabouts/domain';
import fc from 'fast-check';

import { assertClose } from '../assertClose';

/** Uniform in hundredths of a degree, whereas `fc.double` crowds around zero. */
export function createAngleArbitrary(minDeg, maxDeg) {
  return fc.integer({ min: minDeg * 100, max: maxDeg * 100 }).map((value) => value / 100);
}

export function createPoseArbitrary(maxPitchDeg, maxRollDeg = 180) {
  return fc.record({
    azimuthDeg: createAngleArbitrary(0, 360),
    pitchDeg: createAngleArbitrary(-maxPitchDeg, maxPitchDeg),
    rollDeg: createAngleArbitrary(-maxRollDeg, maxRollDeg),
  });
}

export function assertAngleClose(actualDeg, expectedDeg, toleranceDeg) {
  const unwrappedDeg = expectedDeg + normalizeSignedAngleDeg(actualDeg - expectedDeg);
  assertClose(unwrappedDeg, expectedDeg, toleranceDeg);
}
