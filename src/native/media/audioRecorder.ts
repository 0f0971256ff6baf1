import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { PLAYBACK_AUDIO_MODE, RECORDING_AUDIO_MODE } from '@/constants/audioMode';
import { PermissionDeniedError } from '@/models/device';
import type { AudioRecorder, AudioRecording } from '@/models/media';

import { lifecycle } from '../lifecycle';
import { describeFile } from './pickedFile';

/** AAC in an M4A file. The native recorder takes the platform's options at the top level. */
const PRESET = RecordingPresets.HIGH_QUALITY;
const RECORDER_OPTIONS = { ...PRESET, ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android) };

async function startRecording(maxDurationSec: number): Promise<AudioRecording> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('microphone');

  await setAudioModeAsync(RECORDING_AUDIO_MODE);
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
  // The recorder pauses when the screen locks.
  const allowScreenLock = lifecycle.keepScreenAwake();
  /** Set once recording has ended, after which the native recorder reports a duration of zero. */
  let finalDurationSec: number | null = null;
  let stoppedFile: Promise<File> | null = null;

  const getDurationSec = () =>
    finalDurationSec ?? Math.min(recorder.getStatus().durationMillis / 1000, maxDurationSec);

  async function releaseRecorder() {
    recorder.release();
    allowScreenLock();
    await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
  }

  async function stopRecorder(): Promise<File> {
    finalDurationSec = getDurationSec();
    try {
      await recorder.stop();
      if (!recorder.uri) throw new Error('AudioRecorder.uri is empty after stop().');
      return new File(recorder.uri);
    } finally {
      await releaseRecorder();
    }
  }

  try {
    recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError }) => {
      if (isFinished && !hasError) finalDurationSec ??= maxDurationSec;
    });
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: maxDurationSec });
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    getDurationSec,
    finishRecording: async () => {
      const { uri } = await (stoppedFile ??= stopRecorder());
      const durationSec = getDurationSec();
      return describeFile({ uri, kind: 'audio', mimeType: 'audio/mp4', durationSec });
    },
    discardRecording: async () => {
      // A finished recording belongs to the caller of `finishRecording`.
      if (stoppedFile) return;
      const file = await (stoppedFile = stopRecorder());
      if (file.exists) file.delete();
    },
  };
}

export const audioRecorder: AudioRecorder = { startRecording };
