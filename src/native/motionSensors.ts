import { toRadians } from '@thenabouts/domain';
import { watchHeadingAsync } from 'expo-location';
import {
  DeviceMotion,
  Magnetometer,
  MagnetometerUncalibrated,
  type DeviceMotionMeasurement,
} from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSensors, Vector3 } from '@/models/motion';
import { createEulerZxyQuaternion } from '@/services/heading/quaternion';

import { lifecycle } from './lifecycle';
import { toUnsubscribe } from './pendingSubscription';

type AngleTriple = DeviceMotionMeasurement['rotation'];

const IS_IOS = Platform.OS === 'ios';
/** Android emits on the first display frame after the interval: 20 ms would give 30 Hz at 60 fps. */
const UPDATE_INTERVAL_MS = IS_IOS ? 20 : 15;
/** The world's x axis points to magnetic north on iOS and to magnetic east on Android. */
const YAW_OFFSET_RAD = IS_IOS ? Math.PI / 2 : 0;
/** Outlasts the native resume handler and the frame callback that a new listener posts. */
const RESUME_LISTENER_LIFETIME_MS = 500;

let hasWatchedMotion = false;

/**
 * Once it has had a listener, Android's `DeviceMotion` restarts five sensors at their highest rate
 * on each return to the foreground. Only the removal of a last listener stops them.
 */
function stopUnobservedSensors(isForeground: boolean) {
  if (!isForeground) return;
  const subscription = DeviceMotion.addListener(() => undefined);
  setTimeout(() => subscription.remove(), RESUME_LISTENER_LIFETIME_MS);
}

function toRotationRateRadPerS({ alpha, beta, gamma }: AngleTriple): Vector3 {
  return {
    x: toRadians(IS_IOS ? gamma : alpha),
    y: toRadians(beta),
    z: toRadians(IS_IOS ? alpha : gamma),
  };
}

export const motionSensors: MotionSensors = {
  // On iOS, `Magnetometer.isAvailableAsync` tests for device motion and not for a compass.
  hasNorthReferencedAttitude: () =>
    (IS_IOS ? MagnetometerUncalibrated : Magnetometer).isAvailableAsync(),

  watchMotion: (listener) => {
    let magneticFieldUt: Vector3 | null = null;
    let lastTimestampS = -Infinity;
    if (!IS_IOS && !hasWatchedMotion) lifecycle.watchForeground(stopUnobservedSensors);
    hasWatchedMotion = true;

    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const fieldSubscription = Magnetometer.addListener(({ x, y, z }) => {
      magneticFieldUt = Math.hypot(x, y, z) > 0 ? { x, y, z } : null;
    });

    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const motionSubscription = DeviceMotion.addListener(
      ({ rotation, rotationRate }: Partial<DeviceMotionMeasurement>) => {
        // Android omits a sensor until it has reported, and repeats its last sample on each frame.
        if (!rotation || rotation.timestamp <= lastTimestampS) return;
        const { alpha, beta, gamma, timestamp } = rotation;
        // Android takes an unclamped arcsine, which can be NaN for an exactly upright phone.
        if (Number.isNaN(alpha + beta + gamma)) return;
        lastTimestampS = timestamp;
        listener({
          timestampS: timestamp,
          attitude: createEulerZxyQuaternion(alpha + YAW_OFFSET_RAD, beta, gamma),
          rotationRateRadPerS: rotationRate ? toRotationRateRadPerS(rotationRate) : null,
          magneticFieldUt,
        });
      },
    );

    return () => {
      motionSubscription.remove();
      fieldSubscription.remove();
    };
  },

  watchCompass: (listener) =>
    toUnsubscribe(
      watchHeadingAsync(({ magHeading }) => {
        // iOS marks an invalid heading with a negative value.
        if (magHeading >= 0) listener({ magneticHeadingDeg: magHeading });
      }),
      (error) => console.warn('watchHeadingAsync failed.', error),
    ),
};
