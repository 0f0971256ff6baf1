import {
  LINK_EXPIRED_MESSAGE,
  magicLinkRequestSchema,
  profileUpdateSchema,
  SIGN_IN_CODE_LENGTH,
  verifyRequestSchema,
} from '@thenabouts/domain';
import type { FastifyInstance } from 'fastify';

import { FakeApiError, type FakeState } from './state';

export function registerAccountRoutes(server: FastifyInstance, state: FakeState) {
  let codeCount = 0;

  server.post('/auth/magic-link', (request, reply) => {
    const { email } = magicLinkRequestSchema.parse(request.body);
    state.emailsByCode.set(String(++codeCount).padStart(SIGN_IN_CODE_LENGTH, 'A'), email);
    return reply.code(204).send();
  });

  server.post('/auth/verify', (request) => {
    const { code } = verifyRequestSchema.parse(request.body);
    const email = state.emailsByCode.get(code);
    if (!email) throw new FakeApiError('link_expired', LINK_EXPIRED_MESSAGE);
    state.emailsByCode.delete(code);
    return state.createSession(email);
  });

  server.post('/auth/sign-out', (request, reply) => {
    state.requireProfile(request);
    state.profilesByToken.delete(state.getToken(request));
    return reply.code(204).send();
  });

  server.get('/me', state.requireProfile);

  server.patch('/me', (request) =>
    Object.assign(state.requireProfile(request), profileUpdateSchema.parse(request.body)),
  );
}
