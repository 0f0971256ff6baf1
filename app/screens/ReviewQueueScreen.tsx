import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { LargeTitle, Screen, StateView } from '@/components/common';
import { QueueList } from '@/components/moderation/QueueList';
import { QueueTabs } from '@/components/moderation/QueueTabs';
import { useRuntime } from '@/contexts/RuntimeContext';
import { usePendingQueue, useReportedQueue } from '@/hooks/moderation/useModerationQueue';
import { queryKeys } from '@/services/api/queryKeys';

export function ReviewQueueScreen() {
  const { queryClient } = useRuntime();
  const pending = usePendingQueue();
  const reported = useReportedQueue();
  const [selectedTab, setSelectedTab] = useState<'Waiting' | 'Reported'>('Waiting');

  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries(
        { queryKey: queryKeys.moderation },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  return (
    <Screen testID="review-queue-screen">
      <LargeTitle title="Review" />
      <QueueTabs
        tabs={[
          { name: 'Waiting', count: pending.data?.totalCount },
          { name: 'Reported', count: reported.data?.totalCount },
        ]}
        selectedName={selectedTab}
        onSelect={setSelectedTab}
      />
      {selectedTab === 'Waiting' ? (
        <QueueList
          key="pending"
          query={pending}
          emptyState={
            <StateView
              icon="checkmark-done"
              title="Nothing to review"
              message="New submissions appear here, oldest first. You get an e-mail when some are waiting."
            />
          }
        />
      ) : (
        <QueueList
          key="reported"
          query={reported}
          emptyState={
            <StateView
              icon="flag-outline"
              title="No reports"
              message="Memories that visitors report appear here. You can also review any memory from the map."
            />
          }
        />
      )}
    </Screen>
  );
}
