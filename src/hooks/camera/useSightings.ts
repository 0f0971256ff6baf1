import { getDistanceBand, type NearbyMemory } from '@thenabouts/domain';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useNearbyQuery } from '@/hooks/useNearbyQuery';
import { createSightingTracker } from '@/services/capture/sightingTracker';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

/** The target at any distance, which is null without a fix, and the other memories in range. */
export function useSightings(target: NearbyMemory) {
  const { locationStore } = useRuntime();
  const nearbyMemories = useNearbyQuery().data?.memories;
  const [tracker] = useState(createSightingTracker);

  useLayoutEffect(() => {
    const memories = nearbyMemories ?? [];
    const isTargetListed = memories.some(({ id }) => id === target.id);
    tracker.getState().setMemories(isTargetListed ? memories : [target, ...memories]);
  }, [nearbyMemories, target, tracker]);

  useLayoutEffect(() => {
    const { setFix } = tracker.getState();
    setFix(locationStore.getState().fix);
    return combineUnsubscribes(
      locationStore.subscribe(({ fix }) => setFix(fix)),
      () => setFix(null),
    );
  }, [locationStore, tracker]);

  const sightings = useStore(tracker, (state) => state.sightings);
  return useMemo(
    () => ({
      targetSighting: sightings.find(({ memory }) => memory.id === target.id) ?? null,
      otherSightings: sightings.filter(
        ({ memory, distanceM }) =>
          memory.id !== target.id && getDistanceBand(distanceM) === 'camera',
      ),
    }),
    [sightings, target.id],
  );
}
