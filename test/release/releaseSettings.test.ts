import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { PROJECT_ROOT, spawnCommand } from '../support/backendProcess';
import { runExpoCli } from './expoCli';

const outputDirectory = await mkdtemp(join(tmpdir(), 'thenabouts-settings-'));
after(() => rm(outputDirectory, { recursive: true, force: true }));

test('an export fails and names each missing setting', async () => {
  await assert.rejects(
    runExpoCli(['export', '--output-dir', outputDirectory], PROJECT_ROOT, {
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
      PROJECT_ROOT,
      { EXPO_PUBLIC_API_URL: 'http://api.example.org', EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.placeholder' },
    ),
    /EXPO_PUBLIC_API_URL must be an https:.*EXPO_PUBLIC_MAPBOX_TOKEN is a secret token/s,
  );
});

test('a change of either setting invalidates the bundler’s cache', async () => {
  const command = [process.execPath, '--print', "require('./metro.config.cjs').cacheVersion"];
  const { output } = await spawnCommand(command, {
    EXPO_PUBLIC_API_URL: 'https://second.example.org',
    EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.second',
  }).completion;
  assert.match(output, /https:\/\/second\.example\.org,pk\.second/);
});
