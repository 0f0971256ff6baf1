import { skipToken, useQueries } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Draft, DraftItem } from '@/models/draft';
import { queryKeys } from '@/services/api/queryKeys';
import { findServerItem } from '@/services/drafts/draftContent';

export interface DraftMediaItem extends DraftItem {
  url: string | null;
  thumbnailUrl: string | null;
}

/** The draft's items with the URLs that show them: the server's once uploaded, else the phone's. */
export function useDraftMedia(draft: Draft): DraftMediaItem[] {
  const { draftFiles } = useRuntime().services;
  const fileUris = useQueries({
    queries: draft.items.map(({ id, file }) => ({
      queryKey: queryKeys.forDraftFile(id),
      queryFn: file ? () => draftFiles.getFileUri(file.name) : skipToken,
      staleTime: Infinity,
    })),
  });

  return draft.items.map((item, index) => {
    const serverItem = findServerItem(draft, item.id);
    if (serverItem) return { ...item, ...serverItem, textContent: item.textContent };
    const url = fileUris[index]?.data ?? null;
    return { ...item, url, thumbnailUrl: item.kind === 'image' ? url : null };
  });
}
