import { skipToken, useQuery } from '@tanstack/react-query';
import { MEDIA_LIMITS } from '@thenabouts/domain';
import { Image } from 'expo-image';

import type { PanelContent } from '@/models/content';
import { stripSignature } from '@/services/content/mediaUrl';

const { maxLongEdgePx } = MEDIA_LIMITS.image;

/**
 * Downloads and decodes an image once for all its observers, and drops it with the last of them.
 * Drawing the result needs no request, whereas an HTTP cache would have to revalidate.
 */
export function useDecodedImage(url: string | null) {
  return useQuery({
    queryKey: ['decodedImage', url && stripSignature(url)],
    queryFn: url
      ? () => Image.loadAsync(url, { maxWidth: maxLongEdgePx, maxHeight: maxLongEdgePx })
      : skipToken,
    // 'static' also overrides the client's default of reloading after each reconnection.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
    structuralSharing: false,
  });
}

/** Holds the first image of `content` decoded, so that the content panel opens with it. */
export function useFirstImagePrefetch(content: PanelContent | undefined): void {
  useDecodedImage(content?.media.find(({ kind }) => kind === 'image')?.url ?? null);
}
