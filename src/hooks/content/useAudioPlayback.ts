import { useEventListener } from 'expo';
import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
  type AudioMetadata,
} from 'expo-audio';

import { PLAYBACK_AUDIO_MODE } from '@/constants/audioMode';
import type { Playback } from '@/models/content';

const PLAYER_OPTIONS = {
  updateInterval: 250,
  // Otherwise iOS deactivates the session 100 ms after a pause, which stops the item that follows.
  keepAudioSessionActive: true,
};

/** Plays `url` in the background and under the lock screen too, until the component unmounts. */
export function useAudioPlayback(
  url: string,
  metadata: AudioMetadata,
  onError: () => void,
): Playback {
  const player = useAudioPlayer(url, PLAYER_OPTIONS);
  const status = useAudioPlayerStatus(player);
  // Only one update carries the error, so a render could miss it.
  useEventListener(player, 'playbackStatusUpdate', ({ error }) => {
    if (error) onError();
  });

  async function startPlayer() {
    await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
    // Android ends background playback after a few minutes without the lock screen's service.
    player.setActiveForLockScreen(true, metadata, {
      showSeekBackward: true,
      showSeekForward: true,
    });
    player.play();
  }

  return {
    isPlaying: status.playing,
    isBuffering: status.isBuffering,
    positionSec: status.currentTime,
    durationSec: status.duration,
    play: () => void startPlayer().catch(onError),
    pause: () => player.pause(),
    // The default tolerances are infinite on iOS.
    seekTo: (positionSec) => void player.seekTo(positionSec, 0, 0).catch(onError),
  };
}
