import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStorage {
  /** Removes every file of the items with these `storagePath` values. */
  deleteFiles: (storagePaths: string[]) => Promise<void>;
}

export async function openMediaStorage(directory: string): Promise<MediaStorage> {
  await mkdir(directory, { recursive: true });
  return {
    deleteFiles: async (storagePaths) => {
      await Promise.all(
        storagePaths.map((storagePath) => rm(path.join(directory, storagePath), { force: true })),
      );
    },
  };
}
