// MP4, MOV, M4A and HEIC files are trees of boxes, each with a size and a four-character type.
import type { FileHandle } from 'node:fs/promises';

import { readBytes } from '../fileAccess';

const SHORT_HEADER_SIZE_BYTES = 8;
const LONG_HEADER_SIZE_BYTES = 16;
/** Bounds the work on a file of tiny boxes. Ten minutes of one-second fragments have 1,200. */
const MAX_BOX_COUNT = 5000;

interface ByteRange {
  start: number;
  end: number;
}

/** The range is that of the content, after the header. */
export interface Box extends ByteRange {
  type: string;
}

/** Lists the sibling boxes in a range. In a truncated file, the last one ends beyond `end`. */
export async function readBoxes(file: FileHandle, { start, end }: ByteRange): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let offset = start; offset < end && boxes.length < MAX_BOX_COUNT;) {
    const header = await readBytes(file, offset, LONG_HEADER_SIZE_BYTES);
    // A size of 1 means that a 64-bit size follows the type, and 0 means "to the end of the file".
    const hasLongSize = header.readUInt32BE(0) === 1;
    const sizeBytes = hasLongSize ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    if (sizeBytes < SHORT_HEADER_SIZE_BYTES) break;
    boxes.push({
      type: header.toString('latin1', 4, 8),
      start: offset + (hasLongSize ? LONG_HEADER_SIZE_BYTES : SHORT_HEADER_SIZE_BYTES),
      end: offset + sizeBytes,
    });
    offset += sizeBytes;
  }
  return boxes;
}

/** Returns the first descendant of `parent` along the path of box types. */
export async function findBox(
  file: FileHandle,
  parent: ByteRange,
  ...[type, ...descendantTypes]: string[]
): Promise<Box | undefined> {
  const box = (await readBoxes(file, parent)).find((child) => child.type === type);
  return box && descendantTypes.length > 0 ? findBox(file, box, ...descendantTypes) : box;
}
