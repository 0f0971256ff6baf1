import { readFile } from 'node:fs/promises';

import { MEDIA_LIMITS } from '@thenabouts/domain';

import { fitImage } from './fitImage';
import { withHeicPixels } from './withHeicPixels';

const JPEG_START_MARKER_SIZE_BYTES = 2;
const MAX_ICC_CHUNK_SIZE_BYTES = 65_519;

export interface HeicTask {
  inputPath: string;
  iccProfile: Uint8Array | undefined;
}

/** Adds `profile` as APP2 segments. sharp cannot assign a profile to raw pixels. */
function embedIccProfile(jpeg: Buffer, profile: Uint8Array): Buffer {
  const chunkCount = Math.ceil(profile.length / MAX_ICC_CHUNK_SIZE_BYTES);
  const segments = Array.from({ length: chunkCount }, (_, index) => {
    const offset = index * MAX_ICC_CHUNK_SIZE_BYTES;
    const segment = Buffer.concat([
      Buffer.from([0xff, 0xe2, 0, 0]),
      Buffer.from('ICC_PROFILE\0'),
      Buffer.from([index + 1, chunkCount]),
      profile.subarray(offset, offset + MAX_ICC_CHUNK_SIZE_BYTES),
    ]);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  });
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_SIZE_BYTES),
    ...segments,
    jpeg.subarray(JPEG_START_MARKER_SIZE_BYTES),
  ]);
}

/**
 * Returns a HEIC image as an upright, near-lossless JPEG of the stored size, with the source's
 * colour profile. Blocks its thread for seconds, so it runs in a worker.
 */
export async function convertHeic({ inputPath, iccProfile }: HeicTask): Promise<Uint8Array> {
  const jpeg = await withHeicPixels(await readFile(inputPath), (pixels) =>
    fitImage(pixels, MEDIA_LIMITS.image.maxLongEdgePx)
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer(),
  );
  return iccProfile ? embedIccProfile(jpeg, iccProfile) : jpeg;
}
