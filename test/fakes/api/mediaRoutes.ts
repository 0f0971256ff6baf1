import {
  MAX_MEDIA_ITEM_COUNT,
  MEDIA_COUNT_MESSAGE,
  mediaUpdateSchema,
  mediaUploadFieldsSchema,
  type MediaItem,
  type Memory,
} from '@thenabouts/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { buildMediaItem } from '../fixedMemories';
import { applyEdit } from './memoryRoutes';
import { FakeApiError, type FakeState } from './state';

async function readUpload(request: FastifyRequest) {
  const fields: Record<string, unknown> = {};
  let file = null;
  for await (const part of request.parts()) {
    if (part.type === 'file') file = { bytes: await part.toBuffer(), mimeType: part.mimetype };
    else fields[part.fieldname] = part.value;
  }
  return { fields: mediaUploadFieldsSchema.parse(fields), file };
}

/** Files are stored as they arrive, without inspection or conversion. */
export function registerMediaRoutes(server: FastifyInstance, state: FakeState) {
  function replaceMedia(memory: Memory, media: MediaItem[]) {
    media.sort((left, right) => left.sortOrder - right.sortOrder);
    applyEdit(state, memory, { media });
  }

  function requireOwnItem(request: FastifyRequest) {
    const memory = state.requireOwnMemory(request);
    const { mediaId } = request.params as { mediaId: string };
    const item = memory.media.find(({ id }) => id === mediaId);
    if (!item) throw new FakeApiError('not_found', 'This item is no longer available.');
    return { memory, item, otherItems: memory.media.filter(({ id }) => id !== mediaId) };
  }

  server.post('/memories/:id/media', async (request) => {
    const { fields, file } = await readUpload(request);
    const memory = state.requireOwnMemory(request);
    const storedItem = memory.media.find(({ id }) => id === fields.id);
    if (storedItem) return storedItem;
    if (memory.media.length >= MAX_MEDIA_ITEM_COUNT) {
      throw new FakeApiError('rule_not_met', MEDIA_COUNT_MESSAGE);
    }

    const item = buildMediaItem({ memoryId: memory.id, sortOrder: memory.media.length, ...fields });
    if (file) {
      state.filesByMediaId.set(item.id, file);
      item.url = `${server.listeningOrigin}/media/${item.id}`;
      item.thumbnailUrl = item.kind === 'image' ? item.url : null;
      item.mimeType = file.mimeType;
      item.sizeBytes = file.bytes.length;
    }
    replaceMedia(memory, [...memory.media, item]);
    return item;
  });

  server.patch('/memories/:id/media/:mediaId', (request) => {
    const { memory, item, otherItems } = requireOwnItem(request);
    const updatedItem = { ...item, ...mediaUpdateSchema.parse(request.body) };
    replaceMedia(memory, [...otherItems, updatedItem]);
    return updatedItem;
  });

  server.delete('/memories/:id/media/:mediaId', (request, reply) => {
    const { memory, otherItems } = requireOwnItem(request);
    replaceMedia(memory, otherItems);
    return reply.code(204).send();
  });

  server.get<{ Params: { mediaId: string } }>('/media/:mediaId', (request, reply) => {
    const file = state.filesByMediaId.get(request.params.mediaId);
    if (!file) throw new FakeApiError('not_found', 'This file is no longer available.');
    return reply.type(file.mimeType).send(file.bytes);
  });
}
