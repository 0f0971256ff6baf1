import { createAudioPlayer } from 'expo-audio';

const LOAD_TIMEOUT_MS = 3000;

/** Loads a local audio file without playing it. Null if the phone cannot read its duration. */
export async function readAudioDurationSec(uri: string): Promise<number | null> {
  const player = createAudioPlayer({ uri });
  let loadTimer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve) => {
      loadTimer = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
      player.addListener('playbackStatusUpdate', ({ duration, error }) => {
        if (duration > 0) resolve(duration);
        else if (error) resolve(null);
      });
    });
  } finally {
    clearTimeout(loadTimer);
    player.remove();
    player.release();
  }
}
