import { MEMORY_CONTENT_FIELDS } from '@thenabouts/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { DatabaseTransaction, Queryable } from '../database/database';
import type { MemoryRow } from '../database/schema';
import type { MediaItemRow } from '../media/mediaTables';

export interface StoredMemory extends MemoryRow {
  /** In display order. */
  media: MediaItemRow[];
}

/**
 * Selects memories with their media in one statement, and so from one snapshot. A second query
 * could attach an unreviewed item to a memory that was read as active.
 */
export function selectMemories(database: Queryable) {
  return database
    .selectFrom('memories')
    .select(MEMORY_CONTENT_FIELDS)
    .select([
      'memories.id',
      'ownerId',
      'authorName',
      'status',
      'revision',
      'mediaKinds',
      'rejectReason',
      'lastReviewedSnapshot',
      'memories.createdAt',
      'updatedAt',
      'submittedAt',
      'activatedAt',
    ])
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('mediaItems')
          .selectAll()
          .whereRef('mediaItems.memoryId', '=', 'memories.id')
          .orderBy('sortOrder')
          .orderBy('insertionOrder'),
      ).as('media'),
    );
}

export function findMemory(
  database: Queryable,
  memoryId: string,
): Promise<StoredMemory | undefined> {
  return selectMemories(database).where('id', '=', memoryId).executeTakeFirst();
}

/** Reads a memory that `transaction` has locked or inserted. */
export function getMemory(
  transaction: DatabaseTransaction,
  memoryId: string,
): Promise<StoredMemory> {
  return selectMemories(transaction).where('id', '=', memoryId).executeTakeFirstOrThrow();
}

/**
 * Locks a memory until `transaction` ends. The read is a second statement, because a statement that
 * waits for a lock keeps its old snapshot of the media.
 */
export async function lockMemory(
  transaction: DatabaseTransaction,
  memoryId: string,
): Promise<StoredMemory | undefined> {
  const lockedRow = await transaction
    .selectFrom('memories')
    .select('id')
    .where('id', '=', memoryId)
    .forUpdate()
    .executeTakeFirst();
  return lockedRow && getMemory(transaction, memoryId);
}
