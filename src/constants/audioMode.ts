/**
 * Arguments of expo-audio's `setAudioModeAsync`, which resets every omitted field. Apply one before
 * each playback or recording, because a video player reconfigures the shared iOS audio session.
 */
export const PLAYBACK_AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
} as const;

export const RECORDING_AUDIO_MODE = { ...PLAYBACK_AUDIO_MODE, allowsRecording: true } as const;
