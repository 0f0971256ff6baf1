import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Built once; @fastify/helmet would build it again for every request. */
const setSecurityHeaders = helmet({
  // The only page, that of the sign-in link, has inline styles and nothing else.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'", frameAncestors: "'none'" },
  },
  // These concern scripts, retired browsers or what the policy covers, and would add to every reply.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Sets the security and cache headers of every reply. A route may override them. */
export function registerDefaultHeaders(server: FastifyInstance): void {
  server.addHook('onRequest', (request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
