import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { BYTES_PER_MB, UNSUPPORTED_FILE_MESSAGE } from '@thenabouts/domain';

import { encodeWav } from '../../../dev/encodeWav';
import { addEditList, generateRecording, openMediaInput } from '../../support/generateMedia';
import { setUpMediaBackend } from '../../support/mediaBackend';
import { readMediaFixture } from '../../support/mediaFiles';
import { createJpeg } from '../../support/memoryActions';
import { requiresTestData, resolveTestDataPath } from '../../support/testData';

const { storeFile, expectRefusal } = await setUpMediaBackend();
const PRIVATE_TAG_PATTERN =
  /SecretDevice|[+-]\d\d\.\d{4,}[+-]\d{3}\.\d|com\.apple|com\.android|\0\0.(loci|udta)/s;

async function listCodecs(bytes) {
  const tracks = await openMediaInput(bytes).getTracks();
  return Promise.all(tracks.map((track) => track.getCodec()));
}

async function assertStoredWithoutTags(file, mimeType, extension, codecs, durationSec = 2) {
  assert.ok(PRIVATE_TAG_PATTERN.test(file.toString('latin1')));
  const item = await storeFile(mimeType.split('/')[0], file, 'Fête.JPG');
  assert.ok(!PRIVATE_TAG_PATTERN.test(item.bytes.toString('latin1')));
  assert.ok(!item.bytes.includes('IHDR'), 'The cover art was kept.');
  assert.deepEqual(
    [item.mimeType, path.extname(new URL(item.url).pathname), item.durationSec, item.thumbnailUrl],
    [mimeType, extension, durationSec, null],
  );
  assert.deepEqual(await listCodecs(item.bytes), codecs);
  return item;
}

for (const [fileName, ...expected] of [
  ['tone.m4a', 'audio/mp4', '.m4a', ['aac']],
  ['tone.mp3', 'audio/mpeg', '.mp3', ['mp3']],
  ['tone.wav', 'audio/wav', '.wav', ['pcm-u8']],
  ['cover-art.m4a', 'audio/mp4', '.m4a', ['aac']],
  ['cover-art.mp3', 'audio/mpeg', '.mp3', ['mp3']],
  ['cover-track.m4a', 'audio/mp4', '.m4a', ['aac']],
  ['clip.mp4', 'video/mp4', '.mp4', ['avc', 'aac']],
  ['silent-fragmented.mp4', 'video/mp4', '.mp4', ['avc']],
  ['pcm-sound.mov', 'video/quicktime', '.mov', ['avc', 'pcm-s16']],
  ['data-track.mov', 'video/mp4', '.mp4', ['hevc', 'aac']],
]) {
  test(`stores ${fileName} without its tags`, async () => {
    await assertStoredWithoutTags(readMediaFixture(fileName), ...expected);
  });
}

test('stores a Voice Memos file without its location', requiresTestData, async () => {
  const file = readFileSync(resolveTestDataPath('media', 'audio.m4a'));
  await assertStoredWithoutTags(file, 'audio/mp4', '.m4a', ['aac'], 1);
});

test('stores an Android video upright and without its location', requiresTestData, async () => {
  const file = readFileSync(resolveTestDataPath('media', 'nokia-6.1.mp4'));
  const item = await assertStoredWithoutTags(file, 'video/mp4', '.mp4', ['avc', 'aac']);
  assert.deepEqual([item.widthPx, item.heightPx], [1080, 1920]);
});

function replaceText(file, pattern, replacement) {
  const text = file.toString('latin1');
  assert.ok(text.includes(pattern));
  return Buffer.from(text.replaceAll(pattern, replacement), 'latin1');
}

test('drops a timed-metadata track', async () => {
  const withHandler = replaceText(readMediaFixture('data-track.mov'), 'mhlrtmcd', 'mhlrmeta');
  const { bytes } = await storeFile('video', replaceText(withHandler, 'tmcd', 'mebx'));
  assert.deepEqual(await listCodecs(bytes), ['hevc', 'aac']);
  assert.ok(!bytes.includes('mebx'));
});

test('drops a spatial audio track only if another track has the sound', async () => {
  const { bytes } = await storeFile(
    'video',
    replaceText(readMediaFixture('two-sounds.mov'), 'alac', 'apac'),
  );
  assert.deepEqual(await listCodecs(bytes), ['avc', 'aac']);
  const spatialOnly = replaceText(readMediaFixture('pcm-sound.mov'), 'sowt', 'apac');
  assert.match(await expectRefusal('video', spatialOnly, 'unsupported_type'), /AAC/);
});

test('keeps the rotation, drops the track name and puts the index first', async () => {
  const file = await generateRecording('video', {
    durationSec: 2,
    rotation: 90,
    name: 'SecretDevice',
  });
  const { bytes, widthPx, heightPx } = await assertStoredWithoutTags(file, 'video/mp4', '.mp4', [
    'avc',
  ]);
  assert.deepEqual([widthPx, heightPx], [48, 64]);
  const track = await openMediaInput(bytes).getPrimaryVideoTrack();
  assert.equal(await track.getRotation(), 90);
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
});

for (const [kind, limitSec, limitPattern] of [
  ['audio', 600, /10 minutes/],
  ['video', 120, /2 minutes/],
]) {
  test(`measures ${kind} against the duration limit, whatever its header says`, async () => {
    async function generateWithWrongHeader(durationSec) {
      const file = await generateRecording(kind, { durationSec });
      for (const boxType of ['mvhd', 'mdhd'])
        file.writeUInt32BE(1000, file.lastIndexOf(boxType) + 20);
      return file;
    }
    const item = await storeFile(kind, await generateWithWrongHeader(limitSec + 0.4));
    assert.equal(item.durationSec, limitSec);
    assert.ok((await openMediaInput(item.bytes).computeDuration()) > limitSec);
    const longFile = await generateWithWrongHeader(limitSec + 0.7);
    assert.match(await expectRefusal(kind, longFile, 'too_large'), limitPattern);
  });
}

const uneditedVideo = await generateRecording('video', { durationSec: 130 });
const editVideo = (...entries) => addEditList(uneditedVideo, entries);

for (const [name, file] of [
  ['an end', editVideo([0, 30])],
  ['both ends', editVideo([50, 30])],
  ['an end, after a delayed start', editVideo([null, 2], [0, 30])],
  ['an end, in adjoining parts', editVideo([10, 10], [20, 20])],
]) {
  test(`neither counts nor stores what an edit list trims from ${name}`, async () => {
    const { bytes, durationSec } = await storeFile('video', file);
    const track = await openMediaInput(bytes).getPrimaryVideoTrack();
    assert.deepEqual([durationSec, (await track.computePacketStats()).packetCount], [30, 300]);
  });
}

test('refuses a video whose hidden parts a copy would publish', async () => {
  const mutedEnding = readMediaFixture('clip.mp4');
  mutedEnding.writeUInt32BE(500, mutedEnding.lastIndexOf('elst') + 12);
  for (const file of [editVideo([0, 10], [20, 10]), editVideo([0, 10, 0.5]), mutedEnding]) {
    assert.match(await expectRefusal('video', file, 'unsupported_type'), /cut or joined/);
  }
});

test('stores joined MP3 files whole, or refuses them if their formats differ', async () => {
  const joinFixtures = (...fileNames) => Buffer.concat(fileNames.map(readMediaFixture));
  assert.equal((await storeFile('audio', joinFixtures('tone.mp3', 'tone.mp3'))).durationSec, 4);
  const mixedFile = joinFixtures('cover-art.mp3', 'tone.mp3');
  assert.match(await expectRefusal('audio', mixedFile, 'unsupported_type'), /cut or joined/);
});

test('refuses a video with an impossible pixel aspect ratio', async () => {
  const file = readMediaFixture('clip.mp4');
  file.writeUInt32BE(2 ** 31 - 1, file.indexOf('pasp') + 4);
  assert.match(await expectRefusal('video', file, 'unsupported_type'), /damaged/);
});

test('refuses a file over the size limit and names the limit', async () => {
  const wav = encodeWav(new Float32Array(8000), 8000);
  const largeAudio = Buffer.concat([wav], 20 * BYTES_PER_MB + 1);
  assert.match(await expectRefusal('audio', largeAudio, 'too_large'), /20 MB/);
  const largeVideo = Buffer.concat([readMediaFixture('clip.mp4')], 130 * BYTES_PER_MB);
  assert.match(await expectRefusal('video', largeVideo, 'too_large'), /100 MB/);
});

for (const [name, kind, file, expectedMessage] of [
  ['WebM', 'video', readMediaFixture('clip.webm'), UNSUPPORTED_FILE_MESSAGE],
  ['text', 'audio', Buffer.from('Not a recording. '.repeat(500)), UNSUPPORTED_FILE_MESSAGE],
  ['an unplayable video codec', 'video', readMediaFixture('mpeg4.mp4'), 'H.264'],
  ['an unplayable audio codec', 'audio', readMediaFixture('lossless.m4a'), 'AAC'],
  ['an ADPCM WAV', 'audio', readMediaFixture('tone.wav').fill(0x11, 20, 21), 'AAC'],
  ['a 64-bit WAV', 'audio', readMediaFixture('tone.wav').fill(3, 20, 21).fill(64, 34, 35), 'AAC'],
  ['a video that would lose a sound track', 'video', readMediaFixture('two-sounds.mov'), 'AAC'],
  [
    'a video cut after its index',
    'video',
    readMediaFixture('clip.mp4').subarray(0, -20),
    'damaged',
  ],
  [
    'audio cut before its index',
    'audio',
    readMediaFixture('tone.m4a').subarray(0, 2000),
    'damaged',
  ],
  ['a WAV without samples', 'audio', encodeWav(new Float32Array(0), 8000), 'damaged'],
  ['a video sent as audio', 'audio', readMediaFixture('clip.mp4'), 'is a video, not a recording'],
  ['a video sent as an image', 'image', readMediaFixture('clip.mp4'), 'is a video, not a photo'],
  ['audio sent as a video', 'video', readMediaFixture('tone.m4a'), 'is a recording, not a video'],
  ['an image sent as a video', 'video', await createJpeg(), 'is a photo, not a video'],
]) {
  test(`refuses ${name}`, async () => {
    const message = await expectRefusal(kind, file, 'unsupported_type');
    assert.ok(message.includes(expectedMessage), message);
  });
}
