import type { Memory } from '@thenabouts/domain';

export type ReviewConflict = 'edited' | 'decided';

type Version = Pick<Memory, 'status' | 'revision'>;

/** Why a decision on `seen` cannot apply to `latest`, or null if it can. */
export function findConflict(seen: Version, latest: Version): ReviewConflict | null {
  if (latest.revision === seen.revision && latest.status === seen.status) return null;
  return latest.status === 'pending' ? 'edited' : 'decided';
}

/**
 * The memory to open after `current`: the oldest one submitted since, so that those the moderator
 * passed over come back only at the end. `queue` is oldest first.
 */
export function selectNextMemory<Item extends Pick<Memory, 'id' | 'submittedAt'>>(
  queue: readonly Item[],
  current: Item,
): Item | undefined {
  const others = queue.filter(({ id }) => id !== current.id);
  const isLater = ({ submittedAt }: Item) => (submittedAt ?? '') >= (current.submittedAt ?? '');
  return others.find(isLater) ?? others[0];
}
