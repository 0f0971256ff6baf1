import type { MediaUpdate } from '@thenabouts/domain';

import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { editMemory } from '../memories/editMemory';
import type { MemoryTarget } from '../memories/memoryAccess';
import type { StoredMemory } from '../memories/memoryQueries';
import type { MediaItemRow } from './mediaTables';

/** Throws 404 if `memory` has no such item. */
export function requireMediaItem(memory: StoredMemory, mediaId: string): MediaItemRow {
  const item = memory.media.find(({ id }) => id === mediaId);
  if (!item) throw new HttpError('not_found', 'This item is no longer part of the memory.');
  return item;
}

export function buildTextColumns(textContent: string) {
  return { textContent, mimeType: 'text/plain', sizeBytes: Buffer.byteLength(textContent) };
}

export async function updateMediaItem(
  dependencies: Dependencies,
  target: MemoryTarget,
  mediaId: string,
  { textContent, sortOrder }: MediaUpdate,
): Promise<StoredMemory> {
  const { after } = await editMemory(dependencies, target, async (transaction, memory) => {
    const item = requireMediaItem(memory, mediaId);
    if (textContent !== undefined && item.kind !== 'text') {
      throw new HttpError('invalid_input', 'Only a text item has text to change.');
    }
    await transaction
      .updateTable('mediaItems')
      .set({
        sortOrder: sortOrder ?? item.sortOrder,
        ...(textContent !== undefined && buildTextColumns(textContent)),
      })
      .where('memoryId', '=', memory.id)
      .where('id', '=', mediaId)
      .execute();
  });
  return after;
}

/** The files go after the commit, and before this resolves. */
export async function deleteMediaItem(
  dependencies: Dependencies,
  target: MemoryTarget,
  mediaId: string,
): Promise<void> {
  const { before } = await editMemory(dependencies, target, (transaction, memory) =>
    transaction
      .deleteFrom('mediaItems')
      .where('memoryId', '=', memory.id)
      .where('id', '=', mediaId)
      .execute(),
  );
  const { storagePath } = requireMediaItem(before, mediaId);
  if (storagePath) await dependencies.mediaStorage.deleteFiles([storagePath]);
}
