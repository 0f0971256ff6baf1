import { skipToken, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import { hasErrorCode } from '@/services/api/apiError';
import { queryKeys } from '@/services/api/queryKeys';

import { POLL_INTERVAL_MS } from './useNearbyQuery';

/** One memory as the current user may see it. A null `memoryId` loads nothing. */
export function useMemoryQuery(memoryId: string | null, { isPolling = false } = {}) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.forMemory(memoryId ?? ''),
    queryFn: memoryId ? () => api.getMemory(memoryId) : skipToken,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

/** Whether visitors can no longer see the memory. Its owner and moderators still receive it. */
export function isWithdrawn({ data, error }: ReturnType<typeof useMemoryQuery>): boolean {
  return hasErrorCode(error, 'not_found') || (data !== undefined && data.status !== 'active');
}

export function useHistoryQuery(memoryId: string) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.forHistory(memoryId),
    queryFn: () => api.listHistory(memoryId),
  });
}
