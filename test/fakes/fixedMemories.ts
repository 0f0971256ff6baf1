import {
  computeDestination,
  type Coordinates,
  type MediaItem,
  type Memory,
} from '@thenabouts/domain';

const FIXED_TIMESTAMP = '2026-05-01T10:00:00.000Z';

export function buildFixedId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildMediaItem(
  fields: Pick<MediaItem, 'id' | 'memoryId' | 'kind'> & Partial<MediaItem>,
): MediaItem {
  return {
    url: null,
    thumbnailUrl: null,
    textContent: null,
    mimeType: 'text/plain',
    sizeBytes: 0,
    durationSec: null,
    widthPx: null,
    heightPx: null,
    sortOrder: 0,
    uploadState: 'uploaded',
    ...fields,
  };
}

/** One active memory in each distance band, due north of `center`. */
export function buildFixedMemories(center: Coordinates) {
  const buildMemory = (index: number, title: string, distanceM: number): Memory => ({
    id: buildFixedId(index),
    title,
    body: `What the neighbours still tell about it: ${title}.`,
    ...computeDestination(center, 0, distanceM),
    placeLabel: 'North Road',
    eraYear: 1950 + index,
    status: 'active',
    revision: index,
    authorName: 'Rosa',
    createdAt: FIXED_TIMESTAMP,
    updatedAt: FIXED_TIMESTAMP,
    submittedAt: FIXED_TIMESTAMP,
    activatedAt: FIXED_TIMESTAMP,
    media: [],
  });
  return {
    camera: buildMemory(1, 'The corner bakery', 60),
    walk: buildMemory(2, 'The last tram', 450),
    drive: buildMemory(3, 'Harvest at the mill', 3000),
  };
}
