import { addClockTower, addRoof, addTerrace, addWindow } from '../models/buildings';
import { addCrowd, addFigure } from '../models/figures';
import { addLettering } from '../models/lettering';
import {
  ASHLAR,
  BRICK,
  CREAM,
  DARK_GLASS,
  IRON,
  OXBLOOD,
  ROOF_TILES,
  STONE,
  WATER,
  WOOD,
} from '../models/palette';
import {
  addBirds,
  addBunting,
  addGround,
  addLampPost,
  addRailing,
  addTree,
  addTreeLine,
} from '../models/street';
import { createGrass, type Material } from '../renderer/materials';
import { listArcPoints, Mesh } from '../renderer/Mesh';
import { listSteps } from '../renderer/noise';
import type { Scene } from '../renderer/renderScene';
import type { Vector } from '../renderer/vector';
import { createDaylight } from './lighting';

/** A hull 12 m long with its bow toward +x. */
function addHull(mesh: Mesh, material: Material): void {
  const listStrake = (side: number, level: number) =>
    listSteps(-1, 1, 21).map((along): Vector => [
      along * (5.5 + 0.5 * level),
      level * (0.9 + 0.4 * (along + 0.2) ** 2),
      side * (1.4 + 0.4 * level) * (1 - Math.abs(along) ** 3.5),
    ]);
  for (const side of [-1, 1]) {
    mesh.addLoft(material, [listStrake(side, 0), listStrake(side, 1)]);
    for (const level of [0.75, 1]) mesh.addPolyline(CREAM, listStrake(side, level), 0.06 * level);
  }
  mesh.addLoft(WOOD, [listStrake(-1, 0.8), listStrake(1, 0.8)]);
}

function addRowingBoat(mesh: Mesh): void {
  addHull(mesh.createChild([0, 0, 0], 0, [0.36, 0.42, 0.4]), WOOD);
  addFigure(mesh, [0.3, -0.5, 0], 90, 2);
  addFigure(mesh, [-1.1, -0.4, 0], -90, 5);
  for (const side of [-1, 1])
    mesh.addRod(WOOD, [0, 0.6, side * 0.2], [0.9, 0, side * 2.3], 0.025, 0.05);
}

function createRiverfront(): Mesh {
  const mesh = new Mesh();
  addGround(mesh, WATER);
  const quay = mesh.createChild([-30, 2, 30], 72);
  quay.addBox(ASHLAR, [-20, -2, -6], [130, 0, 30]);
  addTerrace(quay, 110, 21);
  addClockTower(mesh.createChild([2, 0, 135], 20), ASHLAR, 27);
  addTreeLine(mesh, [12, 0, 130], [40, 0, 56], 8);

  const bridge = mesh.createChild([-19, 0, 58], -10);
  for (const x of listSteps(0, 48, 5)) {
    const span = bridge.createChild([x, 0, 0]);
    const arch = listArcPoints([6, 0.2], 4.8, 0, 180);
    for (const z of [0, 5])
      span.addLoft(
        ASHLAR,
        arch.map(([archX, y]) => [
          [archX, 7, z],
          [archX, y, z],
          [archX, y, 2.5],
        ]),
      );
    span.addArc(STONE, [6, 0.2, 0], 5, 0.28, 180);
    span.addBox(ASHLAR, [-1.2, 0, 0], [1.2, 7, 5]);
    span.addLathe(ASHLAR, [0, 0, 0], [1.3, 1.3, 0.7, 0.7, 0.9, 0], [0, 2, 2.8, 7, 7.2, 7.3], 6);
    for (const y of [5.8, 6.9]) span.addBox(STONE, [0, y, -0.22], [12, y + 0.2, 5]);
    addLampPost(span, [0, 7.1, 0]);
  }
  addCrowd(bridge, [3, 6.4, 0.5], [44, 6.4, 0.8], 11);
  return mesh;
}

export function createBridgeScene(): Scene {
  const mesh = createRiverfront();
  addRowingBoat(mesh.createChild([9.5, 0, 29], 20));
  addBirds(mesh, [4, 17, 52], 12, 7);
  return {
    mesh,
    camera: { position: [12, 2.4, 14], target: [-1, 5.4, 56], focalLength: 1 },
    lighting: createDaylight([0.7, 0.36, -0.6], 220),
  };
}

export async function createFerryScene(): Promise<Scene> {
  const mesh = createRiverfront();
  const ferry = mesh.createChild([-3.2, 0, 12], -12);
  addHull(ferry, IRON);
  ferry.addBox(CREAM, [-1, 0.7, -1], [2.6, 2.8, 1]);
  for (const x of listSteps(-0.8, 1.85, 5))
    ferry.addBox(DARK_GLASS, [x, 1.9, -1.02], [x + 0.52, 2.55, 1.02]);
  ferry.addBox(DARK_GLASS, [2.5, 1.9, -0.8], [2.62, 2.55, 0.8]);
  await addLettering(ferry, IRON, 'PENNY FERRY', [0.8, 1.5, -1.02], 0.24);
  ferry.addBox(CREAM, [-4.6, 2.8, -1.35], [2.9, 2.92, 1.35]);
  for (const z of [-1.3, 1.3]) {
    addRailing(ferry, CREAM, [-4.4, 0.8, z], [-1, 0.8, z], 0.45);
    for (const x of [-4.4, -2.7]) ferry.addRod(CREAM, [x, 0.8, z], [x, 2.8, z], 0.035);
  }
  ferry.addArc(CREAM, [-1.7, 1.4, -1.42], 0.28, 0.075);
  ferry.addRod(OXBLOOD, [0.4, 2.9, 0], [0.2, 4.6, 0], 0.4);
  ferry.addRod(CREAM, [0.2, 4.6, 0], [0.165, 4.9, 0], 0.41);
  ferry.addRod(IRON, [0.165, 4.9, 0], [0.11, 5.4, 0], 0.41);
  ferry.addRod(WOOD, [3.3, 0.8, 0], [3, 6.8, 0], 0.07, 0.035);
  addBunting(ferry, [3, 6.7, 0], [6, 1.5, 0], 0.2);
  ferry.addRod(IRON, [3, 6.7, 0], [-4.6, 2.9, 0.9], 0.012);
  addCrowd(ferry, [-4.2, 0.8, -0.9], [-1.2, 0.8, 0.3], 5);
  addFigure(ferry, [4.2, 0.95, -0.3], -90, 6);
  for (const [x, height] of [
    [-6.3, 1.3],
    [-7, 1.8],
  ] as const)
    mesh.addLathe(WOOD, [x, 0, 3 + height], [0.18, 0.16, 0], [0, height, height + 0.06]);
  addBirds(mesh, [0, 11, 24], 9, 8);
  return {
    mesh,
    camera: { position: [1, 2.3, -6], target: [-3, 3.6, 12], focalLength: 1.05 },
    lighting: createDaylight([0.55, 0.45, -0.7], 125),
  };
}

export function createMillScene(): Scene {
  const mesh = new Mesh();
  addGround(mesh, WATER);
  mesh.addEllipsoid(createGrass(), [0, 0, 70], [110, 2.2, 41]);
  const mill = mesh.createChild([-6, 0, 29], -22);
  mill.addBox(ASHLAR, [-0.1, 0, -0.1], [12.1, 3.2, 8.1]);
  mill.addBox(BRICK, [0, 3.2, 0], [12, 9.4, 8]);
  addRoof(mill, ROOF_TILES, [12, 9.4, 8], 4.6);
  mill.addBox(BRICK, [1, 9, 3], [2.2, 15.5, 4]);
  mill.addPrism(
    CREAM,
    [
      [5, 8.6],
      [7, 8.6],
      [7, 11.4],
      [6, 12.5],
      [5, 11.4],
    ],
    -0.9,
    3,
  );
  addWindow(mill, [6, 9.6, -0.9], 0.8, 1.2);
  for (const y of [3.9, 6.7]) {
    for (const x of listSteps(1.5, 10.5, 4)) addWindow(mill, [x, y, 0], 1, 1.4);
    for (const x of [2.2, 5.8]) addWindow(mill.createChild([12, 0, 0], 90), [x, y, 0], 1, 1.4);
  }
  const wheel = mill.createChild([7.6, 2.4, -1.7]);
  for (const z of [0, 1.2]) {
    for (const radius of [2.2, 2.8]) wheel.addArc(IRON, [0, 0, z], radius, 0.1);
    for (const [x, y] of listArcPoints([0, 0], 2.8, 0, 324, 10))
      wheel.addRod(IRON, [0, 0, z], [x, y, z], 0.08);
  }
  for (const [x, y] of listArcPoints([0, 0], 1, 0, 348, 30)) {
    wheel.addLoft(
      WOOD,
      [0, 1.2].map((z) => [2.2, 3].map((radius) => [x * radius, y * radius, z])),
    );
  }
  addTree(mesh, [-13, 0, 36], 17, 260);
  addTree(mesh, [15, 0, 38], 15, 260);
  addTreeLine(mesh, [-45, 0, 58], [36, 0, 64], 9);
  addRowingBoat(mesh.createChild([-3, 0, 15], -15));
  addBirds(mesh, [9, 19, 36], 9, 6);
  return {
    mesh,
    camera: { position: [4, 2, -3], target: [0.5, 5.6, 28], focalLength: 1 },
    lighting: createDaylight([-0.6, 0.45, -0.65], 170),
  };
}
