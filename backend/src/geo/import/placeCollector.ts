import { computeDistanceM, normalizeSignedAngleDeg, type Coordinates } from '@thenabouts/domain';

import { appendToGroup, findMinimum } from '../collections';
import type { OsmTags } from '../osm/elements';
import { describePlace, type PlaceDescription } from '../osm/placeTags';
import { getTileId, listTileIds } from '../streets/tileGrid';

/** Elements of one name that follow each other within about this distance are one place. */
const MAX_CLUSTER_GAP_M = 700;

/** All elements with one description, which is held once for the many ways of a street. */
export interface PlaceEntry extends PlaceDescription {
  positions: Coordinates[];
}

interface LocatedPlace extends Coordinates {
  place: PlaceDescription;
}

export interface DistinctPlace extends PlaceDescription, Coordinates {
  /** Whether another place has the same name. */
  isAmbiguous: boolean;
}

/** Averages longitudes relative to the first one, which is correct across the antimeridian. */
export function computeMeanPosition(positions: readonly Coordinates[]): Coordinates {
  const originLng = positions[0]?.lng ?? 0;
  let latSum = 0;
  let lngOffsetSum = 0;
  for (const { lat, lng } of positions) {
    latSum += lat;
    lngOffsetSum += normalizeSignedAngleDeg(lng - originLng);
  }
  return {
    lat: latSum / positions.length,
    lng: normalizeSignedAngleDeg(originLng + lngOffsetSum / positions.length),
  };
}

function clusterByDistance(places: LocatedPlace[]): LocatedPlace[][] {
  const unvisitedTiles = new Map<number, LocatedPlace[]>();
  for (const place of places) appendToGroup(unvisitedTiles, getTileId(place), place);

  const clusters: LocatedPlace[][] = [];
  for (const [seedTileId, seedTile] of unvisitedTiles) {
    unvisitedTiles.delete(seedTileId);
    const tiles = [seedTile];
    for (const tile of tiles) {
      if (unvisitedTiles.size === 0) break;
      for (const tileId of listTileIds(computeMeanPosition(tile), MAX_CLUSTER_GAP_M)) {
        const neighbor = unvisitedTiles.get(tileId);
        if (neighbor) tiles.push(neighbor);
        unvisitedTiles.delete(tileId);
      }
    }
    clusters.push(tiles.flat());
  }
  return clusters;
}

/** The most central of the best-ranked members, so that a street's position is on the street. */
function findRepresentative(cluster: LocatedPlace[]): LocatedPlace | undefined {
  const bestRank = findMinimum(cluster, ({ place }) => place.rank)?.place.rank;
  const candidates = cluster.filter(({ place }) => place.rank === bestRank);
  const center = computeMeanPosition(candidates);
  return findMinimum(candidates, (place) => computeDistanceM(place, center));
}

function isSameDescription(left: PlaceDescription, right: PlaceDescription): boolean {
  return (
    left.rank === right.rank &&
    left.locality?.radiusM === right.locality?.radiusM &&
    left.aliases.join() === right.aliases.join()
  );
}

function mergeEntries(entries: PlaceEntry[]): DistinctPlace[] {
  const clusters = clusterByDistance(
    entries.flatMap((place) => place.positions.map(({ lat, lng }) => ({ place, lat, lng }))),
  );
  return clusters.flatMap((cluster) => {
    const representative = findRepresentative(cluster);
    if (!representative) return [];
    const { lat, lng } = representative;
    const { name, rank, locality } = representative.place;
    const aliases = [...new Set(cluster.flatMap(({ place }) => place.aliases))];
    return { name, aliases, rank, locality, lat, lng, isAmbiguous: clusters.length > 1 };
  });
}

/** Merges the many elements that make up one street or landmark. */
export class PlaceCollector {
  private readonly entriesByName = new Map<string, PlaceEntry[]>();

  /** The entry to which a named element adds its position; undefined for any other element. */
  getEntry(tags: OsmTags): PlaceEntry | undefined {
    const description = describePlace(tags);
    if (!description) return undefined;
    const { name, aliases, rank, locality } = description;
    let entry = this.entriesByName
      .get(name)
      ?.find((other) => isSameDescription(other, description));
    if (!entry) {
      entry = { name, aliases, rank, locality, positions: [] };
      appendToGroup(this.entriesByName, name, entry);
    }
    return entry;
  }

  listDistinctPlaces(): DistinctPlace[] {
    return Array.from(this.entriesByName.values()).flatMap(mergeEntries);
  }
}
