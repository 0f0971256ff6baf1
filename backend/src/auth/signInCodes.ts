import { randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_ALPHABET,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type Session,
} from '@thenabouts/domain';

import type { Dependencies } from '../dependencies';
import { addMilliseconds, MINUTE_MS } from '../duration';
import { serializeProfile, upsertProfile } from './profiles';
import { createSession, hashCredential } from './sessions';

/** Returns a new one-time code for `email`, in canonical form. */
export async function createSignInCode(
  { database, clock }: Dependencies,
  email: string,
): Promise<string> {
  const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () =>
    SIGN_IN_CODE_ALPHABET.charAt(randomInt(SIGN_IN_CODE_ALPHABET.length)),
  ).join('');
  const expiresAt = addMilliseconds(clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await database
    .insertInto('signInCodes')
    .values({ codeHash: hashCredential(code), email, expiresAt })
    .execute();
  return code;
}

/** Consumes `code` and starts a session. Returns null if it is expired, used or unknown. */
export function redeemSignInCode(
  { database, clock }: Dependencies,
  code: string,
): Promise<Session | null> {
  return database.transaction().execute(async (transaction) => {
    const now = clock.now();
    const redeemedRow = await transaction
      .deleteFrom('signInCodes')
      .where('codeHash', '=', hashCredential(code))
      .where('expiresAt', '>', now)
      .returning('email')
      .executeTakeFirst();
    if (!redeemedRow) return null;
    const profile = await upsertProfile(transaction, redeemedRow.email);
    const token = await createSession(transaction, profile.id, now);
    return { token, profile: serializeProfile(profile) };
  });
}
