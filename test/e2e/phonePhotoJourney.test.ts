import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import sharp from 'sharp';

import { computeMean } from '../benchmark/report';
import { requiresTestData, resolveTestDataPath } from '../support/testData';
import { waitUntil } from '../support/waitUntil';
import { setUpApp } from './support/app';
import { attachFile, fillMemory, submitMemory } from './support/editorActions';
import { getFooterIcon, selectPin } from './support/mapActions';
import { enterSignInCode, requestSignInCode } from './support/signInActions';

const app = await setUpApp();
const STORY = 'We queued here every Saturday for the first warm loaf.';

/** Mean absolute difference of the two images' channels, from 0 to 255, at 16 by 16 pixels. */
async function measureImageDifference(...images) {
  const [left, right] = await Promise.all(
    images.map((image) => image.resize(16, 16, { fit: 'fill' }).removeAlpha().raw().toBuffer()),
  );
  return computeMean([...left].map((value, index) => Math.abs(value - right[index])));
}

/** A new contributor shares `sidewaysPhoto`, a moderator activates it and a visitor reveals it. */
async function assertRevealedUpright(sidewaysPhoto) {
  const { page } = await app.openPage();
  await page.getByRole('button', { name: 'Add a memory' }).click();
  await enterSignInCode(page, await requestSignInCode(page, app.backend.smtp, 'new@example.org'));
  await fillMemory(page, { title: 'The corner bakery', story: STORY, authorName: 'A neighbour' });
  await attachFile(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: sidewaysPhoto });
  await submitMemory(page);

  const moderator = await app.openPage({ role: 'moderator' });
  const [memory] = (await moderator.client.get('/moderation/pending')).body;
  await moderator.page.getByTestId('tab-ReviewQueue').click();
  await moderator.page.getByTestId('queue-row').click();
  await moderator.page.getByRole('button', { name: 'Activate' }).click();
  await waitUntil(
    async () => (await app.backend.visitor.get(`/memories/${memory.id}`)).status === 200,
  );

  const visitor = await app.openPage({ reducedMotion: 'reduce' });
  await visitor.simulator.jumpToDistance(60, memory);
  await selectPin(visitor.page, memory);
  await getFooterIcon(visitor.page, 'camera').click();
  await visitor.simulator.faceTarget(memory);
  const panel = visitor.page.getByTestId('content-panel');
  await panel.getByText(STORY).waitFor();
  await panel.getByText('A neighbour').waitFor();

  const image = panel.getByTestId('content-photo').locator('img');
  await waitUntil(() => image.evaluate((element) => element.naturalHeight > element.naturalWidth));
  const screenshot = await image.screenshot();
  const [upright, upsideDown] = await Promise.all(
    [90, 270].map((angleDeg) =>
      measureImageDifference(sharp(screenshot), sharp(sidewaysPhoto).rotate(angleDeg)),
    ),
  );
  assert.ok(upright < upsideDown / 2, `differences: upright=${upright}, upsideDown=${upsideDown}`);
}

test('a photo stored sideways is shared, activated and revealed upright', async () => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="2000">
    <rect width="3000" height="2000" fill="#264"/><rect width="1200" height="2000" fill="#9cf"/></svg>`;
  await assertRevealedUpright(
    await sharp(Buffer.from(svg)).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
});

test(
  'acceptance checks 2, 3, 4 and 7 with samsung-orientation6.jpg',
  requiresTestData,
  async () => {
    await assertRevealedUpright(
      await readFile(resolveTestDataPath('media/samsung-orientation6.jpg')),
    );
  },
);
