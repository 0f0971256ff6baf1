import { View } from 'react-native';

import { AppText } from '@/components/common';
import { radii, space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';
import type { Draft, DraftItem } from '@/models/draft';
import type { ItemState } from '@/services/drafts/draftStatus';
import { findTextError, isAwaitingChoice, isHeldOnPhone } from '@/services/drafts/planSyncSteps';

import { IconNote } from './IconNote';

function describeUnsentItem(draft: Draft, item: DraftItem, state: ItemState): string {
  if (state === 'pending') return 'Waiting…';
  if (state === 'failed' || isAwaitingChoice(draft) || findTextError(item))
    return 'Not uploaded yet';
  if (isHeldOnPhone(draft)) return 'Uploads when you save';
  return `Uploads once there’s a title${draft.fields.spot ? '' : ' and a pin'}`;
}

export function UploadProgress({ fraction }: { fraction: number }) {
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

interface UploadStatusProps {
  draft: Draft;
  item: DraftItem;
  state: ItemState;
}

/** The state of an item that is not being uploaded at this moment. */
export function UploadStatus({ draft, item, state }: UploadStatusProps) {
  const styles = useStyles();
  if (state === 'uploaded') {
    return (
      <IconNote icon="checkmark-circle" iconColor="success" text="Uploaded" style={styles.note} />
    );
  }
  if (state === 'failed' && item.failure) {
    return (
      <IconNote icon="alert-circle" textColor="danger" text="Upload failed" style={styles.note} />
    );
  }
  return (
    <AppText variant="detail" color="textSecondary">
      {describeUnsentItem(draft, item, state)}
    </AppText>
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
  note: { gap: space.xs },
}));
