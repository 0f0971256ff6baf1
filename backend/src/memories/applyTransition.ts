import type { MemoryStatus } from '@thenabouts/domain';
import type { UpdateObject } from 'kysely';

import type { DatabaseTransaction } from '../database/database';
import type { Tables } from '../database/schema';
import { enqueueModeratorDigests } from '../jobs/enqueueJob';
import { getMemory, type StoredMemory } from './memoryQueries';

interface Transition {
  toStatus: MemoryStatus;
  now: Date;
  /** Other columns to write. */
  changes: UpdateObject<Tables, 'memories'>;
  decision?: { moderatorId: string; reason: string | null };
}

/** The only writer of a memory's status. `transaction` must hold the lock of `memory`. */
export async function applyTransition(
  transaction: DatabaseTransaction,
  { id: memoryId, status: fromStatus }: StoredMemory,
  { toStatus, now, changes, decision }: Transition,
): Promise<StoredMemory> {
  const isEnteringQueue = toStatus === 'pending' && fromStatus !== 'pending';
  await transaction
    .updateTable('memories')
    .set({
      ...changes,
      status: toStatus,
      updatedAt: now,
      activatedAt: toStatus === 'active' ? now : null,
      ...(isEnteringQueue && { submittedAt: now, rejectReason: null }),
    })
    .where('id', '=', memoryId)
    .execute();
  if (toStatus !== fromStatus) {
    await transaction
      .insertInto('historyEntries')
      .values({ memoryId, fromStatus, toStatus, createdAt: now, ...decision })
      .execute();
  }
  if (isEnteringQueue) await enqueueModeratorDigests(transaction);
  return getMemory(transaction, memoryId);
}
