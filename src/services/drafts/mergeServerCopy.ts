import type { Memory, MemoryStatus } from '@thenabouts/domain';

import type { Draft, DraftContent } from '@/models/draft';

import {
  findServerItem,
  listCanonicalValues,
  listChangedKeys,
  listServerValues,
  toDraftContent,
  toDraftItem,
} from './draftContent';
import { createBlankDraft, isUnexpired } from './draftEdits';

/** An edit has more consequences at a higher rank, so an approval does not extend upward. */
const STATUS_RANKS: Record<MemoryStatus, number> = { draft: 0, rejected: 0, pending: 1, active: 2 };

/** What the server stores for an optional field that was invalid, and so left out, at creation. */
const CREATION_DEFAULTS: Record<string, string> = { body: '', year: '' };

/** Replaces the values of `keys` (field names and text item ids) with those of `memory`. */
function adoptValues({ fields, items }: DraftContent, memory: Memory, keys: string[]) {
  const remote = toDraftContent(memory);
  const remoteFields = Object.entries(remote.fields).filter(([name]) => keys.includes(name));
  return {
    fields: { ...fields, ...Object.fromEntries(remoteFields) },
    items: items.map((item) => {
      const remoteItem = remote.items.find(({ id }) => id === item.id && keys.includes(id));
      return remoteItem ? { ...item, textContent: remoteItem.textContent } : item;
    }),
  };
}

function mergeItems(draft: Draft, memory: Memory) {
  const remoteIds = new Set(memory.media.map(({ id }) => id));
  const knownIds = new Set([...draft.items, ...draft.removedItems].map(({ id }) => id));
  const changedKeys = listChangedKeys(draft);
  const keptItems = draft.items.flatMap((item) => {
    if (remoteIds.has(item.id)) return [{ ...item, file: null, failure: null }];
    // An item that another device removed survives only if its text was edited here.
    return !findServerItem(draft, item.id) || changedKeys.includes(item.id) ? [item] : [];
  });
  const addedItems = memory.media.filter(({ id }) => !knownIds.has(id)).map(toDraftItem);
  return {
    items: [...keptItems, ...addedItems].sort((a, b) => a.sortOrder - b.sortOrder),
    removedItems: draft.removedItems.filter(
      (removed) => remoteIds.has(removed.id) || isUnexpired(removed),
    ),
  };
}

/**
 * Three-way merge of `memory` into `draft`, with `draft.serverCopy` as the base. It compares values
 * and not revisions, so only a value that was changed on both sides is a conflict.
 */
export function mergeServerCopy(draft: Draft, memory: Memory): Draft {
  const baseValues = { ...CREATION_DEFAULTS, ...listServerValues(draft.serverCopy) };
  const remoteValues = listServerValues(memory);
  const adoptedKeys: string[] = [];
  const conflictKeys: string[] = [];

  for (const [key, localValue] of Object.entries(listCanonicalValues(draft))) {
    const remoteValue = remoteValues[key];
    if (remoteValue === undefined || remoteValue === localValue) continue;
    const isOwnWrite = draft.sentValues.some(
      (sent) => sent.key === key && sent.value === remoteValue,
    );
    if (draft.conflictKeys.includes(key)) conflictKeys.push(key);
    else if (remoteValue === baseValues[key] || isOwnWrite) continue;
    else if (localValue === baseValues[key]) adoptedKeys.push(key);
    else conflictKeys.push(key);
  }

  const { approvedStatus, fields, sentValues, serverCopy } = draft;
  const { items, removedItems } = mergeItems(draft, memory);
  const isApproved =
    approvedStatus !== null && STATUS_RANKS[memory.status] <= STATUS_RANKS[approvedStatus];
  return {
    ...draft,
    ...adoptValues({ fields, items }, memory, adoptedKeys),
    removedItems,
    conflictKeys,
    serverCopy: memory,
    // A delayed PATCH applies only at its expected revision; a delayed upload, until the item exists.
    sentValues: sentValues
      .filter(isUnexpired)
      .filter(({ key }) =>
        key in remoteValues
          ? memory.revision === serverCopy?.revision
          : items.some(({ id }) => id === key),
      ),
    approvedStatus: isApproved ? approvedStatus : null,
  };
}

export function resolveConflict(draft: Draft, keptSide: 'local' | 'remote'): Draft {
  const { serverCopy, conflictKeys } = draft;
  const content =
    keptSide === 'remote' && serverCopy ? adoptValues(draft, serverCopy, conflictKeys) : {};
  return { ...draft, ...content, conflictKeys: [] };
}

/** Keeps what the phone still holds of a memory that the server no longer has. */
export function markDeletedElsewhere({ id, ownerId, fields, items, isPicking }: Draft): Draft {
  return {
    ...createBlankDraft(id, ownerId),
    fields,
    items: items
      .filter(({ kind, file }) => kind === 'text' || file)
      .map((item) => ({ ...item, failure: null })),
    isDeletedElsewhere: true,
    isPicking,
  };
}
