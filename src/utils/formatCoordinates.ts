import type { Coordinates } from '@thenabouts/domain';

/** "48.40985, 15.61521", which is precise to about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
