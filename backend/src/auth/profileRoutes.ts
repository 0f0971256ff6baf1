import { profileSchema, profileUpdateSchema } from '@thenabouts/domain';

import type { RoutePlugin } from '../dependencies';
import { noContentResponse } from '../http/schemas';
import { createUnauthenticatedError, requireProfile } from './authentication';
import { deleteAccount } from './deleteAccount';
import { serializeProfile } from './profiles';

export const profileRoutes: RoutePlugin = (server, dependencies, done) => {
  const config = { access: 'signedIn' } as const;

  server.get(
    '/me',
    { config, schema: { summary: 'Get the caller’s profile', response: { 200: profileSchema } } },
    (request) => serializeProfile(requireProfile(request)),
  );

  server.patch(
    '/me',
    {
      config,
      schema: {
        summary: 'Change the display name',
        description: 'A memory takes the new name at its next edit or submission.',
        body: profileUpdateSchema,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      const profile = await dependencies.database
        .updateTable('profiles')
        .set({ displayName: request.body.displayName })
        .where('id', '=', requireProfile(request).id)
        .returningAll()
        .executeTakeFirstOrThrow(createUnauthenticatedError);
      return serializeProfile(profile);
    },
  );

  server.delete(
    '/me',
    {
      config,
      schema: {
        summary: 'Delete the caller’s profile, its memories and their files',
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await deleteAccount(dependencies, requireProfile(request));
      return reply.code(204).send();
    },
  );

  done();
};
