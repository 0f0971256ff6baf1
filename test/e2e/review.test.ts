import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MODERATION_PAGE_SIZE } from '@thenabouts/domain';

import { expectSuccess } from '../support/httpClient';
import { createMemoryInStatus } from '../support/memoryActions';
import { waitUntil } from '../support/waitUntil';
import { setUpApp } from './support/app';
import { getPin, returnFromBackground } from './support/mapActions';
import { fastForwardUntilVisible, installPageClock } from './support/pageClock';
import {
  getButton,
  getQueueRow,
  getReviewScreen,
  openReview,
  submitPresetReason,
  waitForReview,
} from './support/reviewActions';

const app = await setUpApp();

async function createPendingMemories(titles) {
  const owner = await app.signIn('contributor');
  const memories = [];
  for (const title of titles) {
    memories.push(await createMemoryInStatus({ owner }, 'pending', { title }));
  }
  const getStatus = async ({ id }) => (await expectSuccess(owner.get(`/memories/${id}`))).status;
  return { owner, memories, getStatus };
}

test('the queue has empty and error states, and pages oldest first', async () => {
  const { page, simulator } = await app.openPage({
    role: 'moderator',
    beforeLoad: (newPage) => newPage.route('**/moderation/pending*', (route) => route.abort()),
  });
  await page.getByTestId('tab-ReviewQueue').click();
  const screen = page.getByTestId('review-queue-screen');
  await screen.getByText('The queue didn’t load').waitFor();
  await page.unrouteAll();
  await getButton(screen, 'Retry').click();
  await screen.getByText('Nothing to review').waitFor();

  const count = MODERATION_PAGE_SIZE + 2;
  const titles = Array.from({ length: count }, (_, index) => `Memory ${index + 1}.`);
  await createPendingMemories(titles);
  await page.getByTestId('tab-Map').click();
  await page.getByTestId('tab-ReviewQueue').click();
  await page.getByLabel(`Review, ${count} waiting`).waitFor();
  const getRowTop = async (title) => (await getQueueRow(page, title).boundingBox()).y;
  assert.ok((await getRowTop(titles[0])) < (await getRowTop(titles[1])));

  const scrollUntilVisible = (locator) =>
    waitUntil(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 3000);
      return locator.isVisible();
    });
  await page.route(/moderation\/pending\?/, (route) => route.abort());
  await scrollUntilVisible(screen.getByText('The rest didn’t load'));
  await page.unrouteAll();
  await getButton(screen, 'Retry').click();
  await scrollUntilVisible(getQueueRow(page, titles.at(-1)));

  await simulator.setOnline(false);
  await getQueueRow(page, titles.at(-1)).click();
  await getReviewScreen(page).getByText('The memory didn’t load').waitFor();
  await getButton(getReviewScreen(page), 'Back').click();
  await screen.getByText('This list may be out of date').waitFor();
});

test('a rejection needs a valid reason, and a repeated tap spares the next memory', async () => {
  const { memories, getStatus } = await createPendingMemories(['First', 'Second', 'Third']);
  const { page } = await app.openPage({ role: 'moderator' });
  await openReview(page, 'First');
  await getButton(page, 'Reject').click();
  const sheet = page.getByTestId('reason-sheet');
  await getButton(sheet, 'Reject memory').click();
  await sheet.getByText('A reason is required.').waitFor();
  await sheet.getByRole('textbox').fill('😀'.repeat(201));
  await sheet.getByText('201/200').waitFor();
  await sheet.getByText('A reason can have at most 200 characters.').waitFor();

  await sheet.getByRole('textbox').fill('Which ferry?');
  await page.route('**/reject', (route) => route.abort(), { times: 1 });
  await getButton(sheet, 'Reject memory').click();
  await sheet.getByText('Can’t reach Thenabouts').waitFor();
  assert.equal(await sheet.getByRole('textbox').inputValue(), 'Which ferry?');
  await getButton(sheet, 'Reject memory').click();
  await waitForReview(page, 'Second');

  // Clicks Activate again in the first frame that shows the next memory.
  const repeatedTap = page.waitForFunction(() => {
    const screen = document.querySelector('[data-testid="review-screen"]');
    if (!screen?.textContent.includes('Third')) return false;
    screen.querySelector('[aria-label="Activate"]').click();
    return true;
  });
  await getButton(page, 'Activate').dblclick();
  await repeatedTap;
  await getButton(page, 'Reject').click({ trial: true });
  assert.deepEqual(await Promise.all(memories.map(getStatus)), ['rejected', 'active', 'pending']);
});

test('an edit during a review must be accepted before it can be decided', async () => {
  const { owner, memories, getStatus } = await createPendingMemories(['The ferry']);
  const [memory] = memories;
  const editTitle = (title) => expectSuccess(owner.patch(`/memories/${memory.id}`, { title }));
  const { page, simulator } = await app.openPage({ role: 'moderator' });
  await openReview(page, 'The ferry');
  const notice = page.getByTestId('review-conflict').getByText('The author edited this memory');

  // The spot's map zooms in both directions.
  for (const [name, zoom] of [
    ['Zoom in', 18],
    ['Zoom out', 16],
  ]) {
    await getButton(page, name).click();
    await waitUntil(async () => Math.round((await simulator.getMap()).zoom) === zoom);
  }

  // The server refuses a decision on the old revision.
  await editTitle('The bridge');
  await getButton(page, 'Activate').click();
  await notice.waitFor();
  await waitForReview(page, 'The bridge');
  await page.getByLabel('Title: The (removed: ferry) (added: bridge)').waitFor();
  assert.equal(await getStatus(memory), 'pending');
  await getButton(page, 'Review the new version').click();

  // A reload in the background removes the decision buttons, and keeps the typed reason.
  await getButton(page, 'Reject').click();
  await page.getByTestId('reason-sheet').getByRole('textbox').fill('Which bridge?');
  await editTitle('The tunnel');
  await returnFromBackground(simulator);
  await notice.waitFor();
  await page.getByTestId('reason-sheet').waitFor({ state: 'detached' });
  assert.equal(await page.getByRole('button', { name: /^(Activate|Reject)/ }).count(), 0);
  await getButton(page, 'Review the new version').click();
  await getButton(page, 'Reject').click();
  await getButton(page, 'Reject memory').click();
  await page.getByText('Nothing to review').waitFor();
  const rejected = await expectSuccess(owner.get(`/memories/${memory.id}`));
  assert.equal(rejected.rejectReason, 'Which bridge?');
});

test('another moderator’s decision and a deletion are shown, and stand', async () => {
  const { owner, memories, getStatus } = await createPendingMemories(['First', 'Second', 'Third']);
  const [first, second, third] = memories;
  const otherModerator = await app.backend.signIn({
    email: 'other-moderator@example.org',
    displayName: 'Other moderator',
    isModerator: true,
  });
  const { page } = await app.openPage({ role: 'moderator' });
  await openReview(page, 'First');
  const notice = page.getByTestId('review-conflict');

  await expectSuccess(otherModerator.post(`/moderation/${first.id}/activate`));
  await getButton(page, 'Reject').click();
  await submitPresetReason(page, 'Wrong spot', 'Reject memory');
  await notice.getByText('A moderator activated this memory').waitFor();
  await page.getByText('Activated by Other moderator').waitFor();
  assert.equal(await getStatus(first), 'active');
  await getButton(page, 'Continue').click();

  await waitForReview(page, 'Second');
  await expectSuccess(owner.delete(`/memories/${second.id}`));
  await getButton(page, 'Activate').click();
  await page.getByText('This memory is gone').waitFor();

  // The queue cannot reload, so it still lists a memory that is decided before it opens.
  await page.route('**/moderation/pending*', (route) => route.abort());
  await getButton(page, 'Go back').click();
  await page.getByText('This list may be out of date').waitFor();
  await expectSuccess(otherModerator.post(`/moderation/${third.id}/reject`, { reason: 'No.' }));
  await getQueueRow(page, 'Third').click();
  await notice.getByText('A moderator rejected this memory').waitFor();
});

test('polling finds reports; a moderator dismisses them, and takes a memory down from the map', async () => {
  const memory = await app.createMemory();
  const { page } = await app.openPage({ role: 'moderator', beforeLoad: installPageClock });
  await getPin(page, memory).waitFor();
  for (const reason of ['Spam', 'Spam', '<i>Mine</i>']) {
    await expectSuccess(app.backend.visitor.post(`/memories/${memory.id}/report`, { reason }));
  }
  await fastForwardUntilVisible(page.getByLabel('Review, 1 waiting'), 5000);
  await openReview(page, memory.title, 'Reported');
  const screen = getReviewScreen(page);
  await screen.getByText(/^2 reports/).waitFor();
  await screen.getByText('<i>Mine</i>').waitFor();
  await getButton(screen, 'Dismiss reports').click();
  await page.getByText('No reports').waitFor();

  await page.getByTestId('tab-Map').click();
  const marker = getPin(page, memory);
  await marker.click();
  await getButton(page, 'Open for review').click();
  await getButton(screen, 'Deactivate').waitFor();
  assert.equal(await screen.getByRole('button', { name: /Dismiss|Edit|Delete/ }).count(), 0);
  await getButton(screen, 'Deactivate').click();
  await submitPresetReason(page, 'Private place', 'Deactivate memory');
  await screen.waitFor({ state: 'detached' });
  await marker.waitFor({ state: 'detached' });
  assert.equal((await app.backend.visitor.get(`/memories/${memory.id}`)).status, 404);
});
