import { nearbyMemorySchema, nearbyQuerySchema } from '@thenabouts/domain';

import type { RoutePlugin } from '../dependencies';
import { listNearbyMemories } from './nearbyQuery';

export const nearbyRoutes: RoutePlugin = (server, { database }, done) => {
  server.get(
    '/memories/nearby',
    {
      schema: {
        summary: 'List the nearest active memories',
        querystring: nearbyQuerySchema,
        response: { 200: nearbyMemorySchema.array() },
      },
      // The query selects exactly the reply's fields, so the reply needs no validation pass.
      serializerCompiler: () => JSON.stringify,
    },
    (request) => listNearbyMemories(database, request.query),
  );
  done();
};
