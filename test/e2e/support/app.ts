import { after, afterEach } from 'node:test';

import { computeDestination } from '@thenabouts/domain';

import { devRoutes } from '../../../dev/backend/devRoutes';
import { allowPreviewOrigins } from '../../../dev/backend/previewAccess';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { DEFAULT_TOWN_CENTER } from '../../../dev/town';
import { createMemoryInStatus } from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';
import { startPreview } from './preview';

async function clearBackend({ database, dependencies, smtp }) {
  const items = await database.selectFrom('mediaItems').select('storagePath').execute();
  for (const table of ['profiles', 'signInCodes', 'rateLimits']) {
    await database.deleteFrom(table).execute();
  }
  await dependencies.mediaStorage.deleteFiles(items.flatMap((item) => item.storagePath ?? []));
  smtp.resume();
  smtp.messages.length = 0;
}

/** Starts the preview and a real backend on a throw-away database. The caller calls `stop()`. */
export async function startApp() {
  const preview = await startPreview();
  let dependencies;
  const backend = await startTestBackend({
    overrideDependencies: (defaults) => (dependencies = defaults),
    extendServer: async (server) => {
      await allowPreviewOrigins(server, [preview.previewUrl]);
      // Tests read mail from `backend.smtp`, so the panel's inbox stays empty.
      await server.register(devRoutes, { ...dependencies, listMessages: () => [] });
    },
  }).catch(async (error) => {
    await preview.stop();
    throw error;
  });

  /** An API client with a new session of a test login. */
  const signIn = (role) => backend.signIn(TEST_LOGINS[role]);

  return {
    ...preview,
    backend,
    signIn,

    /** Takes the options of `preview.openPage`. `role` names the test login to start with. */
    openPage: async ({ role = undefined, ...options } = {}) => {
      const client = role && (await signIn(role));
      const session = client && { token: client.token, profile: client.profile };
      return { ...(await preview.openPage({ apiUrl: backend.url, session, ...options })), client };
    },

    /**
     * Creates a memory through the API, by default 60 m east of the simulator's first position,
     * where a phone that faces north does not capture it. `content.media` lists items to upload.
     */
    createMemory: async ({
      status = 'active',
      role = 'contributor',
      distanceM = 60,
      bearingDeg = 90,
      ...content
    } = {}) =>
      createMemoryInStatus(
        { owner: await signIn(role), moderator: await signIn('moderator') },
        status,
        { ...computeDestination(DEFAULT_TOWN_CENTER, bearingDeg, distanceM), ...content },
      ),

    /** Closes the pages and deletes everything but the street data. Throws on a page's error. */
    reset: () => preview.closePages().finally(() => clearBackend(backend)),

    stop: async () => {
      await preview.stop();
      await backend.stop();
    },
  };
}

/** For the top of a test file: one app for the file, reset after each test. */
export async function setUpApp() {
  const app = await startApp();
  afterEach(app.reset);
  after(app.stop);
  return app;
}
