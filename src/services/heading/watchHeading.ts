import type { Unsubscribe } from '@/models/device';
import type { MotionSensors, Quaternion } from '@/models/motion';
import type { CameraPose, CompassStatus } from '@/models/pose';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

import { createAttitudeStabilizer } from './attitudeStabilizer';
import { computeCameraPose } from './cameraPose';
import type { GeomagneticField } from './geomagneticField';
import { createHeadingFilter } from './headingFilter';
import { createPoseQuaternion } from './quaternion';

/** A sensor that a phone lacks stays silent and reports no error. */
export const FIRST_SAMPLE_TIMEOUT_MS = 2000;
const COMPASS_FRAME_INTERVAL_MS = 20;

export interface HeadingState {
  /** Refers to true north. Null while no sensor has reported. */
  pose: CameraPose | null;
  compassStatus: CompassStatus;
}

type HeadingListener = (state: HeadingState) => void;

/** The compass reports only steps of about 2°, so a timer interpolates between its samples. */
function watchCompassHeading(
  sensors: MotionSensors,
  field: GeomagneticField,
  listener: HeadingListener,
): Unsubscribe {
  const stabilizeAttitude = createAttitudeStabilizer();
  let latestAttitude: Quaternion | null = null;

  const firstSampleTimer = setTimeout(
    () => listener({ pose: null, compassStatus: 'missing' }),
    FIRST_SAMPLE_TIMEOUT_MS,
  );
  const frameTimer = setInterval(() => {
    if (!latestAttitude) return;
    const attitude = stabilizeAttitude(latestAttitude, COMPASS_FRAME_INTERVAL_MS / 1000);
    listener({ pose: computeCameraPose(attitude), compassStatus: 'flatOnly' });
  }, COMPASS_FRAME_INTERVAL_MS);

  return combineUnsubscribes(
    sensors.watchCompass(({ magneticHeadingDeg }) => {
      clearTimeout(firstSampleTimer);
      const azimuthDeg = magneticHeadingDeg + field.declinationDeg;
      latestAttitude = createPoseQuaternion({ azimuthDeg, pitchDeg: 0, rollDeg: 0 });
    }),
    () => clearTimeout(firstSampleTimer),
    () => clearInterval(frameTimer),
  );
}

/** Reports the filtered motion sensors, or the compass for as long as those give nothing. */
export function watchHeading(
  sensors: MotionSensors,
  field: GeomagneticField,
  listener: HeadingListener,
): Unsubscribe {
  const estimateHeading = createHeadingFilter(field);
  const fallbackTimer = setTimeout(startFallback, FIRST_SAMPLE_TIMEOUT_MS);
  let isStopped = false;
  let stopMotion: Unsubscribe | null = null;
  let stopCompass: Unsubscribe | null = null;

  function startFallback() {
    stopCompass ??= watchCompassHeading(sensors, field, listener);
  }

  function stopFallback() {
    clearTimeout(fallbackTimer);
    stopCompass?.();
    stopCompass = null;
  }

  void sensors.hasNorthReferencedAttitude().then((hasAttitude) => {
    if (isStopped) return;
    if (!hasAttitude) return startFallback();
    stopMotion = sensors.watchMotion((sample) => {
      stopFallback();
      const { pose, isCompassUnreliable } = estimateHeading(sample);
      listener({ pose, compassStatus: isCompassUnreliable ? 'unreliable' : 'attitude' });
    });
  });

  return () => {
    isStopped = true;
    stopFallback();
    stopMotion?.();
  };
}
