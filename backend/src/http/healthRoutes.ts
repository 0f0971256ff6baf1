import type { RoutePlugin } from '../dependencies';
import { noContentResponse } from './schemas';

export const healthRoutes: RoutePlugin = (server, { database }, done) => {
  server.get(
    '/health',
    { schema: { summary: 'Check that the database answers', response: noContentResponse } },
    async (_request, reply) => {
      await database.pool.query('select');
      return reply.code(204).send();
    },
  );
  done();
};
