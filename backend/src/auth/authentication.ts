import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ProfileRow } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { resumeSession } from './sessions';

/** `optional` identifies the caller if it can, and serves any other as a visitor. */
export type RouteAccess = 'optional' | 'signedIn' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route without it is public and looks up no session. */
    access?: RouteAccess;
  }
  interface FastifyRequest {
    profile: ProfileRow | null;
  }
}

export const createUnauthenticatedError = (): HttpError =>
  new HttpError('unauthenticated', 'Sign in to continue.', { 'www-authenticate': 'Bearer' });

/** Returns the empty string if the request has no bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** The caller of a route whose `config.access` is `signedIn` or `moderator`. */
export function requireProfile(request: Pick<FastifyRequest, 'profile'>): ProfileRow {
  if (!request.profile) throw createUnauthenticatedError();
  return request.profile;
}

/** Enforces each route's `config.access` before its body is read. */
export function registerAuthentication(server: FastifyInstance, dependencies: Dependencies): void {
  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const token = getBearerToken(request);
    if (token) request.profile = await resumeSession(dependencies, token);
    const { access } = request.routeOptions.config;
    if (access === 'optional') return;
    const { isModerator } = requireProfile(request);
    if (access === 'moderator' && !isModerator) {
      throw new HttpError('forbidden', 'Only moderators can do this.');
    }
  }

  server.decorateRequest('profile', null);
  server.addHook('onRoute', (route) => {
    if (route.config?.access) route.onRequest = [authenticateRequest, route.onRequest ?? []].flat();
  });
}
