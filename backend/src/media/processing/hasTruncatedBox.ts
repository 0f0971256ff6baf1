import { open } from 'node:fs/promises';

const MAX_HEADER_SIZE_BYTES = 16;
const MIN_BOX_SIZE_BYTES = 8;
/** Bounds the work on a file of tiny boxes. Ten minutes of one-second fragments have 1,200. */
const MAX_BOX_COUNT = 5000;
/** Cameras append trailers that are no boxes, so only these types count. */
const CONTENT_BOX_TYPES = new Set(['mdat', 'moov', 'moof', 'meta']);

/**
 * Whether an MP4, MOV, M4A or HEIC file ends inside one of its top-level boxes. The decoders accept
 * such a file without an error, and yield a shortened video or a picture with blank tiles.
 */
export async function hasTruncatedBox(filePath: string, sizeBytes: number): Promise<boolean> {
  const file = await open(filePath);
  try {
    for (let offset = 0, count = 0; offset < sizeBytes && count < MAX_BOX_COUNT; count++) {
      const header = Buffer.alloc(MAX_HEADER_SIZE_BYTES);
      await file.read(header, 0, header.length, offset);
      // A size of 1 means that a 64-bit size follows the type, and 0 means "to the end of the file".
      const shortSize = header.readUInt32BE(0);
      const boxSize = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize;
      if (boxSize < MIN_BOX_SIZE_BYTES) break;
      offset += boxSize;
      if (offset > sizeBytes) return CONTENT_BOX_TYPES.has(header.toString('latin1', 4, 8));
    }
    return false;
  } finally {
    await file.close();
  }
}
