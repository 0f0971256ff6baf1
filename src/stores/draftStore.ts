import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/models/device';
import type { DraftState } from '@/models/draft';
import { invalidateMemory } from '@/services/api/invalidateMemory';
import { createDraftService } from '@/services/drafts/draftService';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

import type { Runtime } from './runtime';

export function createDraftStore() {
  return createStore<DraftState>(() => ({
    drafts: {},
    serverMemories: null,
    syncFailures: {},
    upload: null,
    hasStorageError: false,
  }));
}

export type DraftRuntime = ReturnType<typeof createDraftRuntime>;

/** The draft store, and the service that changes it. Nothing is sent before `startSync`. */
export function createDraftRuntime(runtime: Runtime) {
  const { api, services, sessionStore, deviceStore, queryClient } = runtime;
  const draftStore = createDraftStore();
  const draftService = createDraftService({
    api,
    services,
    state: draftStore,
    isOnline: () => deviceStore.getState().isOnline,
    onMemoryChange: (id) => void invalidateMemory(queryClient, id),
  });

  /** Syncs at sign-in, on reconnecting and on each return to the foreground. */
  function startSync(): Unsubscribe {
    draftService.setProfile(sessionStore.getState().profile?.id ?? null);
    return combineUnsubscribes(
      sessionStore.subscribe(({ token, profile }, previous) => {
        if (token === previous.token) return;
        if (previous.profile && previous.profile.id !== profile?.id) {
          draftService.clearServerMemories();
        }
        draftService.setProfile(profile?.id ?? null);
      }),
      deviceStore.subscribe(({ isOnline, isForeground }, previous) => {
        const isReconnected = isOnline && !previous.isOnline;
        if (isReconnected || (isForeground && !previous.isForeground)) draftService.resumeSync();
      }),
      () => draftService.setProfile(null),
    );
  }

  return { draftStore, draftService, startSync };
}
