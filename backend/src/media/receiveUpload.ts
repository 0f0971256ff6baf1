import { writeFile } from 'node:fs/promises';

import type { MultipartFile } from '@fastify/multipart';
import {
  formatInteger,
  mediaKindSchema,
  mediaUploadFieldsSchema,
  TEXT_LIMITS,
  type FileMediaKind,
  type MediaUploadFields,
} from '@thenabouts/domain';
import type { FastifyRequest } from 'fastify';

import { MINUTE_MS } from '../duration';
import { HttpError } from '../http/httpError';
import { assertFileSize } from './processing/rejections';
import { isSystemError } from './systemErrors';

const STALL_TIMEOUT_MS = 2 * MINUTE_MS;
/** The parser would cut a file at `fileSize` without an error, so `limitFileSize` counts instead. */
const PARSER_LIMITS = { fileSize: Infinity, files: 1, fields: 10, fieldSize: 64 * 1024 };
/** A file that precedes a valid `kind` field gets the largest limit until its kind is known. */
const fileKindSchema = mediaKindSchema.exclude(['text']).catch('video');

async function* limitFileSize(file: MultipartFile['file'], kind: FileMediaKind) {
  let sizeBytes = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    sizeBytes += chunk.length;
    assertFileSize(kind, sizeBytes);
    yield chunk;
  }
}

async function readParts(request: FastifyRequest, filePath: string) {
  const values: Record<string, unknown> = {};
  let hasFile = false;
  const stallTimer = setTimeout(() => request.raw.destroy(), STALL_TIMEOUT_MS);
  const refreshStallTimer = () => stallTimer.refresh();
  try {
    for await (const part of request.parts({ limits: PARSER_LIMITS })) {
      if (part.type === 'file') {
        hasFile = true;
        request.raw.on('data', refreshStallTimer);
        await writeFile(filePath, limitFileSize(part.file, fileKindSchema.parse(values.kind)));
      } else if (part.valueTruncated) {
        const limit = formatInteger(TEXT_LIMITS.textItem.max);
        throw new HttpError(
          'too_large',
          `This text is too long. The limit is ${limit} characters.`,
        );
      } else {
        values[part.fieldname] = part.value;
      }
    }
    return { values, hasFile };
  } catch (error) {
    if (error instanceof HttpError || isSystemError(error)) throw error;
    throw new HttpError('invalid_input', 'This upload could not be read. Please try again.');
  } finally {
    clearTimeout(stallTimer);
    // Most clients read the reply only after they have sent the whole body, so discard the rest.
    request.raw.off('data', refreshStallTimer).unpipe().resume();
  }
}

/** Returns the validated fields of a multipart upload, and streams its file to `filePath`. */
export async function receiveUpload(
  request: FastifyRequest,
  filePath: string,
): Promise<MediaUploadFields> {
  if (!request.isMultipart()) {
    throw new HttpError('unsupported_type', 'An item must be sent as multipart/form-data.');
  }
  const { values, hasFile } = await readParts(request, filePath);
  const { data: fields, error } = mediaUploadFieldsSchema.safeParse(values);
  if (error) {
    throw new HttpError('invalid_input', error.issues.map(({ message }) => message).join(' '));
  }
  if (fields.kind === 'text' && (hasFile || fields.textContent === undefined)) {
    throw new HttpError('invalid_input', 'A text item needs some text, and no file.');
  }
  if (fields.kind !== 'text' && !hasFile) {
    throw new HttpError('invalid_input', 'Choose a file to upload.');
  }
  return fields;
}
