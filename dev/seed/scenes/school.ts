import { addRoof, addWindow } from '../models/buildings';
import { addCrowd, addFigure } from '../models/figures';
import { addLettering } from '../models/lettering';
import { BOTTLE_GREEN, BRICK, CREAM, IRON, PAVING, SLATE, STONE } from '../models/palette';
import { addBicycle, addGround, addRailing, addTree, addTreeLine } from '../models/street';
import { listArcPoints, Mesh } from '../renderer/Mesh';
import { listSteps } from '../renderer/noise';
import type { Scene } from '../renderer/renderScene';
import { createDaylight } from './lighting';

export async function createSchoolScene(): Promise<Scene> {
  const mesh = new Mesh();
  addGround(mesh, PAVING);
  const school = mesh.createChild([1.5, 0, 25], 16);
  school.addBox(BRICK, [-11, 0, 0], [11, 5.6, 8]);
  addRoof(school.createChild([-11, 0, 0]), SLATE, [22, 5.6, 8], 4);
  for (const x of [-9.3, -7, -4.7, 4.7, 7, 9.3]) addWindow(school, [x, 1.4, 0], 1.35, 2.4, true);
  school.addPrism(
    BRICK,
    [
      [-3, 0],
      [3, 0],
      [3, 7],
      [0, 10.4],
      [-3, 7],
    ],
    -1.5,
    4,
  );
  school.addPolyline(
    STONE,
    [
      [-3.3, 6.7, -1.55],
      [0, 10.5, -1.55],
      [3.3, 6.7, -1.55],
    ],
    0.2,
  );
  addWindow(school, [0, 5.7, -1.5], 1.4, 1.7, true);
  school.addPrism(BOTTLE_GREEN, [[-1, 0], [1, 0], ...listArcPoints([0, 2.4], 1, 0, 180)], -1.55, 0);
  school.addArc(STONE, [0, 2.4, -1.55], 1.15, 0.18, 180);
  for (const x of [-1.15, 1.15]) school.addRod(STONE, [x, 0, -1.55], [x, 2.4, -1.55], 0.18);
  school.addBox(STONE, [-2.2, 4.2, -1.6], [2.2, 5, 0]);
  await addLettering(school, IRON, 'SCHOOL', [0, 4.6, -1.62], 0.46);
  for (const x of [-0.5, 0.5]) school.addRod(STONE, [x, 9.6, -1.1], [x, 11.8, -1.1], 0.15);
  school.addLathe(IRON, [0, 10.9, -1.1], [0.32, 0.2, 0.16, 0], [0, 0.2, 0.55, 0.9]);
  school.addLathe(SLATE, [0, 11.8, -1.1], [0, 1.2, 0.4, 0], [0, 0, 0.7, 1.9], 4);
  addBicycle(school.createChild([5.8, 0, -0.5]));

  addTree(mesh, [-8.8, 0, 18], 12.5, 420);
  addTreeLine(mesh, [-30, 0, 50], [34, 0, 50], 6);
  addRailing(mesh, IRON, [12, 0, 28], [24, 0, 28]);
  listSteps(0, 320, 9).forEach((yawDeg, index) =>
    addFigure(mesh.createChild([3.2, 0, 14], yawDeg), [0, 0, -1.4], 0, index, 0.68),
  );
  addCrowd(mesh, [-6, 0, 15], [0, 0, 21], 7, 0.68);
  addFigure(mesh, [3.8, 0, 22.4], 170, 9);
  const hopscotch = mesh.createChild([-0.8, 0, 7], 14);
  for (const z of listSteps(0, 3.5, 6)) {
    hopscotch.addPolyline(
      CREAM,
      [
        [0, 0, z],
        [0.7, 0, z],
        [0.7, 0, z + 0.7],
        [0, 0, z + 0.7],
        [0, 0, z],
      ],
      0.018,
    );
  }
  addFigure(hopscotch, [0.35, 0.08, 3.9], 0, 11, 0.68);
  return {
    mesh,
    camera: { position: [0, 1.8, 0], target: [0.3, 5.2, 24], focalLength: 0.95 },
    lighting: createDaylight([0.85, 0.5, -0.2], 220),
  };
}
