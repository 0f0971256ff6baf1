import type { MediaKind } from '@thenabouts/domain';
import type { Generated, Selectable } from 'kysely';

interface MediaItemTable {
  memoryId: string;
  id: string;
  kind: MediaKind;
  /** Relative to the media directory. Null for a text item. */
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

/**
 * Files that may be on disk without an item. An upload adds its row before it moves its files and
 * removes the row with the insertion of its item; a trigger adds one for each deleted item.
 */
interface UnreferencedFileTable {
  storagePath: string;
  createdAt: Generated<Date>;
}

export interface MediaTables {
  mediaItems: MediaItemTable;
  unreferencedFiles: UnreferencedFileTable;
}

export type MediaItemRow = Selectable<MediaItemTable>;
