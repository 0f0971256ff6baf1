import { createPaint } from '../renderer/materials';
import type { Mesh } from '../renderer/Mesh';
import { createRandom, pickRandom } from '../renderer/noise';
import type { Vector } from '../renderer/vector';
import { CREAM, WOOD } from './palette';

const SKIN = createPaint(0xd0a080);
const HAIR = createPaint(0x3c2c20);
const CHARCOAL = createPaint(0x303034);
const COATS = [CHARCOAL, ...[0x54483a, 0x38445c, 0x8c7c60].map((hex) => createPaint(hex))] as const;
const DRESSES = [
  CREAM,
  ...[0xb03c34, 0x4c7c94, 0xd0a040, 0x4c6450].map((hex) => createPaint(hex)),
] as const;

/** A walker in a hat and a coat or dress. At `yawDeg` 0 the figure faces away, along z. */
export function addFigure(
  parent: Mesh,
  base: Vector,
  yawDeg: number,
  seed: number,
  scale = 1,
): void {
  const random = createRandom(seed);
  const hasDress = seed % 2 === 1;
  const size = scale * (hasDress ? 0.93 : 1) * (0.97 + random() * 0.06);
  const mesh = parent.createChild(base, yawDeg, [size, size, size]);
  const cloth = pickRandom(random, hasDress ? DRESSES : COATS);
  const stride = 0.06 + random() * 0.2;
  const radii = hasDress
    ? [0.33, 0.27, 0.2, 0.135, 0.18, 0.19, 0.14, 0.05]
    : [0.25, 0.23, 0.21, 0.19, 0.21, 0.225, 0.17, 0.06];
  mesh
    .createChild([0, 0, 0], 0, [1, 1, 0.72])
    .addLathe(cloth, [0, 0, 0], radii, [
      hasDress ? 0.42 : 0.6,
      0.75,
      0.98,
      1.12,
      1.3,
      1.42,
      1.48,
      1.53,
    ]);
  for (const side of [-1, 1]) {
    const step = side * stride;
    const knee: Vector = [side * 0.09, 0.5, step * 0.6 + 0.04];
    const leg = hasDress ? SKIN : CHARCOAL;
    mesh.addRod(leg, [side * 0.09, 0.9, 0], knee, 0.08, 0.07);
    mesh.addRod(
      leg,
      knee,
      [side * 0.08, 0.05, step],
      hasDress ? 0.06 : 0.072,
      hasDress ? 0.03 : 0.055,
    );
    mesh.addEllipsoid(HAIR, [side * 0.08, 0.04, step + 0.05], [0.05, 0.045, 0.13]);
    const elbow: Vector = [side * 0.245, 1.14, -step * 0.4 - 0.03];
    const hand: Vector = [side * 0.24, 0.88, -step * 0.7 + 0.07];
    mesh.addEllipsoid(cloth, [side * 0.18, 1.41, 0], [0.068, 0.068, 0.068]);
    mesh.addRod(cloth, [side * 0.185, 1.42, 0], elbow, 0.062, 0.052);
    mesh.addRod(cloth, elbow, hand, 0.052, 0.04);
    mesh.addEllipsoid(SKIN, [hand[0], 0.84, hand[2]], [0.028, 0.06, 0.04]);
    if (hasDress && side === 1 && random() < 0.5)
      mesh.addEllipsoid(WOOD, [0.3, 0.68, hand[2]], [0.08, 0.12, 0.17]);
  }
  mesh.addRod(CREAM, [0, 1.5, 0], [0, 1.57, 0.01], 0.055);
  mesh.addEllipsoid(SKIN, [0, 1.65, 0.02], [0.08, 0.11, 0.095]);
  mesh.addEllipsoid(
    HAIR,
    [0, hasDress ? 1.65 : 1.68, -0.02],
    [0.09, hasDress ? 0.115 : 0.085, 0.09],
  );
  mesh.addLathe(
    hasDress ? pickRandom(random, DRESSES) : cloth,
    [0, 1.71, 0.01],
    [0.165, 0.1, 0.088, 0],
    [0, 0.02, hasDress ? 0.08 : 0.115, 0.12],
  );
}

/** Scatters figures over the rectangle between two corners on the ground. */
export function addCrowd(
  mesh: Mesh,
  from: Vector,
  to: Vector,
  figureCount: number,
  scale = 1,
): void {
  const random = createRandom(figureCount);
  for (let index = 0; index < figureCount; index++) {
    const x = from[0] + ((to[0] - from[0]) * (index + random() * 0.7)) / figureCount;
    addFigure(
      mesh,
      [x, from[1], from[2] + (to[2] - from[2]) * random()],
      random() * 200 - 100,
      index + figureCount,
      scale,
    );
  }
}
