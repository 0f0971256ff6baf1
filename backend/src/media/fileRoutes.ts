import fastifyStatic from '@fastify/static';
import type { FastifyError } from 'fastify';
import { z } from 'zod';

import type { Queryable } from '../database/database';
import type { RoutePlugin } from '../dependencies';
import { sendErrorReply } from '../http/errorHandler';
import { HttpError } from '../http/httpError';
import { parseFileName } from './fileNames';
import { hasValidSignature } from './mediaUrls';

function findFileRecord(database: Queryable, storagePath: string) {
  return database
    .selectFrom('mediaItems')
    .innerJoin('memories', 'memories.id', 'mediaItems.memoryId')
    .select(['mimeType', 'status'])
    .where('storagePath', '=', storagePath)
    .executeTakeFirst();
}

function translateRangeError(error: FastifyError & { headers?: Record<string, string> }) {
  return error.statusCode === 416
    ? new HttpError('range_not_satisfiable', 'This part of the file does not exist.', error.headers)
    : error;
}

export const fileRoutes: RoutePlugin = (server, dependencies, done) => {
  void server.register(fastifyStatic, {
    root: dependencies.mediaStorage.directory,
    serve: false,
    cacheControl: false,
    contentType: false,
  });

  server.get(
    '/media/:fileName',
    {
      schema: {
        summary: 'Download a media file',
        description:
          'Use the `url` or `thumbnailUrl` of a media item as it is. Supports Range and ETag. The file of a memory that is not active needs an unexpired signature.',
        params: z.object({ fileName: z.string() }),
        querystring: z.object({ expires: z.string(), signature: z.string() }).partial(),
      },
      errorHandler: (error, request, reply) => {
        sendErrorReply(translateRangeError(error), request, reply);
      },
    },
    async (request, reply) => {
      const { fileName } = request.params;
      const paths = parseFileName(fileName);
      const record = paths && (await findFileRecord(dependencies.database, paths.storagePath));
      const isPublic = record?.status === 'active';
      if (!record || !(isPublic || hasValidSignature(dependencies, fileName, request.query))) {
        throw new HttpError('not_found', 'This file is no longer available.');
      }
      // This request header addresses caches, but `sendFile` takes it as a reason not to give 304.
      // `fetch` sends it with every If-None-Match.
      delete request.raw.headers['cache-control'];
      // `no-cache` lets a cache keep the bytes, but makes it pass this check before each reuse.
      return reply
        .header('cache-control', `${isPublic ? 'public' : 'private'}, no-cache`)
        .type(record.mimeType)
        .sendFile(paths.filePath);
    },
  );

  done();
};
