import { readFile } from 'node:fs/promises';

import { MEDIA_LIMITS } from '@thenabouts/domain';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

import { fitImage } from './fitImage';

const JPEG_START_MARKER_SIZE_BYTES = 2;
const MAX_ICC_CHUNK_SIZE_BYTES = 65_519;

export interface HeicTask {
  inputPath: string;
  /** Index of the primary image among the file's top-level images. */
  imageIndex: number;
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
export async function convertHeic(task: HeicTask): Promise<Uint8Array> {
  const images = await decodeHeic.all({ buffer: await readFile(task.inputPath) });
  try {
    const image = images[task.imageIndex];
    if (!image) throw new Error(`The HEIC file has no image at imageIndex=${task.imageIndex}.`);
    const { data, width, height } = await image.decode();
    const pixels = sharp(data, { raw: { width, height, channels: 4 } });
    const jpeg = await fitImage(pixels, MEDIA_LIMITS.image.maxLongEdgePx)
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer();
    return task.iccProfile ? embedIccProfile(jpeg, task.iccProfile) : jpeg;
  } finally {
    images.dispose();
  }
}
