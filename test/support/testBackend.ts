import { openDatabase } from '../../backend/src/database/openDatabase';
import { createGeoData } from '../../backend/src/geo/geoData';
import { createSmtpMailer } from '../../backend/src/mail/mailer';
import { openMediaStorage } from '../../backend/src/media/mediaStorage';
import { startBackend } from '../../backend/src/startBackend';
import { findFreePort } from './freePort';
import {
  createClientFactory,
  createTestEnvironment,
  TEST_MAIL_FROM,
  TEST_SIGNING_SECRET,
} from './testEnvironment';

/**
 * Starts one in-process server and job runner on `environment`, with a pool of its own.
 * `overrideDependencies(dependencies)` returns the ones to replace.
 */
export async function startReplica(
  environment,
  { config, databaseOptions, extendServer, overrideDependencies, port: requestedPort } = {},
) {
  const port = requestedPort ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const database = await openDatabase(environment.databaseUrl, databaseOptions);
  environment.addCleanup(() => database.destroy());
  const defaults = {
    database,
    mailer: createSmtpMailer(environment.smtp.url, TEST_MAIL_FROM),
    mediaStorage: await openMediaStorage(environment.mediaDirectory),
    geoData: createGeoData(database),
    clock: environment.clock,
    config: {
      publicUrl: url,
      signingSecret: TEST_SIGNING_SECRET,
      trustedProxies: [],
      logLevel: process.env.LOG_LEVEL || 'silent',
      ...config,
    },
  };
  const dependencies = { ...defaults, ...(await overrideDependencies?.(defaults)) };
  const endpoints = [];
  const backend = await startBackend(dependencies, {
    host: '127.0.0.1',
    port,
    extendServer(server) {
      server.addHook('onRoute', (route) => {
        if (route.method !== 'HEAD') endpoints.push(`${route.method} ${route.url}`);
      });
      return extendServer?.(server);
    },
  });
  environment.addCleanup(backend.stop);
  return { ...createClientFactory(environment, url), ...backend, dependencies, endpoints };
}

/** One replica on an environment of its own, with the fields of both. `stop()` removes it all. */
export async function startTestBackend({ restore, ...options } = {}) {
  const environment = await createTestEnvironment({ restore });
  try {
    const replica = await startReplica(environment, options);
    return { ...environment, ...replica, stop: environment.destroy };
  } catch (error) {
    await environment.destroy();
    throw error;
  }
}
