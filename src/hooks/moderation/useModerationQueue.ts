import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useSessionState } from '@/hooks/useAppStores';
import { POLL_INTERVAL_MS } from '@/hooks/useNearbyQuery';
import { useSessionGuard } from '@/hooks/useSessionGuard';
import { queryKeys } from '@/services/api/queryKeys';
import type { Page } from '@/services/api/transport';

interface QueueOptions {
  isPolling?: boolean;
}

export type QueueQuery<Item> = ReturnType<typeof useQueue<Item>>;

function mergePages<Item>({ pages }: InfiniteData<Page<Item>>) {
  return { items: pages.flatMap(({ items }) => items), totalCount: pages[0]?.totalCount ?? 0 };
}

function useQueue<Item>(
  queryKey: QueryKey,
  loadPage: (pageQuery: string) => Promise<Page<Item>>,
  { isPolling = false }: QueueOptions = {},
) {
  const isModerator = useSessionState((state) => state.profile?.isModerator === true);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: '',
    getNextPageParam: ({ nextPageQuery }) => nextPageQuery,
    select: mergePages<Item>,
    enabled: useSessionGuard(isModerator),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

export function usePendingQueue(options?: QueueOptions) {
  return useQueue(queryKeys.pendingMemories, useRuntime().api.listPendingMemories, options);
}

export function useReportedQueue(options?: QueueOptions) {
  return useQueue(queryKeys.reportedMemories, useRuntime().api.listReportedMemories, options);
}
