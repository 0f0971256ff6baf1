import { normalizeAzimuthDeg, normalizeSignedAngleDeg, toDegrees } from '@thenabouts/domain';

import {
  listEdges,
  measureLeftDistance,
  measureLength,
  type Segment,
  type Vector,
} from '../../../town/plane';
import { isInsideBuilding, type Building } from '../../townPlan';
import { EYE_HEIGHT_M, type Point3, type Shape } from './scene';

export const VIEW_DISTANCE_M = 320;
/** The most that a roof, gable or chimney rises above a building's `heightM`. */
const ROOF_ALLOWANCE_M = 7;

function measureEdgeDistanceM(edge: Segment, point: Vector): number {
  const [toStartM = 0, toEndM = 0] = edge.map((corner) => measureLength([corner, point]));
  const isAbreast = Math.abs(toStartM ** 2 - toEndM ** 2) < measureLength(edge) ** 2;
  return isAbreast ? Math.abs(measureLeftDistance(edge, point)) : Math.min(toStartM, toEndM);
}

/**
 * The buildings that nearer ones do not hide completely, each with its nearest distance and a test
 * for which of its shapes can be seen.
 */
export function listVisibleBuildings(buildings: Building[], viewpoint: Vector) {
  const measureDistanceM = ([x, y]: Vector | Point3) => measureLength([viewpoint, [x, y]]);
  const measureSlope = (point: Point3) => (point[2] - EYE_HEIGHT_M) / measureDistanceM(point);

  function measureAzimuthRange(points: Point3[]): [minDeg: number, maxDeg: number] {
    const azimuths = points.map(([x, y]) =>
      toDegrees(Math.atan2(x - viewpoint[0], y - viewpoint[1])),
    );
    const [firstDeg = 0] = azimuths;
    const offsets = azimuths.map((azimuthDeg) => normalizeSignedAngleDeg(azimuthDeg - firstDeg));
    return [firstDeg + Math.min(...offsets), firstDeg + Math.max(...offsets)];
  }

  function isAboveSkyline(skyline: Float32Array, points: Point3[]): boolean {
    const [minDeg, maxDeg] = measureAzimuthRange(points);
    const topSlope = Math.max(...points.map(measureSlope));
    for (let degree = Math.floor(minDeg); degree <= Math.ceil(maxDeg); degree++) {
      if (topSlope > (skyline[normalizeAzimuthDeg(degree)] as number)) return true;
    }
    return false;
  }

  function raiseSkyline(skyline: Float32Array, eaves: Point3[]): Float32Array {
    const [minDeg, maxDeg] = measureAzimuthRange(eaves);
    const eavesSlope = Math.min(...eaves.map(measureSlope));
    return skyline.map((slope, degree) =>
      normalizeAzimuthDeg(degree - minDeg) <= maxDeg - minDeg ? Math.max(slope, eavesSlope) : slope,
    );
  }

  // For each degree of azimuth, the tangent of the elevation up to which the view is blocked.
  let currentSkyline: Float32Array = new Float32Array(360).fill(-Infinity);

  return buildings
    .filter(({ center }) => measureDistanceM(center) < VIEW_DISTANCE_M)
    .filter((building) => !isInsideBuilding(building, viewpoint))
    .map((building) => {
      const distances = listEdges(building.footprint).map((edge) =>
        measureEdgeDistanceM(edge, viewpoint),
      );
      return { building, distanceM: Math.min(...distances) };
    })
    .sort((left, right) => left.distanceM - right.distanceM)
    .flatMap(({ building, distanceM }) => {
      const { footprint, heightM, landmark } = building;
      const liftFootprint = (upM: number) => footprint.map(([x, y]): Point3 => [x, y, upM]);
      const skyline = currentSkyline;
      if (!landmark && !isAboveSkyline(skyline, liftFootprint(heightM + ROOF_ALLOWANCE_M)))
        return [];
      if (landmark?.id !== 'bandstand')
        currentSkyline = raiseSkyline(skyline, liftFootprint(heightM));
      const isShapeVisible = ({ points }: Shape) => isAboveSkyline(skyline, points);
      return [{ building, distanceM, isShapeVisible }];
    });
}
