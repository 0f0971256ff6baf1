import { activationRequestSchema, memorySchema, rejectionRequestSchema } from '@thenabouts/domain';

import type { RoutePlugin } from '../dependencies';
import { idParamsSchema } from '../http/schemas';
import { getMemoryTarget } from '../memories/memoryAccess';
import { serializeMemory } from '../memories/serializeMemory';
import { decideMemory } from './decideMemory';

const DECISION_ENDPOINTS = [
  { event: 'activate', summary: 'Activate a pending memory', body: activationRequestSchema },
  { event: 'reject', summary: 'Reject a pending memory', body: rejectionRequestSchema },
  { event: 'deactivate', summary: 'Take an active memory down', body: rejectionRequestSchema },
] as const;

export const decisionRoutes: RoutePlugin = (server, dependencies, done) => {
  for (const { event, summary, body } of DECISION_ENDPOINTS) {
    server.post(
      `/moderation/:id/${event}`,
      {
        config: { access: 'moderator' },
        schema: { summary, params: idParamsSchema, body, response: { 200: memorySchema } },
      },
      async (request) => {
        const decision = { ...request.body, event };
        const memory = await decideMemory(dependencies, getMemoryTarget(request), decision);
        return serializeMemory(dependencies, memory, request.profile);
      },
    );
  }
  done();
};
