import { normalizeLine } from '@thenabouts/domain';

import type { Draft } from '@/models/draft';

import { isBlankDraft } from './draftContent';

function getChangeTimeMs({ updatedAt, serverCopy }: Draft): number {
  return Math.max(Date.parse(updatedAt), serverCopy ? Date.parse(serverCopy.updatedAt) : 0);
}

/** The profile's memories, last changed first. A draft on the phone replaces its listed memory. */
export function listOwnMemories(
  profileId: string,
  drafts: Record<string, Draft>,
  listedMemories: Draft[],
): Draft[] {
  return [
    ...Object.values(drafts).filter((draft) => draft.ownerId === profileId && !isBlankDraft(draft)),
    ...listedMemories.filter(({ id }) => !drafts[id]),
  ].sort((a, b) => getChangeTimeMs(b) - getChangeTimeMs(a));
}

/** A draft that a moderator has never been asked to review has no history to show. */
export function wasEverSubmitted({ serverCopy }: Draft): boolean {
  return serverCopy !== null && (serverCopy.status !== 'draft' || !!serverCopy.rejectReason);
}

export function getDisplayTitle({ fields }: Draft): string {
  return normalizeLine(fields.title) || 'Untitled memory';
}
