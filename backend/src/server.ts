import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { registerAuthentication } from './auth/authentication';
import { authRoutes } from './auth/authRoutes';
import { profileRoutes } from './auth/profileRoutes';
import type { Dependencies } from './dependencies';
import { MINUTE_MS } from './duration';
import { geoRoutes } from './geo/geoRoutes';
import { registerBodyParsers } from './http/bodyParsers';
import { sendClientErrorReply } from './http/clientErrorHandler';
import { registerDefaultHeaders } from './http/defaultHeaders';
import { createUnknownRouteError, sendErrorReply } from './http/errorHandler';
import { registerGracefulClose } from './http/gracefulClose';
import { healthRoutes } from './http/healthRoutes';
import { buildLoggerOptions, registerRequestLog } from './http/logging';
import { fileRoutes } from './media/fileRoutes';
import { itemRoutes } from './media/itemRoutes';
import { nearbyRoutes } from './memories/nearbyRoutes';
import { ownerRoutes } from './memories/ownerRoutes';
import { readRoutes } from './memories/readRoutes';
import { decisionRoutes } from './moderation/decisionRoutes';
import { queueRoutes } from './moderation/queueRoutes';
import { reportRoutes } from './moderation/reportRoutes';

/** Twice the longest valid body: a story of astral characters, each written as two JSON escapes. */
const MAX_JSON_BODY_BYTES = 128 * 1024;
/** Ends an upload whose phone lost its connection without closing it. */
const SOCKET_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

export const ROUTE_PLUGINS = [
  healthRoutes,
  authRoutes,
  profileRoutes,
  nearbyRoutes,
  readRoutes,
  ownerRoutes,
  itemRoutes,
  fileRoutes,
  queueRoutes,
  decisionRoutes,
  reportRoutes,
  geoRoutes,
];

/** Builds the API. The caller may add hooks and routes before it listens. */
export function createServer(dependencies: Dependencies): FastifyInstance {
  const { config } = dependencies;
  const server = Fastify({
    logger: buildLoggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendErrorReply,
    clientErrorHandler: sendClientErrorReply,
    // Fastify's own 503 has no error code, and the database stays open until the last reply.
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendErrorReply);
  server.setNotFoundHandler((request, reply) => {
    sendErrorReply(createUnknownRouteError(), request, reply);
  });

  registerGracefulClose(server);
  if (config.logLevel === 'debug') registerRequestLog(server);
  registerDefaultHeaders(server);
  registerBodyParsers(server);
  registerAuthentication(server, dependencies);
  for (const plugin of ROUTE_PLUGINS) void server.register(plugin, dependencies);
  return server;
}
