import { createMasonry, createPaint, type Material } from '../renderer/materials';
import type { Mesh } from '../renderer/Mesh';
import { createRandom, listSteps, pickRandom } from '../renderer/noise';
import {
  addScaled,
  mapToSphere,
  mixVectors,
  multiplyVectors,
  type Vector,
} from '../renderer/vector';
import { CREAM, IRON, OXBLOOD, WOOD } from './palette';

const BARK = createMasonry(0x5c4c3c, 0.08, 0.6);
const LEAVES = [createPaint(0x62843a), createPaint(0x829a44), createPaint(0x4a6e34)] as const;
const FLAGS = [createPaint(0xc83c30), CREAM, createPaint(0x35609c), createPaint(0xe8b030)];

export function addGround(mesh: Mesh, material: Material): void {
  mesh.addPolygon(material, [
    [-900, 0, -90],
    [900, 0, -90],
    [900, 0, 1500],
    [-900, 0, 1500],
  ]);
}

export function addLampPost(mesh: Mesh, base: Vector): void {
  mesh.addLathe(
    IRON,
    base,
    [0.22, 0.2, 0.13, 0.12, 0.16, 0.07, 0.05, 0.1, 0.04],
    [0, 0.25, 0.35, 1, 1.08, 1.25, 3.2, 3.3, 3.55],
  );
  const lantern = mesh.createChild(addScaled(base, [0, 1, 0], 3.55));
  lantern.addRod(IRON, [-0.4, -0.4, 0], [0.4, -0.4, 0], 0.022);
  lantern.addLathe(CREAM, [0, 0, 0], [0, 0.16, 0.31], [0, 0, 0.55], 4);
  lantern.addLathe(IRON, [0, 0.55, 0], [0, 0.39, 0.12, 0.09, 0], [0, 0, 0.22, 0.34, 0.55], 4);
  for (const yawDeg of [45, 135, 225, 315])
    lantern.createChild([0, 0, 0], yawDeg).addRod(IRON, [0.16, 0, 0], [0.32, 0.55, 0], 0.02);
}

export function addTree(parent: Mesh, base: Vector, heightM: number, leavesPerCluster = 170): void {
  const random = createRandom(parent.triangles.length);
  const createDirection = () => mapToSphere(random(), random());
  const mesh = parent.createChild(base, 0, [heightM / 10, heightM / 10, heightM / 10]);
  const leafSize = 2.3 / Math.sqrt(leavesPerCluster);
  mesh.addLathe(BARK, [0, 0, 0], [0.46, 0.3, 0.24, 0.06], [0, 0.5, 3, 7.5], 9);
  for (let clusterIndex = 0; clusterIndex < 64; clusterIndex++) {
    const center = addScaled(
      [0, 6.2, 0],
      multiplyVectors(createDirection(), [3.7, 3.3, 3.7]),
      0.5 + random() * 0.55,
    );
    if (clusterIndex % 3 === 0) mesh.addRod(BARK, [0, center[1] * 0.5, 0], center, 0.11, 0.02);
    const material = pickRandom(random, LEAVES);
    for (let leafIndex = 0; leafIndex < leavesPerCluster; leafIndex++) {
      const leaf = addScaled(
        center,
        multiplyVectors(createDirection(), [1.1, 0.65, 1.1]),
        Math.sqrt(random()),
      );
      mesh.addPolygon(
        material,
        [0, 1, 2].map(() => addScaled(leaf, createDirection(), leafSize)),
      );
    }
  }
}

/** A row of coarse trees for the background. */
export function addTreeLine(mesh: Mesh, from: Vector, to: Vector, treeCount: number): void {
  const random = createRandom(treeCount);
  for (const fraction of listSteps(0, 1, treeCount)) {
    addTree(
      mesh,
      addScaled(mixVectors(from, to, fraction), [0.2, -0.2, 1], random() * 12),
      12 + random() * 8,
      60,
    );
  }
}

export function addBunting(mesh: Mesh, from: Vector, to: Vector, sagM: number): void {
  const flagCount = Math.round(Math.hypot(to[0] - from[0], to[2] - from[2]) * 3);
  const points = listSteps(0, 1, flagCount).map((fraction) =>
    addScaled(mixVectors(from, to, fraction), [0, -4 * sagM, 0], fraction * (1 - fraction)),
  );
  mesh.addPolyline(IRON, points, 0.008);
  points.forEach((point, index) => {
    const end = mixVectors(point, points[index + 1] ?? point, 0.8);
    const tip = addScaled(
      mixVectors(point, end, 0.5),
      [0.15 * Math.sin(index), -1, 0.4 * Math.cos(index * 2)],
      0.36,
    );
    mesh.addPolygon(FLAGS[index % FLAGS.length] ?? CREAM, [point, end, tip]);
  });
}

export function addRailing(
  mesh: Mesh,
  material: Material,
  from: Vector,
  to: Vector,
  spacingM = 0.16,
): void {
  const raisePoint = (point: Vector, heightM: number) => addScaled(point, [0, 1, 0], heightM);
  for (const heightM of [0.12, 0.8, 1])
    mesh.addRod(material, raisePoint(from, heightM), raisePoint(to, heightM), 0.026);
  const barCount = 1 + Math.ceil(Math.hypot(to[0] - from[0], to[2] - from[2]) / spacingM);
  for (const fraction of listSteps(0, 1, barCount)) {
    const foot = mixVectors(from, to, fraction);
    mesh.addRod(material, foot, raisePoint(foot, 1), 0.016);
  }
}

export function addBirds(mesh: Mesh, center: Vector, spreadM: number, birdCount: number): void {
  const random = createRandom(birdCount);
  for (let index = 0; index < birdCount; index++) {
    const bird = mesh.createChild(
      addScaled(center, [random() - 0.5, (random() - 0.5) * 0.4, random()], spreadM),
      random() * 80 - 40,
    );
    const lift = random() * 0.3 - 0.05;
    bird.addEllipsoid(IRON, [0, 0, 0], [0.06, 0.05, 0.18]);
    for (const side of [-1, 1])
      bird.addPolygon(IRON, [
        [side * 0.2, 0.06 + lift / 2, 0],
        [0, -0.03, 0],
        [side * 0.18, 0.14 + lift / 2, 0],
        [side * 0.5, lift, 0],
      ]);
  }
}

/** A delivery bicycle along x. */
export function addBicycle(mesh: Mesh): void {
  for (const x of [-0.55, 0.55]) {
    mesh.addArc(IRON, [x, 0.35, 0], 0.33, 0.022);
    for (const angle of listSteps(0, Math.PI, 10)) {
      const [dx, dy] = [0.32 * Math.cos(angle), 0.32 * Math.sin(angle)];
      mesh.addRod(CREAM, [x - dx, 0.35 - dy, 0], [x + dx, 0.35 + dy, 0], 0.003);
    }
  }
  const seat: Vector = [-0.26, 0.85, 0];
  const crank: Vector = [-0.1, 0.3, 0];
  mesh.addPolyline(OXBLOOD, [seat, [-0.55, 0.35, 0], crank, seat, [0.38, 0.85, 0], crank], 0.02);
  mesh.addPolyline(
    IRON,
    [
      [0.55, 0.35, 0],
      [0.33, 1.05, 0],
      [0.3, 1.07, -0.22],
      [0.14, 1.04, -0.26],
    ],
    0.016,
  );
  mesh.addEllipsoid(IRON, [-0.29, 0.91, 0], [0.14, 0.04, 0.09]);
  mesh.addLathe(WOOD, [0.62, 0.74, 0], [0, 0.17, 0.22], [0, 0, 0.28]);
}
