// A grid of roughly square tiles: rows of equal height, with fewer columns toward the poles.
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  EARTH_RADIUS_M,
  toCoordinates,
  toRadians,
  type Coordinates,
  type LngLat,
} from '@thenabouts/domain';

export const METERS_PER_DEGREE = EARTH_RADIUS_M * toRadians(1);

/** Part of the stored format: a change needs a migration that empties the street tiles. */
export const TILE_SIZE_M = 250;
const ROWS_PER_DEGREE = METERS_PER_DEGREE / TILE_SIZE_M;
const MAX_COLUMN_COUNT = Math.ceil(360 * ROWS_PER_DEGREE);
/** A path is assigned to the tiles of points at most this far apart. */
const PATH_SAMPLE_INTERVAL_M = 40;

function getRow(lat: number): number {
  return Math.floor((Math.max(-90, Math.min(90, lat)) + 90) * ROWS_PER_DEGREE);
}

function getColumnCount(row: number): number {
  const lat = (row + 0.5) / ROWS_PER_DEGREE - 90;
  return Math.max(1, Math.floor(MAX_COLUMN_COUNT * Math.cos(toRadians(lat))));
}

/** `columnOffset` is in tile widths, and wraps around the antimeridian. */
function getTileIdInRow(row: number, lng: number, columnOffset: number): number {
  const columnCount = getColumnCount(row);
  const column = Math.floor(((lng + 180) / 360) * columnCount + columnOffset);
  return row * MAX_COLUMN_COUNT + (((column % columnCount) + columnCount) % columnCount);
}

export function getTileId({ lat, lng }: Coordinates): number {
  return getTileIdInRow(getRow(lat), lng, 0);
}

/** The tiles that hold every path that passes within `radiusM` of `center`. */
export function listTileIds(center: Coordinates, radiusM: number): number[] {
  const radiusTiles = (radiusM + PATH_SAMPLE_INTERVAL_M / 2) / TILE_SIZE_M;
  const radiusDeg = radiusTiles / ROWS_PER_DEGREE;
  const tileIds = new Set<number>();
  for (let row = getRow(center.lat - radiusDeg); row <= getRow(center.lat + radiusDeg); row++) {
    for (let offset = -radiusTiles; offset < radiusTiles + 1; offset++) {
      tileIds.add(getTileIdInRow(row, center.lng, Math.min(offset, radiusTiles)));
    }
  }
  return [...tileIds];
}

export function listPathTileIds(path: readonly LngLat[]): number[] {
  const vertices = path.map(toCoordinates);
  const tileIds = new Set(vertices.map(getTileId));
  vertices.forEach((start, index) => {
    const end = vertices[index + 1];
    if (!end || getTileId(start) === getTileId(end)) return;
    const lengthM = computeDistanceM(start, end);
    const bearingDeg = computeBearingDeg(start, end);
    for (
      let offsetM = PATH_SAMPLE_INTERVAL_M;
      offsetM < lengthM;
      offsetM += PATH_SAMPLE_INTERVAL_M
    ) {
      tileIds.add(getTileId(computeDestination(start, bearingDeg, offsetM)));
    }
  });
  return [...tileIds];
}
