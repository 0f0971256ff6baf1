import { createHash, randomBytes } from 'node:crypto';

import type { Queryable } from '../database/database';
import type { ProfileRow } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../duration';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** A session's expiry is written at most this often, so that most requests only read. */
const SESSION_RENEWAL_INTERVAL_MS = MINUTE_MS;
const TOKEN_SIZE_BYTES = 32;

/** Tokens and sign-in codes are random, so an unsalted fast hash protects them. */
export function hashCredential(credential: string): Buffer {
  return createHash('sha256').update(credential).digest();
}

/** Returns the bearer token of a new session. */
export async function createSession(
  database: Queryable,
  profileId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
  const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashCredential(token), profileId, expiresAt })
    .execute();
  return token;
}

/** Returns the profile of `token` and extends its session, or null if it is unknown or expired. */
export async function resumeSession(
  { database, clock }: Dependencies,
  token: string,
): Promise<ProfileRow | null> {
  const now = clock.now();
  const tokenHash = hashCredential(token);
  const row = await database
    .selectFrom('sessions')
    .innerJoin('profiles', 'profiles.id', 'sessions.profileId')
    .selectAll('profiles')
    .select('sessions.expiresAt')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!row) return null;

  const { expiresAt, ...profile } = row;
  const renewedExpiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  if (renewedExpiresAt > addMilliseconds(expiresAt, SESSION_RENEWAL_INTERVAL_MS)) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: renewedExpiresAt })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return profile;
}

export async function revokeSession(database: Queryable, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashCredential(token)).execute();
}
