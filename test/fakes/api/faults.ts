import type { ErrorCode } from '@thenabouts/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { FakeApiError } from './state';

/** A method and a route pattern, such as `POST /memories/:id/media`. */
export type Endpoint = `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;

/**
 * `connectionReset` closes the socket before the handler runs, and `lostReply` closes it after the
 * handler has run. An object is sent as the error body, with the status of its code.
 */
export type Failure = 'connectionReset' | 'lostReply' | { code: ErrorCode; message: string };

const getEndpoint = ({ method, routeOptions }: FastifyRequest) => `${method} ${routeOptions.url}`;

export function registerFaults(server: FastifyInstance) {
  const faultsByEndpoint = new Map<string, Failure | 'stall'>();
  const requestCountsByEndpoint = new Map<string, number>();
  const stalledRequests = new Set<{ endpoint: string; resume: () => void }>();

  server.addHook('preHandler', async (request, reply) => {
    const endpoint = getEndpoint(request);
    requestCountsByEndpoint.set(endpoint, (requestCountsByEndpoint.get(endpoint) ?? 0) + 1);
    const fault = faultsByEndpoint.get(endpoint);
    if (typeof fault === 'object') throw new FakeApiError(fault.code, fault.message);
    if (fault === 'connectionReset') reply.hijack().raw.destroy();
    if (fault === 'stall') {
      await new Promise<void>((resume) => stalledRequests.add({ endpoint, resume }));
      // The client has given up, so the request must have no effect.
      if (request.socket.destroyed) reply.hijack();
    }
  });
  server.addHook('onSend', async (request) => {
    if (faultsByEndpoint.get(getEndpoint(request)) === 'lostReply') request.socket.destroy();
  });

  function setFault(endpoint: Endpoint, fault: Failure | 'stall') {
    const [method = '', url = ''] = endpoint.split(' ');
    if (!server.hasRoute({ method, url })) throw new Error(`Unknown endpoint "${endpoint}".`);
    faultsByEndpoint.set(endpoint, fault);
  }

  return {
    failEndpoint: (endpoint: Endpoint, failure: Failure = 'connectionReset') =>
      setFault(endpoint, failure),
    /** Requests get no reply until `restoreEndpoint`, which lets them continue. */
    stallEndpoint: (endpoint: Endpoint) => setFault(endpoint, 'stall'),
    restoreEndpoint: (endpoint: Endpoint) => {
      faultsByEndpoint.delete(endpoint);
      for (const stalledRequest of stalledRequests) {
        if (stalledRequest.endpoint !== endpoint) continue;
        stalledRequests.delete(stalledRequest);
        stalledRequest.resume();
      }
    },
    /** Counts failed and stalled requests too. */
    countRequests: (endpoint: Endpoint) => requestCountsByEndpoint.get(endpoint) ?? 0,
  };
}
