import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { MEDIA_KINDS } from '../mediaRules';
import { acceptNumericText, createIntegerRangeSchema, createTextSchema, idSchema } from './fields';

export const mediaKindSchema = z.enum(MEDIA_KINDS, 'The kind must be image, audio, video or text.');
export const textContentSchema = createTextSchema('The text', TEXT_LIMITS.textItem);
const sortOrderSchema = createIntegerRangeSchema('The sort order', 0, 1_000_000);

/** The server stores complete uploads only; `pending` and `failed` exist on the phone. */
export const uploadStateSchema = z.enum(['pending', 'uploaded', 'failed']);
export type UploadState = z.infer<typeof uploadStateSchema>;

export const mediaItemSchema = z.object({
  id: idSchema,
  memoryId: idSchema,
  kind: mediaKindSchema,
  url: z
    .string()
    .nullable()
    .describe('Absolute; signed unless the memory is active. Null for text.'),
  thumbnailUrl: z.string().nullable().describe('A small JPEG of an image item, else null.'),
  textContent: z.string().nullable(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  durationSec: z.int().nullable(),
  widthPx: z.int().nullable().describe('Upright width of an image or video.'),
  heightPx: z.int().nullable(),
  sortOrder: z.int(),
  uploadState: uploadStateSchema,
});
export type MediaItem = z.infer<typeof mediaItemSchema>;

/** The multipart fields that precede the file. */
export const mediaUploadFieldsSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  sortOrder: acceptNumericText(sortOrderSchema).optional(),
  textContent: textContentSchema.optional(),
});
export type MediaUploadFields = z.infer<typeof mediaUploadFieldsSchema>;

export const mediaUpdateSchema = z.object({
  textContent: textContentSchema.optional(),
  sortOrder: sortOrderSchema.optional(),
});
export type MediaUpdate = z.infer<typeof mediaUpdateSchema>;
