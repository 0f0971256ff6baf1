import multipart from '@fastify/multipart';
import { idSchema, mediaItemSchema, mediaUpdateSchema } from '@thenabouts/domain';

import { requireProfile } from '../auth/authentication';
import type { RoutePlugin } from '../dependencies';
import { HttpError } from '../http/httpError';
import { idParamsSchema, noContentResponse } from '../http/schemas';
import { getMemoryTarget, requireOwnedMemory } from '../memories/memoryAccess';
import { findMemory, type StoredMemory } from '../memories/memoryQueries';
import { addMediaItem } from './addMediaItem';
import { deleteMediaItem, requireMediaItem, updateMediaItem } from './mediaCommands';
import { receiveUpload } from './receiveUpload';
import { serializeMediaItem } from './serializeMediaItem';
import { isStorageFullError } from './systemErrors';

const itemParamsSchema = idParamsSchema.extend({ mediaId: idSchema });

function rethrowUploadError(error: unknown): never {
  if (!isStorageFullError(error)) throw error;
  throw new HttpError('unavailable', 'Our storage is full right now. Please try again later.');
}

export const itemRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, mediaStorage } = dependencies;
  const config = { access: 'signedIn' } as const;
  const serializeItem = (memory: StoredMemory, mediaId: string) =>
    serializeMediaItem(dependencies, requireMediaItem(memory, mediaId), memory.status);

  void server.register(multipart);

  server.post(
    '/memories/:id/media',
    {
      config,
      schema: {
        summary: 'Add an item to a memory, as its owner',
        description:
          'The body is multipart/form-data: `id`, `kind`, an optional `sortOrder`, then `file`, or `textContent` for a text item. A repeated `id` changes nothing and returns the stored item with 200.',
        params: idParamsSchema,
        response: { 200: mediaItemSchema, 201: mediaItemSchema },
      },
    },
    async (request, reply) => {
      const target = getMemoryTarget(request);
      // Refuses another profile before anything is written to disk.
      requireOwnedMemory(await findMemory(database, target.memoryId), requireProfile(request));
      const { item, isCreated } = await mediaStorage
        .withTemporaryFiles(async (paths) => {
          const fields = await receiveUpload(request, paths.inputPath);
          const result = await addMediaItem(dependencies, target, fields, paths);
          return { item: serializeItem(result.memory, fields.id), isCreated: result.isCreated };
        })
        .catch(rethrowUploadError);
      return reply.code(isCreated ? 201 : 200).send(item);
    },
  );

  server.patch(
    '/memories/:id/media/:mediaId',
    {
      config,
      schema: {
        summary: 'Change the text or the sort order of an item',
        params: itemParamsSchema,
        body: mediaUpdateSchema,
        response: { 200: mediaItemSchema },
      },
    },
    async (request) => {
      const { mediaId } = request.params;
      const target = getMemoryTarget(request);
      const memory = await updateMediaItem(dependencies, target, mediaId, request.body);
      return serializeItem(memory, mediaId);
    },
  );

  server.delete(
    '/memories/:id/media/:mediaId',
    {
      config,
      schema: {
        summary: 'Remove an item and its files',
        params: itemParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await deleteMediaItem(dependencies, getMemoryTarget(request), request.params.mediaId);
      return reply.code(204).send();
    },
  );

  done();
};
