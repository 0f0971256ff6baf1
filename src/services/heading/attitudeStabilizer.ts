import { toDegrees } from '@thenabouts/domain';

import type { Quaternion, Vector3 } from '@/models/motion';

import {
  computeRotationBetween,
  computeVectorLength,
  createAxisAngleQuaternion,
  multiplyQuaternions,
} from './quaternion';

const MIN_CUTOFF_HZ = 0.6;
/** Bounds the lag in a steady turn to 1 / (2π · this value) degrees, at any speed. */
const CUTOFF_HZ_PER_DEG_PER_S = 0.12;
const VELOCITY_CUTOFF_HZ = 1;

function computeSmoothingFactor(cutoffHz: number, intervalS: number): number {
  return 1 - Math.exp(-2 * Math.PI * cutoffHz * intervalS);
}

/**
 * A speed-adaptive low-pass filter (the "1€ filter") on rotations. The angular velocity is averaged
 * as a vector, so hand tremor cancels and is smoothed, while a turn raises the cutoff frequency.
 */
export function createAttitudeStabilizer() {
  let previous: { input: Quaternion; output: Quaternion } | null = null;
  const velocityRadPerS: Vector3 = { x: 0, y: 0, z: 0 };

  return function stabilizeAttitude(input: Quaternion, intervalS: number): Quaternion {
    if (!previous) {
      previous = { input, output: input };
      return input;
    }
    const step = computeRotationBetween(previous.input, input);
    const velocityFactor = computeSmoothingFactor(VELOCITY_CUTOFF_HZ, intervalS);
    for (const axis of ['x', 'y', 'z'] as const) {
      velocityRadPerS[axis] += velocityFactor * (step[axis] / intervalS - velocityRadPerS[axis]);
    }
    const speedDegPerS = toDegrees(computeVectorLength(velocityRadPerS));
    const cutoffHz = MIN_CUTOFF_HZ + CUTOFF_HZ_PER_DEG_PER_S * speedDegPerS;

    const lag = computeRotationBetween(input, previous.output);
    const keptLagRad = computeVectorLength(lag) * (1 - computeSmoothingFactor(cutoffHz, intervalS));
    const output = multiplyQuaternions(createAxisAngleQuaternion(lag, keptLagRad), input);
    previous = { input, output };
    return output;
  };
}
