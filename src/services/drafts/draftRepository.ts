import { draftSchema, type Draft, type DraftStateContainer } from '@/models/draft';
import type { DraftFileStore, PickedFile } from '@/models/media';
import type { KeyValueStorage } from '@/models/storage';
import { createStoredValue } from '@/services/storage/storedValue';

const KEY_PREFIX = 'draft.';

export type DraftRepository = ReturnType<typeof createDraftRepository>;

function listFileNames(draft: Draft | undefined): string[] {
  return draft?.items.flatMap(({ file }) => (file ? [file.name] : [])) ?? [];
}

/**
 * Keeps the drafts in `state`, in storage and on disk in step. Each draft has a key of its own,
 * `draft.<ownerId>.<draftId>`, and there is no index, so an unreadable value affects no other draft.
 */
export function createDraftRepository(
  state: DraftStateContainer,
  storage: KeyValueStorage,
  files: DraftFileStore,
) {
  const listKeys = (prefix: string) => storage.getAllKeys().filter((key) => key.startsWith(prefix));
  const getStoredDraft = ({ ownerId, id }: Draft) =>
    createStoredValue(storage, `${KEY_PREFIX}${ownerId}.${id}`, draftSchema);
  const getDraft = (id: string): Draft | undefined => state.getState().drafts[id];
  const listDrafts = (ownerId: string | null) =>
    Object.values(state.getState().drafts).filter((draft) => draft.ownerId === ownerId);

  /** A file that cannot be removed now is an orphan at the next launch. */
  async function removeFiles(fileNames: string[]) {
    await Promise.allSettled(fileNames.map((fileName) => files.removeFile(fileName)));
  }

  /** Removes the files that a kill left behind. The files of an unreadable draft are kept. */
  async function removeOrphanedFiles() {
    const fileNames = await files.listFileNames();
    const storedIds = listKeys(KEY_PREFIX).map((key) => key.split('.')[2]);
    const orphans = fileNames.filter((fileName) => {
      const [draftId = ''] = fileName.split('_');
      const draft = getDraft(draftId);
      return draft ? !listFileNames(draft).includes(fileName) : !storedIds.includes(draftId);
    });
    await removeFiles(orphans);
  }

  function saveDraft(draft: Draft) {
    const previousFileNames = listFileNames(getDraft(draft.id));
    let hasStorageError = false;
    try {
      getStoredDraft(draft).writeValue(draft);
    } catch (error) {
      console.warn(`Draft ${draft.id} could not be written to storage.`, error);
      hasStorageError = true;
    }
    state.setState({ drafts: { ...state.getState().drafts, [draft.id]: draft }, hasStorageError });
    const fileNames = listFileNames(draft);
    void removeFiles(previousFileNames.filter((fileName) => !fileNames.includes(fileName)));
  }

  function removeDraft(id: string) {
    const { [id]: draft, ...drafts } = state.getState().drafts;
    if (!draft) return;
    getStoredDraft(draft).removeValue();
    state.setState({ drafts });
    void removeFiles(listFileNames(draft));
  }

  const storedDrafts = listKeys(KEY_PREFIX).flatMap(
    (key) => createStoredValue(storage, key, draftSchema).readValue() ?? [],
  );
  state.setState({ drafts: Object.fromEntries(storedDrafts.map((draft) => [draft.id, draft])) });
  const orphanRemoval = removeOrphanedFiles().catch((error: unknown) =>
    console.warn('Draft files could not be listed.', error),
  );

  return {
    getDraft,
    listDrafts,
    saveDraft,
    removeDraft,
    /** Does nothing if the draft no longer exists. */
    updateDraft: (id: string, transform: (draft: Draft) => Draft) => {
      const draft = getDraft(id);
      const result = draft && transform(draft);
      if (result && result !== draft) saveDraft(result);
    },
    /** Returns the file name. It waits for the orphan removal, which would take the new file. */
    importFile: async (file: PickedFile, draftId: string, itemId: string) => {
      await orphanRemoval;
      return files.importFile(file, `${draftId}_${itemId}`);
    },
    removeFiles,
    /** Includes the unreadable drafts of `ownerId`. */
    removeProfileDrafts: (ownerId: string) => {
      listDrafts(ownerId).forEach(({ id }) => removeDraft(id));
      listKeys(`${KEY_PREFIX}${ownerId}.`).forEach((key) => storage.remove(key));
    },
  };
}
