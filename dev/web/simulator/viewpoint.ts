import { computeBearingDeg, computeDestination, type Coordinates } from '@thenabouts/domain';

import { previewConfig } from '../previewConfig';

/** A position `distanceM` from `target`, toward the town's centre. */
export function findViewpoint(target: Coordinates, distanceM: number): Coordinates {
  return computeDestination(target, computeBearingDeg(target, previewConfig.townCenter), distanceM);
}
