import {
  computeBearingDeg,
  computeDistanceM,
  toCoordinates,
  toRadians,
  type Coordinates,
  type LngLat,
} from '@thenabouts/domain';
import type { Polygon, Position } from 'geojson';

import type { Town } from '../town';
import {
  computeMeanPoint,
  listEdges,
  measureLeftDistance,
  measureLength,
  type Vector,
} from '../town/plane';
import { previewConfig } from './previewConfig';
import { town } from './town';

export function toPolarPoint(bearingDeg: number, distanceM: number): Vector {
  const bearingRad = toRadians(bearingDeg);
  return [distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad)];
}

/** Metres east and north of the town's centre. */
export function toPlanPoint(coordinates: Coordinates): Vector {
  const { townCenter } = previewConfig;
  return toPolarPoint(
    computeBearingDeg(townCenter, coordinates),
    computeDistanceM(townCenter, coordinates),
  );
}

/** Footprints are convex and counter-clockwise. */
export function isInsideBuilding(
  { footprint, center, radiusM }: Building,
  point: Vector,
  marginM = 0,
) {
  if (measureLength([center, point]) > radiusM + marginM) return false;
  return listEdges(footprint).every((edge) => measureLeftDistance(edge, point) > -marginM);
}

function createTownPlan({ buildings, areas, streets, trees, landmarks }: Town) {
  const convertPosition = (position: Position) => toPlanPoint(toCoordinates(position as LngLat));
  const convertPolygon = ({ coordinates: [ring = []] }: Polygon) =>
    ring.slice(0, -1).map(convertPosition);

  return {
    buildings: buildings.features.map(({ geometry, properties }, index) => {
      const { heightM, landmarkId: id } = properties;
      const landmark = id && { id, name: landmarks[id].name, front: toPlanPoint(landmarks[id]) };
      const footprint = convertPolygon(geometry);
      const center = computeMeanPoint(footprint);
      const radiusM = Math.max(...footprint.map((corner) => measureLength([center, corner])));
      return { index, heightM, landmark, footprint, center, radiusM };
    }),
    areas: areas.features.map(({ geometry, properties }) => ({
      ...properties,
      polygon: convertPolygon(geometry),
    })),
    streets: streets.features.map(({ geometry, properties }) => ({
      ...properties,
      line: geometry.coordinates.map(convertPosition),
    })),
    trees: trees.features.map(({ geometry, properties }) => ({
      ...properties,
      position: convertPosition(geometry.coordinates),
    })),
  };
}

export type TownPlan = ReturnType<typeof createTownPlan>;
export type Building = TownPlan['buildings'][number];

let townPlan: TownPlan | null = null;

/** The town in metres, converted on first use; null without scenery. */
export function getTownPlan(): TownPlan | null {
  return (townPlan ??= town && createTownPlan(town));
}
