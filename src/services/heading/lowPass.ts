import type { Vector3 } from '@/models/motion';

/** The weight of a new sample in a first-order low-pass filter. */
export function computeSmoothingFactor(timeConstantS: number, intervalS: number): number {
  return 1 - Math.exp(-intervalS / timeConstantS);
}

export function interpolateVectors(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return {
    x: from.x + fraction * (to.x - from.x),
    y: from.y + fraction * (to.y - from.y),
    z: from.z + fraction * (to.z - from.z),
  };
}
