import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BYTES_PER_MB } from '@thenabouts/domain';

import { PROJECT_ROOT } from '../support/backendProcess';
import { runExpoCli } from './expoCli';

export const MAX_BUNDLE_SIZE_MB = 6;

const PLATFORMS = ['ios', 'android'];
/** Source map paths are relative to the project directory, with a leading slash. */
const NON_PRODUCTION_SOURCE = /^\/(dev|test|backend)\//;
/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export interface BundleSummary {
  platform: string;
  format: 'Hermes bytecode' | 'JavaScript';
  sizeMb: number;
  sourcePaths: string[];
  fontCount: number;
}

const readJson = async (path: string) => JSON.parse(await readFile(path, 'utf8'));

async function summarizeBundle(outputDirectory: string, platform: string): Promise<BundleSummary> {
  const metadata = await readJson(join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = join(outputDirectory, bundle);
  return {
    platform,
    format: bundle.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript',
    sizeMb: (await stat(bundlePath)).size / BYTES_PER_MB,
    sourcePaths: (await readJson(`${bundlePath}.map`)).sources,
    fontCount: assets.filter(({ ext }: { ext: string }) => ['ttf', 'otf'].includes(ext)).length,
  };
}

/** Exports the release bundles of both platforms into a temporary directory and measures them. */
export async function exportBundles(): Promise<BundleSummary[]> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'thenabouts-export-'));
  try {
    await runExpoCli(
      [
        'export',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
        '--source-maps',
        '--output-dir',
        outputDirectory,
      ],
      PROJECT_ROOT,
    );
    return await Promise.all(
      PLATFORMS.map((platform) => summarizeBundle(outputDirectory, platform)),
    );
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

export function listBundleErrors({ sizeMb, sourcePaths, fontCount }: BundleSummary): string[] {
  const errors = sourcePaths
    .filter((path) => NON_PRODUCTION_SOURCE.test(path))
    .map((path) => `The bundle contains ${path}.`);
  // Guards the check above against a change of the path format.
  if (!sourcePaths.includes('/app/App.tsx')) errors.push('The source map lacks /app/App.tsx.');
  if (sizeMb > MAX_BUNDLE_SIZE_MB) {
    errors.push(`The bundle has ${sizeMb.toFixed(2)} MB; the limit is ${MAX_BUNDLE_SIZE_MB} MB.`);
  }
  if (fontCount !== 1) errors.push(`The bundle ships ${fontCount} fonts; expected 1.`);
  return errors;
}
