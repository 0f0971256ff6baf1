import { DISTRICTS, type PlanArea, type PlanStreet } from './plan';
import {
  clipPolygon,
  findCrossing,
  findMinimum,
  listEdges,
  measureArea,
  measureLeftDistance,
  type HalfPlane,
  type Vector,
} from './plane';
import type { RandomGenerator } from './random';
import { createStreetNamer } from './streetNames';

const OLD_TOWN_RULES = { maxBlockAreaM2: 11_000, maxSkewRad: 0.2 };
const RESIDENTIAL_RULES = { maxBlockAreaM2: 18_000, maxSkewRad: 0.07 };
/** An old-town street that divides less than this area is closed to cars. */
const MAX_PEDESTRIAN_AREA_M2 = 17_000;

/** A line near the middle of the polygon that crosses it in its narrow direction. */
function chooseDivider(
  polygon: readonly Vector[],
  maxSkewRad: number,
  random: RandomGenerator,
): HalfPlane {
  const [start, end] = findMinimum(listEdges(polygon), (edge) =>
    Math.max(...polygon.map((point) => measureLeftDistance(edge, point))),
  );
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]) + random(-maxSkewRad, maxSkewRad);
  const projectPoint = ([x, y]: Vector) => x * Math.cos(angle) + y * Math.sin(angle);
  const min = Math.min(...polygon.map(projectPoint));
  const max = Math.max(...polygon.map(projectPoint));
  const offset = min + (max - min) * random(0.4, 0.6);
  return (point) => projectPoint(point) - offset;
}

/** Divides each district with side streets until its parts have the size of blocks. */
export function divideDistricts(random: RandomGenerator) {
  const getStreetName = createStreetNamer();
  const blocks: PlanArea[] = [];
  const sideStreets: PlanStreet[] = [];

  function divideArea({ kind, polygon }: PlanArea): void {
    const isOldTown = kind === 'oldTown';
    const rules = isOldTown ? OLD_TOWN_RULES : RESIDENTIAL_RULES;
    const areaM2 = measureArea(polygon);
    if (areaM2 < rules.maxBlockAreaM2) {
      blocks.push({ kind, polygon });
      return;
    }
    const divider = chooseDivider(polygon, rules.maxSkewRad, random);
    sideStreets.push({
      name: getStreetName(isOldTown),
      streetClass: isOldTown && areaM2 < MAX_PEDESTRIAN_AREA_M2 ? 'pedestrian' : 'residential',
      line: listEdges(polygon).flatMap((edge) => findCrossing(edge, divider)),
    });
    divideArea({ kind, polygon: clipPolygon(polygon, divider) });
    divideArea({ kind, polygon: clipPolygon(polygon, (point) => -divider(point)) });
  }

  DISTRICTS.forEach(divideArea);
  const isGreenChosen = ({ kind }: PlanArea) => kind === 'residential' && random(0, 1) < 0.08;
  return {
    sideStreets,
    blocks: blocks.map((block): PlanArea =>
      isGreenChosen(block) ? { ...block, kind: 'park' } : block,
    ),
  };
}
