import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { lock } from 'proper-lockfile';
import { globSync } from 'tinyglobby';

import { spawnExpo } from '../../../dev/expoCli';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const BUILDS_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/preview-builds');
const SOURCE_PATTERNS = [
  '{app,src,domain/src,dev/web,dev/town}/**',
  'dev/*',
  'package-lock.json',
  'tsconfig.json',
];
const MAX_BUILD_AGE_MS = 3_600_000;
const LOCK_OPTIONS = { stale: 30_000, retries: { retries: 1800, factor: 1, minTimeout: 500 } };

function hashSources() {
  const hash = createHash('sha256');
  const options = { cwd: ROOT_DIRECTORY, ignore: ['**/{node_modules,dist}/**'] };
  for (const filePath of globSync(SOURCE_PATTERNS, options).sort()) {
    hash.update(filePath).update(readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex').slice(0, 16);
}

// A recent build stays, since a test file that started earlier can still be serving it.
async function removeOldBuilds() {
  for (const name of await readdir(BUILDS_DIRECTORY)) {
    const directory = path.join(BUILDS_DIRECTORY, name);
    const { mtimeMs } = await stat(directory);
    if (Date.now() - mtimeMs > MAX_BUILD_AGE_MS) await rm(directory, { recursive: true });
  }
}

async function exportPreview(outputDirectory) {
  // Expo writes an export only inside its project.
  const projectOutputDirectory = path.join(ROOT_DIRECTORY, 'dev/web/dist');
  const expo = spawnExpo('web', ['export', '--platform', 'web'], { stdio: 'pipe' });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(expo.stdout),
    text(expo.stderr),
    once(expo, 'exit'),
  ]);
  if (exitCode !== 0) throw new Error(`expo export gave exitCode=${exitCode}:\n${stdout}${stderr}`);
  await rename(projectOutputDirectory, outputDirectory);
}

/**
 * Returns the directory of a static export of dev/web, built only if its sources have changed.
 * Processes that call this at the same time share one build.
 */
export async function buildPreview() {
  const buildDirectory = path.join(BUILDS_DIRECTORY, hashSources());
  if (existsSync(buildDirectory)) return buildDirectory;

  await mkdir(BUILDS_DIRECTORY, { recursive: true });
  const releaseLock = await lock(BUILDS_DIRECTORY, LOCK_OPTIONS);
  try {
    if (!existsSync(buildDirectory)) {
      await removeOldBuilds();
      await exportPreview(buildDirectory);
    }
    return buildDirectory;
  } finally {
    await releaseLock();
  }
}
