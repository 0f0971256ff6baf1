import type { Profile } from '@thenabouts/domain';

import type { DatabaseTransaction, Queryable } from '../database/database';
import type { ProfileRow } from '../database/schema';
import { createUnauthenticatedError } from './authentication';

/** Visitors see this name, so it is not derived from the e-mail address. */
const DEFAULT_DISPLAY_NAME = 'A neighbour';

export function serializeProfile(profile: ProfileRow): Profile {
  const { id, email, displayName, isModerator, createdAt } = profile;
  return { id, email, displayName, isModerator, createdAt: createdAt.toISOString() };
}

/** Returns the profile of the normalized `email`, created if absent, with `changes` applied. */
export function upsertProfile(
  database: Queryable,
  email: string,
  changes: Partial<Pick<ProfileRow, 'displayName' | 'isModerator'>> = {},
): Promise<ProfileRow> {
  return database
    .insertInto('profiles')
    .values({ email, ...changes, displayName: changes.displayName ?? DEFAULT_DISPLAY_NAME })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email, ...changes }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Serializes the writes of one profile, which keeps its quotas exact. Every transaction takes this
 * lock before a memory's, so that none deadlocks with the deletion of the account.
 */
export function lockProfile(
  transaction: DatabaseTransaction,
  profileId: string,
): Promise<ProfileRow> {
  return transaction
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', profileId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createUnauthenticatedError);
}
