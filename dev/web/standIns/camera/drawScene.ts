import { toRadians } from '@thenabouts/domain';

import type { CameraPose } from '@/models/pose';
import {
  createPoseQuaternion,
  rotateVector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '@/services/heading/quaternion';

import { HAZE_COLOR } from './lighting';
import type { Point3, Scene, SceneObject } from './scene';

export const VERTICAL_FIELD_OF_VIEW_DEG = 64;

const NEAR_PLANE_M = 0.2;
const FONT_SIZE_PX = 32;

/** Returns the transform from the world to metres right of, below and in front of the camera. */
function createViewTransform(eye: Point3, pose: CameraPose): (point: Point3) => Point3 {
  const rotation = createPoseQuaternion(pose);
  const right = rotateVector(rotation, X_AXIS);
  const up = rotateVector(rotation, Y_AXIS);
  const back = rotateVector(rotation, Z_AXIS);
  return (point) => {
    const x = point[0] - eye[0];
    const y = point[1] - eye[1];
    const z = point[2] - eye[2];
    return [
      x * right.x + y * right.y + z * right.z,
      -(x * up.x + y * up.y + z * up.z),
      -(x * back.x + y * back.y + z * back.z),
    ];
  };
}

const isInFront = (point: Point3) => point[2] >= NEAR_PLANE_M;

function clipToNearPlane(polygon: Point3[]): Point3[] {
  if (polygon.every(isInFront)) return polygon;
  return polygon.flatMap((end, index): Point3[] => {
    const start = polygon.at(index - 1) as Point3;
    const keptPoints = isInFront(end) ? [end] : [];
    if (isInFront(start) === isInFront(end)) return keptPoints;
    const fraction = (NEAR_PLANE_M - start[2]) / (end[2] - start[2]);
    const interpolateAxis = (axis: 0 | 1) => start[axis] + fraction * (end[axis] - start[axis]);
    return [[interpolateAxis(0), interpolateAxis(1), NEAR_PLANE_M], ...keptPoints];
  });
}

function drawSky(context: CanvasRenderingContext2D, focalLengthPx: number, pose: CameraPose) {
  const horizonY = focalLengthPx * Math.tan(toRadians(Math.max(-85, Math.min(85, pose.pitchDeg))));
  const gradient = context.createLinearGradient(0, horizonY, 0, horizonY - focalLengthPx);
  gradient.addColorStop(0, HAZE_COLOR);
  gradient.addColorStop(0.3, '#AFD0EA');
  gradient.addColorStop(1, '#5C9BD8');
  const radiusPx = Math.hypot(context.canvas.width, context.canvas.height);
  context.save();
  context.rotate(-toRadians(pose.rollDeg));
  context.fillStyle = gradient;
  context.fillRect(-radiusPx, -radiusPx, 2 * radiusPx, 2 * radiusPx);
  context.restore();
}

/** Fills the canvas with `scene` as a pinhole camera with `pose` sees it. */
export function drawScene(context: CanvasRenderingContext2D, scene: Scene, pose: CameraPose): void {
  const { width, height } = context.canvas;
  const verticalSlope = Math.tan(toRadians(VERTICAL_FIELD_OF_VIEW_DEG / 2));
  const horizontalSlope = (verticalSlope * width) / height;
  const focalLengthPx = height / 2 / verticalSlope;
  const transformPoint = createViewTransform(scene.eye, pose);
  const projectX = (point: Point3) => (focalLengthPx * point[0]) / point[2];
  const projectY = (point: Point3) => (focalLengthPx * point[1]) / point[2];

  function isInFrustum({ center, radiusM }: SceneObject): boolean {
    const [x, y, depth] = transformPoint(center);
    const isWithinSlope = (offset: number, slope: number) =>
      Math.abs(offset) - slope * depth < radiusM * Math.hypot(1, slope);
    return isWithinSlope(x, horizontalSlope) && isWithinSlope(y, verticalSlope);
  }

  function isBesideFrustum(points: Point3[]): boolean {
    return (
      points.every((point) => point[0] > horizontalSlope * point[2]) ||
      points.every((point) => -point[0] > horizontalSlope * point[2])
    );
  }

  function fillPolygon(points: Point3[]) {
    context.beginPath();
    for (const point of clipToNearPlane(points)) context.lineTo(projectX(point), projectY(point));
    context.fill();
  }

  // An affine approximation of the perspective at the text's centre.
  function fillText(text: string, anchors: Point3[]) {
    if (!anchors.every(isInFront)) return;
    const [center, right, below] = anchors as [Point3, Point3, Point3];
    const [x, y] = [projectX(center), projectY(center)];
    context.save();
    context.transform(
      projectX(right) - x,
      projectY(right) - y,
      projectX(below) - x,
      projectY(below) - y,
      x,
      y,
    );
    context.scale(1 / FONT_SIZE_PX, 1 / FONT_SIZE_PX);
    context.fillText(text, 0, 0);
    context.restore();
  }

  context.setTransform(1, 0, 0, 1, width / 2, height / 2);
  context.font = `bold ${FONT_SIZE_PX}px Georgia, 'Times New Roman', serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  drawSky(context, focalLengthPx, pose);
  for (const { getShapes } of scene.objects.filter(isInFrustum)) {
    for (const { color, points, text } of getShapes()) {
      const viewPoints = points.map(transformPoint);
      if (!text && isBesideFrustum(viewPoints)) continue;
      context.fillStyle = color;
      if (text) fillText(text, viewPoints);
      else fillPolygon(viewPoints);
    }
  }
}
