import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { fileTypeFromBuffer } from 'file-type';

const SIGNATURE_SIZE_BYTES = 4100;
const CONTAINER_EXTENSIONS = new Set('mp4 m4v mov m4a m4b 3gp 3g2 mp3 wav'.split(' '));

/**
 * `container` is audio or video: only its tracks tell which. `unknown` has no known signature,
 * which is also true of an MP3 with padding before its first frame.
 */
export type FileFormat = 'jpeg' | 'png' | 'heic' | 'container' | 'unknown' | 'unsupported';

/** Classifies a file by its leading bytes, so that no other format reaches a decoder. */
export async function detectFileFormat(filePath: string): Promise<FileFormat> {
  const signature = await buffer(createReadStream(filePath, { end: SIGNATURE_SIZE_BYTES - 1 }));
  const extension = (await fileTypeFromBuffer(signature).catch(() => undefined))?.ext;
  switch (extension) {
    case undefined:
      return 'unknown';
    case 'jpg':
      return 'jpeg';
    case 'png':
    case 'apng':
      return 'png';
    case 'heic':
      return 'heic';
    default:
      return CONTAINER_EXTENSIONS.has(extension) ? 'container' : 'unsupported';
  }
}
