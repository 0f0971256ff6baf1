import { addTerrace } from '../models/buildings';
import { addCrowd, addFigure } from '../models/figures';
import { addLettering } from '../models/lettering';
import { COBBLES, IRON, OXBLOOD, PAVING, STONE } from '../models/palette';
import { addGround, addLampPost } from '../models/street';
import { addRipples, createLight } from '../renderer/materials';
import { listArcPoints, Mesh } from '../renderer/Mesh';
import { listSteps } from '../renderer/noise';
import type { Scene } from '../renderer/renderScene';
import { DUSK } from './lighting';

const BULB = createLight(0xffe0a0, 5);
const FOYER = createLight(0xffc070, 1.9);
const RED_NEON = createLight(0xff6048, 5);
const BLUE_NEON = createLight(0x70e0e8, 2.5);

async function addMarquee(mesh: Mesh): Promise<void> {
  mesh.addBox(createLight(0xffecc8, 1.9), [-5.5, 3.45, -2], [5.5, 4.75, 0]);
  for (const y of [3.3, 4.7]) {
    mesh.addBox(OXBLOOD, [-5.6, y, -2.1], [5.6, y + 0.24, -1.9]);
    mesh.addBox(OXBLOOD, [5.4, y, -2], [5.6, y + 0.24, 0]);
    for (const x of listSteps(-5.5, 5.5, 36))
      mesh.addEllipsoid(BULB, [x, y + 0.12, -2.14], [0.05, 0.05, 0.05]);
  }
  await addLettering(mesh, IRON, 'THE LAST FERRY HOME', [0, 4.32, -2.02], 0.48, 'URW Gothic');
  await addLettering(
    mesh,
    OXBLOOD,
    'TONIGHT AT 7.30 · IN COLOUR',
    [0, 3.8, -2.02],
    0.27,
    'URW Gothic',
  );
}

export async function createCinemaScene(): Promise<Scene> {
  const mesh = new Mesh();
  addGround(mesh, addRipples(COBBLES, 0.06, 26, 0.13));
  mesh.addBox(addRipples(PAVING, 0.1, 9, 0.1), [-8, 0, -2.7], [8, 0.15, 0]);
  addTerrace(mesh.createChild([-7.5, 0, 0], 3, [-1, 1, 1]), 70, 4, 2);
  addTerrace(mesh.createChild([7.5, 0, 0]), 12, 6, 2);
  for (const [halfWidth, height, z] of [
    [7.5, 10, 0],
    [5.4, 11.6, -0.2],
    [2.4, 12.5, -0.1],
  ] as const) {
    mesh.addBox(STONE, [-halfWidth, 0, z], [halfWidth, height, 12]);
    mesh.addRod(
      BLUE_NEON,
      [-halfWidth, height - 0.2, z - 0.1],
      [halfWidth, height - 0.2, z - 0.1],
      0.04,
    );
  }
  mesh.addBox(OXBLOOD, [-4.9, 9.2, -0.3], [4.9, 11, 0]);
  await addLettering(mesh, RED_NEON, 'REGAL', [0, 10.1, -0.5], 1.3, 'URW Gothic');
  for (const x of listSteps(-4, 4, 5)) {
    mesh.addBox(createLight(0xffb060, 0.9), [x - 0.5, 5.4, -0.24], [x + 0.5, 8.7, 0]);
    for (const y of listSteps(5.4, 8.7, 6))
      mesh.addBox(IRON, [x - 0.5, y, -0.28], [x + 0.5, y + 0.05, 0]);
    mesh.addBox(FOYER, [x - 0.75, 0.5, -0.24], [x + 0.75, 2.9, 0]);
    mesh.addBox(IRON, [x - 0.03, 0, -0.28], [x + 0.03, 8.7, 0]);
    mesh.addBox(IRON, [x - 0.75, 2.3, -0.28], [x + 0.75, 2.38, 0]);
  }
  for (const x of listSteps(-5, 5, 6)) mesh.addRod(STONE, [x, 0, -0.25], [x, 9, -0.25], 0.2);
  for (const x of [-6.45, 6.45]) {
    mesh.addBox(createLight(0xf09050, 1.1), [x - 0.55, 1.6, -0.08], [x + 0.55, 2.7, 0]);
    mesh.addBox(createLight(0x407890, 1), [x - 0.55, 1, -0.08], [x + 0.55, 1.6, 0]);
    mesh.addPrism(FOYER, listArcPoints([x, 1.6], 0.35, 0, 180), -0.1, 0);
  }
  await addMarquee(mesh);
  for (const x of [-9, -22, -35]) {
    addLampPost(mesh, [x, 0, -3]);
    mesh.addEllipsoid(BULB, [x, 3.85, -3], [0.22, 0.26, 0.22]);
  }
  addCrowd(mesh, [-13, 0.15, -2.2], [4, 0.15, -1], 17);
  addFigure(mesh, [5.6, 0, -6.5], 30, 4);
  addFigure(mesh, [6.1, 0, -6.3], 30, 5);
  return {
    mesh,
    camera: { position: [10.5, 1.6, -18], target: [-0.6, 4.7, 0], focalLength: 0.88 },
    lighting: DUSK,
  };
}
