import {
  findSizeViolation,
  MEDIA_KIND_NOUNS,
  UNSUPPORTED_FILE_MESSAGE,
  type FileMediaKind,
} from '@thenabouts/domain';

import { HttpError } from '../../http/httpError';

export function createUnsupportedFileError(): HttpError {
  return new HttpError('unsupported_type', UNSUPPORTED_FILE_MESSAGE);
}

export function createCorruptFileError(kind: FileMediaKind): HttpError {
  return new HttpError(
    'unsupported_type',
    `This ${MEDIA_KIND_NOUNS[kind]} is damaged or incomplete. Save it again, or choose another one.`,
  );
}

export function createKindMismatchError(actual: FileMediaKind, declared: FileMediaKind): HttpError {
  const actualNoun = MEDIA_KIND_NOUNS[actual];
  return new HttpError(
    'unsupported_type',
    `This file is a ${actualNoun}, not a ${MEDIA_KIND_NOUNS[declared]}. Add it as a ${actualNoun}.`,
  );
}

export function createUnsupportedCodecError(trackType: 'audio' | 'video'): HttpError {
  return new HttpError(
    'unsupported_type',
    trackType === 'video'
      ? 'This video is in a format that not every phone can play. Export it as an MP4 with H.264 video.'
      : 'The sound in this file is in a format that not every phone can play. Export it as an M4A or MP4 with AAC sound, or as an MP3.',
  );
}

export function createUnsupportedEditError(kind: FileMediaKind): HttpError {
  return new HttpError(
    'unsupported_type',
    `This ${MEDIA_KIND_NOUNS[kind]} was cut or joined in a way that not every phone can play. Export it as a new file and add that.`,
  );
}

export function createPixelLimitError(maxPixelCount: number): HttpError {
  return new HttpError(
    'too_large',
    `This photo is too large. The limit for its format is ${Math.floor(maxPixelCount / 1e6)} megapixels.`,
  );
}

export function createResourceLimitError(): HttpError {
  return new HttpError(
    'too_large',
    'This file is too complex to process. Save a smaller copy and try again.',
  );
}

export function assertFileSize(kind: FileMediaKind, sizeBytes: number): void {
  const violation = findSizeViolation(kind, sizeBytes);
  if (violation) throw new HttpError('too_large', violation);
}
