import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedCell } from '@/components/common';
import { space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Draft } from '@/models/draft';
import { wasEverSubmitted } from '@/services/drafts/ownMemoryList';

import { OwnMemoryRow } from './OwnMemoryRow';

/** Memoized, because the list stays mounted under the editor while the owner types. */
const LinkedRow = memo(function LinkedRow({ draft }: { draft: Draft }) {
  const navigation = useNavigation();
  const screenName = wasEverSubmitted(draft) ? 'MemoryDetail' : 'Editor';
  return (
    <OwnMemoryRow
      draft={draft}
      onPress={() => navigation.navigate(screenName, { memoryId: draft.id })}
    />
  );
});

interface OwnMemoryListProps {
  memories: Draft[];
  header: ReactElement | null;
  onRefresh: () => Promise<unknown>;
}

export function OwnMemoryList({ memories, header, onRefresh }: OwnMemoryListProps) {
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <FlashList
      data={memories}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedCell index={index} count={memories.length}>
          <LinkedRow draft={item} />
        </GroupedCell>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      // Otherwise a new first row would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      {...pullToRefresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, paddingTop: space.sm },
  header: { paddingBottom: space.md },
});
