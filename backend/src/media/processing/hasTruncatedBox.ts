import { withOpenFile } from '../fileAccess';
import { readBoxes } from './readBoxes';

/** Cameras append trailers that are no boxes, so only these types count. */
const CONTENT_BOX_TYPES = new Set(['mdat', 'moov', 'moof', 'meta']);

/**
 * Whether an MP4, MOV, M4A or HEIC file ends inside one of its top-level boxes. The decoders accept
 * such a file without an error, and yield a shortened video or a picture with blank tiles.
 */
export async function hasTruncatedBox(filePath: string, sizeBytes: number): Promise<boolean> {
  const boxes = await withOpenFile(filePath, 'r', (file) =>
    readBoxes(file, { start: 0, end: sizeBytes }),
  );
  return boxes.some(({ type, end }) => end > sizeBytes && CONTENT_BOX_TYPES.has(type));
}
