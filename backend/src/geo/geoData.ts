import type { Coordinates, Place, RouteResult } from '@thenabouts/domain';
import { sql } from 'kysely';

import type { Queryable } from '../database/database';
import { searchPlaces } from './places/searchPlaces';
import { findStreetName } from './streets/snapToStreet';
import { StreetGraph } from './streets/streetGraph';
import { findWalkingRoute } from './streets/walkingRoute';

export interface GeoData {
  /** Null outside the imported area. */
  findPlaceLabel: (position: Coordinates) => Promise<string | null>;
  /** Null outside the imported area, or if no streets connect the two positions. */
  findWalkingRoute: (from: Coordinates, to: Coordinates) => Promise<RouteResult | null>;
  searchPlaces: (query: string) => Promise<Place[]>;
}

function createStreetGraph(database: Queryable): StreetGraph {
  return new StreetGraph((tileIds) =>
    database
      .selectFrom('streetTiles')
      .selectAll()
      .where('id', '=', sql<number>`any(${tileIds})`)
      .execute(),
  );
}

/** Answers from the street data that `import-osm` has stored. */
export function createGeoData(database: Queryable): GeoData {
  return {
    findPlaceLabel: (position) => findStreetName(createStreetGraph(database), position),
    // One snapshot, so that a route never mixes tiles from before and after an import.
    findWalkingRoute: (from, to) =>
      database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((transaction) => findWalkingRoute(createStreetGraph(transaction), from, to)),
    searchPlaces: (query) => searchPlaces(database, query),
  };
}
