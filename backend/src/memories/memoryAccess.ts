import { requireProfile } from '../auth/authentication';
import type { MemoryRow, ProfileRow } from '../database/schema';
import { HttpError } from '../http/httpError';

type AccessFields = Pick<MemoryRow, 'ownerId' | 'status'>;

/** A memory, and the profile that acts on it. */
export interface MemoryTarget {
  memoryId: string;
  profileId: string;
}

export function getMemoryTarget(request: {
  params: { id: string };
  profile: ProfileRow | null;
}): MemoryTarget {
  return { memoryId: request.params.id, profileId: requireProfile(request).id };
}

function isVisibleTo(memory: AccessFields, viewer: ProfileRow | null): boolean {
  if (memory.status === 'active' || memory.ownerId === viewer?.id) return true;
  return memory.status !== 'draft' && viewer?.isModerator === true;
}

/** Whether `viewer` may read the owner, reject reason and history of a memory visible to them. */
export function canReadPrivateFields(memory: AccessFields, viewer: ProfileRow | null): boolean {
  return viewer !== null && (viewer.isModerator || viewer.id === memory.ownerId);
}

/** Throws 404 if `memory` is absent or hidden from `viewer`. */
export function requireVisibleMemory<Memory extends AccessFields>(
  memory: Memory | undefined,
  viewer: ProfileRow | null,
): Memory {
  if (!memory || !isVisibleTo(memory, viewer)) {
    throw new HttpError('not_found', 'This memory is no longer available.');
  }
  return memory;
}

/** Like `requireVisibleMemory`, and throws 403 if `profile` is not the owner. */
export function requireOwnedMemory<Memory extends AccessFields>(
  memory: Memory | undefined,
  profile: ProfileRow,
): Memory {
  const visibleMemory = requireVisibleMemory(memory, profile);
  if (visibleMemory.ownerId !== profile.id) {
    throw new HttpError('forbidden', 'Only the person who shared this memory can change it.');
  }
  return visibleMemory;
}
