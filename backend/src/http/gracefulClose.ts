import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;
/** A client that stalls an upload or a download cannot delay a shutdown beyond this. */
const CLOSE_TIMEOUT_MS = 60_000;

/**
 * Fastify closes the connections that are idle when `close()` is called. This also closes those
 * that become idle afterwards, which would otherwise stay open for the keep-alive timeout.
 */
export function registerGracefulClose(server: FastifyInstance): void {
  server.addHook('preClose', (done) => {
    const httpServer = server.server;
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const closeTimer = setTimeout(() => httpServer.closeAllConnections(), CLOSE_TIMEOUT_MS);
    const timers = [idleTimer.unref(), closeTimer.unref()];
    httpServer.once('close', () => timers.forEach(clearTimeout));
    done();
  });
}
