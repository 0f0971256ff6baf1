import type { NearbyMemory } from '@thenabouts/domain';

/** A memory as seen from the user's position. */
export interface Sighting {
  memory: NearbyMemory;
  /** From the latest fix. */
  distanceM: number;
  /** Clockwise from true north, from the smoothed position. */
  bearingDeg: number;
  /** The memory is within GPS error of the user, so `bearingDeg` is held. */
  isOnSpot: boolean;
}

/** The next step toward a capture. `lookAway` follows a closed panel, until the arc is left. */
export type AimInstruction =
  'unknown' | 'turnLeft' | 'turnRight' | 'turnAround' | 'holdStill' | 'lookAway';
