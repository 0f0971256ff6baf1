import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import { expectError, expectSuccess } from '../../support/httpClient';
import {
  createMemoryInStatus,
  REJECT_REASON,
  signInRoles,
  uploadMedia,
} from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';

const TEXT_ITEM = { kind: 'text', textContent: 'A note on the back of the photo.' };

let backend;
let roles;
before(async () => (backend = await startTestBackend()));
after(() => backend?.stop());
beforeEach(async () => (roles = await signInRoles(backend)));

const createMemory = (status, content) => createMemoryInStatus(roles, status, content);
const getMemory = (client, id) => expectSuccess(client.get(`/memories/${id}`));
const editMemory = (id, fields) => expectSuccess(roles.owner.patch(`/memories/${id}`, fields));
const sendSubmit = (id) => roles.owner.post(`/memories/${id}/submit`);
const sendDecision = (id, event, body) => roles.moderator.post(`/moderation/${id}/${event}`, body);

test('submit needs a media item or a story of 20 characters', async () => {
  const { id } = await createMemory('draft', { body: 'x'.repeat(19) });
  assert.match(await expectError(sendSubmit(id), 422, 'rule_not_met'), /20 characters/);
  await editMemory(id, { body: 'x'.repeat(20) });
  assert.equal((await expectSuccess(sendSubmit(id))).status, 'pending');
});

test('an edit cannot take a submitted memory below the requirements', async () => {
  for (const status of ['pending', 'active']) {
    const story = await createMemory(status);
    const update = roles.owner.patch(`/memories/${story.id}`, { body: 'Short' });
    await expectError(update, 422, 'rule_not_met');
    assert.deepEqual(await getMemory(roles.owner, story.id), story);

    const note = await createMemory(status, { body: '', media: [TEXT_ITEM] });
    const removal = roles.owner.delete(`/memories/${note.id}/media/${note.media[0].id}`);
    await expectError(removal, 422, 'rule_not_met');
    assert.deepEqual(await getMemory(roles.owner, note.id), note);
  }
});

test('a change to any field returns an active memory to the queue', async () => {
  const changes = {
    title: 'New',
    body: 'y'.repeat(20),
    lat: 1,
    lng: 2,
    placeLabel: 'Quay',
    eraYear: 1950,
  };
  for (const [field, value] of Object.entries(changes)) {
    const active = await createMemory('active');
    const edited = await editMemory(active.id, { [field]: value });
    assert.deepEqual([edited.status, edited[field], edited.activatedAt], ['pending', value, null]);
    assert.ok(edited.revision > active.revision && edited.submittedAt > active.submittedAt);
  }
});

test('a save that changes nothing is no edit, and a rename publishes nothing', async () => {
  for (const status of ['draft', 'pending', 'active', 'rejected']) {
    const memory = await createMemory(status);
    const displayName = `Renamed while ${status}`;
    await expectSuccess(roles.owner.patch('/me', { displayName }));
    const { title, body, lat, lng } = memory;
    assert.deepEqual(await editMemory(memory.id, { title: ` ${title} `, body, lat, lng }), memory);
    assert.equal((await editMemory(memory.id, { eraYear: 1950 })).authorName, displayName);
  }
});

test('submit copies the current display name', async () => {
  const { id } = await createMemory('draft');
  await expectSuccess(roles.owner.patch('/me', { displayName: 'Marta' }));
  assert.equal((await expectSuccess(sendSubmit(id))).authorName, 'Marta');
});

test('a rejected memory can be resubmitted with only a new author name', async () => {
  const { id, revision } = await createMemory('rejected');
  await expectError(sendSubmit(id), 409, 'wrong_status');
  await expectSuccess(roles.owner.patch('/me', { displayName: 'Marta' }));
  const { status, authorName, rejectReason } = await expectSuccess(sendSubmit(id));
  assert.deepEqual([status, authorName, rejectReason], ['pending', 'Marta', null]);

  await expectError(sendDecision(id, 'activate', { revision }), 409, 'stale_revision');
  await expectError(sendDecision(id, 'activate'), 409, 'stale_revision');
  const history = await expectSuccess(roles.owner.get(`/memories/${id}/history`));
  const statuses = history.map(({ toStatus }) => toStatus);
  assert.deepEqual(statuses, ['pending', 'rejected', 'draft', 'pending']);
});

test('the reason stays until resubmission, and the history keeps it', async () => {
  const rejected = await createMemory('rejected');
  const { id } = rejected;
  const draft = await editMemory(id, { title: 'Corrected' });
  assert.deepEqual([draft.status, draft.rejectReason], ['draft', REJECT_REASON]);
  const { rejectReason, revision } = await expectSuccess(sendSubmit(id));
  assert.equal(rejectReason, null);
  assert.equal((await getMemory(roles.moderator, id)).lastReviewedSnapshot.title, rejected.title);
  const active = await expectSuccess(sendDecision(id, 'activate', { revision }));
  assert.equal(active.lastReviewedSnapshot.title, 'Corrected');

  const history = await expectSuccess(roles.owner.get(`/memories/${id}/history`));
  assert.deepEqual(
    history.map(({ createdAt, ...entry }) => Object.values(entry)),
    [
      ['draft', 'pending', null],
      ['pending', 'rejected', REJECT_REASON],
      ['rejected', 'draft', null],
      ['draft', 'pending', null],
      ['pending', 'active', null],
    ],
  );
  const moderatorHistory = await expectSuccess(roles.moderator.get(`/memories/${id}/history`));
  const { displayName } = roles.moderator.profile;
  const names = moderatorHistory.map(({ moderatorName }) => moderatorName);
  assert.deepEqual(names, [null, displayName, null, null, displayName]);
});

test('a decision may omit the revision only for an unedited first submission', async () => {
  const { id } = await createMemory('draft');
  await editMemory(id, { title: 'Edited as a draft' });
  await expectSuccess(sendSubmit(id));
  await expectSuccess(sendDecision(id, 'activate'));
  await editMemory(id, { title: 'Edited while active' });
  await expectError(sendDecision(id, 'activate'), 409, 'stale_revision');

  const pending = await createMemory('pending');
  await editMemory(pending.id, { title: 'Edited while pending' });
  await expectError(sendDecision(pending.id, 'reject', { reason: 'No' }), 409, 'stale_revision');
});

test('a decision on a deleted memory does not apply to a new one with its id', async () => {
  const { id, revision } = await createMemory('pending');
  await expectSuccess(roles.owner.delete(`/memories/${id}`));
  await expectError(sendDecision(id, 'activate', { revision }), 404, 'not_found');
  const recreated = await createMemory('pending', { id, title: 'Unseen' });
  await expectError(sendDecision(id, 'activate', { revision }), 409, 'stale_revision');
  await expectError(sendDecision(id, 'activate'), 409, 'stale_revision');
  await expectSuccess(sendDecision(id, 'activate', { revision: recreated.revision }));
});

test('reject and deactivate need a reason of at most 200 characters', async () => {
  for (const [event, status] of Object.entries({ reject: 'pending', deactivate: 'active' })) {
    const { id } = await createMemory(status);
    for (const body of [undefined, {}, { reason: ' ' }, { reason: 'x'.repeat(201) }]) {
      assert.match(
        await expectError(sendDecision(id, event, body), 400, 'invalid_input'),
        /reason/,
      );
    }
    const reason = 'x'.repeat(200);
    await expectError(sendDecision(id, event, { reason, revision: 0 }), 409, 'stale_revision');
    const memory = await expectSuccess(sendDecision(id, event, { reason }));
    assert.deepEqual([memory.status, memory.rejectReason], ['rejected', reason]);
  }
});

test('a moderator may decide on their own memory', async () => {
  const memory = await createMemoryInStatus({ ...roles, owner: roles.moderator }, 'active');
  assert.equal(memory.status, 'active');
});

test('an item that reuses the id of a reviewed one shows as a replacement', async () => {
  const item = { ...TEXT_ITEM, id: randomUUID() };
  const { id, media } = await createMemory('active', { media: [TEXT_ITEM, item] });
  await expectSuccess(roles.owner.delete(`/memories/${id}/media/${item.id}`));
  await expectSuccess(uploadMedia(roles.owner, id, item));
  const { lastReviewedSnapshot } = await getMemory(roles.moderator, id);
  assert.equal(lastReviewedSnapshot.media[0].id, media[0].id);
  assert.notEqual(lastReviewedSnapshot.media[1].id, item.id);
});
