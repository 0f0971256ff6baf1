import { addAwning, addTerrace, addWindow } from '../models/buildings';
import { addFigure } from '../models/figures';
import { addLettering } from '../models/lettering';
import {
  BOTTLE_GREEN,
  BRASS,
  BRICK,
  CLEAR_GLASS,
  COBBLES,
  CREAM,
  DARK_GLASS,
  IRON,
  OXBLOOD,
  PAVING,
  STONE,
  WOOD,
} from '../models/palette';
import { addBicycle, addGround, addLampPost, addTree } from '../models/street';
import { createLight } from '../renderer/materials';
import { Mesh } from '../renderer/Mesh';
import { createRandom, listSteps, pickRandom } from '../renderer/noise';
import type { Scene } from '../renderer/renderScene';
import { createDaylight } from './lighting';

function addBreadDisplay(mesh: Mesh): void {
  const random = createRandom(mesh.triangles.length);
  mesh.addBox(BOTTLE_GREEN, [0, 0, -0.08], [2.5, 0.85, 0.7]);
  for (const x of [0.15, 0.92, 1.69])
    mesh.addBox(BOTTLE_GREEN, [x, 0.32, -0.12], [x + 0.66, 0.72, 0]);
  mesh.addPolygon(CLEAR_GLASS, [
    [0, 0.85, 0],
    [2.5, 0.85, 0],
    [2.5, 3.2, 0],
    [0, 3.2, 0],
  ]);
  mesh.addBox(CREAM, [1.23, 0.85, -0.04], [1.27, 3.2, 0.02]);
  for (const y of [0.88, 1.3, 1.72]) {
    mesh.addBox(CREAM, [0, y - 0.03, 0.05], [2.5, y, 0.6]);
    for (const x of listSteps(0.28, 2.22, 6)) {
      const crust = createLight(pickRandom(random, [0xd09040, 0xb87030, 0xe0b068]), 0.5);
      const height = 0.08 + random() * 0.05;
      const loaf = mesh.createChild([x, y + height * 0.6, 0.2], random() * 50 - 25);
      loaf.addEllipsoid(crust, [0, 0, 0], [0.18, height, 0.12]);
      for (const scoreX of [-0.07, 0, 0.07])
        loaf.addEllipsoid(CREAM, [scoreX, 0, 0], [0.02, height * 0.98, 0.119]);
    }
  }
}

export async function createBakeryScene(): Promise<Scene> {
  const mesh = new Mesh();
  addGround(mesh, COBBLES);
  mesh.addBox(PAVING, [-14, 0, -2.62], [4, 0.15, 1]);
  mesh.addBox(WOOD, [-3.5, 0, 0.9], [3.5, 3.3, 8]);
  mesh.addBox(BRICK, [-3.5, 3.2, 0], [3.5, 10, 8]);
  mesh.addBox(BRICK, [-12, 0, 0], [-3.5, 10, 8]);
  mesh.addBox(BRICK, [3.5, 0, 0], [4.6, 10, 8]);
  mesh.addRod(IRON, [4.3, 0, -0.1], [4.3, 10, -0.1], 0.05);
  addTerrace(mesh.createChild([4.6, 0, 0], -4), 60, 12, 2);
  for (const x of [-2.3, 0, 2.3]) addWindow(mesh, [x, 5, 0], 1.05, 1.7);

  mesh.addBox(BOTTLE_GREEN, [-3.5, 3.35, -0.16], [3.5, 4.2, 0]);
  mesh.addBox(BOTTLE_GREEN, [-3.65, 4.2, -0.34], [3.65, 4.32, 0]);
  await addLettering(mesh, BRASS, 'CORNER BAKERY', [0, 3.76, -0.18], 0.42);
  for (const x of [-3.5, -0.8, 0.55, 3.25])
    mesh.addBox(BOTTLE_GREEN, [x, 0, -0.15], [x + 0.25, 3.4, 0.2]);
  for (const x of [-3.28, 0.78]) addBreadDisplay(mesh.createChild([x, 0, 0]));
  addAwning(mesh, OXBLOOD, [-3.4, 3.36, -0.16], 6.8, 0.85);
  mesh.addBox(BOTTLE_GREEN, [-0.55, 0, 0.15], [0.55, 3.2, 0.2]);
  mesh.addBox(DARK_GLASS, [-0.38, 1.2, 0.13], [0.38, 2.5, 0.2]);
  mesh.addBox(CREAM, [-0.24, 1.7, 0.11], [0.24, 1.9, 0.2]);
  await addLettering(mesh, IRON, 'OPEN', [0, 1.8, 0.1], 0.085);
  mesh.addBox(BRASS, [-0.45, 0.3, 0.13], [0.45, 0.48, 0.2]);
  mesh.addBox(STONE, [-0.7, 0, -0.4], [0.7, 0.27, 0.2]);

  for (const x of [-4, 3.85]) {
    mesh.addLathe(WOOD, [x, 0.15, -0.55], [0.2, 0.28, 0], [0, 0.45, 0.42]);
    addTree(mesh, [x, 0.55, -0.55], 1.25, 60);
  }
  addBicycle(mesh.createChild([-2.2, 0.14, -0.75], -6));
  addFigure(mesh, [1.3, 0.15, -1], 15, 3, 0.72);
  addFigure(mesh, [11, 0.15, -2], -90, 4);
  addLampPost(mesh, [5.6, 0.14, -2.3]);
  return {
    mesh,
    camera: { position: [-5.2, 1.6, -8.6], target: [0, 2.75, 0], focalLength: 1 },
    lighting: createDaylight([-0.55, 0.42, -0.7]),
  };
}
