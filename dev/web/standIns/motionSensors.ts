import { normalizeAzimuthDeg } from '@thenabouts/domain';

import type { Unsubscribe } from '@/models/device';
import type { MotionSensors } from '@/models/motion';
import {
  computeGeomagneticField,
  type GeomagneticField,
} from '@/services/heading/geomagneticField';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

import { countSubscription } from '../simulator/activityStore';
import { computeAttitude } from '../simulator/attitudeModel';
import { createSensorModel } from '../simulator/sensorModel';
import { settingsStore, watchSetting } from '../simulator/settingsStore';

const SAMPLE_INTERVAL_MS = 20;
const MAX_BACKLOG_MS = 2000;

/** Ticks at 50 Hz. Ticks missed by a busy thread are delivered late, as from a sensor's queue. */
function watchSensorClock(
  listener: (timeMs: number, field: GeomagneticField) => void,
): Unsubscribe {
  let field: GeomagneticField;
  const unsubscribe = watchSetting('position', (position) => {
    field = computeGeomagneticField(position, new Date());
  });

  let tickTimeMs = performance.now();
  const timer = setInterval(() => {
    const nowMs = performance.now();
    tickTimeMs = Math.max(tickTimeMs, nowMs - MAX_BACKLOG_MS);
    for (; tickTimeMs <= nowMs; tickTimeMs += SAMPLE_INTERVAL_MS) listener(tickTimeMs, field);
  }, SAMPLE_INTERVAL_MS);
  return combineUnsubscribes(unsubscribe, () => clearInterval(timer));
}

export const motionSensors: MotionSensors = {
  hasNorthReferencedAttitude: () => Promise.resolve(settingsStore.getState().sensorSet === 'full'),

  watchMotion: (listener) => {
    const readSensors = createSensorModel();
    return combineUnsubscribes(
      countSubscription('motion'),
      watchSensorClock((timeMs, field) => {
        const { sensorSet, hasMagneticDisturbance: isDisturbed } = settingsStore.getState();
        if (sensorSet !== 'full') return;
        const pose = computeAttitude(timeMs);
        listener(readSensors({ timestampS: timeMs / 1000, pose, field, isDisturbed }));
      }),
    );
  },

  watchCompass: (listener) => {
    let reportedHeadingDeg: number | null = null;
    return combineUnsubscribes(
      countSubscription('compass'),
      watchSensorClock((timeMs, { declinationDeg }) => {
        if (settingsStore.getState().sensorSet === 'none') return;
        const { azimuthDeg } = computeAttitude(timeMs);
        const magneticHeadingDeg = normalizeAzimuthDeg(azimuthDeg - declinationDeg);
        if (magneticHeadingDeg === reportedHeadingDeg) return;
        reportedHeadingDeg = magneticHeadingDeg;
        listener({ magneticHeadingDeg });
      }),
    );
  },
};
