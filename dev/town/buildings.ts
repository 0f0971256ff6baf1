import type { PlanArea, PlanStreet } from './plan';
import {
  clipPolygon,
  insetPolygon,
  listEdges,
  listSegments,
  measureArea,
  measureLeftDistance,
  measureLength,
  offsetPoint,
  type HalfPlane,
  type Segment,
  type Vector,
} from './plane';
import type { RandomGenerator } from './random';

export interface PlanBuilding {
  footprint: readonly Vector[];
  /** The middle of the wall that faces the street. */
  front: Vector;
  heightM: number;
}

const TERRACE_SETBACK_M = 6;
const MAX_TERRACE_DEPTH_M = 19;
const HOUSE_SETBACK_M = 10;
const MIN_FOOTPRINT_AREA_M2 = 35;
const STOREY_HEIGHT_M = 3.2;

function createBuilding(
  edge: Segment,
  [startM, endM]: readonly [number, number],
  depthM: number,
  storeyCount: number,
): PlanBuilding {
  return {
    footprint: [
      offsetPoint(edge, startM, 0),
      offsetPoint(edge, endM, 0),
      offsetPoint(edge, endM, depthM),
      offsetPoint(edge, startM, depthM),
    ],
    front: offsetPoint(edge, (startM + endM) / 2, 0),
    heightM: Math.round(storeyCount * STOREY_HEIGHT_M),
  };
}

/** Divides an edge into lots of about `meanWidthM`, as [startM, endM] ranges. */
function divideEdge(edge: Segment, meanWidthM: number, random: RandomGenerator) {
  const lengthM = measureLength(edge);
  const lotCount = Math.round(lengthM / meanWidthM);
  let endM = 0;
  return Array.from({ length: lotCount }, (_, index) => {
    const startM = endM;
    const jitter = index === lotCount - 1 ? 0 : random(-0.22, 0.22);
    endM = (lengthM * (index + 1 + jitter)) / lotCount;
    return [startM, endM] as const;
  });
}

/** The half-plane of points that are nearer to `edge` than to `otherEdge`. */
function createBisector(edge: Segment, otherEdge: Segment): HalfPlane {
  return (point) => measureLeftDistance(otherEdge, point) - measureLeftDistance(edge, point);
}

/** Whether `nextEdge` turns left from `edge` by about 45° to 135°. */
function isSharpCorner(edge: Segment, nextEdge: Segment): boolean {
  return (
    measureLeftDistance(edge, offsetPoint(nextEdge, 1, 0)) -
      measureLeftDistance(edge, nextEdge[0]) >
    0.7
  );
}

/** Keeps two rows of buildings apart. A sharp corner belongs to the row that starts there. */
function createRowLimit(edge: Segment, otherEdge: Segment): HalfPlane {
  if (isSharpCorner(otherEdge, edge)) return (point) => measureLeftDistance(otherEdge, point);
  if (isSharpCorner(edge, otherEdge)) {
    return (point) => measureLeftDistance(otherEdge, point) - MAX_TERRACE_DEPTH_M;
  }
  return createBisector(edge, otherEdge);
}

function createTerrace(edge: Segment, limits: HalfPlane[], random: RandomGenerator) {
  return divideEdge(edge, 15, random)
    .map((lot, index) => {
      const depthM = index === 0 ? MAX_TERRACE_DEPTH_M : random(11, MAX_TERRACE_DEPTH_M);
      const building = createBuilding(edge, lot, depthM, random(3, 5.4));
      return { ...building, footprint: limits.reduce(clipPolygon, building.footprint) };
    })
    .filter(({ footprint }) => measureArea(footprint) > MIN_FOOTPRINT_AREA_M2);
}

function createHouses(edge: Segment, limits: HalfPlane[], random: RandomGenerator) {
  return divideEdge(edge, 21, random)
    .map(([startM, endM]) =>
      createBuilding(edge, [startM + 2, endM - random(3, 6)], random(9, 14), random(2, 3)),
    )
    .filter(({ footprint }) =>
      limits.every((limit) => footprint.every((point) => limit(point) > -1)),
    );
}

/** Terraces around a courtyard in the old town; detached houses elsewhere. */
export function createBlockBuildings(block: PlanArea, random: RandomGenerator): PlanBuilding[] {
  if (block.kind === 'park') return [];
  const isOldTown = block.kind === 'oldTown';
  const createRow = isOldTown ? createTerrace : createHouses;
  const edges = listEdges(
    insetPolygon(block.polygon, isOldTown ? TERRACE_SETBACK_M : HOUSE_SETBACK_M),
  );
  return edges.flatMap((edge) => {
    const otherEdges = edges.filter((otherEdge) => otherEdge !== edge);
    return createRow(
      edge,
      otherEdges.map((otherEdge) => createRowLimit(edge, otherEdge)),
      random,
    );
  });
}

/** Houses on both sides of a street, clear of its junctions. */
export function createRoadsideBuildings(street: PlanStreet, random: RandomGenerator) {
  const clearanceM = 26;
  return listSegments(street.line)
    .flatMap(([start, end]): Segment[] => [
      [start, end],
      [end, start],
    ])
    .flatMap((side) => {
      const frontage: Segment = [
        offsetPoint(side, clearanceM, HOUSE_SETBACK_M),
        offsetPoint(side, measureLength(side) - HOUSE_SETBACK_M, HOUSE_SETBACK_M),
      ];
      return createHouses(frontage, [], random);
    });
}
