import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { MAX_MEDIA_ITEM_COUNT } from '@thenabouts/domain';

import { UNCHANGED_REJECTION_MESSAGE } from '@/services/drafts/draftStatus';
import { MAX_RETRY_DELAY_MS } from '@/services/drafts/syncEngine';
import { createTestPhone, enableMockTimers, interceptRequests, STORY } from './testPhone';

enableMockTimers();

for (const nextTitle of ['A third title', 'The bakery']) {
  test(`a lost reply is no conflict when the title then becomes "${nextTitle}"`, async () => {
    const phone = createTestPhone();
    const id = await phone.createMemory('draft');
    await phone.awaitCommand(phone.service.loadServerMemories());
    phone.service.setField(id, 'title', 'A second title');
    await phone.settleRequests(interceptRequests('updateMemory', 'loseReply'));
    phone.service.setField(id, 'title', nextTitle);
    phone.launchApp();
    await phone.settleRequests();
    assert.equal(phone.server.memories.get(id).title, nextTitle);
  });
}

test('a timed-out change that arrives after it was undone is overwritten', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  phone.service.setField(id, 'body', '');
  await phone.settleRequests(interceptRequests('updateMemory', 'hold'));
  const update = phone.pendingRequests.shift();
  update.loseRequest();
  phone.service.setField(id, 'body', STORY);
  await phone.settleRequests();

  update.deliverReply();
  mock.timers.tick(MAX_RETRY_DELAY_MS);
  await phone.settleRequests();
  assert.equal(phone.server.memories.get(id).body, STORY);
});

test('changes to different fields on two devices are merged after a 409', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  phone.service.setField(id, 'title', 'From this phone');
  const update = await phone.settleRequests(interceptRequests('updateMemory', 'hold'));
  phone.otherDevice.updateMemory(id, { body: 'From the tablet' });
  await phone.settleRequests();

  assert.equal(update.error.code, 'stale_revision');
  assert.equal(phone.server.memories.get(id).title, 'From this phone');
  assert.equal(phone.getDraft(id).fields.body, 'From the tablet');
});

for (const [keptSide, expectedText] of [
  ['local', 'From this phone'],
  ['remote', 'From the tablet'],
]) {
  test(`a conflict waits, across a launch, for the owner to keep the ${keptSide} side`, async () => {
    const phone = createTestPhone();
    const id = await phone.createMemory('draft');
    phone.service.addTextItem(id);
    const [{ id: itemId }] = phone.getDraft(id).items;
    phone.service.setItemText(id, itemId, 'A letter');
    await phone.settleRequests();

    phone.otherDevice.updateMemory(id, { body: 'From the tablet' });
    phone.otherDevice.updateMedia(id, itemId, { textContent: 'From the tablet' });
    phone.service.setField(id, 'body', 'From this phone');
    phone.service.setItemText(id, itemId, 'From this phone');
    phone.service.setField(id, 'year', '1964');
    await phone.settleRequests();
    phone.launchApp();
    assert.equal(await phone.awaitCommand(phone.service.submitDraft(id)), false);
    assert.deepEqual(phone.getDraft(id).conflictKeys, ['body', itemId]);
    assert.equal(phone.countRequests('updateMemory'), 0);

    await phone.awaitCommand(phone.service.resolveConflict(id, keptSide));
    const { body, media, eraYear } = phone.server.memories.get(id);
    assert.deepEqual([body, media[0].textContent, eraYear], [expectedText, expectedText, 1964]);
  });
}

for (const status of ['pending', 'active']) {
  test(`changes to a memory that is ${status} wait for a save, and can be discarded`, async () => {
    const phone = createTestPhone();
    const id = await phone.createMemory(status);
    const { revision } = phone.server.memories.get(id);
    phone.service.setField(id, 'title', 'Discarded');
    await phone.addPhotos(id);
    phone.launchApp();
    await phone.settleRequests();
    assert.equal(phone.getSyncState(id), 'awaitingSave');

    await phone.awaitCommand(phone.service.discardChanges(id));
    assert.equal(phone.getDraft(id).fields.title, 'The bakery');
    assert.equal(phone.files.size, 0);
    assert.equal(phone.server.memories.get(id).revision, revision);

    phone.service.setField(id, 'title', 'Saved');
    await phone.awaitCommand(phone.service.saveChanges(id, status));
    const memory = phone.server.memories.get(id);
    assert.deepEqual([memory.title, memory.status], ['Saved', 'pending']);
  });
}

const REPLACEMENTS = [
  { name: 'the only item by a photo', photoCount: 1, body: '', nextBody: '', addedCount: 1 },
  { name: 'the only item by a story', photoCount: 1, body: '', nextBody: STORY, addedCount: 0 },
  { name: 'the story by a photo', photoCount: 0, body: STORY, nextBody: '', addedCount: 1 },
  { name: 'one of six items', photoCount: MAX_MEDIA_ITEM_COUNT, nextBody: '', addedCount: 1 },
];
for (const { name, nextBody, addedCount, ...content } of REPLACEMENTS) {
  test(`an active memory accepts the replacement of ${name}`, async () => {
    const phone = createTestPhone();
    const id = await phone.createMemory('active', content);
    for (const item of phone.getDraft(id).items.slice(0, 1)) phone.service.removeItem(id, item.id);
    phone.service.setField(id, 'body', nextBody);
    await phone.addPhotos(id, addedCount);
    await phone.awaitCommand(phone.service.saveChanges(id, 'active'));
    assert.deepEqual(
      phone.requestLog.flatMap(({ error }) => error ?? []),
      [],
    );
    assert.equal(phone.getSyncState(id), 'synced');
  });
}

test('edits to a draft are held if it was submitted on another device', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  phone.otherDevice.submitMemory(id);
  phone.service.setField(id, 'title', 'Half a sente');
  await phone.settleRequests();
  assert.equal(phone.server.memories.get(id).title, 'The bakery');
  assert.equal(phone.getSyncState(id), 'awaitingSave');
});

test('a save for a pending memory does not take it off the map once it is active', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('pending');
  phone.service.setField(id, 'title', 'A better title');
  phone.server.memories.get(id).status = 'active';
  await phone.awaitCommand(phone.service.saveChanges(id, 'pending'));
  assert.equal(phone.server.memories.get(id).status, 'active');
  assert.equal(phone.getSyncState(id), 'awaitingSave');
});

test('unsaved changes stay held after a rejection, until Submit sends them', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('pending');
  phone.service.setField(id, 'title', 'A better title');
  phone.server.memories.get(id).status = 'rejected';
  await phone.settleRequests();
  assert.equal(phone.getSyncState(id), 'awaitingSave');
  assert.equal(await phone.awaitCommand(phone.service.submitDraft(id)), true);
  assert.equal(phone.server.memories.get(id).title, 'A better title');
});

test('a rejected memory needs a real change before it can be submitted', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('rejected');
  phone.service.setField(id, 'title', 'The bakery ');
  assert.deepEqual(phone.listMissingSteps(id), [UNCHANGED_REJECTION_MESSAGE]);
  phone.service.setField(id, 'title', 'The old bakery');
  assert.deepEqual(phone.listMissingSteps(id), []);
});

test('a memory deleted elsewhere disappears if the phone has no unsent change', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft');
  phone.otherDevice.deleteMemory(id);
  await phone.awaitCommand(phone.service.loadServerMemories());
  assert.equal(phone.getDraft(id), undefined);
});

test('unsent changes outlive a deletion elsewhere, and only the owner recreates it', async () => {
  const phone = createTestPhone();
  const id = await phone.createMemory('draft', { photoCount: 1 });
  await phone.awaitCommand(phone.addPhotos(id), interceptRequests('uploadMedia', 'hold'));
  phone.otherDevice.deleteMemory(id);
  await phone.settleRequests();
  phone.service.setField(id, 'body', 'Still typing');
  await phone.settleRequests();
  assert.equal(phone.server.memories.size, 0);
  assert.equal(phone.getSyncState(id), 'awaitingChoice');

  await phone.awaitCommand(phone.service.saveChanges(id));
  const { body, media } = phone.server.memories.get(id);
  assert.deepEqual([body, media.length], ['Still typing', 1]);
});
