/** Orientation of the rear camera. */
export interface CameraPose {
  /** Clockwise from north. */
  azimuthDeg: number;
  /** 0 with the phone upright; positive above the horizon. */
  pitchDeg: number;
  /** 0 in portrait; positive when the user turns the phone clockwise. */
  rollDeg: number;
}

/**
 * Where the heading comes from. `attitude` and `unreliable` use the motion sensors; `flatOnly` uses
 * the compass heading of the top edge.
 */
export type CompassStatus = 'starting' | 'attitude' | 'unreliable' | 'flatOnly' | 'missing';
