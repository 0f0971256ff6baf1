import { useEffect, useEffectEvent } from 'react';

import type { Playback } from '@/models/content';

/** What outlives one player of an item, which is replaced after a failure or a lost connection. */
export interface PlaybackSession {
  /** Whether this is the one item of the panel that may play. The player pauses when it is not. */
  hasFocus: boolean;
  requestFocus: () => void;
  getSavedPositionSec: () => number;
  savePositionSec: (positionSec: number) => void;
  onError: () => void;
}

/** Within this time of the end, playing starts again from the beginning. */
const END_TOLERANCE_SEC = 0.3;

/** Binds `playback` to `session`, and returns the playback that the controls should use. */
export function usePlaybackSession(playback: Playback, session: PlaybackSession): Playback {
  const { isPlaying, positionSec, durationSec } = playback;
  const { hasFocus } = session;
  const isLoaded = durationSec > 0;

  const pausePlayer = useEffectEvent(playback.pause);
  useEffect(() => {
    if (!hasFocus) pausePlayer();
  }, [hasFocus]);

  // The lock screen and a headset start the player without the panel's button.
  const requestFocus = useEffectEvent(session.requestFocus);
  useEffect(() => {
    if (isPlaying) requestFocus();
  }, [isPlaying]);

  const restorePosition = useEffectEvent(() => {
    const savedPositionSec = session.getSavedPositionSec();
    if (savedPositionSec > 0) playback.seekTo(savedPositionSec);
  });
  useEffect(() => {
    if (isLoaded) restorePosition();
  }, [isLoaded]);

  const savePosition = useEffectEvent(session.savePositionSec);
  useEffect(() => {
    if (positionSec > 0) savePosition(positionSec);
  }, [positionSec]);

  return {
    ...playback,
    play: () => {
      session.requestFocus();
      if (isLoaded && durationSec - positionSec < END_TOLERANCE_SEC) playback.seekTo(0);
      playback.play();
    },
  };
}
