import { computeDestination, toDegrees, type Coordinates, type LngLat } from '@thenabouts/domain';

import type { Vector } from './plane';

/** Turns the plan clockwise, so that its streets do not follow the compass. */
const ROTATION_DEG = 14;
/** The distortion fades out within about this radius, which keeps the square's sides straight. */
const UNDISTORTED_RADIUS_M = 210;

/** A smooth displacement that turns the plan's straight lines into curves. */
function distortPoint([x, y]: Vector): Vector {
  const weight = 1 - Math.exp(-(x * x + y * y) / UNDISTORTED_RADIUS_M ** 2);
  return [
    x + weight * (34 * Math.sin(y / 260) + 8 * Math.sin(y / 75 + x / 210)),
    y +
      weight *
        (55 * (1 - Math.cos(x / 300)) - 30 * Math.sin(x / 260) + 7 * Math.sin(x / 80 - y / 190)),
  ];
}

/** Rounds to OpenStreetMap's precision, about 1 cm. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

export function projectPlanPoint(center: Coordinates, point: Vector): LngLat {
  const [x, y] = distortPoint(point);
  const bearingDeg = toDegrees(Math.atan2(x, y)) + ROTATION_DEG;
  const { lat, lng } = computeDestination(center, bearingDeg, Math.hypot(x, y));
  return [roundDegrees(lng), roundDegrees(lat)];
}
