import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '@/services/api/queryKeys';
import { createDraftFromMemory } from '@/services/drafts/draftEdits';
import { listOwnMemories } from '@/services/drafts/ownMemoryList';

import { useSessionState } from '../useAppStores';
import { POLL_INTERVAL_MS } from '../useNearbyQuery';
import { useSessionGuard } from '../useSessionGuard';
import { useDraftService, useDraftState } from './useDraftState';

/** The profile's memories with the phone's drafts merged in, reloaded while the screen has focus. */
export function useOwnMemories() {
  const draftService = useDraftService();
  const profileId = useSessionState((state) => state.profile?.id);
  const drafts = useDraftState((state) => state.drafts);
  const serverMemories = useDraftState((state) => state.serverMemories);
  const isFocused = useIsFocused();

  const { error, refetch } = useQuery({
    queryKey: queryKeys.ownMemories,
    queryFn: ({ signal }) => draftService.loadServerMemories(signal),
    enabled: useSessionGuard(isFocused),
    refetchInterval: POLL_INTERVAL_MS,
  });

  const listedMemories = useMemo(
    () =>
      profileId ? serverMemories?.map((memory) => createDraftFromMemory(memory, profileId)) : [],
    [serverMemories, profileId],
  );
  const memories = useMemo(
    () => (profileId ? listOwnMemories(profileId, drafts, listedMemories ?? []) : []),
    [profileId, drafts, listedMemories],
  );
  return { memories, isListMissing: !!profileId && !serverMemories, error, refetch };
}
