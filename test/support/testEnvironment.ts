import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { serializeProfile, upsertProfile } from '../../backend/src/auth/profiles';
import { createSession } from '../../backend/src/auth/sessions';
import { openDatabase } from '../../backend/src/database/openDatabase';
import { createClient } from './httpClient';
import { startSmtpSink } from './smtpSink';
import { createTestDatabase } from './testDatabase';

export const TEST_SIGNING_SECRET = 'test-signing-secret-of-32-characters';
export const TEST_MAIL_FROM = 'Thenabouts <hello@thenabouts.test>';

/** Runs with real time, ahead of it by what `advance` has added. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/**
 * What the replicas of one deployment share: a throw-away database, a media directory, an SMTP sink
 * and a clock. `restore({databaseUrl, mediaDirectory})` fills them before the migrations run.
 * `destroy()` also stops every backend that was started on it.
 */
export async function createTestEnvironment({ restore, serverUrl } = {}) {
  const testDatabase = await createTestDatabase(serverUrl);
  const cleanups = [testDatabase.drop];
  async function destroy() {
    while (cleanups.length > 0) await cleanups.pop()();
  }

  try {
    const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'thenabouts-media-'));
    cleanups.push(() => rm(mediaDirectory, { recursive: true, force: true }));
    await restore?.({ databaseUrl: testDatabase.url, mediaDirectory });
    const database = await openDatabase(testDatabase.url);
    cleanups.push(() => database.destroy());
    const smtp = await startSmtpSink();
    cleanups.push(smtp.stop);
    return {
      databaseUrl: testDatabase.url,
      database,
      mediaDirectory,
      smtp,
      clock: createTestClock(),
      addCleanup: (cleanup) => cleanups.push(cleanup),
      destroy,
    };
  } catch (error) {
    await destroy();
    throw error;
  }
}

/** The clients of the backend at `url`. */
export function createClientFactory({ database, clock }, url) {
  return {
    url,
    visitor: createClient(url),
    /** Returns a client with a new session, made without mail and so without a rate limit. */
    async signIn({ email = `${randomUUID()}@example.org`, ...changes } = {}) {
      const profile = await upsertProfile(database, email, changes);
      const token = await createSession(database, profile.id, clock.now());
      return createClient(url, { token, profile: serializeProfile(profile) });
    },
    /** Returns a client of this backend with the session of `client`. */
    connectAs: ({ token, profile }) => createClient(url, { token, profile }),
  };
}
