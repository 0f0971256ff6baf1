// Logs hold no sign-in code, token, e-mail address, client address or coordinates. A request is
// logged by its route pattern, and an error without its other properties, which can quote a row.
import type { FastifyInstance, FastifyServerOptions } from 'fastify';

import type { ServerConfig } from '../dependencies';

const QUERY_STRING_OR_EMAIL = /\?\S+=\S*|[^\s/@]{1,64}@[^\s/]+/g;

function redactText(text = ''): string {
  return text.replace(QUERY_STRING_OR_EMAIL, '[redacted]');
}

export function buildLoggerOptions({ logLevel }: ServerConfig): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
      err: ({ name, code, message, stack }) => ({
        type: name,
        code,
        message: redactText(message),
        stack: redactText(stack),
      }),
    },
  };
}

/** Logs one line for each request at the `debug` level. */
export function registerRequestLog(server: FastifyInstance): void {
  server.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    request.log.debug({ req: request, statusCode, durationMs: elapsedTime }, 'Request completed');
    done();
  });
}
