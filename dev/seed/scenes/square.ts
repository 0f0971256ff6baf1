import { addAwning, addClockTower, addRoof, addTerrace, addWindow } from '../models/buildings';
import { addCrowd, addFigure } from '../models/figures';
import { ASHLAR, COBBLES, IRON, SLATE, STONE, WOOD } from '../models/palette';
import {
  addBicycle,
  addBirds,
  addBunting,
  addGround,
  addLampPost,
  addTree,
} from '../models/street';
import { addTram, addTramway } from '../models/tram';
import { createPaint } from '../renderer/materials';
import { Mesh } from '../renderer/Mesh';
import { createRandom, listSteps, pickRandom } from '../renderer/noise';
import type { Scene } from '../renderer/renderScene';
import { createDaylight } from './lighting';

function addTownHall(mesh: Mesh): void {
  mesh.addBox(ASHLAR, [-14, 0, 0], [14, 12, 12]);
  addRoof(mesh.createChild([-14, 0, 0]), SLATE, [28, 12, 12], 5);
  mesh.addBox(STONE, [-14.1, 5.4, -0.35], [14.1, 5.8, 0]);
  for (const x of listSteps(-12.2, 12.2, 9)) {
    for (const y of [1.5, 7]) addWindow(mesh, [x, y, 0], 1.5, 2.6, true);
  }
  for (const x of listSteps(-13.7, 13.7, 10))
    mesh.addBox(STONE, [x - 0.28, 0, -0.25], [x + 0.28, 11.6, 0]);
  for (const x of listSteps(-4.4, 4.4, 4))
    mesh.addLathe(STONE, [x, 0, -2.2], [0.7, 0.7, 0.5, 0.42, 0.65], [0, 1.2, 1.4, 9.8, 10.4]);
  mesh.addPrism(
    ASHLAR,
    [
      [-5.2, 10.4],
      [5.2, 10.4],
      [5.2, 11.6],
      [0, 14.2],
      [-5.2, 11.6],
    ],
    -2.8,
    4,
  );
  mesh.addPolyline(
    STONE,
    [
      [-5.5, 11.6, -2.9],
      [0, 14.3, -2.9],
      [5.5, 11.6, -2.9],
      [-5.5, 11.6, -2.9],
    ],
    0.24,
  );
  for (const step of [1, 2, 3])
    mesh.addBox(STONE, [-6.5, 0, -5 + step * 0.5], [6.5, step * 0.2, 0]);
  addClockTower(mesh.createChild([0, 0, 3.5]), ASHLAR, 22);
}

function createSquare(): Mesh {
  const mesh = new Mesh();
  addGround(mesh, COBBLES);
  addTownHall(mesh.createChild([11, 0, 58], -10));
  addTerrace(mesh.createChild([-15, 0, 20], 104), 100, 3);
  addTerrace(mesh.createChild([27, 0, 54], -70), 30, 8);
  addTerrace(mesh.createChild([-44, 0, 112], -8), 44, 5);
  addTree(mesh, [-7, 0, 64], 13);
  addTree(mesh, [19, 0, 38], 11);
  addTerrace(mesh.createChild([26, 0, 68], -10), 30, 9, 2);
  addCrowd(mesh, [-14, 0, 34], [20, 0, 50], 20);
  addBirds(mesh, [-2, 21, 40], 12, 9);
  return mesh;
}

/** The coordinate system of the track, `travelM` past the point where the photo shows the tram. */
export function createTrackChild(mesh: Mesh, travelM = 0): Mesh {
  return mesh.createChild([-2.3, 0, 14.2], 33).createChild([0, 0, -travelM]);
}

export function createTramStopScene(): Scene {
  const mesh = createSquare();
  addTramway(createTrackChild(mesh));
  addLampPost(mesh, [6.3, 0, 15.5]);
  addFigure(mesh, [4.7, 0, 16], 50, 4);
  addFigure(mesh, [5.4, 0, 16.4], 60, 7);
  addFigure(mesh, [4.1, 0, 15.7], 70, 3, 0.66);
  addFigure(mesh, [-9, 0, 22], 10, 10);
  return {
    mesh,
    camera: { position: [0, 1.6, 0], target: [0, 4.7, 20], focalLength: 1 },
    lighting: createDaylight([0.55, 0.55, -0.62], 210),
  };
}

export async function createTramScene(): Promise<Scene> {
  const scene = createTramStopScene();
  await addTram(createTrackChild(scene.mesh));
  return scene;
}

function addStall(mesh: Mesh, stripeHex: number): void {
  const random = createRandom(stripeHex);
  for (const yawDeg of [0, 180])
    addAwning(
      mesh.createChild([0, 0, 0.5], yawDeg),
      createPaint(stripeHex),
      [-1.7, 2.9, 0],
      3.4,
      1.3,
    );
  for (const x of [-1.6, 1.6])
    for (const z of [-0.6, 1.6]) mesh.addRod(IRON, [x, 0, z], [x, 2.36, z], 0.025);
  mesh.addBox(WOOD, [-1.55, 0.1, -0.6], [1.55, 0.8, 0.6]);
  for (const [y, z] of [
    [0.8, -0.65],
    [1.02, -0.1],
  ] as const) {
    for (const x of listSteps(-1.5, 0.92, 5)) {
      const produce = createPaint(
        pickRandom(random, [0xd03020, 0xf08c18, 0x88b038, 0xf0d040, 0x8c2848]),
        0.02,
      );
      mesh.addBox(WOOD, [x, 0.8, z], [x + 0.56, y + 0.12, z + 0.52]);
      for (let index = 0; index < 28; index++) {
        const [u, v] = [random(), random()];
        const heap = 0.16 * Math.sin(u * Math.PI) * Math.sin(v * Math.PI);
        mesh.addLathe(
          produce,
          [x + 0.05 + u * 0.46, y + 0.1 + heap, z + 0.04 + v * 0.44],
          [0, 0.05, 0.06, 0.04, 0],
          [0, 0.02, 0.06, 0.1, 0.11],
          7,
        );
      }
    }
  }
  mesh.addLathe(WOOD, [2, 0, -0.3], [0.24, 0.31, 0.24, 0], [0, 0.4, 0.8, 0.8]);
}

export function createMarketScene(): Scene {
  const mesh = createSquare();
  addStall(mesh.createChild([0.9, 0, 13.2], 38), 0xc83c30);
  addStall(mesh.createChild([3, 0, 20], 42), 0xe0a028);
  addStall(mesh.createChild([4.8, 0, 28], 40), 0x35609c);
  addStall(mesh.createChild([9.7, 0, 14.6], -48), 0x2f7858);
  addStall(mesh.createChild([10.4, 0, 22], -50), 0xc0443c);
  addBunting(mesh, [-6, 8.9, 17], [16, 9.1, 14], 1.5);
  addBunting(mesh, [-10, 7, 24], [22, 7.4, 28], 1.8);
  addFigure(mesh, [3, 0, 13.2], 50, 5);
  addFigure(mesh, [6.3, 0, 16.5], -10, 9);
  addFigure(mesh, [5.8, 0, 16.5], -10, 13, 0.64);
  addFigure(mesh, [8, 0, 15], -60, 6);
  addCrowd(mesh, [5, 0, 21], [9, 0, 32], 6);
  addBicycle(mesh.createChild([7.7, 0, 11.4], -30));
  return {
    mesh,
    camera: { position: [4, 1.9, 4], target: [7, 5.2, 26], focalLength: 0.92 },
    lighting: createDaylight([0.4, 0.55, -0.8]),
  };
}
