import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

/** Reloads a memory that was changed or deleted, and every list that can contain it. */
export async function invalidateMemory(queryClient: QueryClient, memoryId: string): Promise<void> {
  const keys = [
    queryKeys.forMemory(memoryId),
    queryKeys.ownMemories,
    queryKeys.moderation,
    queryKeys.nearby,
  ];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
