import libheif from 'libheif-js/wasm-bundle.js';
import sharp, { type Sharp } from 'sharp';

type ImageHandle = Parameters<typeof libheif.heif_image_handle_release>[0];

/** A failed call returns an error object, which has neither property. */
interface DecodeResult {
  image?: Parameters<typeof libheif.heif_image_release>[0];
  channels?: [{ data: Uint8Array; width: number; height: number; stride: number }];
}

/**
 * Decodes the primary image of a HEIC file, upright, and lends its pixels to `operation`. They stay
 * in WebAssembly memory: a copy would add 200 MB at 50 megapixels.
 */
export async function withHeicPixels<Result>(
  file: Uint8Array,
  operation: (pixels: Sharp) => Promise<Result>,
): Promise<Result> {
  const context = libheif.heif_context_alloc();
  const cleanups = [() => libheif.heif_context_free(context)];
  try {
    libheif.heif_context_read_from_memory(context, file);
    const handle = libheif.heif_js_context_get_primary_image_handle(context) as ImageHandle;
    // Throws if parsing failed, since `handle` is then an error object.
    const hasAlpha = libheif.heif_image_handle_has_alpha_channel(handle);
    cleanups.unshift(() => libheif.heif_image_handle_release(handle));

    const { image, channels: planes } = libheif.heif_js_decode_image2(
      handle,
      libheif.heif_colorspace.heif_colorspace_RGB,
      libheif.heif_chroma[
        hasAlpha ? 'heif_chroma_interleaved_RGBA' : 'heif_chroma_interleaved_RGB'
      ],
    ) as DecodeResult;
    if (!image || !planes) throw new Error('libheif could not decode the primary image.');
    cleanups.unshift(() => libheif.heif_image_release(image));

    const [{ data, width, height, stride }] = planes;
    const channels = hasAlpha ? 4 : 3;
    const rowSizeBytes = width * channels;
    // sharp expects rows without padding.
    for (let row = 1; row < height; row++) {
      data.copyWithin(row * rowSizeBytes, row * stride, row * stride + rowSizeBytes);
    }
    return await operation(
      sharp(data.subarray(0, rowSizeBytes * height), { raw: { width, height, channels } }),
    );
  } finally {
    for (const cleanup of cleanups) cleanup();
  }
}
