import {
  computeDistanceM,
  NEARBY_LIMITS,
  type Coordinates,
  type MediaKind,
  type NearbyMemory,
  type NearbyQuery,
} from '@thenabouts/domain';

import type { Database } from '../database/database';
import { computePlanarRadius, projectPosition } from './nearbyProjection';

/** Order in the plane differs so little from true order that this many extra rows cover it. */
const EXTRA_CANDIDATE_COUNT = 2;
/** Splitting text is faster than the driver's array parser. */
const COLUMNS = `id, title, lat, lng, place_label, era_year, array_to_string(media_kinds, ',')`;

type NearbyRow = [string, string, number, number, string | null, number | null, string];

/** The constant inner limit lets PostgreSQL reuse one plan for every request. */
const NEAREST_IN_PLANE = {
  name: 'listMemoriesNearestInPlane',
  text: `
    select ${COLUMNS}
    from (
      select *, position <-> point($1, $2) as planar_distance
      from memories
      where status = 'active'
      order by planar_distance
      limit ${NEARBY_LIMITS.maxCount + EXTRA_CANDIDATE_COUNT}
    ) as candidates
    order by planar_distance
    limit $3`,
};

/** Orders by the haversine. Adding a full turn keeps a tiny angle from an underflow error. */
const NEAREST_IN_BOX = {
  name: 'listMemoriesNearestInBox',
  text: `
    select ${COLUMNS}
    from memories
    where status = 'active'
      and position <@ box(point($1::float8 - $3, $2::float8 - $3), point($1 + $3, $2 + $3))
    order by
      sind((lat - $4 + 360) / 2) ^ 2 + cosd(lat) * cosd($4) * sind((lng - $5 + 360) / 2) ^ 2
    limit $6`,
};

async function selectMemories(
  database: Database,
  { name, text }: { name: string; text: string },
  values: number[],
  center: Coordinates,
): Promise<NearbyMemory[]> {
  const { rows } = await database.pool.query<NearbyRow>({ name, text, values, rowMode: 'array' });
  return rows.map(([id, title, lat, lng, placeLabel, eraYear, joinedKinds]) => {
    const mediaKinds = joinedKinds.split(',') as MediaKind[];
    const distanceM = computeDistanceM(center, { lat, lng });
    return { id, title, lat, lng, placeLabel, eraYear, mediaKinds, distanceM };
  });
}

function keepNearest(memories: NearbyMemory[], { radiusM, limit }: NearbyQuery): NearbyMemory[] {
  return memories
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((left, right) => left.distanceM - right.distanceM)
    .slice(0, limit);
}

/**
 * The nearest active memories within `radiusM`, by haversine distance. The nearest ones in the plane
 * are the answer if they reach beyond the circle that holds every contender. Otherwise, as with
 * many memories at one spot, a second statement orders all memories in that circle's box.
 */
export async function listNearbyMemories(
  database: Database,
  query: NearbyQuery,
): Promise<NearbyMemory[]> {
  const { lat, lng, radiusM, limit } = query;
  const { x, y } = projectPosition(query);
  const candidateCount = limit + EXTRA_CANDIDATE_COUNT;
  const candidates = await selectMemories(
    database,
    NEAREST_IN_PLANE,
    [x, y, candidateCount],
    query,
  );
  const nearest = keepNearest(candidates, query);
  const lastCandidate = candidates[candidateCount - 1];
  if (!lastCandidate) return nearest;

  const planarRadius = computePlanarRadius(query, nearest[limit - 1]?.distanceM ?? radiusM);
  const lastPosition = projectPosition(lastCandidate);
  if (Math.hypot(lastPosition.x - x, lastPosition.y - y) > planarRadius) return nearest;

  const values = [x, y, planarRadius, lat, lng, limit];
  return keepNearest(await selectMemories(database, NEAREST_IN_BOX, values, query), query);
}
