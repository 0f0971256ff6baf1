import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, StatusBadge, Thumbnail } from '@/components/common';
import { space } from '@/constants/theme';
import { useDraftMedia } from '@/hooks/editor/useDraftMedia';
import type { Draft } from '@/models/draft';
import { getDisplayTitle } from '@/services/drafts/ownMemoryList';
import { joinDetails } from '@/utils/format';

import { SyncBadge } from './SyncStatus';

interface OwnMemoryRowProps {
  draft: Draft;
  /** A row that can be pressed also shows the start of the reject reason. */
  onPress?: () => void;
}

export function OwnMemoryRow({ draft, onPress }: OwnMemoryRowProps) {
  const { fields, serverCopy } = draft;
  const media = useDraftMedia(draft);

  return (
    <ListRow
      testID={onPress ? 'own-memory-row' : 'memory-summary'}
      title={getDisplayTitle(draft)}
      subtitle={joinDetails(fields.year.trim(), fields.spot?.placeLabel)}
      leading={<Thumbnail media={media} />}
      onPress={onPress}
    >
      <View style={styles.badges}>
        <StatusBadge status={serverCopy?.status ?? 'draft'} />
        <SyncBadge draft={draft} />
      </View>
      {onPress && serverCopy?.rejectReason ? (
        <AppText variant="detail" color="danger" numberOfLines={3}>
          {serverCopy.rejectReason}
        </AppText>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingVertical: 2 },
});
