import { idSchema, memorySchema, reportedMemorySchema, type Memory } from '@thenabouts/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { RoutePlugin } from '../dependencies';
import { HttpError } from '../http/httpError';
import { serializeMemory } from '../memories/serializeMemory';
import {
  readQueuePage,
  selectPendingQueue,
  selectReportedQueue,
  type QueueEntry,
  type QueueQuery,
} from './queues';
import { attachReports } from './reports';

const pageQuerySchema = z.object({
  after: z.string().optional().describe('The cursor from the previous page’s Link header.'),
});
type PageRequest = FastifyRequest<{ Querystring: z.infer<typeof pageQuerySchema> }>;

function formatCursor({ queuedAt, memoryId }: QueueEntry): string {
  return `${queuedAt.getTime()}_${memoryId}`;
}

function parseCursor(cursor: string): QueueEntry {
  const [, epochMs, id] = /^(\d{1,14})_(.*)$/.exec(cursor) ?? [];
  const memoryId = idSchema.safeParse(id).data;
  if (!memoryId) throw new HttpError('invalid_input', 'The link to this page is not valid.');
  return { queuedAt: new Date(Number(epochMs)), memoryId };
}

export const queueRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, config } = dependencies;

  /** Sets the paging headers of `reply` and returns the page's memories. */
  async function loadPage(
    queue: QueueQuery,
    { query, profile, routeOptions }: PageRequest,
    reply: FastifyReply,
  ): Promise<Memory[]> {
    const cursor = query.after === undefined ? undefined : parseCursor(query.after);
    const { memories, totalCount, nextCursor } = await readQueuePage(database, queue, cursor);
    void reply.header('x-total-count', totalCount);
    if (nextCursor) {
      const nextUrl = `${config.publicUrl}${routeOptions.url}?after=${formatCursor(nextCursor)}`;
      void reply.header('link', `<${nextUrl}>; rel="next"`);
    }
    return memories.map((memory) => serializeMemory(dependencies, memory, profile));
  }

  server.get(
    '/moderation/pending',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'List a page of pending memories, oldest submission first',
        querystring: pageQuerySchema,
        response: { 200: memorySchema.array() },
      },
    },
    (request, reply) => loadPage(selectPendingQueue(database), request, reply),
  );

  server.get(
    '/moderation/reported',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'List a page of active memories with open reports, oldest report first',
        querystring: pageQuerySchema,
        response: { 200: reportedMemorySchema.array() },
      },
    },
    async (request, reply) =>
      attachReports(database, await loadPage(selectReportedQueue(database), request, reply)),
  );

  done();
};
