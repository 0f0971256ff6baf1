import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import { queryKeys } from '@/services/api/queryKeys';
import { createNearbyCache, type NearbyList } from '@/services/map/nearbyCache';
import { selectNearbyCenter } from '@/stores/mapStore';

import { useDeviceState } from './useAppStores';

/** With the request timeout, an open map sees an activation or a takedown within a minute. */
export const POLL_INTERVAL_MS = 30_000;
const OFFLINE_POLL_INTERVAL_MS = 5000;

/**
 * The active memories around the user or the browsed place; null before the first list. It starts
 * from the stored list and keeps the last one through errors. `useNearbyRefresh` reloads it.
 */
export function useNearbyQuery({ isPolling = false } = {}) {
  const { api, mapStore, services } = useRuntime();
  const cache = createNearbyCache(services.keyValueStorage);

  return useQuery<NearbyList | null>({
    queryKey: queryKeys.nearby,
    queryFn: async ({ signal }) => {
      const center = selectNearbyCenter(mapStore.getState()) ?? cache.readValue()?.center;
      if (!center) return null;
      const list = { center, memories: await api.listNearbyMemories(center) };
      if (!signal.aborted) cache.writeValue(list);
      return list;
    },
    initialData: cache.readValue,
    initialDataUpdatedAt: 0,
    refetchOnMount: false,
    refetchInterval: ({ state }) =>
      isPolling && (state.error ? OFFLINE_POLL_INTERVAL_MS : POLL_INTERVAL_MS),
  });
}

/** True if the phone has no connection, or has one but the backend does not answer. */
export function useIsOffline(): boolean {
  const isOnline = useDeviceState((state) => state.isOnline);
  const { isError } = useNearbyQuery();
  return !isOnline || isError;
}
