import type { FileMediaKind } from '@thenabouts/domain';

import type { PickedFile } from '@/models/media';

/** The phone's purgeable cache, by object URL. A reload empties it. */
const cachedBlobs = new Map<string, Blob>();

export function cacheFile(
  blob: Blob,
  kind: FileMediaKind,
  durationSec: number | null = null,
): PickedFile {
  const uri = URL.createObjectURL(blob);
  cachedBlobs.set(uri, blob);
  const mimeType = blob.type || 'application/octet-stream';
  return { uri, kind, mimeType, sizeBytes: blob.size, durationSec };
}

export function readCachedFile({ uri }: PickedFile): Blob {
  const blob = cachedBlobs.get(uri);
  if (!blob) throw new Error(`The cache has no file with uri=${uri}.`);
  return blob;
}
