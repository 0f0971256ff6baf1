import { MEDIA_LIMITS } from '@thenabouts/domain';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '@/models/device';
import type { MediaPicker, PickedFile } from '@/models/media';

import { readAudioDurationSec } from './audioDuration';
import { downscaleImage } from './downscaleImage';
import { describeFile } from './pickedFile';

const COMMON_OPTIONS: ImagePicker.ImagePickerOptions = {
  // Photos arrive as their original bytes, HEIC included, and `downscaleImage` converts them.
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
  // iOS: H.264 plays on every phone. These sizes keep a video of the longest duration under the
  // size limit, for a library export and for a recording respectively.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
  videoMaxDuration: MEDIA_LIMITS.video.maxDurationSec,
};

function toPickedFiles({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, type, mimeType, duration }) =>
    describeFile({
      uri,
      kind: type === 'video' ? 'video' : 'image',
      mimeType,
      durationSec: duration ? duration / 1000 : null,
    }),
  );
}

function isPermissionRejection(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

export const mediaPicker: MediaPicker = {
  // The system pickers grant access to the chosen files, so no library permission is requested.
  pickFromLibrary: async (maxFileCount) =>
    toPickedFiles(
      await ImagePicker.launchImageLibraryAsync({
        ...COMMON_OPTIONS,
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: maxFileCount > 1,
        selectionLimit: maxFileCount,
        orderedSelection: true,
      }),
    ),

  captureWithCamera: async (kind) => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('camera');
    try {
      return toPickedFiles(
        await ImagePicker.launchCameraAsync({ ...COMMON_OPTIONS, mediaTypes: [`${kind}s`] }),
      );
    } catch (error) {
      // Android 9 and older also ask for storage access.
      throw isPermissionRejection(error) ? new PermissionDeniedError('mediaLibrary') : error;
    }
  },

  pickAudioFile: async () => {
    const { assets } = await getDocumentAsync({ type: 'audio/*', copyToCacheDirectory: true });
    return Promise.all(
      (assets ?? []).map(async ({ uri, mimeType }) => {
        const durationSec = await readAudioDurationSec(uri);
        return describeFile({ uri, kind: 'audio', mimeType, durationSec });
      }),
    );
  },

  recoverInterruptedPick: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedFiles(result) : [];
  },

  downscaleImage,
};
