import { useState } from 'react';

/** The props of a refresh control that spins for a pull only, and not for a background reload. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
