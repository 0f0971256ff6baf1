import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectSuccess } from '../support/httpClient';
import { createJpeg } from '../support/memoryActions';
import { setUpApp } from './support/app';
import {
  attachFile,
  editOwnMemory,
  fillMemory,
  getEditor,
  getEditorButton,
  getOwnMemoryRow,
  openNewMemory,
  openOwnMemory,
  saveChanges,
  submitMemory,
  waitForUploads,
} from './support/editorActions';
import { getPin, returnFromBackground } from './support/mapActions';
import {
  getButton,
  getReviewScreen,
  openReview,
  revealMemory,
  submitPresetReason,
} from './support/reviewActions';

const app = await setUpApp();

test('submit, reject, fix, resubmit, activate, reveal, edit, review, report and takedown', async () => {
  const owner = await app.openPage({ role: 'contributor' });
  const moderator = await app.openPage({ role: 'moderator' });
  const review = getReviewScreen(moderator.page);
  const photo = { name: 'ferry.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };

  async function activateMemory() {
    await getButton(review, 'Activate').click();
    await review.waitFor({ state: 'detached' });
  }

  // Submit and reject.
  await openNewMemory(owner.page);
  await fillMemory(owner.page, { title: 'The ferry', story: 'We crossed here every morning.' });
  await submitMemory(owner.page);
  await openReview(moderator.page, 'The ferry');
  assert.equal(await review.getByText('Changed since').count(), 0);
  await getButton(review, 'Reject').click();
  const rejectReason = await submitPresetReason(moderator.page, 'Wrong spot', 'Reject memory');
  await review.waitFor({ state: 'detached' });

  // Fix and resubmit.
  const [{ id, lat, lng }] = await expectSuccess(owner.client.get('/me/memories'));
  await owner.simulator.jumpToDistance(60, { lat, lng });
  await returnFromBackground(owner.simulator);
  await getOwnMemoryRow(owner.page, 'The ferry').getByText(rejectReason).waitFor();
  await editOwnMemory(owner.page, 'The ferry');
  await getEditorButton(owner.page, 'Move the pin to my position').click();
  await attachFile(owner.page, photo);
  await waitForUploads(owner.page, 1);
  await getEditor(owner.page).getByText(rejectReason).waitFor();
  await submitMemory(owner.page);

  // Activate, with the changes and the earlier reason in view.
  await openReview(moderator.page, 'The ferry');
  await review.getByLabel('Pin: Moved 60 m').waitFor();
  await review.getByLabel('Media: 1 photo added').waitFor();
  await review.getByTestId('history-timeline').getByText(rejectReason).waitFor();
  await review.getByTestId('content-photo').waitFor();
  await activateMemory();

  // Reveal.
  const visitor = await app.openPage();
  const memory = await expectSuccess(app.backend.visitor.get(`/memories/${id}`));
  const panel = await revealMemory(visitor, memory);
  await panel.getByTestId('content-photo').waitFor();
  await panel.getByText('We crossed here every morning.').waitFor();

  // An edit takes it off the map until the second review.
  await returnFromBackground(owner.simulator);
  await getOwnMemoryRow(owner.page, 'The ferry').getByText('Active').waitFor();
  await editOwnMemory(owner.page, 'The ferry');
  await fillMemory(owner.page, { story: 'We crossed here every evening.' });
  await saveChanges(owner.page, { isActive: true });
  await getButton(visitor.page, 'Back to map').click();
  const marker = getPin(visitor.page, memory);
  await marker.waitFor({ state: 'detached' });
  await openReview(moderator.page, 'The ferry');
  await review.getByLabel('every (removed: morning.) (added: evening.)').waitFor();
  await activateMemory();

  // Report.
  await returnFromBackground(visitor.simulator);
  await revealMemory(visitor, memory);
  await panel.getByText('We crossed here every evening.').waitFor();
  await getButton(panel, 'Report this memory').click();
  await submitPresetReason(visitor.page, 'Private or sensitive place', 'Send report');
  await visitor.page.getByTestId('reason-sheet').waitFor({ state: 'detached' });

  // Takedown.
  await openReview(moderator.page, 'The ferry', 'Reported');
  await review.getByText('Private or sensitive place').waitFor();
  await getButton(review, 'Deactivate').click();
  const reason = await submitPresetReason(moderator.page, 'Private place', 'Deactivate memory');
  await moderator.page.getByText('No reports').waitFor();
  assert.equal((await app.backend.visitor.get(memory.media[0].url)).status, 404);
  await returnFromBackground(visitor.simulator);
  await panel.waitFor({ state: 'detached' });

  await returnFromBackground(owner.simulator);
  await getOwnMemoryRow(owner.page, 'The ferry').getByText(reason).waitFor();
  await openOwnMemory(owner.page, 'The ferry');
  await owner.page.getByText('Taken off the map by a moderator').waitFor();
});
