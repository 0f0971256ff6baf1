import { MEDIA_LIMITS } from '@thenabouts/domain';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from '@/models/media';

import { describeFile } from './pickedFile';

const JPEG_QUALITY = 0.9;
const PNG_SOURCE_TYPES = ['image/png', 'image/gif'];
const { maxLongEdgePx } = MEDIA_LIMITS.image;

/**
 * Re-encodes an image upright and without metadata. expo-image shrinks it while decoding and never
 * enlarges it; the manipulator's own loader would decode a 108 MP photo into 432 MB. A PNG or GIF
 * becomes a PNG for the server to flatten: Android's JPEG encoder turns transparent pixels black.
 */
export async function downscaleImage({ uri, mimeType }: PickedFile): Promise<PickedFile> {
  const format = PNG_SOURCE_TYPES.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const decoded = await Image.loadAsync(uri, { maxWidth: maxLongEdgePx, maxHeight: maxLongEdgePx });
  // Android rejects a reference to an animated image. From `uri` it loads the first frame.
  const context = ImageManipulator.manipulate(decoded.isAnimated ? uri : decoded);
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
