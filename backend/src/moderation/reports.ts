import type { ReportedMemory } from '@thenabouts/domain';

import type { Queryable } from '../database/database';
import type { Dependencies } from '../dependencies';
import { enqueueModeratorDigests } from '../jobs/enqueueJob';
import { requireVisibleMemory } from '../memories/memoryAccess';
import { lockMemory } from '../memories/memoryQueries';

/** Reasons are free text, so their number is bounded in a reply. `reportCount` counts them all. */
const MAX_REASON_COUNT = 20;

type ReportSummary = Pick<ReportedMemory, 'reportCount' | 'reports'>;

export function createReport(
  { database, clock }: Dependencies,
  memoryId: string,
  reason: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    requireVisibleMemory(await lockMemory(transaction, memoryId), null);
    await transaction
      .insertInto('reports')
      .values({ memoryId, reason, createdAt: clock.now() })
      .execute();
    await enqueueModeratorDigests(transaction);
  });
}

/** Only a moderator closes reports: an owner cannot shed them by editing the memory. */
export async function deleteReports(database: Queryable, memoryId: string): Promise<void> {
  await database.deleteFrom('reports').where('memoryId', '=', memoryId).execute();
}

/** Adds its open reports to each of `memories`, with one query. */
export async function attachReports<Memory extends { id: string }>(
  database: Queryable,
  memories: Memory[],
): Promise<(Memory & ReportSummary)[]> {
  if (memories.length === 0) return [];
  const memoryIds = memories.map(({ id }) => id);
  const allGroups = await database
    .selectFrom('reports')
    .select(({ fn }) => [
      'memoryId',
      'reason',
      fn.countAll<number>().as('count'),
      fn.max<Date>('createdAt').as('lastReportedAt'),
    ])
    .where('memoryId', 'in', memoryIds)
    .groupBy(['memoryId', 'reason'])
    .orderBy('count', 'desc')
    .orderBy('lastReportedAt', 'desc')
    .execute();

  return memories.map((memory) => {
    const groups = allGroups.filter(({ memoryId }) => memoryId === memory.id);
    return {
      ...memory,
      reportCount: groups.reduce((sum, { count }) => sum + count, 0),
      reports: groups.slice(0, MAX_REASON_COUNT).map(({ reason, count, lastReportedAt }) => ({
        reason,
        count,
        lastReportedAt: lastReportedAt.toISOString(),
      })),
    };
  });
}
