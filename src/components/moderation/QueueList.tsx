import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Memory } from '@thenabouts/domain';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { ErrorView, GroupedCell, LoadingView, NoticeBar, ScreenContent } from '@/components/common';
import { space } from '@/constants/theme';
import type { QueueQuery } from '@/hooks/moderation/useModerationQueue';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { getErrorMessage } from '@/services/api/apiError';

import { QueueRow } from './QueueRow';

interface QueueListProps<Item> {
  query: QueueQuery<Item>;
  emptyState: ReactElement;
}

export function QueueList<Item extends Memory>({ query, emptyState }: QueueListProps<Item>) {
  const navigation = useNavigation();
  const { data, error, refetch, fetchNextPage, isFetchNextPageError, dataUpdatedAt } = query;
  const refreshControl = <RefreshControl {...usePullToRefresh(refetch)} />;

  if (!data && !error) return <LoadingView label="Loading the queue…" />;
  if (!data?.items.length) {
    return (
      <ScreenContent refreshControl={refreshControl}>
        {error ? (
          <ErrorView title="The queue didn’t load" error={error} onRetry={refetch} />
        ) : (
          emptyState
        )}
      </ScreenContent>
    );
  }

  return (
    <FlashList
      testID="queue-list"
      data={data.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedCell index={index} count={data.items.length}>
          <QueueRow
            memory={item}
            nowMs={dataUpdatedAt}
            onPress={() =>
              navigation.navigate('Review', { memoryId: item.id, listedStatus: item.status })
            }
          />
        </GroupedCell>
      )}
      ListHeaderComponent={
        query.isRefetchError ? (
          <NoticeBar
            tone="warning"
            title="This list may be out of date"
            message={getErrorMessage(error)}
            action={{ label: 'Retry', onPress: () => void refetch() }}
            style={styles.notice}
          />
        ) : null
      }
      // Otherwise the notice would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !isFetchNextPageError) {
          void fetchNextPage();
        }
      }}
      ListFooterComponent={
        isFetchNextPageError ? (
          <ErrorView isCompact title="The rest didn’t load" error={error} onRetry={fetchNextPage} />
        ) : query.hasNextPage ? (
          <LoadingView isCompact label="Loading more…" />
        ) : null
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  notice: { marginBottom: space.md },
});
