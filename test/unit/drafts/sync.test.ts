import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { MISSING_FILE_MESSAGE } from '@/services/drafts/itemUploader';
import { MAX_AUTOMATIC_ATTEMPT_COUNT } from '@/services/drafts/planSyncSteps';
import { MAX_RETRY_DELAY_MS } from '@/services/drafts/syncEngine';
import { createRefusal } from './modelServer';
import {
  createTestPhone,
  enableMockTimers,
  interceptRequests,
  OTHER_PROFILE_ID,
  OWNER_ID,
  STORY,
} from './testPhone';

enableMockTimers();

test('a draft stays on the phone until its title is valid', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft('Th');
  await phone.awaitCommand(phone.addPhotos(id));
  assert.equal(phone.server.memories.size, 0);
  assert.equal(phone.getSyncState(id), 'incomplete');

  phone.service.setField(id, 'title', 'The bakery');
  await phone.settleRequests();
  assert.equal(phone.server.memories.get(id).media.length, 1);
  assert.equal(phone.getSyncState(id), 'synced');
  assert.equal(phone.files.size, 0);
});

test('an invalid field stays on the phone, and syncing never rewrites typed text', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  const typedFields = { title: '', body: 'We met at the ', year: '1960s' };
  for (const [name, text] of Object.entries(typedFields)) phone.service.setField(id, name, text);
  await phone.settleRequests();

  const { title, body, eraYear } = phone.server.memories.get(id);
  assert.deepEqual([title, body, eraYear], ['The bakery', 'We met at the', 1960]);
  const { spot, ...textFields } = phone.getDraft(id).fields;
  assert.deepEqual(textFields, typedFields);
  assert.equal(phone.getSyncState(id), 'incomplete');
});

test('a year that is invalid at creation is no conflict with the server’s empty one', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  phone.service.setField(id, 'year', '19');
  await phone.settleRequests();
  phone.service.setField(id, 'year', '1964');
  await phone.settleRequests();
  assert.equal(phone.server.memories.get(id).eraYear, 1964);
});

test('a moved pin never has the label of an earlier position', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  phone.service.moveSpot(id, { lat: 61, lng: 25 });
  phone.service.moveSpot(id, { lat: 62, lng: 385 });
  await phone.settleRequests(({ args }) => args[0].lat === 62 && 'loseRequest');
  const { lat, lng, placeLabel } = phone.server.memories.get(id);
  assert.deepEqual([lat, lng, placeLabel], [62, 25, null]);

  await phone.awaitCommand(phone.service.retrySync(id));
  assert.equal(phone.server.memories.get(id).placeLabel, 'Street 62');
});

test('a label that failed before submission does not edit the memory afterwards', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  phone.service.setField(id, 'body', STORY);
  const failGeocoding = interceptRequests('reverseGeocode', 'loseRequest', Infinity);
  assert.equal(await phone.awaitCommand(phone.service.submitDraft(id), failGeocoding), true);
  await phone.awaitCommand(phone.service.retrySync(id));
  assert.equal(phone.countRequests('updateMemory'), 0);
  assert.equal(phone.getSyncState(id), 'synced');
});

test('uploads of all drafts run one at a time and report progress', async () => {
  const phone = createTestPhone();
  const ids = [phone.startDraft(), phone.startDraft()];
  for (const id of ids) await phone.addPhotos(id, 2);
  await phone.settleRequests(({ name, args: [draftId, upload, options] }) => {
    if (name !== 'uploadMedia') return;
    assert.equal(phone.pendingRequests.filter((request) => request.name === name).length, 1);
    options.onProgress(0.5);
    assert.deepEqual(phone.store.getState().upload, { draftId, itemId: upload.id, fraction: 0.5 });
  });
  for (const id of ids) assert.equal(phone.server.memories.get(id).media.length, 2);
});

test('an upload whose reply was lost is not sent again', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  await phone.awaitCommand(phone.addPhotos(id), interceptRequests('uploadMedia', 'loseReply'));
  assert.equal(phone.getSyncState(id), 'synced');
  assert.equal(phone.countRequests('uploadMedia'), 1);
});

test('syncing resumes by itself when only the backend was down', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  await phone.addPhotos(id);
  for (let attempt = 0; attempt < 2 * MAX_AUTOMATIC_ATTEMPT_COUNT; attempt++) {
    await phone.settleRequests(() => 'loseRequest');
    assert.deepEqual(phone.listMissingSteps(id), ['Retry or remove 1 failed upload.']);
    mock.timers.tick(MAX_RETRY_DELAY_MS);
  }
  await phone.settleRequests();
  assert.equal(phone.server.memories.get(id).media.length, 1);
});

test('a refused upload blocks Submit but not the other items, and waits for Retry', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  const refuseUpload = interceptRequests('uploadMedia', createRefusal('too_large', 'Too large.'));
  await phone.awaitCommand(phone.addPhotos(id, 2), refuseUpload);
  phone.launchApp();
  assert.equal(await phone.awaitCommand(phone.service.submitDraft(id)), false);
  const [refusedItem, otherItem] = phone.getDraft(id).items;
  assert.equal(refusedItem.failure.message, 'Too large.');
  assert.equal(phone.server.memories.get(id).media.length, 1);

  await phone.awaitCommand(phone.service.retryItem(id, refusedItem.id));
  const storedIds = phone.server.memories.get(id).media.map((item) => item.id);
  assert.deepEqual(storedIds, [refusedItem.id, otherItem.id]);
});

test('an upload that keeps failing stops retrying until the next reconnect', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  await phone.addPhotos(id);
  for (let attempt = 0; attempt < 2 * MAX_AUTOMATIC_ATTEMPT_COUNT; attempt++) {
    await phone.settleRequests(interceptRequests('uploadMedia', 'loseRequest', Infinity));
    mock.timers.tick(MAX_RETRY_DELAY_MS);
  }
  assert.equal(phone.getDraft(id).items[0].failure.attemptCount, MAX_AUTOMATIC_ATTEMPT_COUNT);
  phone.service.resumeSync();
  await phone.settleRequests();
  assert.equal(phone.getSyncState(id), 'synced');
});

test('a missing file fails its item with a message', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  await phone.addPhotos(id);
  phone.files.clear();
  await phone.settleRequests();
  assert.equal(phone.getDraft(id).items[0].failure.message, MISSING_FILE_MESSAGE);
});

test('an item removed during its upload is deleted, even if it arrives after Submit', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  await phone.awaitCommand(phone.addPhotos(id), interceptRequests('uploadMedia', 'hold'));
  const upload = phone.pendingRequests.shift();
  phone.service.removeItem(id, upload.args[1].id);
  assert.equal(upload.args[2].signal.aborted, true);
  assert.equal(await phone.awaitCommand(phone.service.submitDraft(id)), true);

  upload.deliverReply();
  assert.equal(phone.server.memories.get(id).media.length, 1);
  mock.timers.tick(MAX_RETRY_DELAY_MS);
  await phone.settleRequests();
  assert.deepEqual(phone.server.memories.get(id).media, []);
  assert.equal(phone.files.size, 0);
});

test('a submission succeeds if only its reply was lost, and fails if it never arrived', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  const submitWith = (outcome) =>
    phone.awaitCommand(phone.service.submitDraft(id), interceptRequests('submitMemory', outcome));
  await assert.rejects(submitWith('loseRequest'), { code: 'network' });
  assert.equal(await submitWith('loseReply'), true);
});

test('a refused creation reports the server’s message and is not retried by the timer', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  await phone.settleRequests(
    interceptRequests('createMemory', createRefusal('rule_not_met', 'Full.')),
  );
  mock.timers.tick(MAX_RETRY_DELAY_MS);
  await phone.settleRequests();
  assert.equal(phone.store.getState().syncFailures[id].message, 'Full.');
  assert.deepEqual(phone.getDraft(id).sentValues, []);
});

test('a draft is sent only under its own profile, and resumes when that signs in', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  await phone.awaitCommand(phone.addPhotos(id, 2), interceptRequests('createMemory', 'hold'));
  phone.setProfile(OTHER_PROFILE_ID);
  await phone.settleRequests();
  assert.equal(phone.countRequests('uploadMedia'), 0);

  phone.setProfile(OWNER_ID);
  await phone.settleRequests();
  assert.equal(phone.server.memories.get(id).media.length, 2);
});

test('deleting during an upload stops the remaining uploads and removes the files', async () => {
  const phone = createTestPhone();
  const id = phone.startDraft();
  await phone.awaitCommand(phone.addPhotos(id, 3), interceptRequests('uploadMedia', 'hold'));
  await phone.awaitCommand(phone.service.deleteMemory(id));
  assert.equal(phone.countRequests('uploadMedia'), 1);
  assert.deepEqual(
    [phone.server.memories.size, phone.files.size, phone.storedValues.size],
    [0, 0, 0],
  );
});

test('offline, a draft that was never sent can be deleted, and a sent one is kept', async () => {
  const phone = createTestPhone();
  const sentId = await phone.createMemory('draft');
  phone.isOnline = false;
  const localId = phone.startDraft();
  const deleteOffline = (id) =>
    phone.awaitCommand(phone.service.deleteMemory(id), () => 'loseRequest');
  await assert.rejects(deleteOffline(sentId), { code: 'network' });
  await deleteOffline(localId);
  assert.deepEqual(Object.keys(phone.store.getState().drafts), [sentId]);
});
