import type { MediaKind } from '@thenabouts/domain';
import type { Generated, Selectable } from 'kysely';

interface MediaItemTable {
  memoryId: string;
  id: string;
  kind: MediaKind;
  /** Null for a text item. */
  storagePath: string | null;
  textContent: string | null;
  mimeType: string;
  sizeBytes: number;
  durationSec: number | null;
  widthPx: number | null;
  heightPx: number | null;
  sortOrder: number;
  /** Breaks ties of `sortOrder`. */
  insertionOrder: Generated<number>;
}

export interface MediaTables {
  mediaItems: MediaItemTable;
}

export type MediaItemRow = Selectable<MediaItemTable>;
