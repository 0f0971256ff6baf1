export const EYE_HEIGHT_M = 1.6;

/** Metres east, north and up. */
export type Point3 = readonly [x: number, y: number, z: number];

export interface Shape {
  color: string;
  /** A polygon; with `text`, its centre and the points one font size to the right and below. */
  points: Point3[];
  text?: string;
}

/** Shapes in drawing order, with a bounding sphere for frustum culling. */
export interface SceneObject {
  getShapes: () => Shape[];
  center: Point3;
  radiusM: number;
}

export interface Scene {
  eye: Point3;
  /** Farthest first. */
  objects: SceneObject[];
}

export function createSceneObject(shapes: Shape[]): SceneObject {
  const points = shapes.flatMap((shape) => shape.points);
  const computeMean = (axis: 0 | 1 | 2) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const center = [computeMean(0), computeMean(1), computeMean(2)] as const;
  const radiusM = points.reduce(
    (maxM, [x, y, z]) => Math.max(maxM, Math.hypot(x - center[0], y - center[1], z - center[2])),
    0,
  );
  return { getShapes: () => shapes, center, radiusM };
}

/** Creates its shapes when it first comes into view, so that a step costs only what is on screen. */
export function createLazySceneObject(
  center: Point3,
  radiusM: number,
  createShapes: () => Shape[],
): SceneObject {
  let shapes: Shape[] | undefined;
  return { getShapes: () => (shapes ??= createShapes()), center, radiusM };
}
