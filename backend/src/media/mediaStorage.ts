import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../operatorError';
import { withOpenFile } from './fileAccess';
import { getThumbnailPath } from './fileNames';
import type { ProcessingPaths } from './processing/types';

const TEMPORARY_FILE_PATTERN = /^[\da-f-]{36}\.(input|output|thumbnail)$/;

export interface MediaStorage {
  /** The absolute directory to which every `storagePath` is relative. */
  directory: string;
  /** Gives `operation` unused paths, and removes the files at them when it settles. */
  withTemporaryFiles: <Result>(
    operation: (paths: ProcessingPaths) => Promise<Result>,
  ) => Promise<Result>;
  /** Moves processed files to `storagePath`. Once it resolves, they survive a power cut. */
  persistFiles: (paths: ProcessingPaths, storagePath: string) => Promise<void>;
  /** Removes every file of the items with these `storagePath` values. */
  deleteFiles: (storagePaths: string[]) => Promise<void>;
  deleteTemporaryFiles: (modifiedBefore: Date) => Promise<void>;
}

function syncToDisk(fileOrDirectory: string): Promise<void> {
  return withOpenFile(fileOrDirectory, 'r', (handle) => handle.sync());
}

async function removeFiles(filePaths: string[]): Promise<void> {
  await Promise.all(filePaths.map((filePath) => rm(filePath, { force: true })));
}

export async function openMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  const directory = path.resolve(mediaDirectory);
  const temporaryDirectory = path.join(directory, 'tmp');
  try {
    await mkdir(temporaryDirectory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `MEDIA_DIRECTORY=${directory} is not a writable directory (${code}). Create it and give this user write access.`,
    );
  }

  async function moveFile(sourcePath: string, storagePath: string): Promise<void> {
    await syncToDisk(sourcePath);
    await rename(sourcePath, path.join(directory, storagePath));
  }

  return {
    directory,

    async withTemporaryFiles(operation) {
      const basePath = path.join(temporaryDirectory, randomUUID());
      const paths = {
        inputPath: `${basePath}.input`,
        outputPath: `${basePath}.output`,
        thumbnailPath: `${basePath}.thumbnail`,
      };
      try {
        return await operation(paths);
      } finally {
        await removeFiles(Object.values(paths));
      }
    },

    async persistFiles(paths, storagePath) {
      const parentDirectory = path.dirname(path.join(directory, storagePath));
      await mkdir(parentDirectory, { recursive: true });
      await moveFile(paths.outputPath, storagePath);
      const thumbnailPath = getThumbnailPath(storagePath);
      if (thumbnailPath) await moveFile(paths.thumbnailPath, thumbnailPath);
      await syncToDisk(parentDirectory);
      await syncToDisk(directory);
    },

    deleteFiles: (storagePaths) =>
      removeFiles(
        [...storagePaths, ...storagePaths.map(getThumbnailPath)]
          .filter((filePath) => filePath !== null)
          .map((filePath) => path.join(directory, filePath)),
      ),

    async deleteTemporaryFiles(modifiedBefore) {
      for (const fileName of await readdir(temporaryDirectory)) {
        if (!TEMPORARY_FILE_PATTERN.test(fileName)) continue;
        const filePath = path.join(temporaryDirectory, fileName);
        // An upload may have finished and removed the file since the listing.
        const stats = await stat(filePath).catch(() => null);
        if (stats && stats.mtime < modifiedBefore) await removeFiles([filePath]);
      }
    },
  };
}
