import type { MediaItem, MemoryStatus } from '@thenabouts/domain';

import type { Dependencies } from '../dependencies';
import { getThumbnailPath } from './fileNames';
import type { MediaItemRow } from './mediaTables';
import { buildMediaUrl } from './mediaUrls';

export function serializeMediaItem(
  dependencies: Dependencies,
  { storagePath, insertionOrder, ...fields }: MediaItemRow,
  memoryStatus: MemoryStatus,
): MediaItem {
  const thumbnailPath = storagePath && getThumbnailPath(storagePath);
  return {
    ...fields,
    url: storagePath && buildMediaUrl(dependencies, storagePath, memoryStatus),
    thumbnailUrl: thumbnailPath && buildMediaUrl(dependencies, thumbnailPath, memoryStatus),
    uploadState: 'uploaded',
  };
}
