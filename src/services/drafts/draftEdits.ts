import type { Memory } from '@thenabouts/domain';

import type { Draft, DraftItem } from '@/models/draft';

import { isSubmittedDraft, toDraftContent, toDraftItem } from './draftContent';

/** The server can still apply a request that timed out or was aborted, but no later than this. */
export const MAX_REQUEST_DELAY_MS = 120_000;

export function isUnexpired({ expiresAtMs }: { expiresAtMs: number }): boolean {
  return expiresAtMs > Date.now();
}

export function createBlankDraft(id: string, ownerId: string): Draft {
  return {
    id,
    ownerId,
    updatedAt: new Date().toISOString(),
    fields: { title: '', body: '', year: '', spot: null },
    items: [],
    removedItems: [],
    serverCopy: null,
    sentValues: [],
    conflictKeys: [],
    approvedStatus: null,
    isDeletedElsewhere: false,
    isPicking: false,
  };
}

export function createDraftFromMemory(memory: Memory, ownerId: string): Draft {
  return {
    ...createBlankDraft(memory.id, ownerId),
    ...toDraftContent(memory),
    updatedAt: memory.updatedAt,
    serverCopy: memory,
  };
}

/** Follows every change by the owner. A change to a submitted memory waits for an explicit save. */
export function markEdited(draft: Draft): Draft {
  return {
    ...draft,
    updatedAt: new Date().toISOString(),
    approvedStatus: isSubmittedDraft(draft) ? null : 'draft',
  };
}

export type NewItem = Pick<DraftItem, 'id' | 'kind' | 'textContent' | 'durationSec' | 'file'>;

export function appendItem(draft: Draft, newItem: NewItem): Draft {
  const sortOrder = Math.max(-1, ...draft.items.map((item) => item.sortOrder)) + 1;
  const item = { ...toDraftItem({ ...newItem, sortOrder }), file: newItem.file };
  return { ...draft, items: [...draft.items, item] };
}

export function updateItem(draft: Draft, itemId: string, changes: Partial<DraftItem>): Draft {
  const items = draft.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
  return { ...draft, items };
}

export function removeItem(draft: Draft, itemId: string): Draft {
  const item = draft.items.find(({ id }) => id === itemId);
  if (!item) return draft;
  const expiresAtMs = item.wasSent ? Date.now() + MAX_REQUEST_DELAY_MS : 0;
  return {
    ...draft,
    items: draft.items.filter((candidate) => candidate !== item),
    removedItems: draft.serverCopy ? [...draft.removedItems, { id: itemId, expiresAtMs }] : [],
    conflictKeys: draft.conflictKeys.filter((key) => key !== itemId),
  };
}

export function clearTransientFailures(draft: Draft): Draft {
  const items = draft.items.map((item) =>
    item.failure?.isTransient ? { ...item, failure: null } : item,
  );
  return { ...draft, items };
}
