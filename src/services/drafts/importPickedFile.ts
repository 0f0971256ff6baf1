import {
  EMPTY_FILE_MESSAGE,
  findDurationViolation,
  findSizeViolation,
  MAX_MEDIA_ITEM_COUNT,
  MEDIA_COUNT_MESSAGE,
} from '@thenabouts/domain';

import type { PickedFile } from '@/models/media';
import type { PlatformServices } from '@/models/services';

import { appendItem, markEdited } from './draftEdits';
import type { DraftRepository } from './draftRepository';

export const PICK_FAILURE_MESSAGE = 'That could not be added. Please try again.';
export const IMPORT_FAILURE_MESSAGE =
  'This file could not be saved on this phone. Free up some space and try again.';

function findLimitViolation({ kind, sizeBytes, durationSec }: PickedFile): string | null {
  if (sizeBytes === 0) return EMPTY_FILE_MESSAGE;
  const hasDuration = kind !== 'image' && durationSec !== null;
  return (
    findSizeViolation(kind, sizeBytes) ??
    (hasDuration ? findDurationViolation(kind, durationSec) : null)
  );
}

/**
 * Downscales a photo, checks the limits, copies the file to durable storage and appends the item.
 * Returns the message for the user if the file was refused, else null.
 */
export async function importPickedFile(
  { mediaPicker, createUuid }: Pick<PlatformServices, 'mediaPicker' | 'createUuid'>,
  repository: DraftRepository,
  draftId: string,
  pickedFile: PickedFile,
): Promise<string | null> {
  // The server decodes formats that some phones cannot, such as HEIC before Android 9.
  const file =
    pickedFile.kind === 'image'
      ? await mediaPicker.downscaleImage(pickedFile).catch(() => pickedFile)
      : pickedFile;
  const violation = findLimitViolation(file);
  if (violation) return violation;

  const id = createUuid();
  const name = await repository.importFile(file, draftId, id).catch(() => null);
  if (name === null) return IMPORT_FAILURE_MESSAGE;

  const draft = repository.getDraft(draftId);
  if (!draft || draft.items.length >= MAX_MEDIA_ITEM_COUNT) {
    await repository.removeFiles([name]);
    return draft ? MEDIA_COUNT_MESSAGE : null;
  }
  const { kind, mimeType, durationSec } = file;
  const item = { id, kind, durationSec, textContent: null, file: { name, mimeType } };
  repository.saveDraft(markEdited(appendItem(draft, item)));
  return null;
}
