import { computeFractalNoise, computeNoise, computeSmoothstep, hashCell } from './noise';
import { mixVectors, scaleVector, type Rgb, type Vector } from './vector';

export interface Material {
  getColor: (point: Vector, normal: Vector) => Rgb;
  /** Mirror reflectance when seen head-on; it rises toward grazing angles. */
  gloss: number;
  /** Tilts the normal of mirror reflections. */
  getBump: ((point: Vector) => Vector) | null;
  /** Light given off, as a multiple of the colour. */
  emission: number;
  /** Light that is not reflected passes through. */
  isTransparent: boolean;
}

/** Converts an sRGB colour such as 0xffcc88 to linear light. */
function decodeColor(hex: number): Rgb {
  const decodeChannel = (shift: number) => (((hex >> shift) & 255) / 255) ** 2.2;
  return [decodeChannel(16), decodeChannel(8), decodeChannel(0)];
}

/** `getShade` gets surface coordinates in metres: along and up a wall, or x and z on the ground. */
function createPattern(hex: number, getShade: (u: number, v: number) => number): Material {
  const color = decodeColor(hex);
  const getColor = (point: Vector, normal: Vector) => {
    const slope = Math.sqrt(normal[0] ** 2 + normal[2] ** 2);
    const shade =
      slope < 0.2
        ? getShade(point[0], point[2])
        : getShade((point[0] * normal[2] - point[2] * normal[0]) / slope, point[1] / slope);
    return scaleVector(color, shade);
  };
  return { getColor, gloss: 0, getBump: null, emission: 0, isTransparent: false };
}

/** Damp patches and the vertical streaks that rain leaves. */
function computeWeathering(u: number, v: number): number {
  return 0.5 + 0.5 * computeFractalNoise(u * 0.5, v * 0.5, 4) + 0.2 * computeNoise(u * 5, v * 0.4);
}

export function createPaint(hex: number, gloss = 0): Material {
  return { ...createPattern(hex, (u, v) => 0.86 + 0.14 * computeNoise(u * 6, v * 2)), gloss };
}

export function createLight(hex: number, emission: number): Material {
  return { ...createPaint(hex), emission };
}

export function createPlaster(hex: number): Material {
  return createPattern(hex, computeWeathering);
}

/** Staggered blocks with dark joints: bricks, ashlar, slates, planks or paving. */
export function createMasonry(hex: number, width: number, height: number, joint = 0.02): Material {
  return createPattern(hex, (u, v) => {
    const row = (v + joint * 2 * computeNoise(u * 1.5, v * 1.5)) / height;
    const column = u / width + hashCell(0, row) * 0.3 + Math.floor(row) / 2;
    const edgeDistance = Math.min(
      Math.abs(row - Math.round(row)) * height,
      Math.abs(column - Math.round(column)) * width,
    );
    const jointShade = 0.35 + 0.65 * computeSmoothstep(0, joint, edgeDistance);
    return jointShade * (0.68 + 0.42 * hashCell(column, row)) * computeWeathering(u, v);
  });
}

export function createGrass(): Material {
  const [lush, dry] = [decodeColor(0x55702f), decodeColor(0x9aa050)];
  const getColor = ([x, , z]: Vector) =>
    scaleVector(
      mixVectors(lush, dry, computeFractalNoise(x * 0.3, z * 0.3, 4)),
      0.55 + 0.8 * computeNoise(x * 22, z * 7),
    );
  return { ...createPaint(0), getColor };
}

/** Makes `material` reflect like a wet surface with ripples of `frequency` per metre. */
export function addRipples(
  material: Material,
  gloss: number,
  frequency: number,
  slope: number,
): Material {
  const getBump = ([x, , z]: Vector): Vector => [
    (computeFractalNoise(x * frequency * 0.5 + 40, z * frequency) - 0.5) * slope,
    0,
    (computeFractalNoise(x * frequency * 0.5, z * frequency) - 0.5) * slope,
  ];
  return { ...material, gloss, getBump };
}
