import { MEDIA_LIMITS } from '@thenabouts/domain';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, PillButton } from '@/components/common';
import { space } from '@/constants/theme';
import type { RecordingSession } from '@/hooks/editor/useMediaSources';
import { useDeviceState } from '@/hooks/useAppStores';
import { formatPlaybackTime } from '@/utils/format';

import { IconNote } from './IconNote';

const CLOCK_INTERVAL_MS = 200;
const { maxDurationSec } = MEDIA_LIMITS.audio;

/** A running recording. It ends, and is kept, at the duration limit and in the background. */
export function RecorderPanel({ session }: { session: RecordingSession }) {
  const [durationSec, setDurationSec] = useState(0);
  const isForeground = useDeviceState((state) => state.isForeground);
  const hasEnded = Math.round(durationSec) >= maxDurationSec || (!isForeground && durationSec > 0);

  useEffect(() => {
    const timer = setInterval(() => setDurationSec(session.getDurationSec()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);

  useEffect(() => {
    if (hasEnded) session.stopRecording('keep');
  }, [session, hasEnded]);

  return (
    <View style={styles.panel} testID="recorder">
      <View style={styles.clock}>
        <IconNote icon="radio-button-on" text="Recording…" textColor="danger" role="alert" />
        <AppText role="timer" variant="largeTitle" style={styles.time}>
          {formatPlaybackTime(durationSec)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`Up to ${maxDurationSec / 60} minutes`}
        </AppText>
      </View>
      <PillButton label="Stop and keep" icon="stop" onPress={() => session.stopRecording('keep')} />
      <PillButton
        label="Discard recording"
        variant="plain"
        isCompact
        onPress={() => session.stopRecording('discard')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs },
  clock: { alignItems: 'center', gap: space.xs, paddingBottom: space.sm },
  time: { fontVariant: ['tabular-nums'] },
});
