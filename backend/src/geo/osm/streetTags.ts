import type { OsmTags } from './elements';

/** `highway` values that admit pedestrians unless an access tag says otherwise. */
const WALKABLE_HIGHWAYS = new Set([
  ...['trunk', 'primary', 'secondary', 'tertiary'].flatMap((value) => [value, `${value}_link`]),
  ...['unclassified', 'residential', 'living_street', 'service', 'road', 'track'],
  ...['pedestrian', 'footway', 'path', 'steps', 'cycleway', 'bridleway'],
  ...['corridor', 'elevator', 'platform'],
]);
/** `highway` values that admit pedestrians only with a `foot` tag. */
const RESTRICTED_HIGHWAYS = new Set(['motorway', 'motorway_link', 'busway', 'construction']);

const ALLOWING_VALUES = new Set(['yes', 'designated', 'official', 'permissive', 'destination']);
const DENYING_VALUES = new Set(['no', 'private', 'military', 'permit', 'use_sidepath']);
const SOLID_BARRIERS = new Set(['wall', 'fence', 'hedge']);
const SIDEWALK_VALUES = new Set(['yes', 'both', 'left', 'right']);

/** Whether an access tag allows or denies passage; undefined if it is absent or says neither. */
function parseAccess(tagValue: string | undefined): boolean | undefined {
  const values = tagValue?.split(/\s*;\s*/) ?? [];
  if (values.some((value) => ALLOWING_VALUES.has(value))) return true;
  return values.some((value) => DENYING_VALUES.has(value)) ? false : undefined;
}

export function isStreet({ highway = '' }: OsmTags): boolean {
  return WALKABLE_HIGHWAYS.has(highway) || RESTRICTED_HIGHWAYS.has(highway);
}

/** For tags that pass `isStreet`. The `foot` tag overrides `access` and the class's default. */
export function isWalkable(tags: OsmTags): boolean {
  const { highway = '', sidewalk = '' } = tags;
  const isWalkableClass =
    highway !== 'construction' &&
    (SIDEWALK_VALUES.has(sidewalk) || (WALKABLE_HIGHWAYS.has(highway) && tags.motorroad !== 'yes'));
  return parseAccess(tags.foot) ?? (isWalkableClass && parseAccess(tags.access) !== false);
}

export function isUnderground({ tunnel, location }: OsmTags): boolean {
  return tunnel === 'yes' || location === 'underground';
}

/** Whether a node on a street, such as a private gate, stops pedestrians. */
export function isBlockingBarrier(tags: OsmTags): boolean {
  if (tags.barrier === undefined) return false;
  const isOpenByDefault = tags.locked !== 'yes' && !SOLID_BARRIERS.has(tags.barrier);
  return !(parseAccess(tags.foot) ?? parseAccess(tags.access) ?? isOpenByDefault);
}
