import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';

/** Removes expired sign-in codes, sessions and rate-limit counters, and jobs with no attempt left. */
export async function deleteExpiredRecords({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await database
    .deleteFrom('rateLimits')
    .where(sql<boolean>`${now} >= all(hit_expiries)`)
    .execute();
  await sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
  `.execute(database);
}
