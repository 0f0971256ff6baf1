import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useHeadingTracker } from '@/contexts/HeadingContext';
import { useMapState } from '@/hooks/useAppStores';

import { useHeadingSensors } from './useHeadingSensors';

const WARM_UP_RANGE_M = 150;

/** Starts the heading filter on the approach to a selected memory, since it improves with time. */
export function useHeadingWarmUp(distanceM: number | null): void {
  const tracker = useHeadingTracker();
  const selectedId = useMapState(({ selectedMemory }) => selectedMemory?.id);
  const isSuspended = useStore(tracker, (state) => state.isWarmUpSuspended);
  const isInRange = distanceM !== null && distanceM <= WARM_UP_RANGE_M;

  useEffect(() => tracker.setState({ isWarmUpSuspended: false }), [isInRange, selectedId, tracker]);
  useHeadingSensors(isInRange && !isSuspended);
}

/** On unmount, suspends the warm-up until the next selection or approach. */
export function useSuspendWarmUpOnUnmount(): void {
  const tracker = useHeadingTracker();
  useEffect(() => () => tracker.setState({ isWarmUpSuspended: true }), [tracker]);
}
