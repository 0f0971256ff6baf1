import { describe, expect, test } from '@jest/globals';
import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { PLAYBACK_AUDIO_MODE, RECORDING_AUDIO_MODE } from '@/constants/audioMode';
import { audioRecorder } from '@/native/media/audioRecorder';
import { draftFiles } from '@/native/media/draftFiles';

import { getLastResult, writeCacheFile } from './support/helpers';
import { createRecorder } from './support/playerMocks';

describe('audioRecorder', () => {
  async function startRecording() {
    const file = writeCacheFile('recording.m4a', 400);
    const recording = await audioRecorder.startRecording(600);
    return { file, recording, recorder: getLastResult(AudioModule.AudioRecorder) };
  }

  test('records AAC in an M4A file and then restores the playback mode', async () => {
    const { file, recording, recorder } = await startRecording();
    recorder.getStatus.mockReturnValue({ durationMillis: 4200 });
    recorder.stop.mockImplementation(() =>
      recorder.emit('recordingStatusUpdate', { isFinished: true }),
    );
    expect(await recording.finishRecording()).toEqual({
      uri: file.uri,
      kind: 'audio',
      mimeType: 'audio/mp4',
      sizeBytes: 400,
      durationSec: 4.2,
    });
    expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
      extension: '.m4a',
      ...(Platform.OS === 'ios'
        ? { outputFormat: 'aac ' }
        : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
    });
    expect(setAudioModeAsync.mock.calls.flat()).toEqual([
      RECORDING_AUDIO_MODE,
      PLAYBACK_AUDIO_MODE,
    ]);
    expect(recorder.isReleased).toBe(true);
  });

  test('a recording that stopped at the limit keeps its duration', async () => {
    const { recording, recorder } = await startRecording();
    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 600 });
    recorder.emit('recordingStatusUpdate', { isFinished: true, hasError: false });
    expect(recording.getDurationSec()).toBe(600);
    expect(await recording.finishRecording()).toMatchObject({ durationSec: 600 });
  });

  test('discarding deletes the file, unless the recording was finished', async () => {
    const discarded = await startRecording();
    await discarded.recording.discardRecording();
    expect(discarded.file.exists).toBe(false);

    const finished = await startRecording();
    await finished.recording.finishRecording();
    await finished.recording.discardRecording();
    expect(finished.file.exists).toBe(true);
  });

  test('a refused microphone is named', async () => {
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await expect(startRecording()).rejects.toMatchObject({ permission: 'microphone' });
  });

  test('a recorder that cannot start is released', async () => {
    const recorder = createRecorder();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('The microphone is in use.'));
    AudioModule.AudioRecorder.mockReturnValueOnce(recorder);
    await expect(startRecording()).rejects.toThrow('The microphone is in use.');
    expect(recorder.isReleased).toBe(true);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_AUDIO_MODE);
  });
});

test('a draft file survives a purged cache, uploads by reference and can be removed twice', async () => {
  expect(await draftFiles.listFileNames()).toEqual([]);
  const source = writeCacheFile('Été 1964.MOV', 90);
  const fileName = await draftFiles.importFile({ uri: source.uri }, 'item-1');
  source.delete();

  const uri = await draftFiles.getFileUri(fileName);
  expect(uri).toBe('file:///mock/document/drafts/item-1.mov');
  expect(new File(uri).size).toBe(90);
  expect(await draftFiles.listFileNames()).toEqual([fileName]);
  expect(await draftFiles.createUploadPart(fileName, 'video/quicktime')).toEqual({
    uri,
    name: 'item-1.mov',
    type: 'video/quicktime',
  });

  await draftFiles.removeFile(fileName);
  await draftFiles.removeFile(fileName);
  expect(await draftFiles.getFileUri(fileName)).toBeNull();
});
