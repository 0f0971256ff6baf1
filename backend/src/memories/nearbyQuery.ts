import {
  computeDistanceM,
  EARTH_RADIUS_M,
  toRadians,
  type NearbyMemory,
  type NearbyQuery,
} from '@thenabouts/domain';

import type { Database } from '../database/database';

const NEARBY_STATEMENT = `
  select id, title, lat, lng, place_label as "placeLabel", era_year as "eraYear",
    media_kinds as "mediaKinds"
  from memories
  where status = 'active' and position <@ cube_enlarge($1::cube, $2, 3)
  order by position <-> $1::cube
  limit $3`;

/** The nearest active memories within `radiusM`, by haversine distance. */
export async function listNearbyMemories(
  database: Database,
  query: NearbyQuery,
): Promise<NearbyMemory[]> {
  const lat = toRadians(query.lat);
  const lng = toRadians(query.lng);
  const position = [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  const { rows } = await database.pool.query<Omit<NearbyMemory, 'distanceM'>>({
    name: 'listNearbyMemories',
    text: NEARBY_STATEMENT,
    values: [position.map((axis) => axis * EARTH_RADIUS_M).join(), query.radiusM, query.limit],
  });
  return rows
    .map((row) => ({ ...row, distanceM: computeDistanceM(query, row) }))
    .filter(({ distanceM }) => distanceM <= query.radiusM);
}
