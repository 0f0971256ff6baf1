import {
  MAX_MEDIA_ITEM_COUNT,
  MEDIA_COUNT_MESSAGE,
  meetsSubmitRequirements,
  SUBMIT_REQUIREMENTS_MESSAGE,
  type UploadState,
} from '@thenabouts/domain';

import type { Draft, DraftItem, SyncFailure } from '@/models/draft';
import { formatCount } from '@/utils/format';

import { findFieldError, findServerItem, hasUnsentChanges, isSubmittedDraft } from './draftContent';
import { findTextError, isAwaitingChoice, isHeldOnPhone, planSyncSteps } from './planSyncSteps';

export const UNCHANGED_REJECTION_MESSAGE =
  'Change the text, the pin or an item before you submit it again.';

/** The server stores a memory only with a valid title and a spot. */
function isTooIncompleteToSync({ serverCopy, fields }: Draft): boolean {
  return !serverCopy && (!fields.spot || findFieldError(fields, 'title') !== null);
}

export type SyncState =
  | 'synced'
  | 'sending'
  | 'awaitingConnection'
  | 'awaitingSave'
  | 'awaitingChoice'
  | 'incomplete'
  | 'failed';

export function getSyncState(draft: Draft, syncFailure: SyncFailure | undefined): SyncState {
  if (isAwaitingChoice(draft)) return 'awaitingChoice';
  if (!hasUnsentChanges(draft)) return 'synced';
  if (isTooIncompleteToSync(draft)) return 'incomplete';
  if (isHeldOnPhone(draft)) return 'awaitingSave';
  if (syncFailure) return syncFailure.isTransient ? 'awaitingConnection' : 'failed';
  if (draft.items.some(({ failure }) => failure)) return 'failed';
  return planSyncSteps(draft).length > 0 ? 'sending' : 'incomplete';
}

/** `held` is an item that waits for its owner and not for the network. */
export type ItemState = UploadState | 'held';

/** An item also counts as failed when the sync stopped before it reached the item. */
export function getItemState(
  draft: Draft,
  item: DraftItem,
  syncFailure: SyncFailure | undefined,
): ItemState {
  if (findServerItem(draft, item.id)) return 'uploaded';
  if (item.failure?.isTransient === false) return 'failed';
  if (isHeldOnPhone(draft) || isTooIncompleteToSync(draft) || findTextError(item)) return 'held';
  return item.failure || syncFailure ? 'failed' : 'pending';
}

function listContentProblems({ fields, items, conflictKeys, isDeletedElsewhere }: Draft) {
  const hasContent = meetsSubmitRequirements({ body: fields.body, mediaCount: items.length });
  return [
    isDeletedElsewhere && 'Choose whether to keep this memory.',
    conflictKeys.length > 0 && 'Choose which version to keep.',
    fields.title.trim() === '' ? 'Add a title.' : findFieldError(fields, 'title'),
    findFieldError(fields, 'body'),
    findFieldError(fields, 'year'),
    !hasContent && SUBMIT_REQUIREMENTS_MESSAGE,
    items.length > MAX_MEDIA_ITEM_COUNT && MEDIA_COUNT_MESSAGE,
    ...items.map((item) =>
      item.textContent?.trim() === ''
        ? 'Fill in the empty text or remove it.'
        : findTextError(item),
    ),
    !fields.spot && 'Place the pin on the map.',
  ];
}

/** What the owner has to do, or wait for, before Submit or before saving a submitted memory. */
export function listMissingSteps(
  draft: Draft,
  syncFailure: SyncFailure | undefined,
  authorName = draft.serverCopy?.authorName,
): string[] {
  const countItems = (state: ItemState) =>
    draft.items.filter((item) => getItemState(draft, item, syncFailure) === state).length;
  const failedCount = countItems('failed');
  const pendingCount = isSubmittedDraft(draft) ? 0 : countItems('pending');
  const isUnchangedRejection =
    draft.serverCopy?.status === 'rejected' &&
    draft.serverCopy.authorName === authorName &&
    !hasUnsentChanges(draft);
  const steps = [
    ...listContentProblems(draft),
    draft.isPicking && 'Finish adding your photo, video or recording.',
    failedCount > 0 && `Retry or remove ${formatCount(failedCount, 'failed upload')}.`,
    pendingCount > 0 && `Wait for ${formatCount(pendingCount, 'upload')} to finish.`,
    isUnchangedRejection && UNCHANGED_REJECTION_MESSAGE,
  ];
  return [...new Set(steps.filter((step) => typeof step === 'string'))];
}
