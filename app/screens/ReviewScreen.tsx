import type { Memory } from '@thenabouts/domain';
import { useState } from 'react';

import {
  ErrorView,
  LoadingView,
  Screen,
  ScreenContent,
  ScreenHeader,
  StateView,
} from '@/components/common';
import { ReviewDetails } from '@/components/moderation/ReviewDetails';
import { useMemoryQuery } from '@/hooks/useMemoryQuery';
import type { RootScreenProps } from '@/models/navigation';
import { hasErrorCode } from '@/services/api/apiError';

function ReviewBody({ route, navigation }: RootScreenProps<'Review'>) {
  const { memoryId, listedStatus } = route.params;
  const query = useMemoryQuery(memoryId, { isPolling: true });
  // A review starts from a fresh reply, never a cached one. It then outlives failed reloads and
  // the cache reset of a new sign-in, so that a typed reason is not lost.
  const [latest, setLatest] = useState<Memory | null>(null);
  if (query.isSuccess && (latest ?? query.isFetchedAfterMount) && query.data !== latest) {
    setLatest(query.data);
  }

  if (query.isFetchedAfterMount && hasErrorCode(query.error, 'not_found')) {
    return (
      <ScreenContent>
        <StateView
          icon="trash-outline"
          title="This memory is gone"
          message="Its author deleted it, or is reworking it after a rejection. There is nothing to decide."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScreenContent>
    );
  }
  if (latest) return <ReviewDetails latest={latest} listedStatus={listedStatus} />;
  if (!query.error || query.isFetching) return <LoadingView label="Loading the memory…" />;
  return (
    <ScreenContent>
      <ErrorView title="The memory didn’t load" error={query.error} onRetry={query.refetch} />
    </ScreenContent>
  );
}

export function ReviewScreen(props: RootScreenProps<'Review'>) {
  return (
    <Screen testID="review-screen">
      <ScreenHeader title="Review" dismissKind="back" onDismiss={() => props.navigation.goBack()} />
      <ReviewBody key={props.route.params.memoryId} {...props} />
    </Screen>
  );
}
