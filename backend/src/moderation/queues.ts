import { MODERATION_PAGE_SIZE } from '@thenabouts/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Queryable } from '../database/database';
import type { Tables } from '../database/schema';
import { selectMemories, type StoredMemory } from '../memories/memoryQueries';

/** A memory's sort key in a queue. */
export interface QueueEntry {
  memoryId: string;
  queuedAt: Date;
}

export type QueueQuery = SelectQueryBuilder<Tables, never, QueueEntry>;

export interface QueuePage {
  memories: StoredMemory[];
  totalCount: number;
  /** The last entry of this page if another page follows. */
  nextCursor: QueueEntry | undefined;
}

/** Pending memories, by the time of their submission. */
export function selectPendingQueue(database: Queryable): QueueQuery {
  return database
    .selectFrom('memories')
    .select(['id as memoryId', 'submittedAt as queuedAt'])
    .where('status', '=', 'pending')
    .$castTo<QueueEntry>();
}

/** Active memories with open reports, by the time of the first one. */
export function selectReportedQueue(database: Queryable): QueueQuery {
  return database
    .selectFrom('reports')
    .innerJoin('memories', 'memories.id', 'reports.memoryId')
    .select(({ fn }) => ['memoryId', fn.min<Date>('reports.createdAt').as('queuedAt')])
    .where('status', '=', 'active')
    .groupBy('memoryId');
}

export async function countQueueEntries(database: Queryable, queue: QueueQuery): Promise<number> {
  const { entryCount } = await database
    .selectFrom(queue.as('queue'))
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .executeTakeFirstOrThrow();
  return entryCount;
}

/** Pages by key, so that decisions on earlier pages make the next one skip nothing. */
export async function readQueuePage(
  database: Queryable,
  queue: QueueQuery,
  cursor: QueueEntry | undefined,
): Promise<QueuePage> {
  let entries = database
    .selectFrom(queue.as('queue'))
    .select(['memoryId', 'queuedAt'])
    .orderBy('queuedAt')
    .orderBy('memoryId')
    .limit(MODERATION_PAGE_SIZE + 1);
  if (cursor) {
    entries = entries.where(
      sql<boolean>`(queued_at, memory_id) > (${cursor.queuedAt}, ${cursor.memoryId})`,
    );
  }
  const rows = await selectMemories(database)
    .innerJoin(entries.as('entries'), 'entries.memoryId', 'memories.id')
    .select(['entries.memoryId', 'entries.queuedAt'])
    .orderBy('entries.queuedAt')
    .orderBy('entries.memoryId')
    .execute();
  const memories = rows.slice(0, MODERATION_PAGE_SIZE);
  return {
    memories,
    totalCount: await countQueueEntries(database, queue),
    nextCursor: rows.length > memories.length ? memories.at(-1) : undefined,
  };
}
