import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { EMPTY_FILE_MESSAGE, MEDIA_LIMITS, UNSUPPORTED_FILE_MESSAGE } from '@thenabouts/domain';
import sharp from 'sharp';

import { convertHeic } from '../../../backend/src/media/processing/convertHeic';
import { createImage } from '../../support/generateMedia';
import { expectSuccess } from '../../support/httpClient';
import { setUpMediaBackend } from '../../support/mediaBackend';
import { readMediaFixture, resolveMediaFixturePath } from '../../support/mediaFiles';
import { createJpeg } from '../../support/memoryActions';
import { requiresTestData, resolveTestDataPath } from '../../support/testData';

const { backend, storeFile, expectRefusal } = await setUpMediaBackend();
const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const OCHRE = [192, 128, 64];

async function storeImage(file, expectedSize, fileName) {
  const item = await storeFile('image', file, fileName);
  const { format, space, width, height, exif, xmp, iptc, icc } = await sharp(item.bytes).metadata();
  assert.deepEqual([format, space, item.mimeType], ['jpeg', 'srgb', 'image/jpeg']);
  assert.deepEqual([width, height], expectedSize);
  assert.deepEqual([item.widthPx, item.heightPx], expectedSize);
  assert.equal(exif ?? xmp ?? iptc ?? icc, undefined);
  assert.ok(!item.bytes.includes('SecretDevice'));
  assert.match(item.url, /\.jpg\?/);
  return item;
}

async function assertPixel({ bytes }, [left, top], expected, tolerance = 10) {
  const actual = [
    ...(await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
  ];
  assert.ok(
    expected.every((value, channel) => Math.abs(value - actual[channel]) <= tolerance),
    `The pixel at (${left}, ${top}) is ${actual}; expected ${expected}.`,
  );
}

for (const [fileName, expectedSize] of [
  ['iphone4-gps.jpg', [1296, 968]],
  ['samsung-orientation6.jpg', [1536, 2048]],
  ['IMG_1034.heic', [2048, 1536]],
]) {
  test(`stores ${fileName} upright and without metadata`, requiresTestData, async () => {
    const file = readFileSync(resolveTestDataPath('media', fileName));
    assert.ok((await sharp(file).metadata()).exif);
    await storeImage(file, expectedSize, fileName);
    const truncatedFile = file.subarray(0, file.length / 2);
    assert.match(await expectRefusal('image', truncatedFile, 'unsupported_type'), /damaged/);
  });
}

test('applies the rotation of a portrait HEIC', requiresTestData, async () => {
  const file = readFileSync(resolveTestDataPath('media', 'IMG_1034.heic'));
  const quarterTurnCount = 3;
  file[file.indexOf('irot') + 4] = quarterTurnCount;
  await storeImage(file, [1536, 2048]);
});

test('applies the EXIF orientation and removes the location', async () => {
  const file = await createImage(40, 40, 'red')
    .extend({ right: 40, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD0: { Model: 'SecretDevice' }, IFD3: { GPSLatitude: '48/1 51/1 30/1' } })
    .jpeg()
    .toBuffer();
  assert.ok(file.includes('SecretDevice'));
  const item = await storeImage(file, [40, 80]);
  await assertPixel(item, [20, 10], RED);
  await assertPixel(item, [20, 70], BLUE);
});

test('ignores the file name', async () => {
  const png = await createImage(30, 20).png().toBuffer();
  for (const fileName of [
    'scan.mp4',
    'SCAN.PNG',
    'scan',
    'Grand-mère à l’été.jpg',
    '../../a.png',
  ]) {
    await storeImage(png, [30, 20], fileName);
  }
});

test('decodes a HEIC that is named .jpeg', async () => {
  const item = await storeImage(readMediaFixture('photo.heic'), [128, 64], 'photo.jpeg');
  await assertPixel(item, [20, 30], RED);
  await assertPixel(item, [100, 30], BLUE);
});

test('carries the colour profile of a HEIC into the conversion to sRGB', async () => {
  const { icc } = await sharp(
    await createImage(8, 8).withIccProfile('p3').jpeg().toBuffer(),
  ).metadata();
  const inputPath = resolveMediaFixturePath('photo.heic');
  const jpeg = await convertHeic({ inputPath, iccProfile: icc });
  assert.deepEqual((await sharp(jpeg).metadata()).icc, icc);
});

for (const [name, image, expectedColor, tolerance] of [
  ['a grey PNG', createImage(30, 20, '#777').toColourspace('b-w').png(), [119, 119, 119]],
  ['a 16-bit grey PNG', createImage(30, 20, '#777').toColourspace('grey16').png(), [119, 119, 119]],
  ['a transparent PNG', createImage(30, 20, '#0000', 4).png(), [255, 255, 255]],
  [
    'a transparent grey PNG',
    createImage(30, 20, '#0000', 4).toColourspace('b-w').png(),
    [255, 255, 255],
  ],
  [
    'a transparent 16-bit PNG',
    createImage(30, 20, '#0000', 4).toColourspace('rgb16').png(),
    [255, 255, 255],
  ],
  [
    'a 16-bit PNG with a profile',
    createImage(30, 20).toColourspace('rgb16').withIccProfile('srgb').png(),
    OCHRE,
    3,
  ],
  [
    'an interlaced palette PNG',
    createImage(30, 20).png({ palette: true, progressive: true }),
    OCHRE,
  ],
  ['a CMYK JPEG', createImage(30, 20).toColourspace('cmyk').jpeg(), OCHRE, 20],
  ['a Display P3 JPEG', createImage(30, 20).withIccProfile('p3').jpeg(), OCHRE, 3],
  ['a progressive JPEG', createImage(30, 20).jpeg({ progressive: true }), OCHRE],
]) {
  test(`keeps the colours of ${name}`, async () => {
    const item = await storeImage(await image.toBuffer(), [30, 20]);
    await assertPixel(item, [15, 10], expectedColor, tolerance);
  });
}

test('accepts a JPEG with stray bytes between its segments', async () => {
  const jpeg = await createJpeg();
  const scanOffset = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  const parts = [jpeg.subarray(0, scanOffset), Buffer.from([1, 2]), jpeg.subarray(scanOffset)];
  await storeImage(Buffer.concat(parts), [32, 24]);
});

test('shrinks a 108 MP photo and makes its thumbnail', async () => {
  const file = await createImage(12_000, 9000).jpeg({ optimiseCoding: false }).toBuffer();
  const { thumbnailUrl } = await storeImage(file, [2048, 1536]);
  const { width, height } = await sharp(
    await expectSuccess(backend.visitor.get(thumbnailUrl)),
  ).metadata();
  assert.deepEqual([width, height], [480, 360]);
});

test('accepts exactly 15 MB and refuses one byte more', async () => {
  const file = Buffer.concat([await createJpeg()], MEDIA_LIMITS.image.maxSizeBytes + 1);
  await storeImage(file.subarray(0, -1), [32, 24]);
  assert.match(await expectRefusal('image', file, 'too_large'), /15 MB/);
});

test('refuses an image over the pixel limit from its header', async () => {
  for (const [options, frameMarker, expectedLimit] of [
    [{}, 0xc0, /210 megapixels/],
    [{ progressive: true, chromaSubsampling: '4:4:4' }, 0xc2, /109 megapixels/],
  ]) {
    const jpeg = await createImage(8, 8).jpeg(options).toBuffer();
    const frameOffset = jpeg.indexOf(Buffer.from([0xff, frameMarker]));
    for (const offset of [5, 7]) jpeg.writeUInt16BE(14_500, frameOffset + offset);
    assert.match(await expectRefusal('image', jpeg, 'too_large'), expectedLimit);
  }

  const heic = readMediaFixture('photo.heic');
  for (const offset of [8, 12]) heic.writeUInt32BE(7100, heic.indexOf('ispe') + offset);
  assert.match(await expectRefusal('image', heic, 'too_large'), /50 megapixels/);
});

test('refuses an empty or truncated image', async () => {
  assert.equal(await expectRefusal('image', Buffer.alloc(0), 'invalid_input'), EMPTY_FILE_MESSAGE);
  const png = await createImage(400, 300).png().toBuffer();
  const jpeg = await createJpeg({ width: 400, height: 300 });
  for (const file of [png, jpeg, readMediaFixture('photo.heic')]) {
    const truncatedFile = file.subarray(0, file.length * 0.9);
    assert.match(
      await expectRefusal('image', truncatedFile, 'unsupported_type'),
      /photo is damaged/,
    );
  }
});

test('refuses other types and names the supported ones', async () => {
  for (const file of [
    ...(await Promise.all(
      ['gif', 'webp', 'tiff', 'avif'].map((format) =>
        createImage(16, 16).toFormat(format).toBuffer(),
      ),
    )),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    Buffer.from('%PDF-1.7'),
    Buffer.from('x'),
  ]) {
    assert.equal(await expectRefusal('image', file, 'unsupported_type'), UNSUPPORTED_FILE_MESSAGE);
  }
});
