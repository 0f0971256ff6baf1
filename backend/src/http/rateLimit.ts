import { createHmac } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../duration';
import { HttpError } from './httpError';

export const RATE_LIMITS = {
  signInLinksByEmail: { maxHitCount: 5, windowMs: 15 * MINUTE_MS },
  signInLinksByClient: { maxHitCount: 100, windowMs: HOUR_MS },
  failedSignInsByClient: { maxHitCount: 20, windowMs: 15 * MINUTE_MS },
  reportsByClient: { maxHitCount: 20, windowMs: HOUR_MS },
};

export interface RateLimitCounter {
  /** Throws 429 if the limit is reached, and counts nothing. */
  assertBelowLimit: () => Promise<void>;
  /** Counts one hit atomically, or throws 429. */
  addHit: () => Promise<void>;
  removeLastHit: () => Promise<void>;
}

/** An IPv6 client controls a whole /64, so that prefix counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function createRateLimitError(retryAfterMs: number): HttpError {
  const minuteCount = Math.ceil(retryAfterMs / MINUTE_MS);
  return new HttpError(
    'rate_limited',
    `Too many attempts. Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`,
    { 'retry-after': String(Math.ceil(retryAfterMs / 1000)) },
  );
}

/** A sliding window in PostgreSQL, shared by all replicas. `subject` is stored as a keyed hash. */
export function getRateLimitCounter(
  { database, clock, config }: Dependencies,
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
): RateLimitCounter {
  const { maxHitCount, windowMs } = RATE_LIMITS[limitName];
  const keyHash = createHmac('sha256', config.signingSecret)
    .update(`${limitName}:${subject}`)
    .digest();
  const now = clock.now();
  const liveExpiries = sql<Date[]>`array(
    select expiry from unnest(rate_limits.hit_expiries) as expiry where expiry > ${now} order by 1
  )`;

  async function findRetryAfterMs(): Promise<number | undefined> {
    const row = await database
      .selectFrom('rateLimits')
      .select(liveExpiries.as('expiries'))
      .where('keyHash', '=', keyHash)
      .executeTakeFirst();
    const blockingExpiry = row?.expiries.at(-maxHitCount);
    return blockingExpiry && blockingExpiry.getTime() - now.getTime();
  }

  return {
    assertBelowLimit: async () => {
      const retryAfterMs = await findRetryAfterMs();
      if (retryAfterMs !== undefined) throw createRateLimitError(retryAfterMs);
    },
    addHit: async () => {
      const countedRow = await database
        .insertInto('rateLimits')
        .values({ keyHash, hitExpiries: [addMilliseconds(now, windowMs)] })
        .onConflict((conflict) =>
          conflict
            .column('keyHash')
            .doUpdateSet({ hitExpiries: sql`${liveExpiries} || excluded.hit_expiries` })
            .where(sql`cardinality(${liveExpiries})`, '<', maxHitCount),
        )
        .returning('keyHash')
        .executeTakeFirst();
      if (!countedRow) throw createRateLimitError((await findRetryAfterMs()) ?? 1);
    },
    removeLastHit: async () => {
      await database
        .updateTable('rateLimits')
        .set({ hitExpiries: sql`hit_expiries[:cardinality(hit_expiries) - 1]` })
        .where('keyHash', '=', keyHash)
        .execute();
    },
  };
}
