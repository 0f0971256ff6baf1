import { randomUUID } from 'node:crypto';

import { reviewedSnapshotSchema, type ReviewedSnapshot } from '@thenabouts/domain';

import type { StoredMemory } from './memoryQueries';

/** Everything of `memory` that a visitor would see. */
export function takeContentSnapshot(memory: StoredMemory): ReviewedSnapshot {
  return reviewedSnapshotSchema.parse(memory);
}

/**
 * Returns the reviewed snapshot to keep after an edit. Clients choose media ids, so a new file can
 * reuse the id of a reviewed one. The reviewed item then gets another id, so that the moderator
 * sees one item removed and one added.
 */
export function detachReusedMediaIds(
  before: StoredMemory,
  after: StoredMemory,
): ReviewedSnapshot | null {
  const snapshot = before.lastReviewedSnapshot;
  if (!snapshot) return null;
  const hasItem = ({ media }: StoredMemory, id: string) => media.some((item) => item.id === id);
  return {
    ...snapshot,
    media: snapshot.media.map((item) =>
      hasItem(after, item.id) && !hasItem(before, item.id) ? { ...item, id: randomUUID() } : item,
    ),
  };
}
