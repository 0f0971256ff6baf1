import type { Unsubscribe } from '@/models/device';
import type { DraftStateContainer } from '@/models/draft';
import type { PlatformServices } from '@/models/services';
import type { ApiClient } from '@/services/api/apiClient';

import { createDraftCommands } from './draftCommands';
import { clearTransientFailures, createBlankDraft, createDraftFromMemory } from './draftEdits';
import { createDraftPruner } from './draftPruner';
import { createDraftRepository } from './draftRepository';
import { createItemUploader } from './itemUploader';
import { createServerMemoryCache } from './serverMemoryCache';
import { createSyncEngine } from './syncEngine';
import { isSameVersion, type SyncContext } from './syncPass';

interface DraftServiceOptions {
  api: ApiClient;
  state: DraftStateContainer;
  services: Pick<PlatformServices, 'keyValueStorage' | 'draftFiles' | 'mediaPicker' | 'createUuid'>;
  isOnline: () => boolean;
  /** A memory was changed or deleted on the server. */
  onMemoryChange: (id: string) => void;
}

/** Loads the drafts into `state`. Nothing is sent before `setProfile`. */
export function createDraftService(options: DraftServiceOptions) {
  const { api, state, services, isOnline, onMemoryChange } = options;
  const { keyValueStorage, draftFiles: files } = services;
  let profileId: string | null = null;

  const repository = createDraftRepository(state, keyValueStorage, files);
  const cache = createServerMemoryCache(state, keyValueStorage);
  const pruner = createDraftPruner(state, repository);
  const context: SyncContext = {
    api,
    repository,
    uploader: createItemUploader({ api, files, repository, state }),
    getOwnDraft: (id) => {
      const draft = repository.getDraft(id);
      return draft?.ownerId === profileId ? draft : undefined;
    },
    onServerChange: (id, change) => {
      const { serverMemories } = state.getState();
      if (change === 'deleted' && serverMemories) {
        cache.saveMemories(serverMemories.filter((memory) => memory.id !== id));
      }
      onMemoryChange(id);
    },
  };
  const engine = createSyncEngine(context, state, isOnline);
  const commands = createDraftCommands(context, engine, pruner, services);

  /** Stores and syncs each of the profile's drafts now, with a new allowance of upload attempts. */
  function resumeSync() {
    for (const { id } of repository.listDrafts(profileId)) {
      pruner.pruneDraft(id);
      repository.updateDraft(id, clearTransientFailures);
      void engine.retrySync(id);
    }
  }

  return {
    ...commands,
    resumeSync,
    retrySync: engine.retrySync,
    submitDraft: engine.submitDraft,
    deleteMemory: engine.deleteMemory,
    retainDraft: pruner.retainDraft,
    clearServerMemories: cache.clearMemories,
    /** For a deleted account. A sign-out keeps the drafts. */
    removeProfileDrafts: repository.removeProfileDrafts,

    /** Syncs the drafts of `nextProfileId` from now on. Null stops all syncing. */
    setProfile: (nextProfileId: string | null) => {
      engine.suspendSync();
      profileId = nextProfileId;
      if (profileId) cache.restoreMemories(profileId);
      resumeSync();
    },

    /**
     * Makes sure that the draft exists, as a blank one if `isNew` or else as a copy of the listed
     * memory, and keeps it until the returned function is called.
     */
    openDraft: (id: string, isNew: boolean): Unsubscribe => {
      if (profileId && !repository.getDraft(id)) {
        const memory = state.getState().serverMemories?.find((candidate) => candidate.id === id);
        if (memory) repository.saveDraft(createDraftFromMemory(memory, profileId));
        else if (isNew) repository.saveDraft(createBlankDraft(id, profileId));
      }
      void engine.syncDraft(id);
      return pruner.retainDraft(id);
    },

    /** Loads the profile's memories into the cache, and syncs each draft that they contradict. */
    loadServerMemories: async (signal?: AbortSignal) => {
      const requestProfileId = profileId;
      const memories = await api.listOwnMemories();
      if (signal?.aborted || profileId !== requestProfileId) return memories;
      cache.saveMemories(memories);
      for (const { id, serverCopy } of repository.listDrafts(profileId)) {
        const listedMemory = memories.find((memory) => memory.id === id);
        if (isSameVersion(listedMemory, serverCopy)) pruner.pruneDraft(id);
        else void engine.syncDraft(id);
      }
      return memories;
    },

    /**
     * Call it once, at launch. Adds the result of a pick that outlived the app to its draft, and
     * returns that draft with the outcome of `addFiles`, or null if no pick was interrupted.
     */
    recoverInterruptedPick: () => {
      const [draft, ...olderDrafts] = Object.values(state.getState().drafts)
        .filter(({ isPicking }) => isPicking)
        .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
      for (const older of olderDrafts) repository.saveDraft({ ...older, isPicking: false });
      if (!draft) return null;
      const refusals = commands.addFiles(draft.id, services.mediaPicker.recoverInterruptedPick);
      return { draft, refusals };
    },
  };
}
