import {
  findMinimum,
  interpolatePoint,
  listEdges,
  measureLeftDistance,
  measureLength,
  type Segment,
  type Vector,
} from '../../../town/plane';
import type { Building } from '../../townPlan';
import { pickBuildingStyle } from './buildingStyle';
import { drawFacade, drawRoofline } from './facade';
import { drawBandstandSide, drawLandmarkFront } from './landmarkFronts';
import { applyHaze, applyShade } from './lighting';
import type { Point3, Shape } from './scene';
import { createBillboard, createWall } from './Surface';

const MAX_DETAIL_DISTANCE_M = 130;
const ROOF_HEIGHT_M = 4.6;

export function createBuildingShapes(
  building: Building,
  viewpoint: Vector,
  distanceM: number,
): Shape[] {
  const { footprint, center, heightM, landmark } = building;
  const style = pickBuildingStyle(building);
  const isBandstand = landmark?.id === 'bandstand';
  const measureFacingM = (edge: Segment) => -measureLeftDistance(edge, viewpoint);

  const edges = listEdges(footprint).filter((edge) => measureLength(edge) > 0.1);
  const frontEdge = landmark
    ? findMinimum(edges, (edge) => Math.abs(measureLeftDistance(edge, landmark.front)))
    : edges[0];
  edges.sort((left, right) => measureFacingM(left) - measureFacingM(right));

  const chimney = createBillboard(center, viewpoint);
  if (!landmark) {
    chimney.addPanel('#96553F', [2.2, heightM], 1.1, ROOF_HEIGHT_M + 2.4);
    chimney.addPanel('#6B4638', [2.2, heightM + ROOF_HEIGHT_M + 2.4], 1.4, 0.3);
  }

  const toRidgePoint = (corner: Vector): Point3 => [
    ...interpolatePoint([corner, center], isBandstand ? 1 : 0.42),
    heightM + ROOF_HEIGHT_M,
  ];
  const roofShapes = edges.map((edge): Shape => {
    const [start, end] = edge;
    return {
      color: applyHaze(applyShade(style.roofColor, edge), distanceM),
      points: [[...start, heightM], [...end, heightM], toRidgePoint(end), toRidgePoint(start)],
    };
  });

  const wallShapes = edges
    .filter((edge) => isBandstand || measureFacingM(edge) > 0)
    .flatMap((edge) => {
      const wall = createWall(edge, distanceM);
      const isFront = edge === frontEdge;
      const isEdgeOn = measureFacingM(edge) < 0.5 * distanceM;
      const isDetailed = distanceM < MAX_DETAIL_DISTANCE_M && (isFront || !isEdgeOn);
      const facade = { ...style, heightM, isDetailed, hasAwning: style.hasAwning && isFront };
      if (isBandstand) {
        drawBandstandSide(wall, facade);
        return wall.shapes;
      }
      drawFacade(wall, facade);
      if (isFront) drawRoofline(wall, facade);
      if (isFront && landmark) drawLandmarkFront(wall, facade, landmark);
      return wall.shapes;
    });

  return [...chimney.shapes, ...roofShapes, ...wallShapes];
}
