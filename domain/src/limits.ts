export const BYTES_PER_MB = 2 ** 20;

export interface LengthLimit {
  readonly min: number;
  readonly max: number;
}

/** Lengths in Unicode code points, measured by `measureTextLength`. */
export const TEXT_LIMITS = {
  title: { min: 3, max: 80 },
  body: { min: 0, max: 5000 },
  textItem: { min: 1, max: 5000 },
  placeLabel: { min: 0, max: 200 },
  displayName: { min: 2, max: 40 },
  reason: { min: 1, max: 200 },
  searchQuery: { min: 1, max: 100 },
} as const satisfies Record<string, LengthLimit>;

/** Shortest body that lets a memory without media items be submitted. */
export const MIN_SUBMITTABLE_BODY_LENGTH = 20;
export const MIN_ERA_YEAR = 1800;

export const MAX_MEDIA_ITEM_COUNT = 6;
export const MEDIA_LIMITS = {
  image: {
    maxSizeBytes: 15 * BYTES_PER_MB,
    maxLongEdgePx: 2048,
    maxPixelCount: 210_000_000,
    maxHeicPixelCount: 50_000_000,
  },
  audio: { maxSizeBytes: 20 * BYTES_PER_MB, maxDurationSec: 600 },
  video: { maxSizeBytes: 100 * BYTES_PER_MB, maxDurationSec: 120 },
} as const;

export const PROFILE_QUOTA = {
  maxMemoryCount: 500,
  maxStorageBytes: 5 * 1024 * BYTES_PER_MB,
} as const;

export const NEARBY_LIMITS = {
  defaultRadiusM: 5000,
  maxRadiusM: 50_000,
  defaultCount: 50,
  maxCount: 200,
} as const;

export const MODERATION_PAGE_SIZE = 50;
export const MAX_SEARCH_RESULT_COUNT = 10;
/** Longest straight-line distance between the endpoints of a walking route. */
export const MAX_ROUTE_SPAN_M = 5000;
