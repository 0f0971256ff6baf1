import { NoticeBar } from '@/components/common';
import { useDraftService, useDraftState, useSyncFailure } from '@/hooks/editor/useDraftState';
import type { Draft } from '@/models/draft';

import { ConflictCard } from './ConflictCard';
import { RejectionNotice } from './RejectionNotice';

/** Everything that the owner has to know before editing, above the form. */
export function EditorNotices({ draft }: { draft: Draft }) {
  const draftService = useDraftService();
  const syncFailure = useSyncFailure(draft.id);
  const hasStorageError = useDraftState((state) => state.hasStorageError);

  return (
    <>
      {hasStorageError && (
        <NoticeBar
          tone="danger"
          title="This phone is full"
          message="Your latest changes could not be saved on it. Free up some space before you close the app."
        />
      )}
      {draft.isDeletedElsewhere && (
        <NoticeBar
          tone="warning"
          title="Deleted on another device"
          message="Your text is still on this phone, but the files that were already uploaded are gone. Keep it as a new draft, or delete it below."
          action={{
            label: 'Keep as a new draft',
            onPress: () => void draftService.saveChanges(draft.id),
          }}
        />
      )}
      <ConflictCard draft={draft} />
      {syncFailure?.isTransient === false && (
        <NoticeBar
          tone="danger"
          title="Not saved to your account"
          message={syncFailure.message}
          action={{ label: 'Try again', onPress: () => void draftService.retrySync(draft.id) }}
        />
      )}
      <RejectionNotice draft={draft} />
    </>
  );
}
