import { describe, expect, jest, test } from '@jest/globals';
import { createAudioPlayer } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { mediaPicker } from '@/native/media/mediaPicker';

import { advanceTime, getLastResult, writeCacheFile } from './support/helpers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null };

test('a library pick has measured sizes, durations in seconds and an H.264 export', async () => {
  const photoUri = writeCacheFile('photo.jpeg', 300).uri;
  const videoUri = writeCacheFile('video.mp4', 700).uri;
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { uri: photoUri, type: 'image', mimeType: 'image/heic', fileSize: 1, duration: null },
      { uri: videoUri, type: 'video', mimeType: null, fileSize: null, duration: 12_500 },
    ],
  });
  expect(await mediaPicker.pickFromLibrary(4)).toEqual([
    { uri: photoUri, kind: 'image', mimeType: 'image/heic', sizeBytes: 300, durationSec: null },
    {
      uri: videoUri,
      kind: 'video',
      mimeType: 'application/octet-stream',
      sizeBytes: 700,
      durationSec: 12.5,
    },
  ]);
  const [options] = ImagePicker.launchImageLibraryAsync.mock.lastCall;
  expect(options.selectionLimit).toBe(4);
  expect(ImagePicker.VideoExportPreset[options.videoExportPreset]).toMatch(/^H264_/);
});

test('a cancelled pick gives no files', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await mediaPicker.pickFromLibrary(1)).toEqual([]);
  expect(await mediaPicker.pickAudioFile()).toEqual([]);
});

test('an interrupted pick is recovered, unless it failed', async () => {
  const { uri } = writeCacheFile('pending.jpeg', 10);
  ImagePicker.getPendingResultAsync
    .mockResolvedValueOnce({ assets: [{ uri, type: 'image', mimeType: 'image/jpeg' }] })
    .mockResolvedValueOnce({ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file.' })
    .mockResolvedValueOnce(null);
  expect(await mediaPicker.recoverInterruptedPick()).toMatchObject([{ uri, sizeBytes: 10 }]);
  expect(await mediaPicker.recoverInterruptedPick()).toEqual([]);
  expect(await mediaPicker.recoverInterruptedPick()).toEqual([]);
});

describe('captureWithCamera', () => {
  test('limits the duration of a video', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
    await mediaPicker.captureWithCamera('video');
    expect(ImagePicker.launchCameraAsync.mock.lastCall[0]).toMatchObject({
      mediaTypes: ['videos'],
      videoMaxDuration: 120,
    });
  });

  test('names the refused permission', async () => {
    ImagePicker.requestCameraPermissionsAsync
      .mockResolvedValueOnce({ granted: false })
      .mockResolvedValueOnce({ granted: true });
    ImagePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      }),
    );
    for (const permission of ['camera', 'mediaLibrary']) {
      await expect(mediaPicker.captureWithCamera('image')).rejects.toMatchObject({ permission });
    }
  });
});

test.each([
  { outcome: 'loads', status: { duration: 61.5, error: null }, expectedSec: 61.5 },
  { outcome: 'fails', status: { duration: 0, error: 'Source error' }, expectedSec: null },
  { outcome: 'never loads', status: { duration: NaN, error: null }, expectedSec: null },
])('a picked audio file that $outcome has durationSec=$expectedSec', async (row) => {
  const { uri } = writeCacheFile('memo.mp3', 50);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'audio/mpeg' }] });
  const pendingFiles = mediaPicker.pickAudioFile();
  await advanceTime();
  const player = getLastResult(createAudioPlayer);
  player.emit('playbackStatusUpdate', row.status);
  await jest.runAllTimersAsync();
  expect(await pendingFiles).toEqual([
    { uri, kind: 'audio', mimeType: 'audio/mpeg', sizeBytes: 50, durationSec: row.expectedSec },
  ]);
  expect(player.isReleased).toBe(true);
});

test.each([
  { mimeType: 'image/heic', format: 'jpeg' },
  { mimeType: 'image/png', format: 'png' },
  { mimeType: 'image/gif', format: 'png', isAnimated: true },
])(
  '$mimeType is decoded within 2,048 px and saved as $format',
  async ({ mimeType, format, isAnimated }) => {
    const release = jest.fn();
    const saveAsync = async (options) => writeCacheFile(`saved.${options.format}`, 20);
    const decoded = { release, isAnimated };
    jest.spyOn(Image, 'loadAsync').mockResolvedValue(decoded);
    ImageManipulator.manipulate.mockReturnValue({
      release,
      renderAsync: async () => ({ release, saveAsync }),
    });

    expect(await mediaPicker.downscaleImage({ uri: 'file:///source', mimeType })).toMatchObject({
      uri: `file:///mock/cache/saved.${format}`,
      mimeType: `image/${format}`,
      sizeBytes: 20,
    });
    expect(Image.loadAsync).toHaveBeenCalledWith('file:///source', {
      maxWidth: 2048,
      maxHeight: 2048,
    });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
      isAnimated ? 'file:///source' : decoded,
    );
    expect(release).toHaveBeenCalledTimes(3);
  },
);
