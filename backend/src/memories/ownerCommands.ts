import {
  getNextStatus,
  listMediaKinds,
  MEMORY_CONTENT_FIELDS,
  PROFILE_QUOTA,
  type MemoryContent,
  type MemoryUpdate,
} from '@thenabouts/domain';

import { lockProfile } from '../auth/profiles';
import type { DatabaseTransaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { applyTransition } from './applyTransition';
import {
  applyEditTransition,
  assertSubmitRequirements,
  editMemory,
  withOwnedMemory,
} from './editMemory';
import type { MemoryTarget } from './memoryAccess';
import { findMemory, type StoredMemory } from './memoryQueries';

async function assertMemoryQuota(transaction: DatabaseTransaction, ownerId: string): Promise<void> {
  const { memoryCount } = await transaction
    .selectFrom('memories')
    .select(({ fn }) => fn.countAll<number>().as('memoryCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (memoryCount > PROFILE_QUOTA.maxMemoryCount) {
    throw new HttpError(
      'rule_not_met',
      `You can keep up to ${PROFILE_QUOTA.maxMemoryCount} memories. Delete one to add another.`,
    );
  }
}

/** Creates a draft. If the profile already has one with this id, returns it unchanged. */
export function createMemory(
  { database, clock }: Dependencies,
  { memoryId, profileId }: MemoryTarget,
  content: MemoryContent,
): Promise<{ memory: StoredMemory; isCreated: boolean }> {
  return database.transaction().execute(async (transaction) => {
    const owner = await lockProfile(transaction, profileId);
    const now = clock.now();
    const insertedRow = await transaction
      .insertInto('memories')
      .values({
        ...content,
        id: memoryId,
        ownerId: owner.id,
        authorName: owner.displayName,
        status: 'draft',
        mediaKinds: listMediaKinds([]),
        createdAt: now,
        updatedAt: now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow) await assertMemoryQuota(transaction, owner.id);

    const memory = await findMemory(transaction, memoryId);
    if (memory?.ownerId !== owner.id) {
      throw new HttpError('id_conflict', 'Another memory already has this id.');
    }
    return { memory, isCreated: insertedRow !== undefined };
  });
}

export async function updateMemory(
  dependencies: Dependencies,
  target: MemoryTarget,
  { expectedRevision, ...content }: MemoryUpdate,
): Promise<StoredMemory> {
  const { after } = await editMemory(dependencies, target, async (transaction, memory) => {
    if (expectedRevision !== undefined && expectedRevision !== memory.revision) {
      throw new HttpError('stale_revision', 'This memory was changed on another device.');
    }
    const hasChanges = MEMORY_CONTENT_FIELDS.some(
      (field) => content[field] !== undefined && content[field] !== memory[field],
    );
    if (!hasChanges) return;
    await transaction.updateTable('memories').set(content).where('id', '=', memory.id).execute();
  });
  return after;
}

export function submitMemory(
  dependencies: Dependencies,
  target: MemoryTarget,
): Promise<StoredMemory> {
  return withOwnedMemory(dependencies, target, async (transaction, stored, owner) => {
    const now = dependencies.clock.now();
    // A new author name is a correction too: the rejection may have been for the name.
    const memory =
      stored.status === 'rejected' && stored.authorName !== owner.displayName
        ? await applyEditTransition(transaction, { before: stored, edited: stored, owner, now })
        : stored;
    const toStatus = getNextStatus(memory.status, 'submit');
    if (!toStatus) {
      throw new HttpError(
        'wrong_status',
        memory.status === 'rejected'
          ? 'Make a change to this memory before you submit it again.'
          : 'This memory has already been submitted.',
      );
    }
    assertSubmitRequirements(memory);
    await transaction
      .insertInto('firstSubmissions')
      .values({ memoryId: memory.id, revision: memory.revision })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return applyTransition(transaction, memory, {
      toStatus,
      now,
      changes: { authorName: owner.displayName },
    });
  });
}

/** The files go after the commit: a crash in between leaves orphans, never an item without a file. */
export async function deleteMemory(
  dependencies: Dependencies,
  target: MemoryTarget,
): Promise<void> {
  const media = await withOwnedMemory(dependencies, target, async (transaction, memory) => {
    await transaction.deleteFrom('memories').where('id', '=', memory.id).execute();
    return memory.media;
  });
  await dependencies.mediaStorage.deleteFiles(media.flatMap((item) => item.storagePath ?? []));
}
