import type { Memory } from '@thenabouts/domain';

import { ErrorView, GroupedList, LoadingView } from '@/components/common';
import { useHistoryQuery } from '@/hooks/useMemoryQuery';
import type { HistoryAudience } from '@/services/moderation/describeHistory';

import { HistoryTimeline } from './HistoryTimeline';

interface HistoryCardProps {
  memory: Pick<Memory, 'id' | 'createdAt'>;
  audience: HistoryAudience;
}

/** Loads a memory's history and shows it as a titled card. */
export function HistoryCard({ memory, audience }: HistoryCardProps) {
  const { data: entries, error, refetch } = useHistoryQuery(memory.id);
  return (
    <GroupedList title="History" isPadded>
      {entries ? (
        <HistoryTimeline entries={entries} createdAt={memory.createdAt} audience={audience} />
      ) : error ? (
        <ErrorView isCompact title="The history didn’t load" error={error} onRetry={refetch} />
      ) : (
        <LoadingView isCompact />
      )}
    </GroupedList>
  );
}
