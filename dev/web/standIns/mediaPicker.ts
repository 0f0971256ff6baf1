import { MEDIA_LIMITS, type FileMediaKind } from '@thenabouts/domain';

import type { MediaPicker, PickedFile } from '@/models/media';

import { requirePermission } from '../simulator/permissions';
import { cacheFile, readCachedFile } from './fileCache';

const ACCEPTED_TYPES: Record<FileMediaKind, string> = {
  image: 'image/*,.heic,.heif',
  video: 'video/*',
  audio: 'audio/*',
};
const JPEG_QUALITY = 0.85;

function openFileDialog(kinds: FileMediaKind[], maxFileCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = kinds.map((kind) => ACCEPTED_TYPES[kind]).join();
  input.multiple = maxFileCount > 1;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].slice(0, maxFileCount));
      input.remove();
    };
    input.click();
  });
}

function measureDurationSec(uri: string): Promise<number | null> {
  const player = document.createElement('video');
  return new Promise((resolve) => {
    player.onloadedmetadata = player.onerror = () =>
      resolve(Number.isFinite(player.duration) ? player.duration : null);
    player.preload = 'metadata';
    player.src = uri;
  });
}

/** A file whose MIME type matches none of `kinds` gets the first kind. */
async function pickFiles(
  kinds: [FileMediaKind, ...FileMediaKind[]],
  maxFileCount = 1,
): Promise<PickedFile[]> {
  const files = await openFileDialog(kinds, maxFileCount);
  return Promise.all(
    files.map(async (file) => {
      const kind = kinds.find((candidate) => file.type.startsWith(candidate)) ?? kinds[0];
      const pickedFile = cacheFile(file, kind);
      if (kind === 'image') return pickedFile;
      return { ...pickedFile, durationSec: await measureDurationSec(pickedFile.uri) };
    }),
  );
}

async function isHeic(blob: Blob): Promise<boolean> {
  return /^ftyp(hei|hev|mif1|msf1)/.test(await blob.slice(4, 12).text());
}

async function downscaleImage(file: PickedFile): Promise<PickedFile> {
  const blob = readCachedFile(file);
  // Chromium cannot decode HEIC, so the server converts it.
  if (await isHeic(blob)) return { ...file, mimeType: 'image/heic' };

  const bitmap = await createImageBitmap(blob);
  const longEdgePx = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MEDIA_LIMITS.image.maxLongEdgePx / longEdgePx);
  const scaleEdge = (edgePx: number) => Math.max(1, Math.round(edgePx * scale));
  const canvas = new OffscreenCanvas(scaleEdge(bitmap.width), scaleEdge(bitmap.height));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no alpha channel: transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return cacheFile(jpeg, 'image');
}

/** Every source, the camera included, is the browser's file dialog. */
export const mediaPicker: MediaPicker = {
  pickFromLibrary: async (maxFileCount) => {
    await requirePermission('mediaLibrary');
    return pickFiles(['image', 'video'], maxFileCount);
  },
  captureWithCamera: async (kind) => {
    await requirePermission('camera');
    return pickFiles([kind]);
  },
  pickAudioFile: () => pickFiles(['audio']),
  recoverInterruptedPick: () => Promise.resolve([]),
  downscaleImage,
};
