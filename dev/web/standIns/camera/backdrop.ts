import type { Vector } from '../../../town/plane';
import { createRandomGenerator } from '../../../town/random';
import { toPolarPoint } from '../../townPlan';
import type { Shape } from './scene';
import { createBillboard } from './Surface';

const BACKDROP_DISTANCE_M = 3000;
const SECTOR_COUNT = 14;

/** Clouds and hills. They keep their bearings wherever the viewpoint is. */
export function createBackdrop(viewpoint: Vector): Shape[][] {
  const random = createRandomGenerator(19_640_521);
  function createSectorBillboard(sectorIndex: number) {
    const bearingDeg = (360 * (sectorIndex + random(0, 0.6))) / SECTOR_COUNT;
    const [eastM, northM] = toPolarPoint(bearingDeg, BACKDROP_DISTANCE_M);
    return createBillboard([viewpoint[0] + eastM, viewpoint[1] + northM], viewpoint, 0);
  }

  return Array.from({ length: SECTOR_COUNT }).flatMap((_, sectorIndex) => {
    const hill = createSectorBillboard(sectorIndex);
    hill.addEllipse(sectorIndex % 2 ? '#BCCDC0' : '#AEC3B4', [0, -60], 1300, random(0.09, 0.17));

    const cloud = createSectorBillboard(sectorIndex);
    const altitudeM = (sectorIndex % 2 ? 950 : 1400) + random(0, 300);
    const radiusM = random(190, 300);
    cloud.addEllipse('#E2ECF4', [0, altitudeM - 0.05 * radiusM], radiusM, 0.17);
    for (const [offset, size] of [
      [-0.5, 0.3],
      [-0.1, 0.42],
      [0.3, 0.32],
      [0.6, 0.22],
    ] as const) {
      const puffRadiusM = size * radiusM * random(0.85, 1.15);
      cloud.addEllipse(
        '#F8FAFB',
        [offset * radiusM, altitudeM + 0.4 * puffRadiusM],
        puffRadiusM,
        0.7,
      );
    }
    cloud.addEllipse('#F8FAFB', [0, altitudeM], 0.92 * radiusM, 0.15);
    return [hill.shapes, cloud.shapes];
  });
}
