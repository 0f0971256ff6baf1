import {
  meetsSubmitRequirements,
  memoryCreateSchema,
  textContentSchema,
  type MemoryContent,
} from '@thenabouts/domain';

import type { Draft, DraftItem } from '@/models/draft';

import {
  findServerItem,
  isSubmittedDraft,
  listChangedKeys,
  listUnsentItems,
  listUnsentRemovals,
  parseValidFields,
} from './draftContent';

/** After this many failures in a row, an upload waits for "Retry", a reconnect or a launch. */
export const MAX_AUTOMATIC_ATTEMPT_COUNT = 5;

/** One request. `sentKeys` are the keys of `listCanonicalValues` that it writes. */
export type SyncStep = { sentKeys: string[] } & (
  | { type: 'createMemory'; content: MemoryContent }
  | { type: 'updateMemory'; content: Partial<MemoryContent>; expectedRevision: number }
  | { type: 'deleteItem'; itemId: string }
  | { type: 'updateText'; itemId: string; textContent: string }
  | { type: 'uploadItem'; itemId: string; item: DraftItem }
);

export function isAwaitingRetry({ failure }: DraftItem): boolean {
  return !!failure?.isTransient && failure.attemptCount < MAX_AUTOMATIC_ATTEMPT_COUNT;
}

/** Returns the message for the user if `item` is a text that cannot be sent, else null. */
export function findTextError({ textContent }: DraftItem): string | null {
  if (textContent === null) return null;
  return textContentSchema.safeParse(textContent).error?.issues[0]?.message ?? null;
}

export function isAwaitingChoice({ conflictKeys, isDeletedElsewhere }: Draft): boolean {
  return conflictKeys.length > 0 || isDeletedElsewhere;
}

/** Whether the owner has to save, or to make a choice, before anything is sent. */
export function isHeldOnPhone(draft: Draft): boolean {
  return draft.approvedStatus === null || isAwaitingChoice(draft);
}

/**
 * The requests that the server would accept now, in order of priority. Invalid values are left out.
 * Deletions precede uploads, which frees a slot at the item limit. On a submitted memory, a step
 * that would break the submit requirements waits for the uploads.
 */
export function planSyncSteps(draft: Draft): SyncStep[] {
  if (isHeldOnPhone(draft)) return [];
  const { serverCopy } = draft;
  const changedKeys = listChangedKeys(draft);
  const changedFields = parseValidFields(draft.fields).filter(({ key }) =>
    changedKeys.includes(key),
  );
  const sentKeys = changedFields.map(({ key }) => key);
  const content = changedFields.reduce<Partial<MemoryContent>>(
    (result, field) => ({ ...result, ...field.content }),
    {},
  );
  if (!serverCopy) {
    const { data } = memoryCreateSchema.safeParse(content);
    return data ? [{ type: 'createMemory', content: data, sentKeys }] : [];
  }

  const unsentItems = listUnsentItems(draft);
  const isAllowed = (body: string, mediaCount: number) =>
    !isSubmittedDraft(draft) ||
    unsentItems.length === 0 ||
    meetsSubmitRequirements({ body, mediaCount });

  const steps: SyncStep[] = [];
  if (sentKeys.length > 0 && isAllowed(content.body ?? serverCopy.body, serverCopy.media.length)) {
    steps.push({ type: 'updateMemory', content, expectedRevision: serverCopy.revision, sentKeys });
  }
  if (isAllowed(serverCopy.body, serverCopy.media.length - 1)) {
    for (const itemId of listUnsentRemovals(draft)) {
      steps.push({ type: 'deleteItem', itemId, sentKeys: [] });
    }
  }
  for (const item of draft.items.filter((candidate) => !findTextError(candidate))) {
    const { id: itemId, textContent, failure } = item;
    if (!findServerItem(draft, itemId)) {
      if (failure && !isAwaitingRetry(item)) continue;
      steps.push({ type: 'uploadItem', itemId, item, sentKeys: [itemId] });
    } else if (textContent !== null && changedKeys.includes(itemId)) {
      steps.push({ type: 'updateText', itemId, textContent, sentKeys: [itemId] });
    }
  }
  return steps;
}
