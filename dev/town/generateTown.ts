import { toCoordinates, type Coordinates } from '@thenabouts/domain';
import type { Feature, FeatureCollection, Geometry, LineString, Polygon } from 'geojson';

import { divideDistricts } from './blocks';
import { createBlockBuildings, createRoadsideBuildings, type PlanBuilding } from './buildings';
import { COUNTRYSIDE_AREAS, RIVER_AREA, RIVER_LINE } from './countryside';
import { insertJunctions } from './junctions';
import { LANDMARKS } from './landmarks';
import * as plan from './plan';
import {
  closeRing,
  computeMeanPoint,
  densifyLine,
  findMinimum,
  measureLength,
  type Vector,
} from './plane';
import { projectPlanPoint } from './projection';
import { createRandomGenerator } from './random';
import { createTrees } from './trees';
import type { Town } from './types';

export const DEFAULT_TOWN_CENTER: Coordinates = { lat: 52.1936, lng: -1.248 };

const RANDOM_SEED = 1964;
const MAX_SEGMENT_LENGTH_M = 25;

function createFeature<Shape extends Geometry, Properties>(
  geometry: Shape,
  properties: Properties,
): Feature<Shape, Properties> {
  return { type: 'Feature', geometry, properties };
}

function createCollection<Item, Shape extends Geometry, Properties>(
  items: Item[],
  toFeature: (item: Item) => Feature<Shape, Properties>,
): FeatureCollection<Shape, Properties> {
  return { type: 'FeatureCollection', features: items.map(toFeature) };
}

/** Generates the same town around any `center`. */
export function generateTown(center: Coordinates): Town {
  const random = createRandomGenerator(RANDOM_SEED);
  const { blocks, sideStreets } = divideDistricts(random);
  const buildings: PlanBuilding[] = [
    ...blocks.flatMap((block) => createBlockBuildings(block, random)),
    ...plan.VILLAGE_STREETS.flatMap((street) => createRoadsideBuildings(street, random)),
    {
      footprint: plan.BANDSTAND_FOOTPRINT,
      front: computeMeanPoint(plan.BANDSTAND_FOOTPRINT.slice(3, 5)),
      heightM: 0,
    },
  ];
  const landmarkByBuilding = new Map(
    LANDMARKS.map((landmark) => [
      findMinimum(buildings, ({ front }) => measureLength([front, landmark.position])),
      landmark,
    ]),
  );

  const projectPoint = (point: Vector) => projectPlanPoint(center, point);
  const projectLine = (line: readonly Vector[]): LineString => ({
    type: 'LineString',
    coordinates: densifyLine(line, MAX_SEGMENT_LENGTH_M).map(projectPoint),
  });
  const projectPolygon = (polygon: readonly Vector[]): Polygon => ({
    type: 'Polygon',
    coordinates: [projectLine(closeRing(polygon)).coordinates],
  });

  return {
    name: plan.TOWN_NAME,
    center,
    streets: createCollection(
      insertJunctions([...plan.MAIN_STREETS, ...sideStreets]),
      ({ line, name, streetClass, isBridge = false }) =>
        createFeature(projectLine(line), { name, streetClass, isBridge }),
    ),
    river: createFeature(projectLine(RIVER_LINE), { name: plan.RIVER_NAME }),
    areas: createCollection(
      [...COUNTRYSIDE_AREAS, ...blocks, ...plan.OPEN_AREAS, RIVER_AREA],
      ({ polygon, kind }) => createFeature(projectPolygon(polygon), { kind }),
    ),
    buildings: createCollection(buildings, (building) => {
      const landmark = landmarkByBuilding.get(building);
      return createFeature(
        { type: 'Polygon', coordinates: [closeRing(building.footprint).map(projectPoint)] },
        landmark
          ? { heightM: landmark.heightM, landmarkId: landmark.id }
          : { heightM: building.heightM },
      );
    }),
    trees: createCollection(createTrees(random), ({ position, heightM }) =>
      createFeature({ type: 'Point', coordinates: projectPoint(position) }, { heightM }),
    ),
    places: createCollection(plan.PLACES, ({ position, name, kind }) =>
      createFeature({ type: 'Point', coordinates: projectPoint(position) }, { name, kind }),
    ),
    landmarks: Object.fromEntries(
      Array.from(landmarkByBuilding, ([{ front }, { id, name, streetName }]) => [
        id,
        { name, streetName, ...toCoordinates(projectPoint(front)) },
      ]),
    ) as Town['landmarks'],
  };
}
