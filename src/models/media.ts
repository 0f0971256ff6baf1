import type { FileMediaKind } from '@thenabouts/domain';

/** A file in purgeable storage, as a picker or the recorder returns it. */
export interface PickedFile {
  uri: string;
  kind: FileMediaKind;
  /** A hint: the server decides from the bytes. */
  mimeType: string;
  /** Measured from the file. */
  sizeBytes: number;
  /** Null for an image, and where the phone cannot read it. */
  durationSec: number | null;
}

/** Each pick resolves to no files if cancelled, and can reject with `PermissionDeniedError`. */
export interface MediaPicker {
  pickFromLibrary: (maxFileCount: number) => Promise<PickedFile[]>;
  captureWithCamera: (kind: 'image' | 'video') => Promise<PickedFile[]>;
  pickAudioFile: () => Promise<PickedFile[]>;
  /** The result of a pick during which Android destroyed the app's activity. */
  recoverInterruptedPick: () => Promise<PickedFile[]>;
  /** Returns an upright image within `MEDIA_LIMITS.image.maxLongEdgePx`. Rejects if undecodable. */
  downscaleImage: (file: PickedFile) => Promise<PickedFile>;
}

export interface AudioRecording {
  getDurationSec: () => number;
  finishRecording: () => Promise<PickedFile>;
  discardRecording: () => Promise<void>;
}

export interface AudioRecorder {
  /** Records at most `maxDurationSec`. Can reject with `PermissionDeniedError`. */
  startRecording: (maxDurationSec: number) => Promise<AudioRecording>;
}

/** A file part of a `FormData`: React Native streams a descriptor where a browser takes a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Durable storage for the files of drafts. A `fileName` stays valid across app updates. */
export interface DraftFileStore {
  /** Copies `file` out of purgeable storage and returns its `fileName`, which starts with `id`. */
  importFile: (file: PickedFile, id: string) => Promise<string>;
  /** A URI that images and players can load, or null if the file is missing. */
  getFileUri: (fileName: string) => Promise<string | null>;
  createUploadPart: (fileName: string, mimeType: string) => Promise<UploadPart>;
  /** Succeeds for a missing file too. */
  removeFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
}
