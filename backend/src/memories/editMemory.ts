import { isDeepStrictEqual } from 'node:util';

import {
  getNextStatus,
  isSubmitted,
  listMediaKinds,
  meetsSubmitRequirements,
  SUBMIT_REQUIREMENTS_MESSAGE,
} from '@thenabouts/domain';
import { sql } from 'kysely';

import { lockProfile } from '../auth/profiles';
import type { DatabaseTransaction } from '../database/database';
import type { ProfileRow } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { applyTransition } from './applyTransition';
import { detachReusedMediaIds, takeContentSnapshot } from './contentSnapshot';
import { requireOwnedMemory, type MemoryTarget } from './memoryAccess';
import { getMemory, lockMemory, type StoredMemory } from './memoryQueries';

export function assertSubmitRequirements({ body, media }: StoredMemory): void {
  if (!meetsSubmitRequirements({ body, mediaCount: media.length })) {
    throw new HttpError('rule_not_met', SUBMIT_REQUIREMENTS_MESSAGE);
  }
}

/** Runs `operation` in a transaction that has locked the profile and the memory that it owns. */
export function withOwnedMemory<Result>(
  { database }: Dependencies,
  { memoryId, profileId }: MemoryTarget,
  operation: (
    transaction: DatabaseTransaction,
    memory: StoredMemory,
    owner: ProfileRow,
  ) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const owner = await lockProfile(transaction, profileId);
    const memory = requireOwnedMemory(await lockMemory(transaction, memoryId), owner);
    return operation(transaction, memory, owner);
  });
}

/** Gives a memory whose visible content has changed its next status and a new revision. */
export function applyEditTransition(
  transaction: DatabaseTransaction,
  edit: { before: StoredMemory; edited: StoredMemory; owner: ProfileRow; now: Date },
): Promise<StoredMemory> {
  const { before, edited, owner, now } = edit;
  return applyTransition(transaction, before, {
    toStatus: getNextStatus(before.status, 'edit'),
    now,
    changes: {
      revision: sql`nextval('memory_revisions')`,
      authorName: owner.displayName,
      mediaKinds: listMediaKinds(edited.media),
      lastReviewedSnapshot: detachReusedMediaIds(before, edited),
    },
  });
}

/**
 * Every write of an owner to a memory's content or media goes through here. If `writeChanges`
 * alters what a visitor would see, the memory takes a new revision and its next status in the same
 * transaction. Resolves after the commit, with the memory as it was and as it is.
 */
export function editMemory(
  dependencies: Dependencies,
  target: MemoryTarget,
  writeChanges: (transaction: DatabaseTransaction, memory: StoredMemory) => Promise<unknown>,
): Promise<{ before: StoredMemory; after: StoredMemory }> {
  return withOwnedMemory(dependencies, target, async (transaction, before, owner) => {
    await writeChanges(transaction, before);
    const edited = await getMemory(transaction, before.id);
    if (isDeepStrictEqual(takeContentSnapshot(before), takeContentSnapshot(edited))) {
      return { before, after: edited };
    }
    if (isSubmitted(before.status)) assertSubmitRequirements(edited);
    const now = dependencies.clock.now();
    const after = await applyEditTransition(transaction, { before, edited, owner, now });
    return { before, after };
  });
}
