import {
  computeDistanceM,
  normalizeSignedAngleDeg,
  toCoordinates,
  toRadians,
  type Coordinates,
  type LngLat,
} from './geodesy';

export interface NearestPathPoint {
  point: LngLat;
  /** `point` lies between the vertices `segmentIndex` and `segmentIndex + 1`. */
  segmentIndex: number;
  distanceM: number;
}

export function computePathLengthM(path: readonly LngLat[]): number {
  return path.reduce(
    (lengthM, end, index) =>
      lengthM + computeDistanceM(toCoordinates(path[index - 1] ?? end), toCoordinates(end)),
    0,
  );
}

/** Projects in the plane that is tangent at `position`, which is accurate at the scale of a city. */
export function findNearestPointOnPath(
  path: readonly LngLat[],
  position: Coordinates,
): NearestPathPoint {
  const lngScale = Math.cos(toRadians(position.lat));
  let nearest: { point: LngLat; segmentIndex: number } | undefined;
  let minSquaredOffset = Infinity;
  path.forEach(([startLng, startLat], segmentIndex) => {
    const [endLng, endLat] = path[segmentIndex + 1] ?? [startLng, startLat];
    const deltaLng = normalizeSignedAngleDeg(endLng - startLng);
    const segmentX = deltaLng * lngScale;
    const segmentY = endLat - startLat;
    const offsetX = normalizeSignedAngleDeg(position.lng - startLng) * lngScale;
    const offsetY = position.lat - startLat;
    const projection = (offsetX * segmentX + offsetY * segmentY) / (segmentX ** 2 + segmentY ** 2);
    const fraction = Math.min(1, Math.max(0, projection || 0));
    const squaredOffset =
      (offsetX - fraction * segmentX) ** 2 + (offsetY - fraction * segmentY) ** 2;
    if (squaredOffset >= minSquaredOffset) return;
    minSquaredOffset = squaredOffset;
    nearest = {
      point: [startLng + fraction * deltaLng, startLat + fraction * segmentY],
      segmentIndex,
    };
  });
  if (!nearest) throw new RangeError('path has no vertices.');
  return { ...nearest, distanceM: computeDistanceM(position, toCoordinates(nearest.point)) };
}
