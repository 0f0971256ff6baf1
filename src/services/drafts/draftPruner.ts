import type { Unsubscribe } from '@/models/device';
import type { Draft, DraftStateContainer } from '@/models/draft';

import { hasUnsentChanges, isBlankDraft } from './draftContent';
import type { DraftRepository } from './draftRepository';
import { isSameVersion } from './syncPass';

export type DraftPruner = ReturnType<typeof createDraftPruner>;

/** Removes the drafts that hold nothing of their own, once nothing refers to them. */
export function createDraftPruner(state: DraftStateContainer, repository: DraftRepository) {
  const referenceCounts = new Map<string, number>();
  const addReferences = (id: string, count: number) =>
    referenceCounts.set(id, (referenceCounts.get(id) ?? 0) + count);

  /** A synced draft stays until the cached list has its version, so it is listed offline too. */
  function isRedundant(draft: Draft): boolean {
    const listedMemory = state.getState().serverMemories?.find(({ id }) => id === draft.id);
    return (
      !hasUnsentChanges(draft) &&
      draft.removedItems.length === 0 &&
      draft.sentValues.length === 0 &&
      isSameVersion(listedMemory, draft.serverCopy)
    );
  }

  function pruneDraft(id: string) {
    const draft = repository.getDraft(id);
    if (!draft || draft.isPicking || referenceCounts.get(id)) return;
    if (isBlankDraft(draft) || isRedundant(draft)) repository.removeDraft(id);
  }

  return {
    pruneDraft,
    /** Keeps the draft until the returned function is called. */
    retainDraft: (id: string): Unsubscribe => {
      addReferences(id, 1);
      return () => {
        addReferences(id, -1);
        pruneDraft(id);
      };
    },
  };
}
