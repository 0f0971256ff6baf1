import { MEDIA_KIND_NOUNS } from '@thenabouts/domain';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, RoundButton } from '@/components/common';
import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { PanelItem, Playback } from '@/models/content';
import { computeProgress } from '@/services/content/playbackProgress';
import { formatPlaybackTime } from '@/utils/format';

import { TrackSlider } from './TrackSlider';

export function PlaybackControls({ item, playback }: { item: PanelItem; playback: Playback }) {
  const { colors } = usePalette();
  const { isPlaying, isBuffering, durationSec } = playback;
  const [draggedProgress, setDraggedProgress] = useState<number | null>(null);
  const isLoaded = durationSec > 0;
  const progress = computeProgress(playback);
  const wholeDurationSec = isLoaded ? Math.round(durationSec) : (item.durationSec ?? 0);
  const elapsedText = formatPlaybackTime((draggedProgress ?? progress) * wholeDurationSec);
  const durationText = formatPlaybackTime(wholeDurationSec);
  const noun = MEDIA_KIND_NOUNS[item.kind];

  return (
    <View style={styles.controls}>
      <RoundButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={`${isPlaying ? 'Pause' : 'Play'} ${noun}`}
        onPress={isPlaying ? playback.pause : playback.play}
      />
      <View style={styles.time}>
        {isBuffering || !isLoaded ? (
          <ActivityIndicator aria-label="Loading" color={colors.accentText} />
        ) : (
          <AppText variant="captionStrong" aria-hidden style={styles.digits}>
            {elapsedText}
          </AppText>
        )}
      </View>
      <TrackSlider
        label={`Position in the ${noun}`}
        value={progress}
        valueText={`${elapsedText} of ${durationText}`}
        isDisabled={!isLoaded}
        onDrag={setDraggedProgress}
        onCommit={(nextProgress) => {
          playback.seekTo(nextProgress * durationSec);
          setDraggedProgress(null);
        }}
      />
      <AppText variant="caption" color="textSecondary" aria-hidden style={styles.digits}>
        {durationText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingEnd: space.md,
  },
  time: { minWidth: 30, alignItems: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
});
