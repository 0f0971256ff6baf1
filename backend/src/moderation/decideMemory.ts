import { getNextStatus, type MemoryEvent } from '@thenabouts/domain';

import { lockProfile } from '../auth/profiles';
import type { DatabaseTransaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { enqueueDecisionMail } from '../jobs/enqueueJob';
import { applyTransition } from '../memories/applyTransition';
import { takeContentSnapshot } from '../memories/contentSnapshot';
import { requireVisibleMemory, type MemoryTarget } from '../memories/memoryAccess';
import { lockMemory, type StoredMemory } from '../memories/memoryQueries';
import { deleteReports } from './reports';

export interface Decision {
  event: Exclude<MemoryEvent, 'edit' | 'submit'>;
  /** The revision that the moderator saw. */
  revision?: number;
  reason?: string;
}

/** A decision on a pending memory without a `revision` refers to its first submission. */
async function findImpliedRevision(
  transaction: DatabaseTransaction,
  memory: StoredMemory,
): Promise<number | undefined> {
  if (memory.status === 'active') return memory.revision;
  const firstSubmission = await transaction
    .selectFrom('firstSubmissions')
    .select('revision')
    .where('memoryId', '=', memory.id)
    .executeTakeFirst();
  return firstSubmission?.revision;
}

/** Applies a decision, with its history entry and its mail job, in one transaction. */
export function decideMemory(
  { database, clock }: Dependencies,
  { memoryId, profileId }: MemoryTarget,
  decision: Decision,
): Promise<StoredMemory> {
  const { event, reason = null } = decision;
  return database.transaction().execute(async (transaction) => {
    const moderator = await lockProfile(transaction, profileId);
    const memory = requireVisibleMemory(await lockMemory(transaction, memoryId), moderator);

    const toStatus = getNextStatus(memory.status, event);
    if (!toStatus) {
      throw new HttpError(
        'wrong_status',
        event === 'deactivate'
          ? 'This memory is not on the map.'
          : 'This memory is no longer waiting for review.',
      );
    }
    const reviewedRevision = decision.revision ?? (await findImpliedRevision(transaction, memory));
    if (reviewedRevision !== memory.revision) {
      throw new HttpError(
        'stale_revision',
        'The author has changed this memory. Review the current version.',
      );
    }

    if (event === 'deactivate') await deleteReports(transaction, memoryId);
    const { ownerId, title } = memory;
    await enqueueDecisionMail(transaction, { event, ownerId, title, reason });
    return applyTransition(transaction, memory, {
      toStatus,
      now: clock.now(),
      changes: { rejectReason: reason, lastReviewedSnapshot: takeContentSnapshot(memory) },
      decision: { moderatorId: moderator.id, reason },
    });
  });
}
