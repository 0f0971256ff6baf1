import { VideoView } from 'expo-video';
import { View } from 'react-native';

import { BlurPanel } from '@/components/common';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePlaybackSession, type PlaybackSession } from '@/hooks/content/usePlaybackSession';
import { useVideoPlayback } from '@/hooks/content/useVideoPlayback';
import { defineStyles } from '@/hooks/usePalette';
import type { PanelItem } from '@/models/content';

import { PlaybackControls } from './PlaybackControls';

interface VideoCardProps {
  item: PanelItem;
  url: string;
  session: PlaybackSession;
}

export function VideoCard({ item, url, session }: VideoCardProps) {
  const styles = useStyles();
  const video = useVideoPlayback(url, session.onError);
  const playback = usePlaybackSession(video.playback, session);
  const [pageSize, handleLayout] = useMeasuredSize();
  // A file that is still on the phone has no known size; a square suits both orientations.
  const aspectRatio = item.widthPx && item.heightPx ? item.widthPx / item.heightPx : 1;

  return (
    <View style={styles.page} onLayout={handleLayout}>
      <BlurPanel testID="content-video" style={styles.card}>
        <View style={[styles.picture, { height: (pageSize?.width ?? 0) / aspectRatio }]}>
          <VideoView
            player={video.player}
            nativeControls={false}
            contentFit="contain"
            playsInline
            allowsVideoFrameAnalysis={false}
            // Android cannot draw one SurfaceView over another, which the camera preview is.
            surfaceType="textureView"
            style={styles.video}
          />
        </View>
        <PlaybackControls item={item} playback={playback} />
      </BlurPanel>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center' },
  card: { flexShrink: 1 },
  picture: { flexShrink: 1, pointerEvents: 'none', backgroundColor: colors.background },
  video: { position: 'absolute', width: '100%', height: '100%' },
}));
