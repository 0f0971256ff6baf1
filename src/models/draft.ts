import {
  idSchema,
  mediaKindSchema,
  memorySchema,
  memoryStatusSchema,
  timestampSchema,
  type Memory,
} from '@thenabouts/domain';
import { z } from 'zod';

const draftSpotSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  placeLabel: z.string().nullable(),
  /** False until reverse geocoding has answered for these coordinates. */
  isLabelResolved: z.boolean(),
});
export type DraftSpot = z.infer<typeof draftSpotSchema>;

/** The form as it was typed. Any field can be invalid. */
const draftFieldsSchema = z.object({
  title: z.string(),
  body: z.string(),
  year: z.string(),
  spot: draftSpotSchema.nullable(),
});
export type DraftFields = z.infer<typeof draftFieldsSchema>;

const syncFailureSchema = z.object({ message: z.string(), isTransient: z.boolean() });
export type SyncFailure = z.infer<typeof syncFailureSchema>;

const draftItemSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  sortOrder: z.int(),
  textContent: z.string().nullable(),
  durationSec: z.number().nullable(),
  /** The phone's copy. Null for text, and once the server has the item. */
  file: z.object({ name: z.string(), mimeType: z.string() }).nullable(),
  /** An upload was started, so the server can have the item even without a reply. */
  wasSent: z.boolean(),
  failure: syncFailureSchema.extend({ attemptCount: z.int() }).nullable(),
});
export type DraftItem = z.infer<typeof draftItemSchema>;

/** The phone's working copy of a memory in any status. This schema is the storage format. */
export const draftSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  updatedAt: timestampSchema,
  fields: draftFieldsSchema,
  items: z.array(draftItemSchema),
  /** Tombstones. One is kept until the server lacks its item after `expiresAtMs`. */
  removedItems: z.array(z.object({ id: idSchema, expiresAtMs: z.number() })),
  /** The server's last reply, and the base of the three-way merge. Null before creation. */
  serverCopy: memorySchema.nullable(),
  /** Values sent since `serverCopy`, which identify an own write whose reply was lost. */
  sentValues: z.array(z.object({ key: z.string(), value: z.string(), expiresAtMs: z.number() })),
  /** Field names and text item ids that were changed both here and on another device. */
  conflictKeys: z.array(z.string()),
  /** The status in which the owner agreed to send the changes. Null keeps them on the phone. */
  approvedStatus: memoryStatusSchema.nullable(),
  isDeletedElsewhere: z.boolean(),
  /** A system picker or the recorder is open for this draft, or its result is being imported. */
  isPicking: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftContent = Pick<Draft, 'fields' | 'items'>;

export interface DraftState {
  /** The drafts of every profile on this phone, by id. Readers filter by `ownerId`. */
  drafts: Record<string, Draft>;
  /** The signed-in profile's last list from the server; null before the first. */
  serverMemories: Memory[] | null;
  /** Why the last sync of a draft stopped, by draft id. */
  syncFailures: Record<string, SyncFailure | undefined>;
  /** The one upload in flight. */
  upload: { draftId: string; itemId: string; fraction: number } | null;
  /** The last write to the phone's storage failed, as on a full disk. */
  hasStorageError: boolean;
}

export interface DraftStateContainer {
  getState: () => DraftState;
  setState: (state: Partial<DraftState>) => void;
}
