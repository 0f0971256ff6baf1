import {
  BYTES_PER_MB,
  MAX_MEDIA_ITEM_COUNT,
  MEDIA_COUNT_MESSAGE,
  PROFILE_QUOTA,
  type FileMediaKind,
  type MediaUploadFields,
} from '@thenabouts/domain';

import type { DatabaseTransaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { editMemory, withOwnedMemory } from '../memories/editMemory';
import type { MemoryTarget } from '../memories/memoryAccess';
import type { StoredMemory } from '../memories/memoryQueries';
import { generateStoragePath, MIME_TYPE_BY_EXTENSION } from './fileNames';
import { buildTextColumns } from './mediaCommands';
import type { MediaItemRow } from './mediaTables';
import { processFile } from './processing/processFile';
import type { ProcessingPaths } from './processing/types';

type ContentColumns = Pick<MediaItemRow, 'mimeType' | 'sizeBytes'> & Partial<MediaItemRow>;

interface AdditionResult {
  memory: StoredMemory;
  isCreated: boolean;
}

function hasMediaItem(memory: StoredMemory, mediaId: string): boolean {
  return memory.media.some((item) => item.id === mediaId);
}

function assertFreeSlot(memory: StoredMemory): void {
  if (memory.media.length >= MAX_MEDIA_ITEM_COUNT) {
    throw new HttpError('rule_not_met', MEDIA_COUNT_MESSAGE);
  }
}

async function assertStorageQuota(transaction: DatabaseTransaction, ownerId: string) {
  const { usedBytes } = await transaction
    .selectFrom('mediaItems')
    .innerJoin('memories', 'memories.id', 'mediaItems.memoryId')
    .select(({ fn }) => fn.sum<number>('sizeBytes').as('usedBytes'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (usedBytes > PROFILE_QUOTA.maxStorageBytes) {
    const limitGb = PROFILE_QUOTA.maxStorageBytes / BYTES_PER_MB / 1024;
    throw new HttpError(
      'rule_not_met',
      `Your memories can hold up to ${limitGb} GB of files. Remove some to add this one.`,
    );
  }
}

/** Takes the file off the cleanup job's list. The row lock lets only one of the two have it. */
async function claimFile(transaction: DatabaseTransaction, storagePath: string): Promise<void> {
  await transaction
    .deleteFrom('unreferencedFiles')
    .where('storagePath', '=', storagePath)
    .returning('storagePath')
    .executeTakeFirstOrThrow(
      () => new HttpError('unavailable', 'This upload took too long. Please try again.'),
    );
}

async function insertMediaItem(
  dependencies: Dependencies,
  target: MemoryTarget,
  { id, kind, sortOrder }: MediaUploadFields,
  columns: ContentColumns,
): Promise<AdditionResult> {
  const { before, after } = await editMemory(dependencies, target, async (transaction, memory) => {
    if (hasMediaItem(memory, id)) return;
    assertFreeSlot(memory);
    const nextSortOrder = (memory.media.at(-1)?.sortOrder ?? -1) + 1;
    await transaction
      .insertInto('mediaItems')
      .values({ ...columns, memoryId: memory.id, id, kind, sortOrder: sortOrder ?? nextSortOrder })
      .execute();
    if (columns.storagePath) {
      await assertStorageQuota(transaction, memory.ownerId);
      await claimFile(transaction, columns.storagePath);
    }
  });
  return { memory: after, isCreated: !hasMediaItem(before, id) };
}

/** The files are durable before the item is committed, so no item ever lacks its file. */
async function addFileItem(
  dependencies: Dependencies,
  target: MemoryTarget,
  fields: MediaUploadFields & { kind: FileMediaKind },
  paths: ProcessingPaths,
): Promise<AdditionResult> {
  const { database, mediaStorage, clock } = dependencies;
  // Spares a repeated or surplus upload the processing. The insertion checks both again.
  const memory = await withOwnedMemory(dependencies, target, (_, stored) =>
    Promise.resolve(stored),
  );
  if (hasMediaItem(memory, fields.id)) return { memory, isCreated: false };
  assertFreeSlot(memory);

  const { extension, ...measurements } = await processFile(paths, fields.kind);
  const storagePath = generateStoragePath(extension);
  const columns = { ...measurements, storagePath, mimeType: MIME_TYPE_BY_EXTENSION[extension] };
  const discardFiles = () => mediaStorage.deleteFiles([storagePath]);

  await database
    .insertInto('unreferencedFiles')
    .values({ storagePath, createdAt: clock.now() })
    .execute();
  await mediaStorage.persistFiles(paths, storagePath).catch(async (error: unknown) => {
    await discardFiles();
    throw error;
  });
  try {
    const result = await insertMediaItem(dependencies, target, fields, columns);
    if (!result.isCreated) await discardFiles();
    return result;
  } catch (error) {
    // After a database error the commit may still have happened, so the cleanup job decides.
    if (error instanceof HttpError) await discardFiles();
    throw error;
  }
}

/**
 * Adds a text item, or the file at `paths.inputPath`. If the memory already has an item with
 * `fields.id`, nothing changes.
 */
export function addMediaItem(
  dependencies: Dependencies,
  target: MemoryTarget,
  fields: MediaUploadFields,
  paths: ProcessingPaths,
): Promise<AdditionResult> {
  const { kind, textContent = '' } = fields;
  return kind === 'text'
    ? insertMediaItem(dependencies, target, fields, buildTextColumns(textContent))
    : addFileItem(dependencies, target, { ...fields, kind }, paths);
}
