import { useFocusEffect } from '@react-navigation/native';
import { computeDistanceM, type Coordinates } from '@thenabouts/domain';
import { useCallback, useEffect, useRef } from 'react';

import { selectNearbyCenter } from '@/stores/mapStore';

import { useMapState } from '../useAppStores';
import { useNearbyQuery } from '../useNearbyQuery';

/** A smaller move waits for the request in flight, which on a slow network would never finish. */
const CANCEL_DISTANCE_M = 500;

/** The nearby query, reloaded on focus, in the foreground, after moving and by polling. */
export function useNearbyRefresh() {
  const query = useNearbyQuery({ isPolling: true });
  const { refetch, isFetching } = query;
  const center = useMapState(selectNearbyCenter);
  const requestedCenter = useRef<Coordinates | null>(null);

  useEffect(() => {
    const previous = requestedCenter.current;
    if (!center || center === previous) return;
    if (isFetching && previous && computeDistanceM(previous, center) < CANCEL_DISTANCE_M) return;
    requestedCenter.current = center;
    void refetch();
  }, [center, isFetching, refetch]);

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return query;
}
