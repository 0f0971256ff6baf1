import {
  LINK_EXPIRED_MESSAGE,
  magicLinkRequestSchema,
  sessionSchema,
  verifyRequestSchema,
} from '@thenabouts/domain';
import { z } from 'zod';

import type { RoutePlugin } from '../dependencies';
import { HttpError } from '../http/httpError';
import { getClientAddress, getRateLimitCounter } from '../http/rateLimit';
import { noContentResponse } from '../http/schemas';
import { composeMail } from '../mail/composeMail';
import { renderHtml } from '../mail/htmlLayout';
import { getBearerToken } from './authentication';
import { revokeSession } from './sessions';
import { createSignInCode, redeemSignInCode } from './signInCodes';
import {
  buildSignInMail,
  buildSignInPage,
  INCOMPLETE_LINK_PAGE,
  SIGN_IN_PAGE_PATH,
} from './signInContent';

export const authRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, mailer, config } = dependencies;

  server.post(
    '/auth/magic-link',
    {
      schema: {
        summary: 'Send a sign-in link and code',
        description: 'Replies once the SMTP server has accepted the mail, for any address alike.',
        body: magicLinkRequestSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      const clientAddress = getClientAddress(request);
      await getRateLimitCounter(dependencies, 'signInLinksByClient', clientAddress).addHit();
      const emailCounter = getRateLimitCounter(dependencies, 'signInLinksByEmail', email);
      await emailCounter.addHit();
      const code = await createSignInCode(dependencies, email);
      try {
        await mailer.sendMail(composeMail(email, buildSignInMail(config.publicUrl, code)));
      } catch (error) {
        // Retries during a mail outage must not lock the user out afterwards.
        await emailCounter.removeLastHit();
        throw error;
      }
      return reply.code(204).send();
    },
  );

  server.get(
    SIGN_IN_PAGE_PATH,
    {
      schema: {
        summary: 'Show the HTML page that a sign-in link opens',
        description: 'Does not consume the code, because mail scanners open links.',
        querystring: z.object({ code: z.string().catch('') }),
      },
    },
    (request, reply) => {
      const page = buildSignInPage(request.query.code);
      return reply
        .code(page ? 200 : 400)
        .type('text/html; charset=utf-8')
        .send(renderHtml(page ?? INCOMPLETE_LINK_PAGE));
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const clientAddress = getClientAddress(request);
      const counter = getRateLimitCounter(dependencies, 'failedSignInsByClient', clientAddress);
      await counter.assertBelowLimit();
      const session = await redeemSignInCode(dependencies, request.body.code);
      if (session) return session;
      await counter.addHit();
      throw new HttpError('link_expired', LINK_EXPIRED_MESSAGE);
    },
  );

  server.post(
    '/auth/sign-out',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Revoke the token of this request', response: noContentResponse },
    },
    async (request, reply) => {
      await revokeSession(database, getBearerToken(request));
      return reply.code(204).send();
    },
  );

  done();
};
