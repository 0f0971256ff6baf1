import { rmSync } from 'node:fs';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

const OUTPUT_DIRECTORY = 'dist';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  // A worker thread loads its own file, which must lie beside main.js.
  entryPoints: ['src/main.ts', 'src/media/processing/mediaWorker.ts'],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain workspace exports TypeScript source, which Node cannot load, so it is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@thenabouts/domain'),
  logLevel: 'info',
});
