import { File } from 'expo-file-system';

import type { PickedFile } from '@/models/media';

interface FileDetails extends Pick<PickedFile, 'uri' | 'kind'> {
  mimeType?: string | null;
  durationSec?: number | null;
}

/** Measures the file, since a picker can report no size or that of the source before conversion. */
export function describeFile({ uri, kind, mimeType, durationSec }: FileDetails): PickedFile {
  return {
    uri,
    kind,
    mimeType: mimeType ?? 'application/octet-stream',
    sizeBytes: new File(uri).size,
    durationSec: durationSec ?? null,
  };
}
