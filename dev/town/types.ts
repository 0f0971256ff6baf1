import type { Coordinates } from '@thenabouts/domain';
import type { Feature, FeatureCollection, LineString, Point, Polygon } from 'geojson';

/** Values of OpenStreetMap's `highway` tag. */
export type StreetClass = 'primary' | 'secondary' | 'residential' | 'pedestrian' | 'footway';

export type AreaKind = 'water' | 'park' | 'square' | 'wood' | 'field' | 'oldTown' | 'residential';

export type PlaceKind = 'town' | 'hamlet' | 'quarter' | 'square' | 'park';

export type LandmarkId =
  | 'townHall'
  | 'bakery'
  | 'cinema'
  | 'school'
  | 'ferryHouse'
  | 'bandstand'
  | 'chapel'
  | 'tramDepot'
  | 'mill'
  | 'inn';

/** The middle of a building's front, on the street `streetName`. */
export interface Landmark extends Coordinates {
  name: string;
  streetName: string;
}

export interface Town {
  name: string;
  /** The middle of the market square. */
  center: Coordinates;
  /** Streets that meet share a vertex. */
  streets: FeatureCollection<
    LineString,
    { name: string; streetClass: StreetClass; isBridge: boolean }
  >;
  /** The river's centre line. Its surface is in `areas`. */
  river: Feature<LineString, { name: string }>;
  /** In drawing order. */
  areas: FeatureCollection<Polygon, { kind: AreaKind }>;
  buildings: FeatureCollection<Polygon, { heightM: number; landmarkId?: LandmarkId }>;
  trees: FeatureCollection<Point, { heightM: number }>;
  places: FeatureCollection<Point, { name: string; kind: PlaceKind }>;
  landmarks: Record<LandmarkId, Landmark>;
}
