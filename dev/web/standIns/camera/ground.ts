import {
  createOval,
  listEdges,
  listSegments,
  measureLeftDistance,
  measureLength,
  offsetPoint,
  type Segment,
  type Vector,
} from '../../../town/plane';
import { createRandomGenerator } from '../../../town/random';
import type { AreaKind, StreetClass } from '../../../town/types';
import { toPolarPoint, type TownPlan } from '../../townPlan';
import { createLazySceneObject, createSceneObject, type SceneObject, type Shape } from './scene';
import { VIEW_DISTANCE_M } from './visibleBuildings';

const HORIZON_DISTANCE_M = 4000;
const AREA_COLORS: Record<AreaKind, string> = {
  water: '#7FAFC6',
  park: '#8FB06A',
  wood: '#6E9457',
  field: '#B4BC78',
  square: '#BDB09C',
  oldTown: '#B5AB9C',
  residential: '#9DB27C',
};
const STREET_STYLES: Record<StreetClass, { color: string; halfWidthM: number }> = {
  primary: { color: '#8E8A85', halfWidthM: 4.5 },
  secondary: { color: '#8E8A85', halfWidthM: 4 },
  residential: { color: '#8E8A85', halfWidthM: 3.5 },
  pedestrian: { color: AREA_COLORS.square, halfWidthM: 3 },
  footway: { color: AREA_COLORS.square, halfWidthM: 1.5 },
};

const PAVING_RADIUS_M = 18;
const PAVING_TILE_SIZE_M = 2.4;
const SLAB_ROW_COUNT = 4;
const SLAB_COLUMN_COUNT = 3;
/** The rows of slabs run along this axis. */
const PAVING_AXIS: Segment = [[0, 0], toPolarPoint(104, 1)];

function createGroundShape(color: string, polygon: readonly Vector[]): Shape {
  return { color, points: polygon.map(([x, y]) => [x, y, 0]) };
}

function createStrip(axis: Segment, [startM, endM]: Vector, [rightM, leftM]: Vector): Vector[] {
  return [
    offsetPoint(axis, startM, rightM),
    offsetPoint(axis, endM, rightM),
    offsetPoint(axis, endM, leftM),
    offsetPoint(axis, startM, leftM),
  ];
}

/** Even-odd rule, since an area can be concave. */
function isInsideArea(polygon: readonly Vector[], [x, y]: Vector): boolean {
  const crossings = listEdges(polygon).filter(
    ([[x1, y1], [x2, y2]]) => y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1),
  );
  return crossings.length % 2 === 1;
}

/** Translucent slabs in a running bond; the ground shows through as their joints. */
function createPavingTile(column: number, row: number, opacity: number): Shape[] {
  const random = createRandomGenerator(1 + Math.abs(column * 7_368_787 + row * 104_729));
  const lengthM = PAVING_TILE_SIZE_M / SLAB_COLUMN_COUNT;
  const depthM = PAVING_TILE_SIZE_M / SLAB_ROW_COUNT;
  return Array.from({ length: SLAB_ROW_COUNT * SLAB_COLUMN_COUNT }, (_, index) => {
    const slabRow = index % SLAB_ROW_COUNT;
    const slabColumn = Math.floor(index / SLAB_ROW_COUNT) + (slabRow % 2) / 2;
    const startM = column * PAVING_TILE_SIZE_M + slabColumn * lengthM;
    const rightM = row * PAVING_TILE_SIZE_M + slabRow * depthM;
    return createGroundShape(
      `rgba(255,244,224,${(opacity * random(0.16, 0.36)).toFixed(2)})`,
      createStrip(
        PAVING_AXIS,
        [startM, startM + lengthM - 0.02],
        [rightM, rightM + depthM - 0.025],
      ),
    );
  });
}

function createPaving({ areas }: TownPlan, viewpoint: Vector): SceneObject[] {
  const areaKind = areas.findLast(({ polygon }) => isInsideArea(polygon, viewpoint))?.kind;
  if (areaKind !== 'square' && areaKind !== 'oldTown') return [];

  const [axisX, axisY] = PAVING_AXIS[1];
  const viewColumn = (viewpoint[0] * axisX + viewpoint[1] * axisY) / PAVING_TILE_SIZE_M;
  const viewRow = measureLeftDistance(PAVING_AXIS, viewpoint) / PAVING_TILE_SIZE_M;
  const radius = PAVING_RADIUS_M / PAVING_TILE_SIZE_M;
  const tiles = [];
  for (let column = Math.floor(viewColumn - radius); column < viewColumn + radius; column++) {
    for (let row = Math.floor(viewRow - radius); row < viewRow + radius; row++) {
      const opacity = 1 - Math.hypot(column + 0.5 - viewColumn, row + 0.5 - viewRow) / radius;
      if (opacity <= 0) continue;
      const center = offsetPoint(
        PAVING_AXIS,
        (column + 0.5) * PAVING_TILE_SIZE_M,
        (row + 0.5) * PAVING_TILE_SIZE_M,
      );
      const createShapes = () => createPavingTile(column, row, Math.sqrt(opacity));
      tiles.push(createLazySceneObject([...center, 0], PAVING_TILE_SIZE_M, createShapes));
    }
  }
  return tiles;
}

export function createTerrain(viewpoint: Vector): Shape[] {
  const disc = createOval(viewpoint, [HORIZON_DISTANCE_M, HORIZON_DISTANCE_M], 0);
  return [createGroundShape(AREA_COLORS.residential, disc)];
}

/** What lies on the terrain, in drawing order. */
export function createGroundCover(plan: TownPlan, viewpoint: Vector): SceneObject[] {
  const isInView = (point: Vector) => measureLength([viewpoint, point]) < VIEW_DISTANCE_M;
  const areaShapes = plan.areas
    .filter(({ polygon }) => polygon.some(isInView))
    .map(({ kind, polygon }) => createGroundShape(AREA_COLORS[kind], polygon));
  const streetShapes = plan.streets.flatMap(({ line, streetClass }) => {
    const { color, halfWidthM } = STREET_STYLES[streetClass];
    return listSegments(line)
      .filter((segment) => isInView(segment[0]) && measureLength(segment) > 0)
      .map((segment) => {
        const strip = createStrip(
          segment,
          [-1, measureLength(segment) + 1],
          [-halfWidthM, halfWidthM],
        );
        return createGroundShape(color, strip);
      });
  });
  const treeShadows = plan.trees
    .filter(({ position }) => isInView(position))
    .map(({ position }) =>
      createGroundShape('rgba(40,48,70,0.2)', createOval(position, [3.5, 3.5], 0.1)),
    );
  const flatShapes = [...areaShapes, ...streetShapes, ...treeShadows];
  return [
    ...flatShapes.map((shape) => createSceneObject([shape])),
    ...createPaving(plan, viewpoint),
  ];
}
