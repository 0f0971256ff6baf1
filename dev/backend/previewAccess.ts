import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

const PREFLIGHT_MAX_AGE_S = 600;

/** Lets pages from `origins` call the API and load its media. A phone sends no origin. */
export async function allowPreviewOrigins(server: FastifyInstance, origins: string[]) {
  await server.register(cors, {
    origin: origins,
    methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['Link', 'X-Total-Count', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_S,
  });
  server.addHook('onSend', (_request, reply, payload, done) => {
    void reply.header('cross-origin-resource-policy', 'cross-origin');
    done(null, payload);
  });
}
