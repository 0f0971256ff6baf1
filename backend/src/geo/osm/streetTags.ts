import type { OsmTags } from './elements';

/** `highway` values that admit pedestrians unless an access tag says otherwise. */
const WALKABLE_HIGHWAYS = new Set([
  ...['primary', 'primary_link', 'secondary', 'secondary_link', 'tertiary', 'tertiary_link'],
  ...['unclassified', 'residential', 'living_street', 'service', 'road', 'track'],
  ...['pedestrian', 'footway', 'path', 'steps', 'cycleway', 'bridleway'],
  ...['corridor', 'elevator', 'platform'],
]);
/** `highway` values that admit pedestrians only with a sidewalk or a `foot` tag. */
const RESTRICTED_HIGHWAYS = new Set(['motorway', 'motorway_link', 'trunk', 'trunk_link', 'busway']);

/** Any other value, such as `private`, `customers` or `destination`, excludes passers-by. */
const PUBLIC_ACCESS_VALUES = new Set(['yes', 'designated', 'official', 'permissive', 'public']);
const SOLID_BARRIERS = new Set(['wall', 'fence', 'hedge']);
const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];
const SIDEWALK_VALUES = new Set(['yes', 'both', 'left', 'right']);

/** Whether anyone may pass on foot; undefined if the tags do not say. `foot` overrides `access`. */
function getFootAccess({ foot, access }: OsmTags): boolean | undefined {
  return [foot, access]
    .find((value) => value !== undefined && value !== 'unknown')
    ?.split(';')
    .some((value) => PUBLIC_ACCESS_VALUES.has(value.trim()));
}

export function isStreet({ highway = '' }: OsmTags): boolean {
  return WALKABLE_HIGHWAYS.has(highway) || RESTRICTED_HIGHWAYS.has(highway);
}

/** For tags that pass `isStreet`. */
export function isWalkable(tags: OsmTags): boolean {
  return (
    getFootAccess(tags) ??
    ((WALKABLE_HIGHWAYS.has(tags.highway ?? '') && tags.motorroad !== 'yes') ||
      SIDEWALK_KEYS.some((key) => SIDEWALK_VALUES.has(tags[key] ?? '')))
  );
}

export function isUnderground({ tunnel, location }: OsmTags): boolean {
  return tunnel === 'yes' || location === 'underground';
}

/** Whether a node on a street, such as a private gate or door, stops pedestrians. */
export function isBlockingBarrier(tags: OsmTags): boolean {
  if (tags.barrier === undefined && tags.entrance === undefined) return false;
  const isOpenByDefault = tags.locked !== 'yes' && !SOLID_BARRIERS.has(tags.barrier ?? '');
  return !(getFootAccess(tags) ?? isOpenByDefault);
}
