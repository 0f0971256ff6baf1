import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** Sets the security and cache headers of every reply. A route may override them. */
export function registerDefaultHeaders(server: FastifyInstance): void {
  void server.register(helmet, {
    // The only page, that of the sign-in link, has inline styles and nothing else.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'", frameAncestors: "'none'" },
    },
  });
  server.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
}
