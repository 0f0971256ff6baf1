import type { Session } from '@thenabouts/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { serializeProfile, upsertProfile } from '../../backend/src/auth/profiles';
import { createSession } from '../../backend/src/auth/sessions';
import type { Dependencies } from '../../backend/src/dependencies';
import { DEV_ROUTES } from '../devApi';
import { TEST_LOGIN_ROLES, TEST_LOGINS } from '../testLogins';
import type { MailInbox } from './mailInbox';

type DevRouteOptions = Pick<Dependencies, 'database' | 'clock'> & Pick<MailInbox, 'listMessages'>;

export const devRoutes: FastifyPluginCallbackZod<DevRouteOptions> = (
  server,
  { database, clock, listMessages },
  done,
) => {
  server.post(
    DEV_ROUTES.testLogins,
    { schema: { body: z.object({ role: z.enum(TEST_LOGIN_ROLES) }) } },
    async ({ body }): Promise<Session> => {
      const login = TEST_LOGINS[body.role];
      // An existing profile keeps its name and its moderator flag.
      await database
        .insertInto('profiles')
        .values(login)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const profile = await upsertProfile(database, login.email);
      const token = await createSession(database, profile.id, clock.now());
      return { token, profile: serializeProfile(profile) };
    },
  );
  server.get(DEV_ROUTES.inbox, listMessages);
  done();
};
