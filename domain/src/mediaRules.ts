import { BYTES_PER_MB, MAX_MEDIA_ITEM_COUNT, MEDIA_LIMITS } from './limits';

export const MEDIA_KINDS = ['image', 'audio', 'video', 'text'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type FileMediaKind = Exclude<MediaKind, 'text'>;

/** What users call each kind. */
export const MEDIA_KIND_NOUNS: Record<MediaKind, string> = {
  image: 'photo',
  audio: 'recording',
  video: 'video',
  text: 'text',
};

export const UNSUPPORTED_FILE_MESSAGE =
  'This type of file is not supported. Use JPEG, PNG or HEIC for photos, M4A, MP3 or WAV for sound, and MP4 or MOV for video.';
export const MEDIA_COUNT_MESSAGE = `A memory can have up to ${MAX_MEDIA_ITEM_COUNT} items. Remove one to add another.`;
export const EMPTY_FILE_MESSAGE = 'This file is empty. Choose another one.';

export function getSizeLimitMessage(kind: FileMediaKind): string {
  const limitMb = MEDIA_LIMITS[kind].maxSizeBytes / BYTES_PER_MB;
  return `This ${MEDIA_KIND_NOUNS[kind]} is too large. The size limit is ${limitMb} MB.`;
}

/** Returns the message for the user if `sizeBytes` exceeds the limit of `kind`, else null. */
export function findSizeViolation(kind: FileMediaKind, sizeBytes: number): string | null {
  return sizeBytes > MEDIA_LIMITS[kind].maxSizeBytes ? getSizeLimitMessage(kind) : null;
}

/**
 * Returns the message for the user if `durationSec` exceeds the limit of `kind`, else null.
 * The duration is rounded to whole seconds, so that a recording stopped at the limit passes.
 */
export function findDurationViolation(kind: 'audio' | 'video', durationSec: number): string | null {
  const { maxDurationSec } = MEDIA_LIMITS[kind];
  if (Math.round(durationSec) <= maxDurationSec) return null;
  return `This ${MEDIA_KIND_NOUNS[kind]} is too long. The limit is ${maxDurationSec / 60} minutes.`;
}

/** The distinct kinds in `MEDIA_KINDS` order. A memory that has only its story counts as text. */
export function listMediaKinds(items: readonly { kind: MediaKind }[]): MediaKind[] {
  if (items.length === 0) return ['text'];
  return MEDIA_KINDS.filter((kind) => items.some((item) => item.kind === kind));
}
