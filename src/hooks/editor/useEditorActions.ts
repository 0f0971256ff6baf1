import { useMutation } from '@tanstack/react-query';
import type { MemoryStatus } from '@thenabouts/domain';

import { useDraftRuntime } from '@/contexts/DraftContext';
import type { Draft } from '@/models/draft';
import { isBlankDraft } from '@/services/drafts/draftContent';
import { getSyncState, listMissingSteps } from '@/services/drafts/draftStatus';

import type { AuthorName } from './useAuthorName';
import { useSyncFailure } from './useDraftState';
import { useReturnToMyMemories } from './useReturnToMyMemories';

export type EditorActions = ReturnType<typeof useEditorActions>;

/** The ways to finish editing. An action that needs the owner's attention leaves the editor open. */
export function useEditorActions(draft: Draft, authorName: AuthorName) {
  const { id } = draft;
  const { draftService, draftStore } = useDraftRuntime();
  const syncFailure = useSyncFailure(id);
  const returnToMyMemories = useReturnToMyMemories();

  const submission = useMutation({
    mutationFn: async () => {
      await authorName.saveName();
      const isSubmitted = await draftService.submitDraft(id);
      if (isSubmitted) returnToMyMemories('Sent for review');
      return isSubmitted;
    },
  });

  const changeSaving = useMutation({
    mutationFn: async (shownStatus: MemoryStatus | undefined) => {
      await authorName.saveName();
      await draftService.saveChanges(id, shownStatus);
      const { drafts, syncFailures } = draftStore.getState();
      const syncState = drafts[id] && getSyncState(drafts[id], syncFailures[id]);
      if (syncState === 'synced' || syncState === 'sending') returnToMyMemories('Changes saved');
      if (syncState === 'awaitingConnection') {
        returnToMyMemories('Saved on this phone. It will be sent when the connection is back.');
      }
    },
  });

  return {
    missingSteps: [
      ...listMissingSteps(draft, syncFailure, authorName.validName),
      ...(authorName.validationMessage ? [authorName.validationMessage] : []),
    ],
    submission,
    changeSaving,
    saveDraft: () => {
      void draftService.saveChanges(id);
      returnToMyMemories(isBlankDraft(draft) ? null : 'Draft saved');
    },
  };
}
