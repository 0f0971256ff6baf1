export const CAMERA_RANGE_M = 100;
export const WALK_RANGE_M = 1000;
const LOW_ACCURACY_THRESHOLD_M = 50;
const WALKING_SPEED_M_PER_S = 5000 / 3600;

/** A memory is captured after `CAPTURE_DWELL_MS` within this angle of the camera's heading. */
export const CAPTURE_HALF_ANGLE_DEG = 15;
export const CAPTURE_DWELL_MS = 1000;

export type DistanceBand = 'camera' | 'walk' | 'drive';

export function getDistanceBand(distanceM: number): DistanceBand {
  if (distanceM < CAMERA_RANGE_M) return 'camera';
  return distanceM <= WALK_RANGE_M ? 'walk' : 'drive';
}

export function isLowAccuracy(accuracyM: number): boolean {
  return accuracyM > LOW_ACCURACY_THRESHOLD_M;
}

export function computeWalkingDurationS(distanceM: number): number {
  return Math.round(distanceM / WALKING_SPEED_M_PER_S);
}
