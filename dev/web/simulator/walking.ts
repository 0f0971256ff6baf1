import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  toCoordinates,
  type Coordinates,
} from '@thenabouts/domain';

import { getRuntime } from './appObserver';
import { setAttitude, setPosition } from './movement';
import { settingsStore } from './settingsStore';

const STEP_INTERVAL_MS = 200;
const STEP_LENGTH_M = 5;
const ARRIVAL_DISTANCE_M = 25;

/** Walks to `target` at 25 m/s: along the backend's route, or straight if it has none. */
export async function walkToTarget(target: Coordinates, signal: AbortSignal): Promise<void> {
  const getPosition = () => settingsStore.getState().position;
  const routePoints = await getRuntime()
    .api.getWalkingRoute(getPosition(), target)
    .then(({ coordinates }) => coordinates.map(toCoordinates))
    .catch(() => []);

  for (const waypoint of [...routePoints, target]) {
    while (computeDistanceM(getPosition(), waypoint) > STEP_LENGTH_M) {
      if (signal.aborted || computeDistanceM(getPosition(), target) <= ARRIVAL_DISTANCE_M) return;
      const azimuthDeg = computeBearingDeg(getPosition(), waypoint);
      setAttitude({ azimuthDeg });
      setPosition(computeDestination(getPosition(), azimuthDeg, STEP_LENGTH_M));
      await new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));
    }
  }
}
