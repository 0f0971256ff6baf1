import {
  CAMERA_RANGE_M,
  computeBearingDeg,
  computeDestination,
  type Coordinates,
} from '@thenabouts/domain';

import { densifyLine, findMinimum, measureLength, type Vector } from '../../town/plane';
import { previewConfig } from '../previewConfig';
import { getTownPlan, isInsideBuilding, toPlanPoint } from '../townPlan';

const BEARING_STEP_DEG = 4;
const SIGHT_LINE_STEP_M = 4;
const WALL_CLEARANCE_M = 3;
const SEARCH_RADIUS_M = 120;

/** The number of points on the sight line that lie in a building; infinite if `position` does. */
function measureObstruction(position: Vector, target: Vector): number {
  const buildings = (getTownPlan()?.buildings ?? []).filter(
    ({ center }) => measureLength([center, position]) < SEARCH_RADIUS_M,
  );
  const isIndoors = (point: Vector, marginM: number) =>
    buildings.some((building) => isInsideBuilding(building, point, marginM));

  if (isIndoors(position, WALL_CLEARANCE_M)) return Infinity;
  if (measureLength([position, target]) > CAMERA_RANGE_M) return 0;
  const sightLine = densifyLine([position, target], SIGHT_LINE_STEP_M).slice(0, -1);
  return sightLine.filter((point) => isIndoors(point, 0)).length;
}

/** An outdoor position `distanceM` from `target` with the best view, preferably toward the centre. */
export function findViewpoint(target: Coordinates, distanceM: number): Coordinates {
  const centerBearingDeg = computeBearingDeg(target, previewConfig.townCenter);
  const candidates = [];
  for (let offsetDeg = 0; offsetDeg <= 180; offsetDeg += BEARING_STEP_DEG) {
    for (const sign of [1, -1]) {
      const position = computeDestination(target, centerBearingDeg + sign * offsetDeg, distanceM);
      const obstruction = measureObstruction(toPlanPoint(position), toPlanPoint(target));
      if (obstruction === 0) return position;
      candidates.push({ position, obstruction });
    }
  }
  return findMinimum(candidates, ({ obstruction }) => obstruction).position;
}
