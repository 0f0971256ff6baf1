import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Icon, type IconName } from '@/components/common';
import { OVERLAY_MAX_FONT_SCALE, space, type Tone } from '@/constants/theme';
import { useSyncFailure } from '@/hooks/editor/useDraftState';
import { useDeviceState } from '@/hooks/useAppStores';
import { defineStyles } from '@/hooks/usePalette';
import type { Draft } from '@/models/draft';
import { isBlankDraft } from '@/services/drafts/draftContent';
import { getSyncState, type SyncState } from '@/services/drafts/draftStatus';
import { joinDetails } from '@/utils/format';

interface SyncStateDescription {
  /** For a badge. */
  label: string;
  /** For the editor's status line. */
  message: string;
  tone: Tone;
  icon: IconName;
}

const SYNC_STATES: Record<SyncState, SyncStateDescription> = {
  synced: { label: 'Saved', message: 'Saved', tone: 'success', icon: 'cloud-done-outline' },
  sending: { label: 'Saving…', message: 'Saving…', tone: 'info', icon: 'cloud-upload-outline' },
  awaitingConnection: {
    label: 'Not sent yet',
    message: 'Saved on this phone',
    tone: 'info',
    icon: 'cloud-offline-outline',
  },
  awaitingSave: {
    label: 'Unsaved changes',
    message: 'Kept on this phone until you save',
    tone: 'info',
    icon: 'phone-portrait-outline',
  },
  awaitingChoice: {
    label: 'Needs your choice',
    message: 'Kept on this phone until you choose',
    tone: 'danger',
    icon: 'git-compare-outline',
  },
  incomplete: {
    label: 'Only on this phone',
    message: 'Only on this phone until it’s filled in',
    tone: 'info',
    icon: 'phone-portrait-outline',
  },
  failed: {
    label: 'Upload failed',
    message: 'Not everything is uploaded',
    tone: 'danger',
    icon: 'alert-circle-outline',
  },
};

const BLANK_STATE = { message: 'Saves as you go', icon: 'cloud-outline' } as const;

/** Says where the latest changes are. It stays above the form, so that it never moves a field. */
export function SyncStatusLine({ draft }: { draft: Draft }) {
  const styles = useStyles();
  const syncFailure = useSyncFailure(draft.id);
  const isOnline = useDeviceState((state) => state.isOnline);
  const isOffline = !isOnline || syncFailure?.isTransient;
  const { icon, message } = isBlankDraft(draft)
    ? BLANK_STATE
    : SYNC_STATES[getSyncState(draft, syncFailure)];
  const color = isOffline ? 'warning' : 'textSecondary';
  return (
    <View style={styles.line}>
      <Icon name={isOffline ? 'cloud-offline-outline' : icon} size={14} color={color} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        style={styles.message}
        testID="sync-status"
      >
        {joinDetails(isOffline && 'Offline', message)}
      </AppText>
    </View>
  );
}

export function SyncBadge({ draft }: { draft: Draft }) {
  const syncState = getSyncState(draft, useSyncFailure(draft.id));
  const { label, tone, icon } = SYNC_STATES[syncState];
  return syncState === 'synced' ? null : <Badge label={label} tone={tone} icon={icon} />;
}

const useStyles = defineStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginTop: -space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  message: { flexShrink: 1 },
}));
