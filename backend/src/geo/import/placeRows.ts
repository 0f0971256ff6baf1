import { computeDistanceM, type Coordinates } from '@thenabouts/domain';

import { findMinimum } from '../collections';
import { parsePlaceLabel } from '../osm/placeTags';
import { listSpellings } from '../places/searchWords';
import { getTileId, METERS_PER_DEGREE } from '../streets/tileGrid';
import type { PlaceNameTable } from '../geoTables';
import type { DistinctPlace } from './placeCollector';

/** Distance as a fraction of the locality's radius; Infinity outside it. */
function computeRelativeDistance(place: DistinctPlace, position: Coordinates): number {
  const radiusM = place.locality?.radiusM ?? 0;
  if (Math.abs(place.lat - position.lat) * METERS_PER_DEGREE > radiusM) return Infinity;
  const fraction = computeDistanceM(place, position) / radiusM;
  return fraction <= 1 ? fraction : Infinity;
}

/** Returns a function that names a position's district and settlement, as far as they are known. */
function createLocalityFinder(places: DistinctPlace[]): (position: Coordinates) => string[] {
  const levels = ['district', 'settlement'].map((level) =>
    places.filter(({ locality }) => locality?.level === level),
  );
  const namesByTileId = new Map<number, string[]>();
  return (position) => {
    const tileId = getTileId(position);
    const names =
      namesByTileId.get(tileId) ??
      levels.flatMap(
        (localities) =>
          findMinimum(localities, (place) => computeRelativeDistance(place, position))?.name ?? [],
      );
    namesByTileId.set(tileId, names);
    return names;
  };
}

/** Returns a function that gives one row for each spelling of each of a place's names. */
export function createPlaceRowBuilder(places: DistinctPlace[]) {
  const findLocalityNames = createLocalityFinder(places);
  const searchTextByLocalityName = new Map(
    places
      .filter(({ locality }) => locality)
      .map(({ name }) => [name, listSpellings(name).join(' ')]),
  );

  return (place: DistinctPlace): PlaceNameTable[] => {
    const { name, aliases, isAmbiguous, rank, lat, lng } = place;
    const localityNames = findLocalityNames(place).filter((localityName) => localityName !== name);
    const label = (isAmbiguous && parsePlaceLabel([name, ...localityNames].join(', '))) || name;
    const localityText = localityNames.map((key) => searchTextByLocalityName.get(key)).join(' ');
    const primarySpellings = listSpellings(name);
    return Array.from(
      new Set([...primarySpellings, ...aliases.flatMap(listSpellings)]),
      (words) => ({
        label,
        lat,
        lng,
        rank,
        isAlias: !primarySpellings.includes(words),
        words,
        searchText: `${words.replaceAll(' ', '')} ${localityText}`,
      }),
    );
  };
}
