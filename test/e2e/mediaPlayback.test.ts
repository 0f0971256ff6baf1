import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';

import { setUpMediaBackend } from '../support/mediaBackend';
import { readMediaFixture } from '../support/mediaFiles';
import { requiresTestData, resolveTestDataPath } from '../support/testData';
import { launchChromium } from './support/browser';

const browser = await launchChromium();
after(() => browser.close());
const { backend, storeFile } = await setUpMediaBackend();
const page = await browser.newPage();
// The backend's resource policy admits pages of its own origin only.
const pageUrl = `${backend.url}/player`;
await page.route(pageUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
await page.goto(pageUrl);

async function playToEnd(url) {
  const player = Object.assign(document.createElement('video'), { src: url });
  player.playbackRate = 4;
  await new Promise((resolve, reject) => {
    player.addEventListener('ended', resolve);
    player.addEventListener('error', () => reject(new Error(player.error.message)));
    player.play().catch(reject);
  });
  return {
    durationSec: Math.round(player.duration),
    widthPx: player.videoWidth || null,
    heightPx: player.videoHeight || null,
    hasSound: player.webkitAudioDecodedByteCount > 0,
  };
}

async function assertPlayback(fileName, file) {
  const kind = /\.(mp4|mov)$/.test(fileName) ? 'video' : 'audio';
  const { url, durationSec, widthPx, heightPx } = await storeFile(kind, file);
  const hasSound = !fileName.startsWith('silent');
  assert.deepEqual(await page.evaluate(playToEnd, url), {
    durationSec,
    widthPx,
    heightPx,
    hasSound,
  });
}

for (const fileName of [
  'tone.m4a',
  'tone.mp3',
  'tone.wav',
  'cover-art.m4a',
  'cover-art.mp3',
  'clip.mp4',
  'silent-fragmented.mp4',
  'pcm-sound.mov',
]) {
  test(`the stored form of ${fileName} plays to its end`, () =>
    assertPlayback(fileName, readMediaFixture(fileName)));
}

for (const fileName of ['audio.m4a', 'nokia-6.1.mp4']) {
  test(`the stored form of ${fileName} plays to its end`, requiresTestData, () =>
    assertPlayback(fileName, readFileSync(resolveTestDataPath('media', fileName))),
  );
}
