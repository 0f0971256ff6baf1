import { writeFile } from 'node:fs/promises';

import { BYTES_PER_MB, MEDIA_LIMITS } from '@thenabouts/domain';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

import { fitImage } from './fitImage';
import { createCorruptFileError, createPixelLimitError } from './rejections';
import type { ProcessedFile, ProcessingPaths } from './types';
import { convertHeicInWorker } from './workerPools';

const THUMBNAIL_LONG_EDGE_PX = 480;
/** Fits every 108 MP RGB photo. Without it, a small file could make its decoder take 1.7 GB. */
const MAX_FRAME_SIZE_BYTES = 625 * BYTES_PER_MB;
const { maxLongEdgePx, maxPixelCount, maxHeicPixelCount } = MEDIA_LIMITS.image;

/** With `limitFullFrameDecode`, leaves one of libuv's four threads free for file I/O. */
const limitStreamingDecode = pLimit(2);
/** HEIC, progressive JPEG and interlaced PNG decoders hold the whole frame in memory. */
const limitFullFrameDecode = pLimit(1);

// No image is read twice, so libvips' operation cache would only retain memory and open files.
sharp.cache(false);

function throwCorruptImageError(): never {
  throw createCorruptFileError('image');
}

function getPixelLimit({ format, isProgressive, channels, depth, chromaSubsampling }: Metadata) {
  if (format === 'heif') return maxHeicPixelCount;
  if (!isProgressive) return maxPixelCount;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  const samplesPerPixel = chromaSubsampling === '4:2:0' && channels === 3 ? 1.5 : channels;
  return Math.min(maxPixelCount, MAX_FRAME_SIZE_BYTES / (bytesPerSample * samplesPerPixel));
}

async function encodeImage(source: string | Uint8Array) {
  // The default, failOn 'warning', refuses intact photos from cameras that write unusual markers.
  const decoded = sharp(source, { autoOrient: true, failOn: 'error' });
  const { data, info } = await fitImage(decoded, maxLongEdgePx)
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await fitImage(sharp(data), THUMBNAIL_LONG_EDGE_PX).jpeg().toBuffer();
  return { data, info, thumbnail };
}

/** Writes an upright sRGB JPEG without metadata, and its thumbnail. */
export async function processImage(
  { inputPath, outputPath, thumbnailPath }: ProcessingPaths,
  format: 'jpeg' | 'png' | 'heic',
): Promise<ProcessedFile> {
  const isHeic = format === 'heic';
  // `unlimited` lifts libheif's cap on items, which the tiles of a 48 MP photo can exceed.
  const metadata = await sharp(inputPath, { limitInputPixels: false, unlimited: isHeic })
    .metadata()
    .catch(throwCorruptImageError);
  const pixelLimit = getPixelLimit(metadata);
  if (metadata.width * metadata.height > pixelLimit) throw createPixelLimitError(pixelLimit);

  const limit = isHeic || metadata.isProgressive ? limitFullFrameDecode : limitStreamingDecode;
  const { data, info, thumbnail } = await limit(async () => {
    const source = isHeic
      ? await convertHeicInWorker({ inputPath, iccProfile: metadata.icc })
      : inputPath;
    return encodeImage(source).catch(throwCorruptImageError);
  });
  await writeFile(outputPath, data);
  await writeFile(thumbnailPath, thumbnail);
  return {
    extension: 'jpg',
    sizeBytes: info.size,
    durationSec: null,
    widthPx: info.width,
    heightPx: info.height,
  };
}
