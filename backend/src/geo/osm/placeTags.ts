import { memoryContentSchema } from '@thenabouts/domain';

import type { OsmTags } from './elements';
import { isStreet } from './streetTags';

/** How far from its node a `place` value gives its name to what is around it. */
const SETTLEMENT_RADII_M = new Map([
  ['city', 15_000],
  ['town', 5000],
  ['village', 2000],
  ['hamlet', 700],
]);
const DISTRICT_RADII_M = new Map([
  ['suburb', 2000],
  ['quarter', 1000],
  ['neighbourhood', 600],
]);

/** Search order among equally good matches, lowest first. */
const RANK = { settlement: 0, district: 1, street: 2, landmark: 3, other: 4 };

const LANDMARK_KEYS = ['place', 'historic', 'tourism', 'leisure', 'natural', 'man_made'];
const OTHER_PLACE_KEYS = ['amenity', 'shop', 'building', 'landuse', 'waterway', 'aeroway'];
const NAME_KEY = /^((alt|old|short|official|int|loc)_)?name(:[a-z]{2,3}([-_]\w+)?)?$/;

export interface PlaceDescription {
  name: string;
  /** Translations, and alternative and former names. */
  aliases: string[];
  rank: number;
  /** Set for a settlement or district. */
  locality?: { level: 'settlement' | 'district'; radiusM: number };
}

/** The name, provided that a memory could store it as its place label. */
export function parsePlaceLabel(name: string | undefined): string | null {
  if (name === undefined) return null;
  return memoryContentSchema.shape.placeLabel.safeParse(name).data ?? null;
}

function getLocality({ place = '' }: OsmTags): PlaceDescription['locality'] {
  const settlementRadiusM = SETTLEMENT_RADII_M.get(place);
  if (settlementRadiusM) return { level: 'settlement', radiusM: settlementRadiusM };
  const districtRadiusM = DISTRICT_RADII_M.get(place);
  return districtRadiusM ? { level: 'district', radiusM: districtRadiusM } : undefined;
}

function getFeatureRank(tags: OsmTags): number | undefined {
  if (isStreet(tags)) return RANK.street;
  const isStation = tags.railway === 'station' || tags.railway === 'halt';
  if (isStation || LANDMARK_KEYS.some((key) => key in tags)) return RANK.landmark;
  return OTHER_PLACE_KEYS.some((key) => key in tags) ? RANK.other : undefined;
}

/** Describes an element that search should find; undefined for any other. */
export function describePlace(tags: OsmTags): PlaceDescription | undefined {
  const name = parsePlaceLabel(tags.name);
  if (name === null) return undefined;
  const locality = getLocality(tags);
  const rank = locality ? RANK[locality.level] : getFeatureRank(tags);
  if (rank === undefined) return undefined;
  const aliases = Object.keys(tags)
    .filter((key) => key !== 'name' && NAME_KEY.test(key))
    .flatMap((key) => tags[key]?.split(';') ?? [])
    .flatMap((alias) => parsePlaceLabel(alias) ?? []);
  return { name, aliases, rank, locality };
}
