import { memoryCreateSchema, memorySchema, memoryUpdateSchema } from '@thenabouts/domain';

import type { RoutePlugin } from '../dependencies';
import { idParamsSchema, noContentResponse } from '../http/schemas';
import { getMemoryTarget } from './memoryAccess';
import { createMemory, deleteMemory, submitMemory, updateMemory } from './ownerCommands';
import { serializeMemory } from './serializeMemory';

export const ownerRoutes: RoutePlugin = (server, dependencies, done) => {
  const config = { access: 'signedIn' } as const;

  server.post(
    '/memories/:id',
    {
      config,
      schema: {
        summary: 'Create a draft under an id that the client chose',
        description: 'A repeated request changes nothing and returns the stored memory with 200.',
        params: idParamsSchema,
        body: memoryCreateSchema,
        response: { 200: memorySchema, 201: memorySchema },
      },
    },
    async (request, reply) => {
      const target = getMemoryTarget(request);
      const { memory, isCreated } = await createMemory(dependencies, target, request.body);
      return reply
        .code(isCreated ? 201 : 200)
        .send(serializeMemory(dependencies, memory, request.profile));
    },
  );

  server.patch(
    '/memories/:id',
    {
      config,
      schema: {
        summary: 'Edit a memory, as its owner',
        description: 'A change makes an active memory pending, and a rejected one a draft.',
        params: idParamsSchema,
        body: memoryUpdateSchema,
        response: { 200: memorySchema },
      },
    },
    async (request) => {
      const memory = await updateMemory(dependencies, getMemoryTarget(request), request.body);
      return serializeMemory(dependencies, memory, request.profile);
    },
  );

  server.delete(
    '/memories/:id',
    {
      config,
      schema: {
        summary: 'Delete a memory and its files, as its owner',
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await deleteMemory(dependencies, getMemoryTarget(request));
      return reply.code(204).send();
    },
  );

  server.post(
    '/memories/:id/submit',
    {
      config,
      schema: {
        summary: 'Submit a draft for review, as its owner',
        params: idParamsSchema,
        response: { 200: memorySchema },
      },
    },
    async (request) => {
      const memory = await submitMemory(dependencies, getMemoryTarget(request));
      return serializeMemory(dependencies, memory, request.profile);
    },
  );

  done();
};
