import { CAMERA_RANGE_M, formatInteger, WALK_RANGE_M, type Coordinates } from '@thenabouts/domain';

/** "60 m", "1,000 m", "3.0 km". A distance within camera range is never rounded up to its limit. */
export function formatMetricDistance(distanceM: number): string {
  if (distanceM < CAMERA_RANGE_M) return `${Math.min(Math.round(distanceM), CAMERA_RANGE_M - 1)} m`;
  if (distanceM <= WALK_RANGE_M) return `${formatInteger(Math.round(distanceM))} m`;
  const distanceKm = distanceM / 1000;
  return `${distanceKm < 100 ? distanceKm.toFixed(1) : formatInteger(Math.round(distanceKm))} km`;
}

/** "6 min", "1 h 5 min". */
export function formatTravelTime(durationS: number): string {
  const minutes = Math.max(1, Math.round(durationS / 60));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "0:07", "10:00". */
export function formatPlaybackTime(durationSec: number): string {
  const seconds = Math.floor(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Joins the parts that are present: "1964 · Mill Lane". */
export function joinDetails(...parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "48.40985, 15.61521", which is precise to about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
