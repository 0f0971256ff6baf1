import { StyleSheet, View } from 'react-native';

import { BlurPanel } from '@/components/common';
import { space } from '@/constants/theme';
import { useAudioPlayback } from '@/hooks/content/useAudioPlayback';
import { usePlaybackSession, type PlaybackSession } from '@/hooks/content/usePlaybackSession';
import type { PanelContent, PanelItem } from '@/models/content';
import { computeProgress } from '@/services/content/playbackProgress';

import { Cassette } from './Cassette';
import { PlaybackControls } from './PlaybackControls';

const REEL_SPEED_DEG_PER_SEC = -60;

interface AudioCardProps {
  content: PanelContent;
  item: PanelItem;
  url: string;
  session: PlaybackSession;
}

export function AudioCard({ content, item, url, session }: AudioCardProps) {
  const metadata = { title: content.title, artist: content.authorName };
  const playback = usePlaybackSession(useAudioPlayback(url, metadata, session.onError), session);
  return (
    <View style={styles.page}>
      <BlurPanel testID="content-audio" style={styles.card}>
        <View aria-hidden style={styles.picture}>
          <Cassette
            progress={computeProgress(playback)}
            reelAngleDeg={playback.positionSec * REEL_SPEED_DEG_PER_SEC}
          />
        </View>
        <PlaybackControls item={item} playback={playback} />
      </BlurPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  card: { flex: 1, maxHeight: 260, padding: space.xs },
  picture: {
    flex: 1,
    marginTop: space.md,
    marginBottom: space.xs,
    marginHorizontal: space.md,
  },
});
