import { MEDIA_LIMITS } from '@thenabouts/domain';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from '@/models/media';

import { describeFile } from './pickedFile';

const JPEG_QUALITY = 0.9;
const { maxLongEdgePx } = MEDIA_LIMITS.image;

/**
 * Re-encodes an image upright and without metadata. expo-image shrinks it while decoding and never
 * enlarges it; the manipulator's own loader would decode a 108 MP photo into 432 MB. A PNG stays a
 * PNG for the server to flatten, because Android's JPEG encoder turns transparent pixels black.
 */
export async function downscaleImage({ uri, mimeType }: PickedFile): Promise<PickedFile> {
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const decoded = await Image.loadAsync(uri, { maxWidth: maxLongEdgePx, maxHeight: maxLongEdgePx });
  const context = ImageManipulator.manipulate(decoded);
  try {
    const rendered = await context.renderAsync();
    const saved = await rendered
      .saveAsync({ format, compress: JPEG_QUALITY })
      .finally(() => rendered.release());
    return describeFile({ uri: saved.uri, kind: 'image', mimeType: `image/${format}` });
  } finally {
    context.release();
    decoded.release();
  }
}
