import { toDegrees } from '@thenabouts/domain';

import type { Quaternion, Vector3 } from '@/models/motion';

import { computeSmoothingFactor, interpolateVectors } from './lowPass';
import {
  computeRotationBetween,
  computeVectorLength,
  createAxisAngleQuaternion,
  multiplyQuaternions,
} from './quaternion';

const TIME_CONSTANT_AT_REST_S = 0.25;
const VELOCITY_TIME_CONSTANT_S = 0.16;
/** The lag in a steady turn stays below this angle at any speed. */
const MAX_STEADY_LAG_DEG = 1.3;

/**
 * A speed-adaptive low-pass filter (the "1€ filter") on rotations. The angular velocity is averaged
 * as a vector, so hand tremor cancels and is smoothed, while a turn shortens the time constant.
 */
export function createAttitudeStabilizer() {
  let previous: { input: Quaternion; output: Quaternion } | null = null;
  let velocityRadPerS: Vector3 = { x: 0, y: 0, z: 0 };

  return function stabilizeAttitude(input: Quaternion, intervalS: number): Quaternion {
    previous ??= { input, output: input };
    const { x, y, z } = computeRotationBetween(previous.input, input);
    velocityRadPerS = interpolateVectors(
      velocityRadPerS,
      { x: x / intervalS, y: y / intervalS, z: z / intervalS },
      computeSmoothingFactor(VELOCITY_TIME_CONSTANT_S, intervalS),
    );
    const speedDegPerS = toDegrees(computeVectorLength(velocityRadPerS));
    const timeConstantS = 1 / (1 / TIME_CONSTANT_AT_REST_S + speedDegPerS / MAX_STEADY_LAG_DEG);

    const lag = computeRotationBetween(input, previous.output);
    const lagRad =
      computeVectorLength(lag) * (1 - computeSmoothingFactor(timeConstantS, intervalS));
    const output = multiplyQuaternions(createAxisAngleQuaternion(lag, lagRad), input);
    previous = { input, output };
    return output;
  };
}
