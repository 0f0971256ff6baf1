import type { Unsubscribe } from './device';

/** In device axes unless stated: x right, y toward the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface Quaternion extends Vector3 {
  w: number;
}

/** One sensor reading in a convention that is the same on every platform. */
export interface MotionSample {
  /** Sensor clock in seconds, strictly increasing, with an arbitrary origin. */
  timestampS: number;
  /** The operating system's fused rotation from device axes to magnetic East-North-Up. */
  attitude: Quaternion;
  /** Bias-corrected and right-handed. Null without a gyroscope. */
  rotationRateRadPerS: Vector3 | null;
  /** Calibrated. Null until the magnetometer has reported a non-zero field. */
  magneticFieldUt: Vector3 | null;
}

/** Direction of the phone's top edge, which is valid only while the phone is held flat. */
export interface CompassSample {
  magneticHeadingDeg: number;
}

export interface MotionSensors {
  /** Whether `watchMotion` gives an attitude that refers to magnetic north. */
  hasNorthReferencedAttitude: () => Promise<boolean>;
  /** About 50 samples a second. It can stay silent on a phone that lacks a sensor. */
  watchMotion: (listener: (sample: MotionSample) => void) => Unsubscribe;
  /** For phones without such an attitude. Reports changes only; silent without a compass. */
  watchCompass: (listener: (sample: CompassSample) => void) => Unsubscribe;
}
