import { addCrowd, addFigure } from '../models/figures';
import { ASHLAR, BRASS, COPPER, CREAM, IRON, STONE } from '../models/palette';
import {
  addBirds,
  addBunting,
  addGround,
  addLampPost,
  addRailing,
  addTree,
  addTreeLine,
} from '../models/street';
import { createGrass, createPlaster } from '../renderer/materials';
import { Mesh } from '../renderer/Mesh';
import { listSteps } from '../renderer/noise';
import type { Scene } from '../renderer/renderScene';
import { createDaylight } from './lighting';

function addBandstand(mesh: Mesh): void {
  mesh.addLathe(ASHLAR, [0, 0, 0], [4.3, 4.3, 4.5, 4.5, 0], [0, 1, 1, 1.15, 1.15], 8);
  const roofRadii = [5.1, 3.6, 2.3, 1.3, 0.8];
  const roofHeights = [0, 0.55, 1.25, 2.1, 2.8];
  mesh.addLathe(COPPER, [0, 5.2, 0], roofRadii, roofHeights, 8);
  mesh.addLathe(
    COPPER,
    [0, 7.9, 0],
    [1.05, 0.75, 0.85, 0.6, 0.1, 0.2, 0.04, 0],
    [0, 0.2, 0.55, 0.95, 1.35, 1.55, 1.75, 2.6],
  );
  for (const yawDeg of listSteps(0, 315, 8)) {
    mesh.createChild([0, 5.2, 0], yawDeg + 22.5).addPolyline(
      CREAM,
      roofRadii.map((radius, index) => [radius, roofHeights[index] ?? 0, 0]),
      0.05,
    );
    const side = mesh.createChild([0, 1.15, 0], yawDeg).createChild([0, 0, -3.75]);
    side.addLathe(
      CREAM,
      [1.55, 0, 0],
      [0.17, 0.15, 0.09, 0.07, 0.16, 0.07, 0.07],
      [0, 0.9, 1.05, 2.3, 2.45, 2.55, 4.3],
    );
    side.addArc(CREAM, [0, 2.4, 0], 1.5, 0.045, 180);
    for (const x of [-1.22, 1.22]) side.addArc(CREAM, [x, 3.68, 0], 0.25, 0.028);
    for (const x of listSteps(-1.85, 1.85, 19)) {
      side.addPolygon(CREAM, [
        [x - 0.09, 4.08, -0.95],
        [x + 0.09, 4.08, -0.95],
        [x + 0.09, 3.8, -0.95],
        [x, 3.66, -0.95],
        [x - 0.09, 3.8, -0.95],
      ]);
    }
    if (yawDeg > 0) addRailing(side, IRON, [-1.55, 0, 0], [1.55, 0, 0]);
    addFigure(side, [0.3, 0, 1.4], 0, 2);
    side.addRod(BRASS, [0.3, 1.1, 1.65], [0.55, 1.8, 1.8], 0.05, 0.2);
  }
  for (const step of listSteps(1, 6, 6))
    mesh.addBox(STONE, [-1.3, 0, -6.2 + step * 0.3], [1.3, step * 0.18, -3.9]);
}

export function createBandstandScene(): Scene {
  const mesh = new Mesh();
  addGround(mesh, createGrass());
  const gravel = createPlaster(0xd8ccb0);
  mesh.addLathe(gravel, [1, 0.01, 23], [7.5, 0], [0, 0], 40);
  mesh.addLoft(
    gravel,
    listSteps(0, 18, 12).map((z) =>
      [-1.5, 1.5].map((x) => [x - 0.6 + 1.3 * Math.sin(z / 4.5), 0.02, z]),
    ),
  );
  addBandstand(mesh.createChild([1, 0, 23], -18));
  addTree(mesh, [-11.5, 0, 22], 15, 420);
  addTree(mesh, [16, 0, 32], 17, 300);
  addTree(mesh, [-13, 0, 2], 10);
  addTreeLine(mesh, [-42, 0, 66], [42, 0, 72], 10);
  addLampPost(mesh, [7.4, 0, 17]);
  addBunting(mesh, [5, 5, 20.5], [7.4, 3.3, 17], 0.4);
  addBunting(mesh, [-11.5, 5, 22], [-3.8, 5, 22], 0.9);
  addCrowd(mesh, [-8.5, 0, 16], [-3.2, 0, 21], 7);
  addCrowd(mesh, [5, 0, 17], [11, 0, 24], 6);
  addFigure(mesh, [2.6, 0, 12.5], 10, 11);
  addFigure(mesh, [3.15, 0, 12.5], 15, 8);
  addBirds(mesh, [6, 19, 44], 9, 5);
  return {
    mesh,
    camera: { position: [0, 1.7, 0], target: [0.3, 4.9, 23], focalLength: 1.02 },
    lighting: createDaylight([-0.7, 0.5, -0.5], 130),
  };
}
