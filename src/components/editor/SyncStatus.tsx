import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Icon, type IconName } from '@/components/common';
import { OVERLAY_MAX_FONT_SCALE, spacing, type Tone } from '@/constants/theme';
import type { SyncState } from '@/services/drafts/draftStatus';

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

/** Says where the latest changes are. A null `syncState` stands for a draft without content. */
export function SyncStatusLine({ syncState }: { syncState: SyncState | null }) {
  const { icon, message } = syncState ? SYNC_STATES[syncState] : BLANK_STATE;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        style={styles.message}
        testID="sync-status"
      >
        {message}
      </AppText>
    </View>
  );
}

export function SyncBadge({ syncState }: { syncState: SyncState }) {
  const { label, tone, icon } = SYNC_STATES[syncState];
  return syncState === 'synced' ? null : <Badge label={label} tone={tone} icon={icon} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  message: { flexShrink: 1 },
});
