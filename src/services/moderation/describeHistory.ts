import type { HistoryEntry, MemoryStatus } from '@thenabouts/domain';

export type HistoryAudience = 'owner' | 'moderator';

export interface TimelineEvent {
  title: string;
  /** The status after the event. */
  status: MemoryStatus;
  reason: string | null;
  createdAt: string;
}

function describeTransition(
  { fromStatus, toStatus, moderatorName }: HistoryEntry,
  audience: HistoryAudience,
  isFirstEntry: boolean,
): string {
  const owner = audience === 'owner' ? 'You' : 'The author';
  const moderator = (audience === 'moderator' ? moderatorName : null) ?? 'a moderator';
  switch (toStatus) {
    case 'active':
      return `Activated by ${moderator}`;
    case 'rejected':
      return `${fromStatus === 'active' ? 'Taken off the map' : 'Rejected'} by ${moderator}`;
    case 'draft':
      return `${owner} edited it`;
    case 'pending':
      if (fromStatus === 'active') return `${owner} edited it, so it left the map for review`;
      return `${owner} submitted it ${isFirstEntry ? 'for review' : 'again'}`;
  }
}

/** The creation and each of `entries` (oldest first) as events for `audience`, newest first. */
export function describeHistory(
  entries: readonly HistoryEntry[],
  createdAt: string,
  audience: HistoryAudience,
): TimelineEvent[] {
  const creation: TimelineEvent = { title: 'Created', status: 'draft', reason: null, createdAt };
  const transitions = entries.map((entry, index) => ({
    title: describeTransition(entry, audience, index === 0),
    status: entry.toStatus,
    reason: entry.reason,
    createdAt: entry.createdAt,
  }));
  return [creation, ...transitions].reverse();
}
