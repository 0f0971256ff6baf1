import { open } from 'node:fs/promises';

import type { Queryable } from '../../database/database';
import { OperatorError } from '../../operatorError';
import { InvalidExtractError } from '../osm/elements';
import { createPbfSource } from '../osm/pbfSource';
import { importStreets, type ImportSummary } from './importStreets';

/** The share of the progress that reading takes; writing takes the rest. */
const READ_PROGRESS_SHARE = 0.5;

/** Replaces the street data. An unusable file rejects with an `OperatorError`. */
export async function importOsmFile(
  database: Queryable,
  filePath: string,
  onProgress?: (fraction: number) => void,
): Promise<ImportSummary> {
  const createError = (problem: string) =>
    new OperatorError(`The file ${filePath} ${problem} The street data is unchanged.`);
  const file = await open(filePath).catch(({ code }: NodeJS.ErrnoException) => {
    throw createError(code === 'ENOENT' ? 'does not exist.' : `cannot be opened (${code}).`);
  });
  try {
    const source = await createPbfSource(file, (fraction) =>
      onProgress?.(fraction * READ_PROGRESS_SHARE),
    );
    return await importStreets(database, source, (fraction) =>
      onProgress?.(READ_PROGRESS_SHARE + fraction * (1 - READ_PROGRESS_SHARE)),
    );
  } catch (error) {
    throw error instanceof InvalidExtractError ? createError(error.message) : error;
  } finally {
    await file.close();
  }
}
