import { measureLength, offsetPoint, type Segment, type Vector } from '../../../town/plane';
import { applyHaze, applyShade } from './lighting';
import type { Point3, Shape } from './scene';

/** Metres from the surface's left edge, above the ground, and out of the surface. */
export type SurfacePoint = readonly [alongM: number, upM: number, outM?: number];

const ELLIPSE_VERTEX_COUNT = 20;

/** A vertical plane over `base`, seen from its right-hand side, that collects shapes drawn on it. */
export class Surface {
  readonly shapes: Shape[] = [];
  readonly widthM: number;
  private readonly litColors = new Map<string, string>();

  constructor(
    private readonly base: Segment,
    private readonly applyLighting: (color: string) => string,
  ) {
    this.widthM = measureLength(base);
  }

  addPolygon(color: string, surfacePoints: SurfacePoint[], text?: string): void {
    const litColor = this.litColors.get(color) ?? this.applyLighting(color);
    this.litColors.set(color, litColor);
    const points = surfacePoints.map(([alongM, upM, outM = 0]): Point3 => [
      ...offsetPoint(this.base, alongM, -outM),
      upM,
    ]);
    this.shapes.push({ color: litColor, points, text });
  }

  /** A rectangle, or with `topWidthM` a symmetric trapezoid, given by the middle of its base. */
  addPanel(
    color: string,
    [middleM, bottomM, outM]: SurfacePoint,
    widthM: number,
    heightM: number,
    topWidthM = widthM,
  ): void {
    this.addPolygon(color, [
      [middleM - widthM / 2, bottomM, outM],
      [middleM + widthM / 2, bottomM, outM],
      [middleM + topWidthM / 2, bottomM + heightM, outM],
      [middleM - topWidthM / 2, bottomM + heightM, outM],
    ]);
  }

  addEllipse(color: string, [alongM, upM, outM]: SurfacePoint, radiusM: number, aspect = 1): void {
    const points = Array.from({ length: ELLIPSE_VERTEX_COUNT }, (_, index): SurfacePoint => {
      const angleRad = (2 * Math.PI * index) / ELLIPSE_VERTEX_COUNT;
      const upwardM = aspect * radiusM * Math.sin(angleRad);
      return [alongM + radiusM * Math.cos(angleRad), upM + upwardM, outM];
    });
    this.addPolygon(color, points);
  }

  addText(color: string, [alongM, upM, outM]: SurfacePoint, sizeM: number, text: string): void {
    const anchors: SurfacePoint[] = [
      [alongM, upM, outM],
      [alongM + sizeM, upM, outM],
      [alongM, upM - sizeM, outM],
    ];
    this.addPolygon(color, anchors, text);
  }

  /** The middles of the equal bays, each at least `minBayWidthM` wide, that fill the surface. */
  listBayMiddles(minBayWidthM: number): number[] {
    const length = Math.floor(this.widthM / minBayWidthM);
    return Array.from({ length }, (_, index) => ((index + 0.5) * this.widthM) / length);
  }
}

export function createWall(base: Segment, distanceM: number): Surface {
  return new Surface(base, (color) => applyHaze(applyShade(color, base), distanceM));
}

/** A surface that faces `viewpoint`, with its origin at `position`. */
export function createBillboard(
  position: Vector,
  viewpoint: Vector,
  hazeDistanceM = measureLength([position, viewpoint]),
): Surface {
  const base: Segment = [position, offsetPoint([position, viewpoint], 0, 1)];
  return new Surface(base, (color) => applyHaze(color, hazeDistanceM));
}
