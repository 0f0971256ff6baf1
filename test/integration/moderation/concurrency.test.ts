import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { expectError, expectSuccess } from '../../support/httpClient';
import { waitForEmptyJobQueue } from '../../support/jobQueue';
import {
  createJpeg,
  createMemoryInStatus,
  listNearby,
  signInRoles,
  uploadMedia,
} from '../../support/memoryActions';
import { startPausedUpload } from '../../support/pausedUpload';
import { startReplica, startTestBackend } from '../../support/testBackend';
import { waitForBlockedQueries } from '../../support/testDatabase';

let backend;
let secondReplica;
let roles;
let secondModerator;
before(async () => {
  backend = await startTestBackend();
  secondReplica = await startReplica(backend);
  secondModerator = await secondReplica.signIn({ isModerator: true });
});
after(() => backend?.stop());
beforeEach(async () => (roles = await signInRoles(backend)));

const file = await createJpeg();
const editTitle = ({ id }) => roles.owner.patch(`/memories/${id}`, { title: 'Unseen title' });
const addText = ({ id }) => uploadMedia(roles.owner, id, { kind: 'text', textContent: 'Unseen' });
const addPhoto = ({ id }) => uploadMedia(roles.owner, id, { kind: 'image', file });

function activateMemory({ id, revision }) {
  return secondModerator.post(`/moderation/${id}/activate`, { revision });
}

/** Holds the row lock of `memory` until every request waits for it, so that they overlap in order. */
async function raceRequests(memory, requestSenders) {
  const pendingReplies = [];
  await backend.database.transaction().execute(async (transaction) => {
    const row = transaction.selectFrom('memories').select('id').where('id', '=', memory.id);
    await row.forUpdate().execute();
    for (const sendRequest of requestSenders) {
      pendingReplies.push(sendRequest(memory));
      await waitForBlockedQueries(backend.database, pendingReplies.length);
    }
  });
  const replies = await Promise.all(pendingReplies);
  return replies.map(({ status, body }) => (status < 300 ? 'ok' : body.code));
}

async function assertPendingAndHidden({ id }) {
  assert.equal((await expectSuccess(roles.owner.get(`/memories/${id}`))).status, 'pending');
  for (const { visitor } of [backend, secondReplica]) {
    assert.equal((await visitor.get(`/memories/${id}`)).status, 404);
  }
}

for (const [event, status] of Object.entries({ activate: 'active', reject: 'rejected' })) {
  test(`of two moderators at once, only the first decides (${event})`, async () => {
    const memory = await createMemoryInStatus(roles, 'pending');
    const decideFirst = ({ id, revision }) =>
      roles.moderator.post(`/moderation/${id}/${event}`, { revision, reason: 'Wrong spot' });
    const outcomes = await raceRequests(memory, [decideFirst, activateMemory]);
    assert.deepEqual(outcomes, ['ok', 'wrong_status']);

    const history = await expectSuccess(roles.owner.get(`/memories/${memory.id}/history`));
    const statuses = history.map(({ toStatus }) => toStatus);
    assert.deepEqual(statuses, ['pending', status]);
    await waitForEmptyJobQueue(backend);
    assert.equal(backend.smtp.listMessages(roles.owner.profile.email).length, 1);
  });
}

for (const [changeName, sendChange] of Object.entries({
  'an edit': editTitle,
  'a new item': addText,
})) {
  test(`${changeName} just before an activation makes it stale`, async () => {
    const memory = await createMemoryInStatus(roles, 'pending');
    const outcomes = await raceRequests(memory, [sendChange, activateMemory]);
    assert.deepEqual(outcomes, ['ok', 'stale_revision']);
    await assertPendingAndHidden(memory);
  });

  test(`${changeName} just after an activation returns the memory to review`, async () => {
    const memory = await createMemoryInStatus(roles, 'pending');
    assert.deepEqual(await raceRequests(memory, [activateMemory, sendChange]), ['ok', 'ok']);
    await assertPendingAndHidden(memory);
  });
}

test('a photo that arrives after the moderator opened the memory makes the activation stale', async () => {
  const memory = await createMemoryInStatus(roles, 'pending');
  await expectSuccess(addPhoto(memory));
  await expectError(activateMemory(memory), 409, 'stale_revision');
  await assertPendingAndHidden(memory);
});

test('an upload that is in flight during an activation returns the memory to review', async () => {
  const memory = await createMemoryInStatus(roles, 'pending');
  const finishUpload = await startPausedUpload(backend, roles.owner, memory.id);
  await expectSuccess(activateMemory(memory));
  const { url } = await expectSuccess(finishUpload());
  await assertPendingAndHidden(memory);
  await expectError(roles.visitor.get(url.split('?')[0]), 404, 'not_found');
});

for (const [changeName, sendChange] of Object.entries({
  'an edit': editTitle,
  'an upload': addPhoto,
})) {
  test(`a visitor who polls while ${changeName} races an activation gets reviewed content only`, async () => {
    for (let round = 0; round < 6; round++) {
      const memory = await createMemoryInStatus(roles, 'pending');
      let isSettled = false;
      const race = Promise.all([activateMemory(memory), expectSuccess(sendChange(memory))]).finally(
        () => (isSettled = true),
      );
      while (!isSettled) {
        const { status, body } = await secondReplica.visitor.get(`/memories/${memory.id}`);
        if (status !== 404) assert.deepEqual([body.title, body.media], [memory.title, []]);
      }
      await race;
      await assertPendingAndHidden(memory);
    }
  });
}

test('an activation that waits behind the deletion of the account gets 404', async () => {
  const memory = await createMemoryInStatus(roles, 'pending');
  const outcomes = await raceRequests(memory, [() => roles.owner.delete('/me'), activateMemory]);
  assert.deepEqual(outcomes, ['ok', 'not_found']);
});

test('the very next nearby reply of another replica reflects each transition', async () => {
  const memory = await createMemoryInStatus(roles, 'pending');
  const isListed = async ({ visitor }) =>
    (await listNearby(visitor)).some(({ id }) => id === memory.id);
  assert.equal(await isListed(backend), false);
  await expectSuccess(activateMemory(memory));
  assert.equal(await isListed(backend), true);
  await expectSuccess(editTitle(memory));
  assert.equal(await isListed(secondReplica), false);
});
