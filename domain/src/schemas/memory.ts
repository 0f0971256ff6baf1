import { z } from 'zod';

import { NEARBY_LIMITS, TEXT_LIMITS } from '../limits';
import { MEMORY_STATUSES } from '../memoryStatus';
import {
  acceptNumericText,
  createIntegerRangeSchema,
  createLineSchema,
  createTextSchema,
  eraYearSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  revisionSchema,
  timestampSchema,
} from './fields';
import { mediaItemSchema, mediaKindSchema } from './media';

export const memoryStatusSchema = z.enum(MEMORY_STATUSES);

/** The fields that an owner writes, with the rules that the editor and the server both apply. */
export const memoryContentSchema = z.object({
  title: createLineSchema('The title', TEXT_LIMITS.title),
  body: createTextSchema('The story', TEXT_LIMITS.body),
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeLabel: createLineSchema('The place name', TEXT_LIMITS.placeLabel)
    .nullable()
    .overwrite((label) => (label === '' ? null : label)),
  eraYear: eraYearSchema,
});
export type MemoryContent = z.infer<typeof memoryContentSchema>;
export const MEMORY_CONTENT_FIELDS = memoryContentSchema.keyof().options;

export const memoryCreateSchema = memoryContentSchema.extend({
  body: memoryContentSchema.shape.body.default(''),
  placeLabel: memoryContentSchema.shape.placeLabel.default(null),
  eraYear: memoryContentSchema.shape.eraYear.default(null),
});

export const memoryUpdateSchema = memoryContentSchema
  .partial()
  .extend({ expectedRevision: revisionSchema.optional() });
export type MemoryUpdate = z.infer<typeof memoryUpdateSchema>;

const storedContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeLabel: z.string().nullable(),
  eraYear: z.int().nullable(),
});

/** A memory's content at a moderator's decision. It has no URLs: removed files are gone. */
export const reviewedSnapshotSchema = storedContentSchema.extend({
  authorName: z.string(),
  media: z.array(
    mediaItemSchema.pick({ id: true, kind: true, textContent: true, sortOrder: true }),
  ),
});
export type ReviewedSnapshot = z.infer<typeof reviewedSnapshotSchema>;

export const memorySchema = storedContentSchema.extend({
  id: idSchema,
  status: memoryStatusSchema,
  revision: z.int(),
  authorName: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  submittedAt: timestampSchema.nullable(),
  activatedAt: timestampSchema.nullable(),
  media: z.array(mediaItemSchema).describe('In display order.'),
  ownerId: idSchema.optional().describe('For the owner and moderators only.'),
  rejectReason: z
    .string()
    .nullable()
    .optional()
    .describe('For the owner and moderators only. Kept until the memory is submitted again.'),
  lastReviewedSnapshot: reviewedSnapshotSchema
    .nullable()
    .optional()
    .describe('For moderators only. Null before the first decision.'),
  reportCount: z.int().optional().describe('The number of open reports. Sent with `reports`.'),
  reports: z
    .array(z.object({ reason: z.string(), count: z.int(), lastReportedAt: timestampSchema }))
    .optional()
    .describe(
      'Open reports by reason, most frequent first. For moderators only, in a read of one memory and in the reported list.',
    ),
});
export type Memory = z.infer<typeof memorySchema>;

export const nearbyQuerySchema = z.object({
  lat: acceptNumericText(latitudeSchema),
  lng: acceptNumericText(longitudeSchema),
  radiusM: acceptNumericText(
    createIntegerRangeSchema('The radius', 1, NEARBY_LIMITS.maxRadiusM),
  ).default(NEARBY_LIMITS.defaultRadiusM),
  limit: acceptNumericText(
    createIntegerRangeSchema('The limit', 1, NEARBY_LIMITS.maxCount),
  ).default(NEARBY_LIMITS.defaultCount),
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

export const nearbyMemorySchema = storedContentSchema.omit({ body: true }).extend({
  id: idSchema,
  mediaKinds: z.array(mediaKindSchema),
  distanceM: z.number(),
});
export type NearbyMemory = z.infer<typeof nearbyMemorySchema>;

export const historyEntrySchema = z.object({
  fromStatus: memoryStatusSchema,
  toStatus: memoryStatusSchema,
  reason: z.string().nullable(),
  createdAt: timestampSchema,
  moderatorName: z
    .string()
    .nullable()
    .optional()
    .describe('Who decided. For moderators only; null for an owner’s action.'),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
