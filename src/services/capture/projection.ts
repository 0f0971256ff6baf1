// Every function here is a worklet and runs on the UI thread. It may call only worklets that are
// declared before it, which excludes the angle functions of the domain package.
import { CAPTURE_HALF_ANGLE_DEG, toRadians } from '@thenabouts/domain';

import type { CameraPose } from '@/models/pose';

const RADIANS_PER_DEGREE = toRadians(1);
const COS_CAPTURE_HALF_ANGLE = Math.cos(toRadians(CAPTURE_HALF_ANGLE_DEG));
/** Cosine of the largest angle from the camera axis that is projected. */
const MIN_DEPTH = 0.1;

/** Points from the centre of the camera image: x to the right, y downward. */
export interface ScreenOffset {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  /** Of the pinhole model, in the unit of `width` and `height`. */
  focalLength: number;
}

export function createViewport(
  width: number,
  height: number,
  verticalFieldOfViewDeg: number,
): Viewport {
  'worklet';
  const focalLength = height / 2 / Math.tan((verticalFieldOfViewDeg * RADIANS_PER_DEGREE) / 2);
  return { width, height, focalLength };
}

/** The image turns against the phone's roll. */
function applyRoll(x: number, y: number, rollDeg: number): ScreenOffset {
  'worklet';
  const cosRoll = Math.cos(rollDeg * RADIANS_PER_DEGREE);
  const sinRoll = Math.sin(rollDeg * RADIANS_PER_DEGREE);
  return { x: x * cosRoll + y * sinRoll, y: y * cosRoll - x * sinRoll };
}

/** Projects the point of the horizon at `bearingDeg`. Null if it is not in front of the camera. */
export function projectBearing(
  bearingDeg: number,
  pose: CameraPose,
  { focalLength }: Viewport,
): ScreenOffset | null {
  'worklet';
  const relativeBearing = (bearingDeg - pose.azimuthDeg) * RADIANS_PER_DEGREE;
  const pitch = pose.pitchDeg * RADIANS_PER_DEGREE;
  const depth = Math.cos(relativeBearing) * Math.cos(pitch);
  if (depth < MIN_DEPTH) return null;
  return applyRoll(
    (focalLength * Math.sin(relativeBearing)) / depth,
    focalLength * Math.tan(pitch),
    pose.rollDeg,
  );
}

/** Whether `offset` lies within the viewport enlarged by `margin` on every side. */
export function isInViewport(offset: ScreenOffset, viewport: Viewport, margin: number): boolean {
  'worklet';
  return (
    Math.abs(offset.x) <= viewport.width / 2 + margin &&
    Math.abs(offset.y) <= viewport.height / 2 + margin
  );
}

/**
 * The arrow for a spot outside the viewport, or null for one inside it. It asks for the shorter turn
 * first and for a tilt afterwards, and lies on the rectangle with the half extents `bounds`.
 * `angleDeg` is clockwise from the screen's x axis.
 */
export function computeEdgeArrow(
  bearingDeg: number,
  pose: CameraPose,
  viewport: Viewport,
  bounds: ScreenOffset,
): (ScreenOffset & { angleDeg: number }) | null {
  'worklet';
  const offset = projectBearing(bearingDeg, pose, viewport);
  if (offset && isInViewport(offset, viewport, 0)) return null;

  const relativeBearing = (bearingDeg - pose.azimuthDeg) * RADIANS_PER_DEGREE;
  const direction =
    Math.cos(relativeBearing) < COS_CAPTURE_HALF_ANGLE
      ? applyRoll(Math.sin(relativeBearing) < 0 ? -1 : 1, 0, pose.rollDeg)
      : (offset ?? applyRoll(0, Math.sign(pose.pitchDeg), pose.rollDeg));
  const scale = 1 / Math.max(Math.abs(direction.x) / bounds.x, Math.abs(direction.y) / bounds.y);
  return {
    x: direction.x * scale,
    y: direction.y * scale,
    angleDeg: Math.atan2(direction.y, direction.x) / RADIANS_PER_DEGREE,
  };
}
