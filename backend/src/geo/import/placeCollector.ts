import { computeDistanceM, normalizeSignedAngleDeg, type Coordinates } from '@thenabouts/domain';

import { appendToGroup, findMinimum } from '../collections';
import type { PlaceDescription } from '../osm/placeTags';
import { getTileId, listTileIds } from '../streets/tileGrid';

/** Elements of one name that follow each other within about this distance are one place. */
const MAX_CLUSTER_GAP_M = 700;

export type LocatedPlace = PlaceDescription & Coordinates;

export interface DistinctPlace extends LocatedPlace {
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
  if (places.length === 1) return [places];
  const unvisitedTiles = new Map<number, LocatedPlace[]>();
  for (const place of places) appendToGroup(unvisitedTiles, getTileId(place), place);

  const clusters: LocatedPlace[][] = [];
  for (const [seedTileId, seedTile] of unvisitedTiles) {
    unvisitedTiles.delete(seedTileId);
    const tiles = [seedTile];
    for (const tile of tiles) {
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
  const bestRank = findMinimum(cluster, ({ rank }) => rank)?.rank;
  const candidates = cluster.filter(({ rank }) => rank === bestRank);
  const center = computeMeanPosition(candidates);
  return findMinimum(candidates, (place) => computeDistanceM(place, center));
}

/** Merges the many elements that make up one street or landmark. */
export class PlaceCollector {
  private readonly placesByName = new Map<string, LocatedPlace[]>();

  addPlace({ name, aliases, rank, locality }: PlaceDescription, { lat, lng }: Coordinates): void {
    appendToGroup(this.placesByName, name, { name, aliases, rank, locality, lat, lng });
  }

  listDistinctPlaces(): DistinctPlace[] {
    return Array.from(this.placesByName.values()).flatMap((places) =>
      clusterByDistance(places).flatMap((cluster, _, clusters) => {
        const representative = findRepresentative(cluster);
        const aliases = [...new Set(cluster.flatMap((place) => place.aliases))];
        return representative
          ? { ...representative, aliases, isAmbiguous: clusters.length > 1 }
          : [];
      }),
    );
  }
}
