// A stored file has a random name, never the client's item id, so a URL always means the same bytes.
import { randomUUID } from 'node:crypto';

export const MIME_TYPE_BY_EXTENSION = {
  jpg: 'image/jpeg',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
} as const;
export type StoredExtension = keyof typeof MIME_TYPE_BY_EXTENSION;

const FILE_NAME_PATTERN = /^[\da-f-]{36}\.(\w{3}|thumbnail\.jpg)$/;

/** Spreads files over 256 directories. */
function buildStoragePath(fileName: string): string {
  return `${fileName.slice(0, 2)}/${fileName}`;
}

/** Returns a new path relative to the media directory. */
export function generateStoragePath(extension: StoredExtension): string {
  return buildStoragePath(`${randomUUID()}.${extension}`);
}

/** Returns null unless `storagePath` is an image. */
export function getThumbnailPath(storagePath: string): string | null {
  return storagePath.endsWith('.jpg') ? storagePath.replace('.jpg', '.thumbnail.jpg') : null;
}

/** Maps the file name in a URL to that file's path and to the `storagePath` of its item. */
export function parseFileName(fileName: string): { filePath: string; storagePath: string } | null {
  if (!FILE_NAME_PATTERN.test(fileName)) return null;
  const filePath = buildStoragePath(fileName);
  return { filePath, storagePath: filePath.replace('.thumbnail', '') };
}
