import { memoryContentSchema, type Memory } from '@thenabouts/domain';

import type { Draft } from '@/models/draft';
import type { ApiClient } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/apiError';

import {
  hasUnsentChanges,
  listCanonicalValues,
  mayExistOnServer,
  needsPlaceLabel,
} from './draftContent';
import { MAX_REQUEST_DELAY_MS } from './draftEdits';
import type { DraftRepository } from './draftRepository';
import { toSyncFailure, type ItemUploader } from './itemUploader';
import { markDeletedElsewhere, mergeServerCopy } from './mergeServerCopy';
import { planSyncSteps, type SyncStep } from './planSyncSteps';

export interface SyncContext {
  api: ApiClient;
  repository: DraftRepository;
  uploader: ItemUploader;
  /** The draft, if its owner is signed in. It is read before each request. */
  getOwnDraft: (id: string) => Draft | undefined;
  /** The server's copy of the memory changed, by this phone or not. */
  onServerChange: (id: string, change: 'updated' | 'deleted') => void;
}

/** Fills in the label of the draft's spot. After a failure it stays empty until the next pass. */
export async function resolvePlaceLabel({ api, repository }: SyncContext, id: string) {
  const draft = repository.getDraft(id);
  if (!draft?.fields.spot || !needsPlaceLabel(draft)) return;
  const { lat, lng } = draft.fields.spot;
  const result = await api.reverseGeocode({ lat, lng }).catch(() => null);
  if (!result) return;
  const placeLabel = memoryContentSchema.shape.placeLabel.safeParse(result.placeLabel).data ?? null;
  repository.updateDraft(id, (current) => {
    const { fields } = current;
    const isMoved = fields.spot?.lat !== lat || fields.spot.lng !== lng;
    if (isMoved || !needsPlaceLabel(current)) return current;
    const spot = { lat, lng, placeLabel, isLabelResolved: true };
    return { ...current, fields: { ...fields, spot } };
  });
}

export function applyServerCopy({ repository, onServerChange }: SyncContext, memory: Memory) {
  const previous = repository.getDraft(memory.id)?.serverCopy;
  repository.updateDraft(memory.id, (draft) => mergeServerCopy(draft, memory));
  if (!isSameVersion(previous, memory)) onServerChange(memory.id, 'updated');
}

export function isSameVersion(a: Memory | null | undefined, b: Memory | null | undefined) {
  return a?.revision === b?.revision && a?.status === b?.status;
}

async function refreshServerCopy(context: SyncContext, id: string) {
  const { api, repository, getOwnDraft, onServerChange } = context;
  if (!getOwnDraft(id)) return;
  try {
    applyServerCopy(context, await api.getMemory(id));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    const draft = getOwnDraft(id);
    if (!draft?.serverCopy) return;
    if (hasUnsentChanges(draft)) repository.saveDraft(markDeletedElsewhere(draft));
    else repository.removeDraft(id);
    onServerChange(id, 'deleted');
  }
}

/** Written before the request, so that it survives a kill between the request and its reply. */
function recordSentValues(draft: Draft, keys: string[]): Draft {
  const values = listCanonicalValues(draft);
  const expiresAtMs = Date.now() + MAX_REQUEST_DELAY_MS;
  const newValues = Object.entries(values)
    .filter(([key]) => keys.includes(key))
    .map(([key, value]) => ({ key, value, expiresAtMs }));
  const otherValues = draft.sentValues.filter(
    ({ key, value }) => !keys.includes(key) || value !== values[key],
  );
  return { ...draft, sentValues: [...otherValues, ...newValues] };
}

async function executeStep(context: SyncContext, id: string, step: SyncStep) {
  const { api, repository, uploader } = context;
  repository.updateDraft(id, (draft) => recordSentValues(draft, step.sentKeys));
  switch (step.type) {
    case 'createMemory':
      return applyServerCopy(context, await api.createMemory(id, step.content));
    case 'updateMemory': {
      const { content, expectedRevision } = step;
      return applyServerCopy(context, await api.updateMemory(id, { ...content, expectedRevision }));
    }
    case 'deleteItem':
      await api.deleteMedia(id, step.itemId);
      break;
    case 'updateText':
      await api.updateMedia(id, step.itemId, { textContent: step.textContent });
      break;
    case 'uploadItem':
      await uploader.uploadItem(id, step.item);
  }
  // A media change takes a new revision, which its reply does not carry.
  await refreshServerCopy(context, id);
}

function getStepKey(step: SyncStep): string {
  return 'itemId' in step ? `${step.type}:${step.itemId}` : step.type;
}

/**
 * Merges the server's copy, then sends the differences. Each step runs once, so a pass ends while
 * the owner keeps typing. Returns whether an upload was left out because the uploader was busy.
 */
export async function runSyncPass(context: SyncContext, id: string): Promise<boolean> {
  const { getOwnDraft, repository, uploader } = context;
  const initialDraft = getOwnDraft(id);
  if (initialDraft && mayExistOnServer(initialDraft)) await refreshServerCopy(context, id);
  await resolvePlaceLabel(context, id);

  const completedKeys = new Set<string>();
  for (let draft = getOwnDraft(id); draft; draft = getOwnDraft(id)) {
    const steps = planSyncSteps(draft).filter((step) => !completedKeys.has(getStepKey(step)));
    const step = steps.find(({ type }) => type !== 'uploadItem' || !uploader.isBusy());
    if (!step) return steps.length > 0;
    try {
      await executeStep(context, id, step);
      completedKeys.add(getStepKey(step));
    } catch (error) {
      // A refused request wrote nothing.
      if (!toSyncFailure(error).isTransient) {
        const { sentValues } = draft;
        repository.updateDraft(id, (current) => ({ ...current, sentValues }));
      }
      if (!hasErrorCode(error, 'stale_revision', 'not_found')) throw error;
      await refreshServerCopy(context, id);
      if (isSameVersion(getOwnDraft(id)?.serverCopy, draft.serverCopy)) throw error;
    }
  }
  return false;
}
