import type { MemoryStatus } from '@thenabouts/domain';

import type { DraftStateContainer, SyncFailure } from '@/models/draft';
import { ApiError, createNetworkError, hasErrorCode } from '@/services/api/apiError';

import { hasUnsentChanges, isSubmittedDraft, mayExistOnServer } from './draftContent';
import { isUnexpired } from './draftEdits';
import { toSyncFailure } from './itemUploader';
import { isAwaitingRetry } from './planSyncSteps';
import { applyServerCopy, runSyncPass, type SyncContext } from './syncPass';

export const SYNC_DEBOUNCE_MS = 800;
const FIRST_RETRY_DELAY_MS = 5000;
export const MAX_RETRY_DELAY_MS = 30_000;

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Decides when each draft is synced. The requests for one draft never overlap. */
export function createSyncEngine(
  baseContext: SyncContext,
  state: DraftStateContainer,
  isOnline: () => boolean,
) {
  const idsBeingDeleted = new Set<string>();
  const getOwnDraft = (id: string) =>
    idsBeingDeleted.has(id) ? undefined : baseContext.getOwnDraft(id);
  const context = { ...baseContext, getOwnDraft };
  const { api, repository, uploader, onServerChange } = context;
  const taskQueues = new Map<string, Promise<unknown>>();
  const queuedPasses = new Map<string, Promise<void>>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const retryCounts = new Map<string, number>();
  const idsAwaitingUploader = new Set<string>();

  function enqueueTask<Result>(id: string, task: () => Promise<Result>): Promise<Result> {
    const result = (taskQueues.get(id) ?? Promise.resolve()).then(task, task);
    taskQueues.set(id, result);
    return result;
  }

  function cancelTimer(id: string) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  function startTimer(id: string, delayMs: number) {
    cancelTimer(id);
    const timer = setTimeout(() => void syncDraft(id), delayMs);
    timers.set(id, timer);
  }

  function setFailure(id: string, failure: SyncFailure | undefined) {
    const { syncFailures } = state.getState();
    if (syncFailures[id] === failure) return;
    state.setState({ syncFailures: { ...syncFailures, [id]: failure } });
  }

  function setApprovedStatus(id: string, approvedStatus: MemoryStatus) {
    repository.updateDraft(id, (draft) => ({ ...draft, approvedStatus }));
  }

  /** Also keeps checking the server for as long as a delayed request can still arrive there. */
  function scheduleRetry(id: string) {
    const draft = getOwnDraft(id);
    const needsRetry =
      state.getState().syncFailures[id]?.isTransient ||
      draft?.items.some(isAwaitingRetry) ||
      draft?.removedItems.some(isUnexpired) ||
      draft?.sentValues.some(isUnexpired);
    if (!draft || !needsRetry || !isOnline()) return void retryCounts.delete(id);
    if (timers.has(id)) return;
    const retryCount = retryCounts.get(id) ?? 0;
    retryCounts.set(id, retryCount + 1);
    startTimer(id, Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
  }

  /** Records the outcome of a pass and schedules what follows from it. Rejects as the pass does. */
  async function runPass(id: string) {
    try {
      if (!isOnline()) throw createNetworkError();
      if (await runSyncPass(context, id)) idsAwaitingUploader.add(id);
      setFailure(id, undefined);
    } catch (error) {
      if (!(error instanceof ApiError)) console.warn(`Sync of draft ${id} failed.`, error);
      setFailure(id, hasErrorCode(error, 'unauthenticated') ? undefined : toSyncFailure(error));
      throw error;
    } finally {
      scheduleRetry(id);
      if (!uploader.isBusy()) {
        const waitingIds = [...idsAwaitingUploader];
        idsAwaitingUploader.clear();
        waitingIds.forEach((waitingId) => void syncDraft(waitingId));
      }
    }
  }

  /** Resolves after a pass that started after this call. A failure is in `syncFailures`. */
  function syncDraft(id: string): Promise<void> {
    cancelTimer(id);
    const pass =
      queuedPasses.get(id) ??
      enqueueTask(id, async () => {
        queuedPasses.delete(id);
        if (getOwnDraft(id)) await runPass(id).catch(() => undefined);
      });
    queuedPasses.set(id, pass);
    return pass;
  }

  return {
    syncDraft,

    /** Syncs after a pause in the edits, or with the next retry while the server is unreachable. */
    scheduleSync: (id: string) => {
      const isBackingOff = timers.has(id) && state.getState().syncFailures[id]?.isTransient;
      if (getOwnDraft(id) && !isBackingOff) startTimer(id, SYNC_DEBOUNCE_MS);
    },

    /** Like `syncDraft`, and withdraws the previous failure at once. */
    retrySync: (id: string) => {
      setFailure(id, undefined);
      retryCounts.delete(id);
      return syncDraft(id);
    },

    suspendSync: () => {
      [...timers.keys()].forEach(cancelTimer);
      uploader.abortUpload();
    },

    /**
     * Sends the remaining changes, then submits. Returns false if the draft needs its owner first,
     * as after a conflict or a refused upload. Rejects with `ApiError`.
     */
    submitDraft: (id: string) =>
      enqueueTask(id, async () => {
        setApprovedStatus(id, 'draft');
        await runPass(id);
        const draft = getOwnDraft(id);
        if (!draft || hasUnsentChanges(draft)) return false;
        if (isSubmittedDraft(draft)) return true;
        // A removed item whose aborted upload completes after this is still deleted.
        setApprovedStatus(id, 'pending');
        try {
          applyServerCopy(context, await api.submitMemory(id));
        } catch (error) {
          // The reply can be lost after the submission was stored.
          await runPass(id);
          if (getOwnDraft(id)?.serverCopy?.status !== 'pending') throw error;
        }
        return true;
      }),

    /** Deletes the memory on the server and on the phone. Rejects with `ApiError`. */
    deleteMemory: (id: string) => {
      idsBeingDeleted.add(id);
      uploader.abortUpload(id);
      return enqueueTask(id, async () => {
        const draft = repository.getDraft(id);
        try {
          if (!draft || mayExistOnServer(draft)) await api.deleteMemory(id);
        } catch (error) {
          if (!hasErrorCode(error, 'not_found')) {
            void syncDraft(id);
            throw error;
          }
        } finally {
          idsBeingDeleted.delete(id);
        }
        repository.removeDraft(id);
        onServerChange(id, 'deleted');
      });
    },
  };
}
