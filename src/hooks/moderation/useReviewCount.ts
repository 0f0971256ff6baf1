import { usePendingQueue, useReportedQueue } from './useModerationQueue';

/** The number of waiting and reported memories, polled; 0 for anyone but a moderator. */
export function useReviewCount(): number {
  const pending = usePendingQueue({ isPolling: true });
  const reported = useReportedQueue({ isPolling: true });
  return (pending.data?.totalCount ?? 0) + (reported.data?.totalCount ?? 0);
}
