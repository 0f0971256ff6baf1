import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  BYTES_PER_MB,
  EMPTY_FILE_MESSAGE,
  MAX_MEDIA_ITEM_COUNT,
  MEDIA_COUNT_MESSAGE,
} from '@thenabouts/domain';

import { IMPORT_FAILURE_MESSAGE } from '@/services/drafts/importPickedFile';
import { listOwnMemories } from '@/services/drafts/ownMemoryList';
import { createTestPhone, enableMockTimers, OTHER_PROFILE_ID, OWNER_ID, PHOTO } from './testPhone';

enableMockTimers();

function createOfflinePhone() {
  return Object.assign(createTestPhone(), { isOnline: false });
}

test('a draft survives a sign-out and a kill, and is listed for its own profile only', async () => {
  const phone = createOfflinePhone();
  const id = phone.startDraft();
  await phone.addPhotos(id);
  const draft = phone.getDraft(id);
  phone.setProfile(OTHER_PROFILE_ID);
  phone.launchApp();
  await phone.settleRequests(() => 'loseRequest');

  const { drafts } = phone.store.getState();
  assert.deepEqual(listOwnMemories(OTHER_PROFILE_ID, drafts, []), []);
  assert.deepEqual(listOwnMemories(OWNER_ID, drafts, []), [draft]);
  assert.equal(phone.files.size, 1);
});

test('a launch removes orphaned files, and keeps an unreadable draft with its files', async (t) => {
  t.mock.method(console, 'warn', () => undefined);
  const phone = createOfflinePhone();
  const [corruptId, intactId] = [phone.startDraft(), phone.startDraft()];
  for (const id of [corruptId, intactId]) await phone.addPhotos(id);
  const fileNames = [...phone.files.keys()];
  const corruptKey = `draft.${OWNER_ID}.${corruptId}`;
  phone.storedValues.set(corruptKey, '{"formatVersion":1,"val');
  for (const id of [intactId, randomUUID()]) phone.files.set(`${id}_${randomUUID()}.bin`, PHOTO);
  phone.launchApp();
  await phone.settleRequests(() => 'loseRequest');

  assert.deepEqual(Object.keys(phone.store.getState().drafts), [intactId]);
  assert.deepEqual([...phone.files.keys()], fileNames);
  assert.ok(phone.storedValues.has(corruptKey));
});

test('a full disk is reported, and the typed text stays in memory', async (t) => {
  t.mock.method(console, 'warn', () => undefined);
  const phone = createOfflinePhone();
  const id = phone.startDraft();
  phone.isDiskFull = true;
  phone.service.setField(id, 'body', 'Not on disk');
  assert.deepEqual(await phone.addPhotos(id), [IMPORT_FAILURE_MESSAGE]);
  assert.equal(phone.store.getState().hasStorageError, true);

  phone.isDiskFull = false;
  phone.service.resumeSync();
  assert.equal(phone.store.getState().hasStorageError, false);
  phone.launchApp();
  assert.equal(phone.getDraft(id).fields.body, 'Not on disk');
});

test('a blank draft is removed when the editor closes', () => {
  const phone = createOfflinePhone();
  phone.service.addTextItem(phone.startDraft(' '));
  phone.closeDraft();
  assert.equal(phone.storedValues.size, 0);
});

test('a synced draft is removed once the cached list has its version', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  phone.closeDraft();
  assert.ok(phone.getDraft(id));
  await phone.awaitCommand(phone.service.loadServerMemories());
  assert.deepEqual([...phone.storedValues.keys()], ['memories.own']);

  phone.launchApp();
  assert.equal(phone.store.getState().serverMemories[0].id, id);
  phone.setProfile(OTHER_PROFILE_ID);
  assert.equal(phone.store.getState().serverMemories, null);
});

test('deleting an account removes its drafts and files, and no others', async () => {
  const phone = createOfflinePhone();
  await phone.addPhotos(phone.startDraft());
  phone.setProfile(OTHER_PROFILE_ID);
  const otherId = phone.startDraft();
  phone.service.removeProfileDrafts(OWNER_ID);
  assert.deepEqual([...phone.storedValues.keys()], [`draft.${OTHER_PROFILE_ID}.${otherId}`]);
  assert.equal(phone.files.size, 0);
});

test('a pick that outlives the app is added to its draft, even a blank one', async () => {
  const phone = createOfflinePhone();
  const id = phone.startDraft('');
  void phone.service.addFiles(id, () => new Promise(() => undefined));
  phone.mediaPicker.recoverInterruptedPick = async () => [PHOTO];
  phone.launchApp();

  assert.deepEqual(await phone.service.recoverInterruptedPick().refusals, []);
  assert.equal(phone.getDraft(id).items.length, 1);
  assert.equal(phone.service.recoverInterruptedPick(), null);
});

const LIMIT_CASES = [
  ['video', 130, 60, 'This video is too large. The size limit is 100 MB.'],
  ['video', 100, 120.4, undefined],
  ['video', 1, 121, 'This video is too long. The limit is 2 minutes.'],
  ['audio', 21, null, 'This recording is too large. The size limit is 20 MB.'],
  ['audio', 1, 601, 'This recording is too long. The limit is 10 minutes.'],
  ['audio', 0, null, EMPTY_FILE_MESSAGE],
  ['image', 40, null, undefined],
];
for (const [kind, sizeMb, durationSec, expectedMessage] of LIMIT_CASES) {
  const outcome = expectedMessage ? 'refused' : 'accepted';
  test(`${kind} with sizeMb=${sizeMb} and durationSec=${durationSec} is ${outcome}`, async () => {
    const phone = createOfflinePhone();
    const file = { ...PHOTO, kind, sizeBytes: sizeMb * BYTES_PER_MB, durationSec };
    const [message] = await phone.service.addFiles(phone.startDraft(), async () => [file]);
    assert.equal(message, expectedMessage);
    assert.equal(phone.files.size, expectedMessage ? 0 : 1);
  });
}

test('a photo that the phone cannot decode is kept as it is, within the size limit', async () => {
  const phone = createOfflinePhone();
  phone.mediaPicker.downscaleImage = () => Promise.reject(new Error('Undecodable.'));
  const photos = [{ ...PHOTO, sizeBytes: 16 * BYTES_PER_MB }, PHOTO];
  const refusals = await phone.service.addFiles(phone.startDraft(), async () => photos);
  assert.deepEqual(refusals, ['This photo is too large. The size limit is 15 MB.']);
  assert.deepEqual([...phone.files.values()], [PHOTO]);
});

test('items beyond the sixth are refused and leave no file', async () => {
  const phone = createOfflinePhone();
  const refusals = await phone.addPhotos(phone.startDraft(), MAX_MEDIA_ITEM_COUNT + 2);
  assert.deepEqual(refusals, [MEDIA_COUNT_MESSAGE]);
  assert.equal(phone.files.size, MAX_MEDIA_ITEM_COUNT);
});
