import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveMediaFixturePath(fileName) {
  return path.join(import.meta.dirname, '../fixtures/media', fileName);
}

export function readMediaFixture(fileName) {
  return readFileSync(resolveMediaFixturePath(fileName));
}

/** The sorted absolute paths of all files in the media directory, temporary ones included. */
export function listMediaFiles({ mediaDirectory }) {
  return readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
