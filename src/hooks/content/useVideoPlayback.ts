import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import type { Playback } from '@/models/content';

const UPDATE_INTERVAL_SEC = 0.25;

function startTimeUpdates(player: VideoPlayer): () => void {
  player.timeUpdateEventInterval = UPDATE_INTERVAL_SEC;
  return () => {
    player.timeUpdateEventInterval = 0;
  };
}

function setPlayerTime(player: VideoPlayer, positionSec: number): void {
  player.currentTime = positionSec;
}

/** A player for `url`, to be shown in a `VideoView`. It pauses in the background. */
export function useVideoPlayback(url: string, onError: () => void) {
  const player = useVideoPlayer(url);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [isBuffering, setIsBuffering] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(0);

  const reportError = useEffectEvent(onError);
  // The player starts loading during render, and a local file can finish before a passive effect.
  useLayoutEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      setIsBuffering(status === 'loading');
      if (status === 'readyToPlay') setDurationSec(player.duration);
      if (status === 'error') reportError();
    });
    return () => subscription.remove();
  }, [player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => setPositionSec(currentTime));
  // A layout effect is cleaned up before `useVideoPlayer` releases the player.
  useLayoutEffect(() => startTimeUpdates(player), [player]);

  const playback: Playback = {
    isPlaying,
    isBuffering,
    positionSec,
    durationSec,
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (targetSec) => {
      setPlayerTime(player, targetSec);
      setPositionSec(targetSec);
    },
  };
  return { player, playback };
}
