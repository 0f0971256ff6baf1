import { listMediaKinds, type Memory } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, MediaKindIcons, Thumbnail } from '@/components/common';
import { space } from '@/constants/theme';
import { formatWaitingTime } from '@/services/moderation/waitingTime';
import { formatCount, joinDetails } from '@/utils/format';

interface QueueRowProps {
  memory: Memory;
  nowMs: number;
  onPress: () => void;
}

export function QueueRow({ memory, nowMs, onPress }: QueueRowProps) {
  return (
    <ListRow
      title={memory.title}
      subtitle={memory.reports?.[0]?.reason ?? joinDetails(memory.authorName, memory.placeLabel)}
      leading={<Thumbnail media={memory.media} />}
      onPress={onPress}
      testID="queue-row"
    >
      <View style={styles.details}>
        {memory.reportCount ? (
          <Badge tone="danger" icon="flag" label={formatCount(memory.reportCount, 'report')} />
        ) : (
          <Badge
            tone="warning"
            icon="time"
            label={formatWaitingTime(memory.submittedAt ?? memory.updatedAt, nowMs)}
          />
        )}
        <MediaKindIcons kinds={listMediaKinds(memory.media)} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: space.xs,
  },
});
