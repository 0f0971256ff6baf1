// A small path tracer: a sun with soft shadows, a cloudy sky, mirror reflections and haze.
import { buildBvh, findNearestHit, type BvhNode } from './bvh';
import type { Mesh } from './Mesh';
import { computeFractalNoise, computeSmoothstep, createRandom } from './noise';
import {
  addScaled,
  computeDot,
  mapToSphere,
  mixVectors,
  multiplyVectors,
  normalizeVector,
  scaleVector,
  type Rgb,
  type Vector,
} from './vector';

/** Depth 0 is a camera ray, 1 a reflected or transmitted ray, and 2 a diffusely scattered one. */
const MAX_DEPTH = 2;
const SUN_ANGULAR_RADIUS = 0.02;
const WHITE: Rgb = [1, 1, 1];
/** Increments of the R2 low-discrepancy sequence. */
const R2_STEPS = [0.7548776662, 0.569840291] as const;

export interface Lighting {
  sunDirection: Vector;
  sunColor: Rgb;
  zenithColor: Rgb;
  horizonColor: Rgb;
  cloudColor: Rgb;
  /** The distance at which haze has replaced 63 % of a surface's colour. */
  visibilityM: number;
}

/** A level camera with a rising front, as on a view camera, so that verticals stay parallel. */
export interface Camera {
  position: Vector;
  /** The point at the centre of the picture. */
  target: Vector;
  /** In picture widths. */
  focalLength: number;
}

export interface Scene {
  mesh: Mesh;
  camera: Camera;
  lighting: Lighting;
}

export interface Resolution {
  width: number;
  height: number;
  samplesPerPixel: number;
}

function getSkyColor(lighting: Lighting, direction: Vector, octaveCount: number): Rgb {
  const y = direction[1];
  const clear = mixVectors(
    lighting.horizonColor,
    lighting.zenithColor,
    computeSmoothstep(-0.1, 0.55, y),
  );
  const scale = 1.9 / (Math.abs(y) + 0.22);
  const cover = computeSmoothstep(
    0.46,
    0.7,
    computeFractalNoise(direction[0] * scale + 9, direction[2] * scale, octaveCount),
  );
  return mixVectors(clear, lighting.cloudColor, cover * computeSmoothstep(0, 0.12, y));
}

function reflectRay(direction: Vector, normal: Vector, bump: Vector | undefined): Vector {
  const mirror = bump ? normalizeVector(addScaled(normal, bump, 1)) : normal;
  const reflected = addScaled(direction, mirror, -2 * computeDot(direction, mirror));
  return addScaled(reflected, normal, -2 * Math.min(0, computeDot(reflected, normal)));
}

/** Returns a function that computes the light that arrives at `origin` from `direction`. */
function createTracer(bvh: BvhNode, lighting: Lighting) {
  function computeSunIncidence(point: Vector, normal: Vector, scatter: Vector): number {
    const toSun = addScaled(lighting.sunDirection, scatter, SUN_ANGULAR_RADIUS);
    const incidence = computeDot(normal, toSun);
    return incidence > 0 && !findNearestHit(bvh, point, toSun).face ? incidence : 0;
  }

  /** `scatter` is a unit vector that steers the one diffuse bounce; after it, light is ambient. */
  return function traceRay(origin: Vector, direction: Vector, scatter: Vector, depth: number): Rgb {
    const isIndirect = depth === MAX_DEPTH;
    const { distance, face } = findNearestHit(bvh, origin, direction);
    if (!face)
      return scaleVector(
        getSkyColor(lighting, direction, isIndirect ? 1 : 6),
        isIndirect ? 0.7 : 1,
      );

    const { material } = face;
    const point = addScaled(origin, direction, distance);
    const normal = normalizeVector(scaleVector(face.normal, -computeDot(face.normal, direction)));
    let color: Rgb;
    if (material.isTransparent) {
      color = traceRay(point, direction, scatter, Math.max(1, depth));
    } else {
      const ambient = isIndirect
        ? scaleVector(lighting.horizonColor, 0.35)
        : traceRay(point, normalizeVector(addScaled(normal, scatter, 0.999)), scatter, MAX_DEPTH);
      const lit = addScaled(
        ambient,
        lighting.sunColor,
        computeSunIncidence(point, normal, scatter),
      );
      // Small, bright lamps would otherwise speckle the surfaces that they light.
      const emission = isIndirect ? Math.min(1.2, material.emission) : material.emission;
      color = multiplyVectors(material.getColor(point, normal), addScaled(lit, WHITE, emission));
    }
    if (material.gloss > 0 && depth === 0) {
      const grazing = (1 + computeDot(normal, direction)) ** 5;
      const reflection = traceRay(
        point,
        reflectRay(direction, normal, material.getBump?.(point)),
        scatter,
        1,
      );
      color = mixVectors(
        color,
        reflection,
        material.gloss + Math.min(0.7, material.gloss * 10) * grazing,
      );
    }
    return mixVectors(
      lighting.horizonColor,
      color,
      Math.exp(-((distance / lighting.visibilityM) ** 1.6)),
    );
  };
}

/** Returns linear RGB triples, row by row from the top. */
export function renderScene(
  { mesh, camera, lighting }: Scene,
  resolution: Resolution,
  bvh = buildBvh(mesh.triangles),
): Float32Array {
  const { width, height, samplesPerPixel } = resolution;
  const traceRay = createTracer(bvh, lighting);
  const random = createRandom(1);
  const toTarget = addScaled(camera.target, camera.position, -1);
  const level = scaleVector(toTarget, 1 / Math.hypot(toTarget[0], toTarget[2]));
  const forward = scaleVector(level, camera.focalLength * width);
  const right: Vector = [level[2], 0, -level[0]];

  const pixels = new Float32Array(width * height * 3);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const heightShift = random();
    const turnShift = random();
    let sum: Rgb = [0, 0, 0];
    for (let sampleIndex = 0; sampleIndex < samplesPerPixel; sampleIndex++) {
      const x = (pixelIndex % width) + ((sampleIndex * R2_STEPS[0]) % 1) - width / 2;
      const y = height / 2 - Math.floor(pixelIndex / width) - ((sampleIndex * R2_STEPS[1]) % 1);
      const direction = normalizeVector(addScaled(addScaled(forward, right, x), [0, 1, 0], y));
      const scatter = mapToSphere(
        (sampleIndex + heightShift) / samplesPerPixel,
        sampleIndex * 0.618034 + turnShift,
      );
      sum = addScaled(sum, traceRay(camera.position, direction, scatter, 0), 1 / samplesPerPixel);
    }
    pixels.set(sum, pixelIndex * 3);
  }
  return pixels;
}
