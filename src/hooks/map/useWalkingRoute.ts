import { skipToken, useQuery } from '@tanstack/react-query';
import type { Coordinates, NearbyMemory, RouteResult } from '@thenabouts/domain';
import { useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { PositionFix } from '@/models/location';
import { queryKeys } from '@/services/api/queryKeys';
import {
  buildStraightRoute,
  computeRemainingRoute,
  needsReroute,
} from '@/services/map/routeProgress';

export type WalkingRoute =
  | { status: 'loading'; route: null }
  /** An `unavailable` route is the straight line. */
  | { status: 'ready' | 'unavailable'; route: RouteResult };

/** Follows the user along one requested route, and requests another only when they leave it. */
export function useWalkingRoute(
  destination: NearbyMemory | null,
  fix: PositionFix | null,
): WalkingRoute | null {
  const { api } = useRuntime();
  const [origin, setOrigin] = useState<Coordinates | null>(null);
  const { data, isError } = useQuery({
    queryKey: queryKeys.forWalkingRoute(origin, destination),
    queryFn: origin && destination ? () => api.getWalkingRoute(origin, destination) : skipToken,
    // Only a failed request is repeated on reconnecting.
    staleTime: Infinity,
    refetchOnReconnect: true,
  });

  if (!destination || !fix) {
    if (origin) setOrigin(null);
    return null;
  }
  if (!origin || ((data ?? isError) && needsReroute(data ?? null, origin, fix))) setOrigin(fix);

  if (data) return { status: 'ready', route: computeRemainingRoute(data, fix) };
  if (isError) return { status: 'unavailable', route: buildStraightRoute(fix, destination) };
  return { status: 'loading', route: null };
}
