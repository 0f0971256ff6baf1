import { toRadians } from '@thenabouts/domain';

import type { Material } from './materials';
import { listSteps } from './noise';
import { addScaled, computeCross, normalizeVector, subtractVectors, type Vector } from './vector';

export type Point2d = readonly [x: number, y: number];

export interface Triangle {
  vertices: readonly [Vector, Vector, Vector];
  material: Material;
}

/** Points on an arc around `center`, counter-clockwise from the x axis. */
export function listArcPoints(
  center: Point2d,
  radius: number,
  fromDeg = 0,
  toDeg = 360,
  pointCount = 21,
): Point2d[] {
  return listSteps(toRadians(fromDeg), toRadians(toDeg), pointCount).map((angle) => [
    center[0] + radius * Math.cos(angle),
    center[1] + radius * Math.sin(angle),
  ]);
}

/** Collects two-sided triangles. Shapes are given in this mesh's local coordinates. */
export class Mesh {
  constructor(
    readonly triangles: Triangle[] = [],
    private readonly toWorld: (point: Vector) => Vector = (point) => point,
  ) {}

  /** A view of the same triangles. A positive `yawDeg` turns the local x axis toward z. */
  createChild(origin: Vector, yawDeg = 0, scale: Vector = [1, 1, 1]): Mesh {
    const cos = Math.cos(toRadians(yawDeg));
    const sin = Math.sin(toRadians(yawDeg));
    return new Mesh(this.triangles, ([x, y, z]) =>
      this.toWorld([
        origin[0] + x * scale[0] * cos - z * scale[2] * sin,
        origin[1] + y * scale[1],
        origin[2] + x * scale[0] * sin + z * scale[2] * cos,
      ]),
    );
  }

  /** Adds a triangle fan, so every point must be visible from the first. */
  addPolygon(material: Material, points: Vector[]): void {
    const [first, ...rest] = points.map(this.toWorld);
    rest.forEach((second, index) => {
      const third = rest[index + 1];
      if (first && third) this.triangles.push({ vertices: [first, second, third], material });
    });
  }

  /** Joins each row of points to the next with quads. */
  addLoft(material: Material, rows: Vector[][]): void {
    rows.forEach((row, rowIndex) => {
      const nextRow = rows[rowIndex + 1];
      row.forEach((point, index) => {
        const corners = [point, row[index + 1], nextRow?.[index + 1], nextRow?.[index]];
        if (corners.every((corner) => corner !== undefined)) this.addPolygon(material, corners);
      });
    });
  }

  /** Extrudes `outline` from `nearZ` to `farZ`. */
  addPrism(material: Material, outline: Point2d[], nearZ: number, farZ: number): void {
    const faces = [nearZ, farZ].map((z) => outline.map(([x, y]): Vector => [x, y, z]));
    for (const face of faces) this.addPolygon(material, face);
    this.addLoft(
      material,
      faces.map((face) => [...face, ...face.slice(0, 1)]),
    );
  }

  addBox(material: Material, [x0, y0, z0]: Vector, [x1, y1, z1]: Vector): void {
    this.addPrism(
      material,
      [
        [x0, y0],
        [x1, y0],
        [x1, y1],
        [x0, y1],
      ],
      z0,
      z1,
    );
  }

  /** Revolves a profile, one radius for each height, around the vertical axis through `base`. */
  addLathe(
    material: Material,
    base: Vector,
    radii: number[],
    heights: number[],
    sideCount = 16,
  ): void {
    const startDeg = 180 / sideCount;
    const rings = heights.map((height, index) =>
      listArcPoints(
        [base[0], base[2]],
        radii[index] ?? 0,
        startDeg,
        startDeg + 360,
        sideCount + 1,
      ).map(([x, z]): Vector => [x, base[1] + height, z]),
    );
    this.addLoft(material, rings);
  }

  addEllipsoid(material: Material, center: Vector, radii: Vector): void {
    const angles = listSteps(0, Math.PI, 8);
    const child = this.createChild(center, 0, radii);
    child.addLathe(material, [0, 0, 0], angles.map(Math.sin), angles.map(Math.cos), 12);
  }

  addRod(material: Material, from: Vector, to: Vector, radius: number, endRadius = radius): void {
    const axis = subtractVectors(to, from);
    const side = normalizeVector(computeCross(axis, [0.31, 0.17, 0.93]));
    const up = normalizeVector(computeCross(axis, side));
    const createRing = (center: Vector, ringRadius: number) =>
      listArcPoints([0, 0], ringRadius, 0, 360, radius < 0.035 ? 5 : 11).map(([x, y]) =>
        addScaled(addScaled(center, side, x), up, y),
      );
    this.addLoft(material, [createRing(from, radius), createRing(to, endRadius)]);
  }

  addPolyline(material: Material, points: Vector[], radius: number): void {
    points.forEach((point, index) => {
      const nextPoint = points[index + 1];
      if (nextPoint) this.addRod(material, point, nextPoint, radius);
    });
  }

  /** Adds a thin arc in the plane z = `center[2]`. */
  addArc(material: Material, center: Vector, radius: number, thickness: number, toDeg = 360): void {
    const points = listArcPoints([center[0], center[1]], radius, 0, toDeg);
    this.addPolyline(
      material,
      points.map(([x, y]) => [x, y, center[2]]),
      thickness,
    );
  }
}
