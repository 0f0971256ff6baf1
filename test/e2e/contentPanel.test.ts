import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { textVariants } from '@/constants/theme';

import { assertClose } from '../support/assertClose';
import { createJpeg } from '../support/memoryActions';
import { waitUntil } from '../support/waitUntil';
import { setUpApp } from './support/app';
import { getButton, revealMemory } from './support/reviewActions';
import { createTouchscreen, locatePoint } from './support/touchscreen';

const app = await setUpApp();

const LONG_TEXT = 'We waited here every morning for the first crossing. '.repeat(40).trim();

const getScrollTop = (locator) => locator.evaluate((element) => element.scrollTop);

async function capturePixels(page, { x, y }) {
  const clip = { x: Math.round(x), y: Math.round(y), width: 16, height: 16 };
  return sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
}

test('the panel shows photo and story, and answers each touch gesture', async () => {
  const memory = await app.createMemory({
    body: LONG_TEXT,
    eraYear: 1964,
    placeLabel: 'Mill Lane',
    media: [
      { kind: 'image', file: await createJpeg({ width: 400, height: 300, background: '#f0f' }) },
      { kind: 'text', textContent: `<b>A note</b> ${LONG_TEXT}` },
    ],
  });
  const phone = await app.openPage({ hasTouch: true });
  const { page } = phone;
  const panel = await revealMemory(phone, memory);
  const touchscreen = await createTouchscreen(page);
  const photo = panel.getByTestId('content-photo');
  const waitForPage = (name) => panel.getByRole('tab', { name, selected: true }).waitFor();

  // Header, photo and story.
  for (const text of [memory.title, '1964 · Mill Lane', 'Shared by Sample contributor']) {
    await panel.getByText(text, { exact: true }).waitFor();
  }
  assert.equal(await photo.locator('img').evaluate((image) => image.naturalWidth), 400);
  const story = panel.getByTestId('content-story');
  assert.equal(await story.innerText(), LONG_TEXT);

  // A pinch zooms about the fingers.
  const initialBox = await photo.boundingBox();
  const center = await locatePoint(photo);
  const getScale = async () => (await photo.boundingBox()).width / initialBox.width;
  const waitForScale = (scale) =>
    waitUntil(async () => Math.abs((await getScale()) - scale) < 0.001);
  const focus = await locatePoint(photo, 0.4);
  await touchscreen.pinchAt(focus, 40, 260);
  await waitUntil(async () => (await getScale()) > 2);
  assertClose((await locatePoint(photo, 0.4)).x, focus.x, 20);

  // One finger pans the zoomed photo up to its edge, and does not turn the page.
  await waitUntil(async () => {
    await touchscreen.dragBy({ ...center, x: center.x + 140 }, -280, 0);
    const rightEdge = await locatePoint(photo, 1);
    return Math.abs(rightEdge.x - (initialBox.x + initialBox.width)) < 1;
  });
  await waitForPage('Page 1 of 2: photo');

  // A double tap zooms out, then in, and a pinch zooms out too.
  await touchscreen.doubleTapAt(center);
  await waitForScale(1);
  await touchscreen.doubleTapAt(focus);
  await waitForScale(2.5);
  assertClose((await locatePoint(photo, 0.4)).x, focus.x, 2);
  await touchscreen.pinchAt(center, 300, 30);
  await waitForScale(1);

  // At "Now" the photo's pixels are the camera's, with nothing between them.
  const slider = panel.getByRole('slider', { name: 'Then and now' });
  const [red, green, blue] = await capturePixels(page, center);
  assert.ok(red > 245 && green < 10 && blue > 245, `rgb=${red},${green},${blue}`);
  await touchscreen.dragBy(await locatePoint(slider, 0.05), 280, 0);
  await waitUntil(async () => (await slider.getAttribute('aria-valuenow')) === '100');
  await panel.evaluate((element) => (element.style.visibility = 'hidden'));
  const cameraPixels = await capturePixels(page, center);
  await panel.evaluate((element) => (element.style.visibility = ''));
  assert.deepEqual(await capturePixels(page, center), cameraPixels);

  // Dragging the slider to the left does not turn the page. It also steps by key.
  await touchscreen.dragBy(await locatePoint(slider, 0.95), -280, 0);
  await slider.press('ArrowRight');
  await waitUntil(() => photo.evaluate((element) => getComputedStyle(element).opacity === '0.9'));
  assert.equal(await slider.getAttribute('aria-valuetext'), 'Old photo 90% visible');

  // A swipe turns the page, text scrolls, and the indicator turns back without a swipe.
  await touchscreen.dragBy({ ...center, x: center.x + 140 }, -280, 0);
  await waitForPage('Page 2 of 2: text');
  const note = panel.getByTestId('content-text');
  await note.click({ trial: true });
  assert.match(await note.innerText(), /^<b>A note<\/b>/);
  await touchscreen.dragBy(await locatePoint(note), 0, -120);
  await waitUntil(() => getScrollTop(note));
  await panel.getByRole('tab', { name: 'Page 1 of 2' }).click();
  await waitUntil(async () => (await photo.boundingBox()).x === initialBox.x);

  // The story scrolls and expands.
  await touchscreen.dragBy(await locatePoint(story, 0.5, 0.9), 0, -80);
  await waitUntil(() => getScrollTop(story));
  const collapsedHeight = (await story.boundingBox()).height;
  assert.equal(Math.round(collapsedHeight) % textVariants.body.lineHeight, 0);
  await getButton(panel, 'Read more of the story').click();
  assert.ok((await story.boundingBox()).height > 3 * collapsedHeight);
  await getButton(panel, 'Show less of the story').click();
  assert.deepEqual(await photo.boundingBox(), initialBox);
});
