import { createLight, createPaint, type Material } from '../renderer/materials';
import { listArcPoints, type Mesh, type Point2d } from '../renderer/Mesh';
import { listSteps } from '../renderer/noise';
import { addFigure } from './figures';
import { addLettering } from './lettering';
import { BRASS, CLEAR_GLASS, CREAM, IRON, OXBLOOD, WOOD } from './palette';

const ROOF = createPaint(0x8c8880, 0.02);
const HALF_OUTLINE: Point2d[] = [
  [0.5, -4.5],
  [1.02, -4.1],
  ...listSteps(-3.2, 3.2, 8).map((z): Point2d => [1.1, z]),
  [1.02, 4.1],
  [0.5, 4.5],
];
/** The closed floor plan as (x, z), with a window post at each point. */
const OUTLINE: Point2d[] = [
  ...HALF_OUTLINE,
  ...HALF_OUTLINE.map(([x, z]): Point2d => [-x, -z]),
  [0.5, -4.5],
];

/** Sweeps the floor plan through `heights`, widened by the matching `outsets`. */
function addBand(mesh: Mesh, material: Material, outsets: number[], heights: number[]): void {
  mesh.addLoft(
    material,
    heights.map((y, index) => {
      const outset = outsets[index] ?? 0;
      return OUTLINE.map(([x, z]) => [x * (1 + outset / 1.1), y, z * (1 + outset / 4.5)]);
    }),
  );
}

/** A two-axle tramcar that heads toward −z. */
export async function addTram(mesh: Mesh): Promise<void> {
  addBand(mesh, CREAM, [-1.1, -0.1, -0.02], [0.6, 0.6, 1]);
  addBand(mesh, OXBLOOD, [-0.02, 0.01, 0], [1, 1.35, 1.7]);
  addBand(mesh, CLEAR_GLASS, [-0.02, -0.02], [1.7, 2.8]);
  addBand(mesh, CREAM, [0, 0], [2.78, 3]);
  addBand(mesh, ROOF, [0, 0.13, 0.12, -0.1, -0.45, -1.1], [2.98, 2.98, 3.04, 3.17, 3.27, 3.3]);
  for (const y of [0.6, 1])
    addBand(mesh, IRON, [-0.1, 0.03, 0.03, -0.1], [y, y, y + 0.05, y + 0.05]);
  for (const y of [1.68, 2.5]) addBand(mesh, CREAM, [0, 0.04, 0.04, 0], [y, y, y + 0.06, y + 0.06]);
  addBand(mesh, BRASS, [0.015, 0.015], [1.58, 1.6]);
  for (const [x, z] of OUTLINE) mesh.addRod(CREAM, [x, 1.7, z], [x, 2.8, z], 0.055);
  mesh.addBox(IRON, [-0.55, 3.2, -3], [0.55, 3.52, 3]);
  mesh.addBox(ROOF, [-0.68, 3.52, -3.2], [0.68, 3.59, 3.2]);
  for (const z of listSteps(-3.01, 2.9, 10))
    mesh.addBox(CREAM, [-0.57, 3.2, z], [0.57, 3.52, z + 0.14]);

  mesh.addBox(IRON, [-0.86, 0.28, -2.2], [0.86, 0.6, 2.2]);
  const axles = mesh.createChild([0, 0, 0], 90);
  for (const x of [-1.3, 1.3]) axles.addPrism(IRON, listArcPoints([x, 0.4], 0.4), -0.78, 0.78);
  for (const y of listSteps(0.14, 0.5, 4))
    mesh.addBox(WOOD, [-0.8, y, -4.85 + y * 0.7], [0.8, y + 0.05, -4.8 + y * 0.7]);
  for (const x of [-0.7, 0.7]) mesh.addRod(IRON, [x, 0.12, -4.72], [x, 0.7, -4.3], 0.025);
  mesh.addRod(IRON, [0, 3.6, -0.5], [0, 6.4, 3.8], 0.045, 0.025);

  mesh.addArc(BRASS, [0, 1.3, -4.56], 0.17, 0.04);
  mesh.addEllipsoid(createLight(0xfff4d8, 0.8), [0, 1.3, -4.53], [0.16, 0.16, 0.08]);
  mesh.addBox(IRON, [-0.78, 3.06, -4.5], [0.78, 3.4, -4.2]);
  await addLettering(mesh, CREAM, 'TOWN HALL', [0, 3.23, -4.51], 0.16, 'URW Gothic');
  mesh.addPrism(CREAM, listArcPoints([0, 3.66], 0.25), -4.4, -4.35);
  mesh.addArc(IRON, [0, 3.66, -4.4], 0.26, 0.02);
  await addLettering(mesh, IRON, '4', [0, 3.66, -4.41], 0.3);
  for (const yawDeg of [90, -90])
    await addLettering(
      mesh.createChild([0, 0, 0], yawDeg),
      BRASS,
      'ALDERWICK TRAMWAYS',
      [0, 1.32, -1.125],
      0.24,
    );

  addFigure(mesh, [0.1, 0.72, -3.8], 180, 2);
  listSteps(-2.6, 2.8, 7).forEach((z, index) =>
    addFigure(mesh, [index % 2 ? 0.6 : -0.6, 0.62, z], 180, index, 0.92),
  );
}

/** Rails along z with their overhead wire and its poles. */
export function addTramway(mesh: Mesh): void {
  const steel = createPaint(0xb0b0b0, 0.3);
  for (const x of [-0.72, 0.72]) {
    mesh.addBox(IRON, [x - 0.08, 0, -30], [x + 0.08, 0.004, 90]);
    mesh.addBox(steel, [x - 0.03, 0, -30], [x + 0.03, 0.012, 90]);
  }
  mesh.addPolyline(
    IRON,
    listSteps(-30, 90, 30).map((z) => [0, 6.4, z]),
    0.012,
  );
  for (const z of [19, 43, 67]) {
    const pole = mesh.createChild([0, 0, z]);
    pole.addLathe(IRON, [2.8, 0, 0], [0.2, 0.18, 0.1, 0.06, 0.13, 0], [0, 1.2, 1.4, 7.4, 7.55, 8]);
    pole.addPolyline(
      IRON,
      [
        [2.8, 6.55, 0],
        [-0.3, 6.55, 0],
        [2.8, 7.3, 0],
      ],
      0.028,
    );
    pole.addArc(IRON, [2.38, 6.17, 0], 0.36, 0.02);
  }
}
