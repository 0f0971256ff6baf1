// A building's front lies in the plane z = 0 and faces −z.
import { createPaint, createPlaster, type Material } from '../renderer/materials';
import { listArcPoints, type Mesh } from '../renderer/Mesh';
import { createRandom, hashCell, listSteps, pickRandom, type Random } from '../renderer/noise';
import type { Vector } from '../renderer/vector';
import {
  BOTTLE_GREEN,
  BRICK,
  COPPER,
  CREAM,
  DARK_GLASS,
  IRON,
  OXBLOOD,
  PAVING,
  ROOF_TILES,
  SLATE,
  STONE,
} from './palette';

const BLIND = createPaint(0xb8ac90, 0.04);
const WALLS = [BRICK, ...[0xe8d9b8, 0xd9a878, 0xb9c4b4, 0xd8b0a0].map(createPlaster)] as const;

/** `sill` is the middle of the window's lower edge. */
export function addWindow(
  parent: Mesh,
  sill: Vector,
  width: number,
  height: number,
  isArched = false,
): void {
  const mesh = parent.createChild(sill);
  const half = width / 2;
  mesh.addBox(DARK_GLASS, [-half, 0, -0.02], [half, height, 0]);
  mesh.addBox(STONE, [-half - 0.2, -0.14, -0.24], [half + 0.2, 0, 0]);
  for (const x of [-half - 0.13, half]) mesh.addBox(STONE, [x, 0, -0.13], [x + 0.13, height, 0]);
  mesh.addBox(CREAM, [-0.025, 0, -0.06], [0.025, height, 0]);
  for (const y of listSteps(0, height, 4))
    mesh.addBox(CREAM, [-half, y, -0.055], [half, y + 0.04, 0]);
  if (isArched) {
    mesh.addPrism(DARK_GLASS, listArcPoints([0, height], half, 0, 180, 9), -0.02, 0);
    mesh.addArc(STONE, [0, height, -0.04], half + 0.08, 0.11, 180);
    mesh.addBox(STONE, [-0.13, height + half - 0.05, -0.22], [0.13, height + half + 0.35, 0]);
  } else {
    const blindDrop = 0.6 * hashCell(mesh.triangles.length, 0) ** 2;
    mesh.addBox(BLIND, [-half, height * (1 - blindDrop), -0.03], [half, height, 0]);
    mesh.addBox(STONE, [-half - 0.22, height, -0.22], [half + 0.22, height + 0.2, 0]);
  }
}

/** A gable roof whose ridge runs along x, over a cornice with dentils. */
export function addRoof(
  mesh: Mesh,
  material: Material,
  [width, eavesY, depth]: Vector,
  rise: number,
): void {
  mesh.addBox(STONE, [-0.1, eavesY - 0.2, -0.45], [width + 0.1, eavesY, depth + 0.3]);
  for (const x of listSteps(0.1, width - 0.3, Math.round(width * 1.8))) {
    mesh.addBox(STONE, [x, eavesY - 0.45, -0.28], [x + 0.2, eavesY - 0.2, 0]);
  }
  mesh.createChild([0, eavesY, 0], 90).addPrism(
    material,
    [
      [-0.35, 0],
      [depth + 0.3, 0],
      [depth / 2, rise],
    ],
    -width,
    0,
  );
}

/** A striped canvas that slopes from `top` (its upper left corner) toward the viewer. */
export function addAwning(
  parent: Mesh,
  stripe: Material,
  top: Vector,
  width: number,
  reach: number,
): void {
  const stripeCount = Math.round(width / 0.26);
  const stripeWidth = width / stripeCount;
  const hemY = -reach * 0.45;
  for (let index = 0; index < stripeCount; index++) {
    const mesh = parent.createChild([top[0] + index * stripeWidth, top[1], top[2]]);
    const material = index % 2 === 0 ? stripe : CREAM;
    mesh.addLoft(
      material,
      [0, stripeWidth].map((x) => [
        [x, 0, 0],
        [x, hemY * 0.58, -reach / 2],
        [x, hemY, -reach],
        [x, hemY - 0.12, -reach],
      ]),
    );
    const scallop = listArcPoints([stripeWidth / 2, hemY - 0.12], stripeWidth / 2, 180, 360, 7);
    mesh.addPolygon(
      material,
      scallop.map(([x, y]) => [x, y, -reach]),
    );
  }
}

function addShopfront(mesh: Mesh, width: number, random: Random): void {
  const paint = pickRandom(random, [BOTTLE_GREEN, OXBLOOD, IRON]);
  mesh.addBox(DARK_GLASS, [0.4, 0, -0.03], [width - 0.4, 3, 0]);
  mesh.addBox(paint, [0.3, 0, -0.12], [width - 0.3, 0.75, 0]);
  mesh.addBox(paint, [0.3, 2.9, -0.2], [width - 0.3, 3.55, 0]);
  for (const x of listSteps(0.3, width - 0.46, 5))
    mesh.addBox(paint, [x, 0, -0.16], [x + 0.16, 3, 0]);
  if (random() < 0.65) addAwning(mesh, paint, [0.4, 3.1, -0.2], width - 0.8, 1.5);
}

function addHouse(mesh: Mesh, width: number, upperFloorCount: number, random: Random): void {
  const height = 4.2 + upperFloorCount * 2.9 + random() * 0.8;
  mesh.addBox(pickRandom(random, WALLS), [0, 0, 0], [width, height, 9]);
  addRoof(mesh, pickRandom(random, [SLATE, ROOF_TILES]), [width, height, 9], 4);
  addShopfront(mesh, width, random);
  for (let floorIndex = 0; floorIndex < upperFloorCount; floorIndex++) {
    const y = 4.4 + floorIndex * 2.9;
    mesh.addBox(STONE, [0, y - 0.7, -0.1], [width, y - 0.55, 0]);
    for (const x of listSteps(1.3, width - 1.3, Math.round(width / 2.4)))
      addWindow(mesh, [x, y, 0], 1, 1.7);
  }
  const dormer = mesh.createChild([width / 2, height, 0.4]);
  dormer.addPrism(
    STONE,
    [
      [-0.9, 0],
      [0.9, 0],
      [0.9, 1.9],
      [0, 2.7],
      [-0.9, 1.9],
    ],
    0,
    3,
  );
  addWindow(dormer, [0, 0.6, 0], 0.8, 1.05);
  mesh.addBox(BRICK, [0.1, height, 2], [1.5, height + 4.8, 2.9]);
  for (const x of [0.35, 0.8, 1.25])
    mesh.addLathe(ROOF_TILES, [x, height + 4.8, 2.4], [0.16, 0.12], [0, 0.7], 6);
}

/** A terrace of houses with shops, along x, on a pavement. */
export function addTerrace(mesh: Mesh, length: number, seed: number, maxUpperFloorCount = 3): void {
  const random = createRandom(seed);
  mesh.addBox(PAVING, [-1, 0, -2.6], [length + 6, 0.14, 0]);
  for (let x = 0; x < length;) {
    const width = 6 + random() * 3;
    addHouse(
      mesh.createChild([x, 0, random() * 0.3]),
      width,
      maxUpperFloorCount - Math.round(random()),
      random,
    );
    x += width;
  }
}

/** A square tower, 5 m wide, with a clock on each side, a belfry and a copper dome. */
export function addClockTower(mesh: Mesh, wall: Material, height: number): void {
  mesh.addBox(wall, [-2.5, 0, -2.5], [2.5, height, 2.5]);
  for (const y of [height - 5, height])
    mesh.addLathe(STONE, [0, y, 0], [3.6, 4.2, 4.2, 0], [-0.4, 0, 0.25, 0.5], 4);
  for (const yawDeg of [0, 90, 270]) {
    const dial = mesh.createChild([0, height - 2.4, 0], yawDeg).createChild([0, 0, -2.6]);
    dial.addPrism(CREAM, listArcPoints([0, 0], 1.5), 0, 0.1);
    dial.addArc(IRON, [0, 0, 0], 1.55, 0.1);
    for (const [x, y] of listArcPoints([0, 0], 1, 0, 330, 12))
      dial.addRod(IRON, [x * 1.05, y * 1.05, 0], [x * 1.35, y * 1.35, 0], 0.05);
    dial.addPolyline(
      IRON,
      [
        [-0.65, 0.45, -0.08],
        [0, 0, -0.08],
        [0.95, 0.7, -0.08],
      ],
      0.07,
    );
  }
  for (const [x, z] of listArcPoints([0, 0], 1.75, 22.5, 337.5, 8))
    mesh.addRod(STONE, [x, height, z], [x, height + 3.3, z], 0.22);
  mesh.addLathe(IRON, [0, height + 1.4, 0], [0.8, 0.5, 0.4, 0], [0, 0.4, 1.2, 1.8]);
  mesh.addLathe(
    COPPER,
    [0, height + 3.2, 0],
    [0, 2.4, 2, 1.9, 1.4, 0.5, 0.2, 0.4, 0.08, 0.03],
    [0, 0, 0.4, 1.2, 2.1, 2.8, 3.6, 3.9, 4.3, 6],
  );
}
