import type { PlanArea } from './plan';
import { createOval, type Vector } from './plane';

const RIVER_HALF_LENGTH_M = 6400;
const RIVER_STEP_M = 40;
/** The river runs between straight quays up to this distance from the centre. */
const QUAY_HALF_LENGTH_M = 900;

export const RIVER_LINE = Array.from(
  { length: (2 * RIVER_HALF_LENGTH_M) / RIVER_STEP_M + 1 },
  (_, index): Vector => {
    const x = index * RIVER_STEP_M - RIVER_HALF_LENGTH_M;
    const outsideM = Math.max(0, Math.abs(x) - QUAY_HALF_LENGTH_M);
    return [x, -275 - Math.min(260, outsideM / 4) * Math.sin(outsideM / (125 + outsideM / 25))];
  },
);

function createRiverBank(side: 1 | -1): Vector[] {
  return RIVER_LINE.map(([x, y]) => [x, y + side * (32 + 5 * Math.sin(x / 90 + side))]);
}

export const RIVER_AREA: PlanArea = {
  kind: 'water',
  polygon: [...createRiverBank(-1), ...createRiverBank(1).reverse()],
};

const LAND_COVER: [kind: PlanArea['kind'], center: Vector, radii: Vector][] = [
  ['field', [1500, 520], [520, 300]],
  ['field', [-1500, 820], [480, 300]],
  ['field', [200, -1400], [420, 380]],
  ['field', [3000, 1350], [620, 300]],
  ['field', [-1500, -1900], [800, 420]],
  ['wood', [750, 1350], [420, 330]],
  ['wood', [-520, 1500], [380, 460]],
  ['wood', [-1300, -950], [460, 300]],
  ['wood', [1500, -1050], [520, 340]],
  ['wood', [2250, 820], [260, 190]],
  ['wood', [3300, 380], [340, 220]],
  ['wood', [1900, 2300], [850, 520]],
  ['wood', [-2700, 1700], [600, 520]],
  ['water', [2980, 690], [34, 22]],
];

export const COUNTRYSIDE_AREAS = LAND_COVER.map(([kind, center, radii]): PlanArea => ({
  kind,
  polygon: createOval(center, radii, 0.14),
}));
