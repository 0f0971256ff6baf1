import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listBundleErrors, type BundleSummary } from './exportBundles';

const VALID_BUNDLE: BundleSummary = {
  platform: 'ios',
  format: 'Hermes bytecode',
  sizeMb: 6,
  sourcePaths: ['/app/App.tsx', '/node_modules/library/dev/index.js'],
  fontCount: 1,
};

test('the export check accepts a bundle at the size limit', () => {
  assert.deepEqual(listBundleErrors(VALID_BUNDLE), []);
});

test('the export check names each violation', () => {
  const sourcePaths = ['/dev/testLogins.ts', '/test/fakes/fakeApi.ts', '/backend/src/main.ts'];
  assert.deepEqual(listBundleErrors({ ...VALID_BUNDLE, sizeMb: 6.01, sourcePaths, fontCount: 2 }), [
    ...sourcePaths.map((path) => `The bundle contains ${path}.`),
    'The source map lacks /app/App.tsx.',
    'The bundle has 6.01 MB; the limit is 6 MB.',
    'The bundle ships 2 fonts; expected 1.',
  ]);
});
