import { useLayoutEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Draft } from '@/models/draft';

import { useSessionState } from '../useAppStores';
import { useDraftService, useDraftState } from './useDraftState';

/**
 * The draft of `memoryId`, or of a new memory if it is undefined. Null while its owner is not
 * signed in, and once it is deleted.
 */
export function useOpenDraft(memoryId: string | undefined): Draft | null {
  const { createUuid } = useRuntime().services;
  const draftService = useDraftService();
  const profileId = useSessionState((state) => state.profile?.id);
  const [newId] = useState(createUuid);
  const id = memoryId ?? newId;

  useLayoutEffect(
    () => (profileId ? draftService.openDraft(id, id === newId) : undefined),
    [draftService, id, newId, profileId],
  );

  const draft = useDraftState((state) => state.drafts[id]);
  return draft && draft.ownerId === profileId ? draft : null;
}
