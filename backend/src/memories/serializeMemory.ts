import type { Memory } from '@thenabouts/domain';

import type { ProfileRow } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { serializeMediaItem } from '../media/serializeMediaItem';
import { canReadPrivateFields } from './memoryAccess';
import type { StoredMemory } from './memoryQueries';

/** The reply for a memory that is visible to `viewer`, with only the fields that they may read. */
export function serializeMemory(
  dependencies: Dependencies,
  memory: StoredMemory,
  viewer: ProfileRow | null,
): Memory {
  return {
    id: memory.id,
    title: memory.title,
    body: memory.body,
    lat: memory.lat,
    lng: memory.lng,
    placeLabel: memory.placeLabel,
    eraYear: memory.eraYear,
    status: memory.status,
    revision: memory.revision,
    authorName: memory.authorName,
    createdAt: memory.createdAt.toISOString(),
    updatedAt: memory.updatedAt.toISOString(),
    submittedAt: memory.submittedAt?.toISOString() ?? null,
    activatedAt: memory.activatedAt?.toISOString() ?? null,
    media: memory.media.map((item) => serializeMediaItem(dependencies, item, memory.status)),
    ...(canReadPrivateFields(memory, viewer) && {
      ownerId: memory.ownerId,
      rejectReason: memory.rejectReason,
    }),
    ...(viewer?.isModerator && { lastReviewedSnapshot: memory.lastReviewedSnapshot }),
  };
}
