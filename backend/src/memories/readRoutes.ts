import { historyEntrySchema, memorySchema } from '@thenabouts/domain';

import { getBearerToken, requireProfile } from '../auth/authentication';
import type { RoutePlugin } from '../dependencies';
import { HttpError } from '../http/httpError';
import { idParamsSchema } from '../http/schemas';
import { attachReports } from '../moderation/reports';
import { canReadPrivateFields, requireVisibleMemory } from './memoryAccess';
import { findMemory, selectMemories } from './memoryQueries';
import { serializeMemory } from './serializeMemory';

export const readRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database } = dependencies;

  server.get(
    '/memories/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Get a memory',
        description: 'For anyone if it is active, its owner, and a moderator unless it is a draft.',
        params: idParamsSchema,
        response: { 200: memorySchema },
      },
    },
    async (request) => {
      const { profile, params } = request;
      const memory = await findMemory(database, params.id);
      // An owner whose session expired is asked to sign in, not told that the memory is gone.
      if (memory?.status !== 'active' && getBearerToken(request)) requireProfile(request);
      const fields = serializeMemory(dependencies, requireVisibleMemory(memory, profile), profile);
      return profile?.isModerator ? (await attachReports(database, [fields]))[0] : fields;
    },
  );

  server.get(
    '/me/memories',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'List the caller’s memories, last changed first',
        response: { 200: memorySchema.array() },
      },
      // The list is not paged, and validating a long one would take a quarter of the request's time.
      serializerCompiler: () => JSON.stringify,
    },
    async (request) => {
      const owner = requireProfile(request);
      const memories = await selectMemories(database)
        .where('ownerId', '=', owner.id)
        .orderBy('updatedAt', 'desc')
        .orderBy('revision', 'desc')
        .execute();
      return memories.map((memory) => serializeMemory(dependencies, memory, owner));
    },
  );

  server.get(
    '/memories/:id/history',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'List the status changes of a memory, oldest first',
        description: 'For its owner, and a moderator unless it is a draft.',
        params: idParamsSchema,
        response: { 200: historyEntrySchema.array() },
      },
    },
    async (request) => {
      const viewer = requireProfile(request);
      const memory = requireVisibleMemory(await findMemory(database, request.params.id), viewer);
      if (!canReadPrivateFields(memory, viewer)) {
        throw new HttpError('forbidden', 'Only its author and moderators can see this history.');
      }
      const entries = await database
        .selectFrom('historyEntries')
        .leftJoin('profiles', 'profiles.id', 'historyEntries.moderatorId')
        .select(['fromStatus', 'toStatus', 'reason', 'historyEntries.createdAt', 'displayName'])
        .where('memoryId', '=', memory.id)
        .orderBy('historyEntries.id')
        .execute();
      return entries.map(({ displayName, createdAt, ...entry }) => ({
        ...entry,
        createdAt: createdAt.toISOString(),
        ...(viewer.isModerator && { moderatorName: displayName }),
      }));
    },
  );

  done();
};
