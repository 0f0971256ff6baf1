import type { Coordinates } from '@thenabouts/domain';

import type { PermissionSource, Unsubscribe } from './device';

export interface PositionFix extends Coordinates {
  accuracyM: number;
  timestampMs: number;
}

export interface LocationSource extends PermissionSource {
  /**
   * Reports about one fix a second; needs the permission. `onUnavailable` reports that no fix can
   * be had, as with location services off. The watch stays alive and reports later fixes.
   */
  watchPosition: (onFix: (fix: PositionFix) => void, onUnavailable: () => void) => Unsubscribe;
}
