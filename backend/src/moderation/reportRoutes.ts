import { reportRequestSchema } from '@thenabouts/domain';

import type { RoutePlugin } from '../dependencies';
import { getClientAddress, getRateLimitCounter } from '../http/rateLimit';
import { idParamsSchema, noContentResponse } from '../http/schemas';
import { requireVisibleMemory } from '../memories/memoryAccess';
import { findMemory } from '../memories/memoryQueries';
import { createReport, deleteReports } from './reports';

export const reportRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database } = dependencies;

  server.post(
    '/memories/:id/report',
    {
      schema: {
        summary: 'Report an active memory',
        params: idParamsSchema,
        body: reportRequestSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      // A report that is refused does not count towards the limit.
      requireVisibleMemory(await findMemory(database, request.params.id), null);
      const clientAddress = getClientAddress(request);
      await getRateLimitCounter(dependencies, 'reportsByClient', clientAddress).addHit();
      await createReport(dependencies, request.params.id, request.body.reason);
      return reply.code(204).send();
    },
  );

  server.post(
    '/moderation/:id/dismiss-reports',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Dismiss the open reports of a memory',
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async ({ params, profile }, reply) => {
      requireVisibleMemory(await findMemory(database, params.id), profile);
      await deleteReports(database, params.id);
      return reply.code(204).send();
    },
  );

  done();
};
