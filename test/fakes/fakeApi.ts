import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { ERROR_STATUS_BY_CODE, MEDIA_LIMITS, type Coordinates } from '@thenabouts/domain';
import Fastify from 'fastify';
import { ZodError } from 'zod';

import { registerAccountRoutes } from './api/accountRoutes';
import { registerFaults } from './api/faults';
import { registerGeoRoutes } from './api/geoRoutes';
import { registerMediaRoutes } from './api/mediaRoutes';
import { registerMemoryRoutes } from './api/memoryRoutes';
import { createFakeState, FakeApiError } from './api/state';
import { buildFixedMemories } from './fixedMemories';

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;

function toFakeApiError(error: unknown): FakeApiError {
  if (error instanceof FakeApiError) return error;
  if (error instanceof ZodError) {
    return new FakeApiError('invalid_input', error.issues[0]?.message ?? error.message);
  }
  return new FakeApiError('internal', String(error));
}

/**
 * Starts an in-memory API for visitors and contributors on a free loopback port, with fixed
 * memories around `center`. Any endpoint can be told to fail or to stall.
 */
export async function startFakeApi(center: Coordinates) {
  const fixedMemories = buildFixedMemories(center);
  const place = { lat: center.lat, lng: center.lng, placeLabel: 'Fountain Square' };
  const state = createFakeState(Object.values(fixedMemories));

  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'] });
  await server.register(multipart, { limits: { fileSize: MEDIA_LIMITS.video.maxSizeBytes } });
  server.setErrorHandler((error, _request, reply) => {
    const { code, message } = toFakeApiError(error);
    return reply.code(ERROR_STATUS_BY_CODE[code]).send({ code, message });
  });
  const faults = registerFaults(server);
  registerAccountRoutes(server, state);
  registerMemoryRoutes(server, state);
  registerMediaRoutes(server, state);
  registerGeoRoutes(server, place);

  return {
    ...faults,
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    fixedMemories,
    place,
    createSession: state.createSession,
    /** The code that the latest sign-in mail to `email` would carry. */
    getSignInCode: (email: string): string => {
      const entry = [...state.emailsByCode].findLast(([, address]) => address === email);
      if (!entry) throw new Error(`No unused sign-in code exists for "${email}".`);
      return entry[0];
    },
    listContributedMemories: () =>
      [...state.memoriesById.values()].filter(({ ownerId }) => ownerId),
    close: () => server.close(),
  };
}
