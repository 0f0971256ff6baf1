import { mediaItemSchema, type MediaItem, type MediaUploadFields } from '@thenabouts/domain';

import type { UploadPart } from '@/models/media';

import { createTimeoutError } from './apiError';
import type { Transport } from './transport';

/** An upload fails after this long without progress. */
export const UPLOAD_STALL_TIMEOUT_MS = 30_000;
/** Once the last byte is sent, the server has this long to convert the file. */
const UPLOAD_PROCESSING_TIMEOUT_MS = 90_000;

export interface MediaUpload extends MediaUploadFields {
  file?: UploadPart;
}

export interface UploadOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Android applies `timeout` to the whole request, so an upload has none and aborts on a stall. */
export async function uploadMedia(
  transport: Transport,
  memoryId: string,
  { file, ...fields }: MediaUpload,
  { onProgress, signal }: UploadOptions = {},
): Promise<MediaItem> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  if (file) form.append('file', file as Blob);

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  if (signal?.aborted) abortUpload();
  signal?.addEventListener('abort', abortUpload);
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  try {
    return await transport.requestJson(mediaItemSchema, {
      method: 'POST',
      url: `/memories/${memoryId}/media`,
      data: form,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        if (controller.signal.aborted) return;
        clearTimeout(stallTimer);
        const timeoutMs = progress < 1 ? UPLOAD_STALL_TIMEOUT_MS : UPLOAD_PROCESSING_TIMEOUT_MS;
        stallTimer = setTimeout(abortUpload, timeoutMs);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? createTimeoutError() : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
    // Mutes a throttled progress event that fires after the reply.
    abortUpload();
  }
}
