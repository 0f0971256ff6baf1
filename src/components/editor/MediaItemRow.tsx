import { MEDIA_KIND_NOUNS, TEXT_LIMITS } from '@thenabouts/domain';
import { View } from 'react-native';

import {
  AppText,
  ListRow,
  PillButton,
  RoundButton,
  TextField,
  Thumbnail,
} from '@/components/common';
import { radii, spacing } from '@/constants/theme';
import type { DraftMediaItem } from '@/hooks/editor/useDraftMedia';
import { useDraftService, useDraftState, useSyncFailure } from '@/hooks/editor/useDraftState';
import { defineStyles } from '@/hooks/usePalette';
import type { Draft } from '@/models/draft';
import { getItemState } from '@/services/drafts/draftStatus';
import { findTextError } from '@/services/drafts/planSyncSteps';
import { formatPlaybackTime, joinDetails } from '@/utils/format';

import { IconNote } from './IconNote';

function describeHeldItem({ serverCopy, fields }: Draft, item: DraftMediaItem): string {
  if (findTextError(item)) return 'Not uploaded yet';
  if (serverCopy) return 'Uploads when you save';
  return fields.spot ? 'Uploads once there’s a title' : 'Uploads once there’s a title and a pin';
}

function UploadProgress({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  return (
    <>
      <AppText variant="detail" color="textSecondary">
        {percent < 100 ? `Uploading… ${percent}%` : 'Almost done…'}
      </AppText>
      <View
        role="progressbar"
        aria-label="Upload"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

interface MediaItemRowProps {
  draft: Draft;
  item: DraftMediaItem;
}

function UploadStatus({ draft, item }: MediaItemRowProps) {
  const styles = useStyles();
  const draftService = useDraftService();
  const syncFailure = useSyncFailure(draft.id);
  const fraction = useDraftState(({ upload }) =>
    upload?.itemId === item.id ? upload.fraction : null,
  );
  if (fraction !== null) return <UploadProgress fraction={fraction} />;

  const state = getItemState(draft, item, syncFailure);
  if (state === 'uploaded') {
    return (
      <IconNote icon="checkmark-circle" iconColor="success" text="Uploaded" style={styles.note} />
    );
  }
  if (state !== 'failed') {
    return (
      <AppText variant="detail" color="textSecondary">
        {state === 'pending' ? 'Waiting…' : describeHeldItem(draft, item)}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="detail" color="danger" aria-live="polite">
        {(item.failure ?? syncFailure)?.message}
      </AppText>
      <PillButton
        label="Retry"
        icon="refresh"
        variant="secondary"
        isCompact
        onPress={() => void draftService.retryItem(draft.id, item.id)}
        style={styles.retryButton}
      />
    </>
  );
}

export function MediaItemRow({
  draft,
  item,
  index,
  onRemove,
}: MediaItemRowProps & { index: number; onRemove: () => void }) {
  const styles = useStyles();
  const draftService = useDraftService();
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
        <UploadStatus draft={draft} item={item} />
      </ListRow>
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

const useStyles = defineStyles(({ colors }) => ({
  track: {
    height: 6,
    marginTop: 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  note: { gap: spacing.xs },
  retryButton: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs },
  textField: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
