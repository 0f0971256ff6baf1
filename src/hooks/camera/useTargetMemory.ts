import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useFirstImagePrefetch } from '@/hooks/content/useDecodedImage';
import { isWithdrawn, useMemoryQuery } from '@/hooks/useMemoryQuery';
import { queryKeys } from '@/services/api/queryKeys';
import type { CaptureMachine } from '@/services/capture/captureMachine';

export type TargetMemory = ReturnType<typeof useTargetMemory>;

/**
 * Loads the target and its first image during aiming, and asks the server again when a capture
 * attempt starts. A capture `isVerified` only by that reply, which normally arrives during the
 * dwell, so a cached copy of a withdrawn memory is never shown.
 */
export function useTargetMemory(memoryId: string, machine: CaptureMachine) {
  const { queryClient } = useRuntime();
  const query = useMemoryQuery(memoryId, { isPolling: true });
  const { data: memory, error, refetch } = query;
  useFirstImagePrefetch(memory);

  useEffect(
    () =>
      machine.subscribe(({ attemptStartedAtMs }, previous) => {
        if (attemptStartedAtMs === previous.attemptStartedAtMs) return;
        void refetch({ cancelRefetch: false });
      }),
    [machine, refetch],
  );

  const minUpdatedAtMs = useStore(machine, ({ phase, attemptStartedAtMs }) =>
    phase === 'captured' ? attemptStartedAtMs : Infinity,
  );
  // Reading `query.dataUpdatedAt` would render the screen on each entry into the arc.
  const isVerified = useSyncExternalStore(
    useCallback((listener) => queryClient.getQueryCache().subscribe(listener), [queryClient]),
    () =>
      (queryClient.getQueryState(queryKeys.forMemory(memoryId))?.dataUpdatedAt ?? 0) >=
      minUpdatedAtMs,
  );

  const isMemoryWithdrawn = isWithdrawn(query);
  return {
    memory: isMemoryWithdrawn ? undefined : memory,
    isVerified,
    isMemoryWithdrawn,
    loadError: error,
  };
}
