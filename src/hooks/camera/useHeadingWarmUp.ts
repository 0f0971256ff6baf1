import { useHeadingSensors } from './useHeadingSensors';

const WARM_UP_RANGE_M = 150;

/** Starts the heading filter on the approach to a selected memory, since it improves with time. */
export function useHeadingWarmUp(distanceM: number | null): void {
  useHeadingSensors(distanceM !== null && distanceM <= WARM_UP_RANGE_M);
}
