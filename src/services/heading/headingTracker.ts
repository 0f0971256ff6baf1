import type { Coordinates } from '@thenabouts/domain';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/models/device';
import type { MotionSensors } from '@/models/motion';

import { computeGeomagneticField } from './geomagneticField';
import { watchHeading, type HeadingState } from './watchHeading';

const IDLE_STATE: HeadingState = { pose: null, compassStatus: 'starting' };

interface HeadingTrackerState extends HeadingState {
  /** Set on leaving camera mode, so that the map does not keep the sensors running. */
  isWarmUpSuspended: boolean;
  /** The sensors run, through one shared filter, until every caller has released them. */
  acquireSensors: (position: Coordinates) => Unsubscribe;
}

export type HeadingTracker = ReturnType<typeof createHeadingTracker>;

/** `pose` changes with every sample: subscribe to it, and never select it in a component. */
export function createHeadingTracker(sensors: MotionSensors) {
  return createStore<HeadingTrackerState>((set) => {
    let referenceCount = 0;
    let stopWatching: Unsubscribe | null = null;

    return {
      ...IDLE_STATE,
      isWarmUpSuspended: false,
      acquireSensors: (position) => {
        referenceCount += 1;
        stopWatching ??= watchHeading(sensors, computeGeomagneticField(position, new Date()), set);
        return () => {
          referenceCount -= 1;
          if (referenceCount > 0) return;
          stopWatching?.();
          stopWatching = null;
          set(IDLE_STATE);
        };
      },
    };
  });
}
