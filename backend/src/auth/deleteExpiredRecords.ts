import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';

/** The job that removes expired sign-in codes, sessions and rate-limit counters. */
export async function deleteExpiredRecords({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await database
    .deleteFrom('rateLimits')
    .where(sql<boolean>`${now} >= all(hit_expiries)`)
    .execute();
}
