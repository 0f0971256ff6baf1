import { MEDIA_KIND_NOUNS, TEXT_LIMITS } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ListRow,
  PillButton,
  RoundButton,
  TextField,
  Thumbnail,
} from '@/components/common';
import { space } from '@/constants/theme';
import type { DraftMediaItem } from '@/hooks/editor/useDraftMedia';
import { useDraftService, useDraftState, useSyncFailure } from '@/hooks/editor/useDraftState';
import type { Draft } from '@/models/draft';
import { getItemState } from '@/services/drafts/draftStatus';
import { findTextError } from '@/services/drafts/planSyncSteps';
import { formatPlaybackTime, joinDetails } from '@/utils/format';

import { UploadProgress, UploadStatus } from './UploadStatus';

interface MediaItemRowProps {
  draft: Draft;
  item: DraftMediaItem;
  index: number;
  onRemove: () => void;
}

export function MediaItemRow({ draft, item, index, onRemove }: MediaItemRowProps) {
  const draftService = useDraftService();
  const syncFailure = useSyncFailure(draft.id);
  const fraction = useDraftState(({ upload }) =>
    upload?.itemId === item.id ? upload.fraction : null,
  );
  const state = getItemState(draft, item, syncFailure);
  const isAwaitingConnection = !item.failure && syncFailure?.isTransient;
  const { kind, durationSec, textContent } = item;
  const noun = MEDIA_KIND_NOUNS[kind];

  return (
    <View testID="media-item">
      <ListRow
        title={joinDetails(
          noun.charAt(0).toUpperCase() + noun.slice(1),
          durationSec !== null && formatPlaybackTime(Math.round(durationSec)),
        )}
        leading={<Thumbnail media={[item]} size={52} />}
        trailing={
          <RoundButton
            icon="trash-outline"
            iconColor="textSecondary"
            label={`Remove item ${index + 1}, ${noun}`}
            onPress={onRemove}
          />
        }
      >
        {fraction === null ? (
          <UploadStatus draft={draft} item={item} state={state} />
        ) : (
          <UploadProgress fraction={fraction} />
        )}
      </ListRow>
      {state === 'failed' && fraction === null && (
        <View style={styles.failure}>
          <AppText variant="detail" color="textSecondary" aria-live="polite" style={styles.reason}>
            {isAwaitingConnection
              ? 'It will upload by itself when the connection is back.'
              : (item.failure ?? syncFailure)?.message}
          </AppText>
          <PillButton
            label="Retry"
            icon="refresh"
            variant="secondary"
            isCompact
            onPress={() => void draftService.retryItem(draft.id, item.id)}
          />
        </View>
      )}
      {textContent !== null && (
        <View style={styles.textField}>
          <TextField
            label="Your text"
            placeholder="A letter, a poem, someone’s own words…"
            multiline
            lengthLimit={TEXT_LIMITS.textItem.max}
            value={textContent}
            errorMessage={textContent.trim() === '' ? null : findTextError(item)}
            onChangeText={(text) => draftService.setItemText(draft.id, item.id, text)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm + space.xs,
  },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  textField: { paddingHorizontal: space.md, paddingBottom: space.md },
});
