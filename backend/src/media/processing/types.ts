import type { StoredExtension } from '../fileNames';

export interface ProcessingPaths {
  /** The file as it was uploaded. */
  inputPath: string;
  outputPath: string;
  /** Written for images only. */
  thumbnailPath: string;
}

/** Describes the file at `ProcessingPaths.outputPath`. */
export interface ProcessedFile {
  extension: StoredExtension;
  sizeBytes: number;
  durationSec: number | null;
  widthPx: number | null;
  heightPx: number | null;
}
