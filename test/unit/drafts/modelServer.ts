import { isDeepStrictEqual } from 'node:util';

import {
  ERROR_STATUS_BY_CODE,
  getNextStatus,
  isSubmitted,
  MAX_MEDIA_ITEM_COUNT,
  mediaUpdateSchema,
  mediaUploadFieldsSchema,
  meetsSubmitRequirements,
  memoryCreateSchema,
  memoryUpdateSchema,
} from '@thenabouts/domain';

import { ApiError } from '@/services/api/apiError';
import { buildMediaItem } from '../../fakes/fixedMemories';

export function createRefusal(code, message = code) {
  return new ApiError(code, message, ERROR_STATUS_BY_CODE[code]);
}

/**
 * The owner's endpoints as synchronous functions, named as in `ApiClient`. Unlike the fake API it
 * has no sockets, so a test decides the order and outcome of every request.
 */
export function createModelServer() {
  const memories = new Map();
  let revisionSequence = 0;

  function createHandlers(profileId) {
    function getMemory(id) {
      if (memories.get(id)?.ownerId !== profileId) throw createRefusal('not_found');
      return memories.get(id);
    }

    function editMemory(id, changes) {
      const edited = { ...getMemory(id), ...changes };
      if (isDeepStrictEqual(edited, getMemory(id))) return edited;
      const { status, body, media } = edited;
      const isTooEmpty = !meetsSubmitRequirements({ body, mediaCount: media.length });
      if (media.length > MAX_MEDIA_ITEM_COUNT || (isSubmitted(status) && isTooEmpty)) {
        throw createRefusal('rule_not_met');
      }
      const revision = ++revisionSequence;
      return memories
        .set(id, { ...edited, revision, status: getNextStatus(status, 'edit') })
        .get(id);
    }

    function listMediaContaining(id, itemId) {
      const { media } = getMemory(id);
      if (!media.some((item) => item.id === itemId)) throw createRefusal('not_found');
      return media;
    }

    return {
      getMemory,
      listOwnMemories: () => [...memories.values()].filter(({ ownerId }) => ownerId === profileId),
      reverseGeocode: ({ lat }) => ({ placeLabel: `Street ${lat}` }),
      createMemory: (id, content) => {
        const now = new Date().toISOString();
        const memory = memories.get(id) ?? {
          ...memoryCreateSchema.parse(content),
          id,
          ownerId: profileId,
          authorName: 'Resident',
          status: 'draft',
          revision: ++revisionSequence,
          media: [],
          createdAt: now,
          updatedAt: now,
          submittedAt: null,
          activatedAt: null,
          rejectReason: null,
        };
        return memories.set(id, memory).get(id);
      },
      updateMemory: (id, update) => {
        const { revision } = getMemory(id);
        const { expectedRevision = revision, ...content } = memoryUpdateSchema.parse(update);
        if (expectedRevision !== revision) throw createRefusal('stale_revision');
        return editMemory(id, content);
      },
      deleteMemory: (id) => void memories.delete(getMemory(id).id),
      submitMemory: (id) => {
        if (getMemory(id).status !== 'draft') throw createRefusal('wrong_status');
        return Object.assign(getMemory(id), { status: 'pending', rejectReason: null });
      },
      uploadMedia: (id, upload) => {
        const { media } = getMemory(id);
        const { textContent = null, ...fields } = mediaUploadFieldsSchema.parse(upload);
        const item = buildMediaItem({ memoryId: id, textContent, ...fields });
        if (upload.file)
          Object.assign(item, {
            url: `https://example.org/media/${item.id}`,
            mimeType: upload.file.type,
          });
        if (!media.some((stored) => stored.id === item.id)) {
          editMemory(id, { media: [...media, item].sort((a, b) => a.sortOrder - b.sortOrder) });
        }
        return item;
      },
      updateMedia: (id, itemId, update) => {
        const media = listMediaContaining(id, itemId).map((item) =>
          item.id === itemId ? { ...item, ...mediaUpdateSchema.parse(update) } : item,
        );
        editMemory(id, { media });
      },
      deleteMedia: (id, itemId) => {
        const media = listMediaContaining(id, itemId).filter((item) => item.id !== itemId);
        editMemory(id, { media });
      },
    };
  }

  return { memories, createHandlers };
}
