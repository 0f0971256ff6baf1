import { stat } from 'node:fs/promises';

import { EMPTY_FILE_MESSAGE, type FileMediaKind } from '@thenabouts/domain';

import { HttpError } from '../../http/httpError';
import { detectFileFormat } from './detectFileFormat';
import { hasTruncatedBox } from './hasTruncatedBox';
import { processImage } from './processImage';
import {
  assertFileSize,
  createCorruptFileError,
  createKindMismatchError,
  createUnsupportedFileError,
} from './rejections';
import type { ProcessedFile, ProcessingPaths } from './types';
import { remuxFileInWorker } from './workerPools';

/**
 * Checks an upload against the limits of `kind` and writes its stored form. Only the bytes count:
 * the upload's file name and content type are never read.
 */
export async function processFile(
  paths: ProcessingPaths,
  kind: FileMediaKind,
): Promise<ProcessedFile> {
  const { size } = await stat(paths.inputPath);
  if (size === 0) throw new HttpError('invalid_input', EMPTY_FILE_MESSAGE);
  assertFileSize(kind, size);

  const format = await detectFileFormat(paths.inputPath);
  if (format === 'unsupported') throw createUnsupportedFileError();
  if (await hasTruncatedBox(paths.inputPath, size)) throw createCorruptFileError(kind);
  if (format === 'container' || format === 'unknown') {
    return remuxFileInWorker({ paths, declaredKind: kind });
  }
  if (kind !== 'image') throw createKindMismatchError('image', kind);
  return processImage(paths, format);
}
