import type { MediaItem, MemoryStatus } from '@thenabouts/domain';

import type { Dependencies } from '../dependencies';
import type { MediaItemRow } from './mediaTables';

export function serializeMediaItem(
  { config }: Dependencies,
  { storagePath, insertionOrder, ...fields }: MediaItemRow,
  _memoryStatus: MemoryStatus,
): MediaItem {
  const url = storagePath && `${config.publicUrl}/media/${storagePath}`;
  return { ...fields, url, thumbnailUrl: null, uploadState: 'uploaded' };
}
