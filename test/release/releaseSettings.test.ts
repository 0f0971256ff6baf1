import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { PROJECT_DIRECTORY, runExpoCli } from './expoCli';

const outputDirectory = await mkdtemp(join(tmpdir(), 'thenabouts-settings-'));
after(() => rm(outputDirectory, { recursive: true, force: true }));

test('an export fails and names each missing setting', async () => {
  await assert.rejects(
    runExpoCli(['export', '--output-dir', outputDirectory], PROJECT_DIRECTORY, {
      EXPO_PUBLIC_API_URL: '',
      EXPO_PUBLIC_MAPBOX_TOKEN: '',
    }),
    /EXPO_PUBLIC_API_URL is not set.*EXPO_PUBLIC_MAPBOX_TOKEN is not set/s,
  );
});

test('the bundling step of a native release build refuses HTTP and a secret token', async () => {
  const bundlePath = join(outputDirectory, 'main.jsbundle');
  await assert.rejects(
    runExpoCli(
      ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', bundlePath],
      PROJECT_DIRECTORY,
      { EXPO_PUBLIC_API_URL: 'http://api.example.org', EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.placeholder' },
    ),
    /EXPO_PUBLIC_API_URL must be an https:.*EXPO_PUBLIC_MAPBOX_TOKEN is a secret token/s,
  );
});
