import type { DraftItem, DraftStateContainer, SyncFailure } from '@/models/draft';
import type { DraftFileStore } from '@/models/media';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, getErrorMessage, hasErrorCode } from '@/services/api/apiError';

import { updateItem } from './draftEdits';
import type { DraftRepository } from './draftRepository';

export const MISSING_FILE_MESSAGE =
  'This file is no longer on this phone. Remove it and add it again.';

export type ItemUploader = ReturnType<typeof createItemUploader>;

export function toSyncFailure(error: unknown): SyncFailure {
  const isTransient = !(error instanceof ApiError) || error.isTransient;
  return { message: getErrorMessage(error), isTransient };
}

interface ItemUploaderOptions {
  api: ApiClient;
  files: DraftFileStore;
  repository: DraftRepository;
  state: DraftStateContainer;
}

/** Runs one upload at a time, because iOS holds a whole request body in memory. */
export function createItemUploader({ api, files, repository, state }: ItemUploaderOptions) {
  let controller: AbortController | null = null;

  /** Returns the failure that belongs to the item, or null. Rejects if the session ended. */
  async function sendItem(draftId: string, item: DraftItem, signal: AbortSignal) {
    const { id, kind, sortOrder, textContent, file } = item;
    const onProgress = (fraction: number) =>
      state.setState({ upload: { draftId, itemId: id, fraction } });
    onProgress(0);
    try {
      if (file && !(await files.getFileUri(file.name))) {
        return { message: MISSING_FILE_MESSAGE, isTransient: false };
      }
      const part = file ? await files.createUploadPart(file.name, file.mimeType) : undefined;
      const upload = { id, kind, sortOrder, textContent: textContent ?? undefined, file: part };
      await api.uploadMedia(draftId, upload, { onProgress, signal });
      return null;
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) throw error;
      return signal.aborted ? null : toSyncFailure(error);
    }
  }

  return {
    isBusy: () => controller !== null,

    /** Must not be called while `isBusy`. A failure is recorded on the item. */
    uploadItem: async (draftId: string, item: DraftItem) => {
      controller = new AbortController();
      const setItemFields = (changes: Partial<DraftItem>) =>
        repository.updateDraft(draftId, (draft) => updateItem(draft, item.id, changes));
      try {
        setItemFields({ wasSent: true });
        const failure = await sendItem(draftId, item, controller.signal);
        const attemptCount = (item.failure?.attemptCount ?? 0) + 1;
        setItemFields({ failure: failure && { ...failure, attemptCount } });
      } finally {
        controller = null;
        state.setState({ upload: null });
      }
    },

    /** Aborts the upload of the draft or item `id`, or any upload if `id` is omitted. */
    abortUpload: (id?: string) => {
      const { upload } = state.getState();
      if (id === undefined || id === upload?.draftId || id === upload?.itemId) controller?.abort();
    },
  };
}
