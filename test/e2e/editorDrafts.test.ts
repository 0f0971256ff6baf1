import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildSignInDeepLink } from '@thenabouts/domain';

import { UNCHANGED_REJECTION_MESSAGE } from '@/services/drafts/draftStatus';

import { REJECT_REASON } from '../support/memoryActions';
import { extractSignInCode } from '../support/smtpSink';
import { setUpApp } from './support/app';
import {
  attachFile,
  confirmDialog,
  createPhotoPayload,
  editOwnMemory,
  fillMemory,
  getEditor,
  getEditorButton,
  getEditorField,
  getOwnMemoryRow,
  openNewMemory,
  openOwnMemory,
  saveChanges,
  saveDraft,
  submitMemory,
  waitForOwnMemory,
} from './support/editorActions';

const TITLE = 'The night the river froze';
const STORY = 'We skated all the way to the mill and back.';

const app = await setUpApp();
const openPhone = () => app.openPage({ role: 'contributor', reducedMotion: 'reduce' });

test('an offline draft survives a kill, is hidden from other profiles, and resumes', async () => {
  const { title: activeTitle } = await app.createMemory();
  const { page, simulator, relaunchApp, client } = await openPhone();
  await page.getByTestId('tab-MyMemories').click();
  await getOwnMemoryRow(page, activeTitle).waitFor();
  await simulator.setOnline(false);
  await openNewMemory(page);
  await fillMemory(page, { story: STORY });
  await attachFile(page, await createPhotoPayload());
  await getEditor(page).getByText('Uploads once there’s a title').waitFor();

  await relaunchApp();
  await page.getByTestId('tab-MyMemories').click();
  await getOwnMemoryRow(page, activeTitle).getByText('Active').waitFor();
  await getOwnMemoryRow(page, 'Untitled memory').getByText('Only on this phone').waitFor();
  await getOwnMemoryRow(page, 'Untitled memory').locator('img').waitFor();

  await simulator.setOnline(true);
  await simulator.signIn('secondContributor');
  await page.getByText("You haven't shared a memory yet.").waitFor();
  await simulator.signIn('contributor');
  await simulator.setOnline(false);
  await editOwnMemory(page, 'Untitled memory');
  await fillMemory(page, { title: TITLE });
  await getEditorButton(page, 'Retry').waitFor();
  await saveDraft(page);
  await getOwnMemoryRow(page, TITLE).getByText('Draft', { exact: true }).waitFor();
  const unsentBadge = getOwnMemoryRow(page, TITLE).getByText('Not sent yet');
  await unsentBadge.waitFor();

  await simulator.setOnline(true);
  const { title, body, status } = await waitForOwnMemory(client, ({ media }) => media.length === 1);
  assert.deepEqual([title, body, status], [TITLE, STORY, 'draft']);
  await unsentBadge.waitFor({ state: 'detached' });
});

test('an expired session leads to sign-in and back, with nothing typed lost', async () => {
  const { page, simulator, client } = await openPhone();
  await openNewMemory(page);
  await fillMemory(page, { story: STORY });
  await attachFile(page, await createPhotoPayload());
  await page.getByTestId('spot-label').getByText('Pinned spot').waitFor();
  await client.post('/auth/sign-out');
  await fillMemory(page, { title: TITLE });

  await page.getByRole('button', { name: 'Send link' }).click();
  const message = await app.backend.smtp.waitForMessage(client.profile.email, /sign/i);
  await simulator.openDeepLink(buildSignInDeepLink(extractSignInCode(message)));
  await page.getByTestId('sign-in-screen').waitFor({ state: 'detached' });
  await submitMemory(page);

  const { title, body, status, media } = await waitForOwnMemory(await app.signIn('contributor'));
  assert.deepEqual([title, body, status, media.length], [TITLE, STORY, 'pending', 1]);
});

test('a rejected memory keeps its reason, and a conflict lets the owner choose', async () => {
  const { id } = await app.createMemory({ status: 'rejected', title: TITLE });
  const { page, simulator, client } = await openPhone();
  await editOwnMemory(page, TITLE);
  await getEditor(page).getByText(UNCHANGED_REJECTION_MESSAGE).waitFor();
  await simulator.setOnline(false);
  await fillMemory(page, { story: 'Written on this phone.', year: '1947' });
  await client.patch(`/memories/${id}`, { body: STORY });
  await simulator.setOnline(true);

  const conflictCard = page.getByTestId('conflict-card');
  await conflictCard.getByText('Written on this phone.').waitFor();
  await conflictCard.getByText(STORY).waitFor();
  await getEditorButton(page, 'Keep the other version').click();
  const { body, status } = await waitForOwnMemory(client, ({ eraYear }) => eraYear === 1947);
  assert.deepEqual([body, status], [STORY, 'draft']);
  assert.equal(await getEditorField(page, 'story').inputValue(), STORY);
  await page.getByTestId('sync-status').getByText('Saved', { exact: true }).waitFor();
  await getEditor(page).getByText(REJECT_REASON).waitFor();
});

test('a new author name is enough to submit a rejected memory again', async () => {
  const { id } = await app.createMemory({ status: 'rejected', title: TITLE });
  const { page, client } = await openPhone();
  await editOwnMemory(page, TITLE);
  await fillMemory(page, { authorName: 'A neighbour' });
  await submitMemory(page);
  const { status, authorName } = (await client.get(`/memories/${id}`)).body;
  assert.deepEqual([status, authorName], ['pending', 'A neighbour']);
});

test('an active memory shows on the map, and its changes wait to be saved or discarded', async () => {
  const photo = await createPhotoPayload();
  const original = await app.createMemory({
    title: TITLE,
    body: '',
    media: [{ kind: 'image', file: photo.buffer }],
  });
  const { page, relaunchApp, client } = await openPhone();
  await openOwnMemory(page, TITLE);
  await page.getByRole('button', { name: 'Show on map' }).click();
  await page.getByTestId('memory-footer').getByText(TITLE).waitFor();
  await editOwnMemory(page, TITLE);
  await fillMemory(page, { title: 'Second thoughts' });
  await relaunchApp();
  await page.getByTestId('tab-MyMemories').click();
  await getOwnMemoryRow(page, 'Second thoughts').getByText('Unsaved changes').waitFor();

  await editOwnMemory(page, 'Second thoughts');
  await getEditorButton(page, 'Discard').click();
  await confirmDialog(page, 'Discard changes');
  assert.equal(await getEditorField(page, 'title').inputValue(), TITLE);
  await getEditorButton(page, 'Remove item 1, photo').click();
  await confirmDialog(page, 'Remove');
  assert.equal(await getEditorButton(page, 'Save changes').isDisabled(), true);
  await attachFile(page, photo);
  await getEditor(page).getByText('Uploads when you save').waitFor();
  assert.equal((await waitForOwnMemory(client)).revision, original.revision);

  await saveChanges(page, { isActive: true });
  const { title, status, media } = await waitForOwnMemory(client);
  assert.deepEqual([title, status, media.length], [TITLE, 'pending', 1]);
  assert.notEqual(media[0].id, original.media[0].id);
});
