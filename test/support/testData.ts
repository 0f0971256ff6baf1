import { existsSync } from 'node:fs';
import path from 'node:path';

const directory = process.env.TEST_DATA_DIRECTORY;

export const hasTestData = Boolean(directory && existsSync(directory));

/** Options for a test that reads real recordings, extracts or phone files. */
export const requiresTestData = { skip: !hasTestData && 'TEST_DATA_DIRECTORY is not set' };

export function resolveTestDataPath(...segments) {
  return path.resolve(directory ?? '', ...segments);
}
