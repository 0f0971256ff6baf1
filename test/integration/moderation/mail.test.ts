import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { HOUR_MS } from '../../../backend/src/duration';
import { enqueueModeratorDigests } from '../../../backend/src/jobs/enqueueJob';
import { createTaskList, CRON_ITEMS } from '../../../backend/src/jobs/tasks';
import { expectError, expectSuccess } from '../../support/httpClient';
import { waitForEmptyJobQueue, waitForFailedJob } from '../../support/jobQueue';
import { createMemoryInStatus, signInRoles } from '../../support/memoryActions';
import { startReplica, startTestBackend } from '../../support/testBackend';

let backend;
let roles;
before(async () => {
  backend = await startTestBackend();
  await startReplica(backend);
});
after(() => backend?.stop());
beforeEach(async () => {
  await backend.database.deleteFrom('profiles').execute();
  roles = await signInRoles(backend);
});

async function listDeliveredMail({ profile }) {
  await waitForEmptyJobQueue(backend);
  return backend.smtp.listMessages(profile.email);
}

/** Adds the job that the schedule adds every few minutes. */
async function runScheduledDigests(elapsedHourCount) {
  backend.clock.advance(elapsedHourCount * HOUR_MS);
  await enqueueModeratorDigests(backend.database);
  return listDeliveredMail(roles.moderator);
}

test('each decision sends the owner one mail, in which the title and reason stay text', async () => {
  const title = '<img src=x> & "Café" שלום';
  const reason = '<a href="https://example.org">Look</a>\nBcc: other@example.org';
  const sendDecision = ({ id }, event) =>
    roles.moderator.post(`/moderation/${id}/${event}`, { reason });
  const first = await createMemoryInStatus(roles, 'pending', { title });
  const second = await createMemoryInStatus(roles, 'pending', { title });
  const decisions = [
    [first, 'activate', 'Your memory is on the map'],
    [first, 'deactivate', 'Your memory was taken off the map'],
    [second, 'reject', 'Your memory needs a change'],
  ];

  for (const [index, [memory, event, heading]] of decisions.entries()) {
    await expectSuccess(sendDecision(memory, event));
    await expectError(sendDecision(memory, event), 409, 'wrong_status');
    const messages = await listDeliveredMail(roles.owner);
    assert.equal(messages.length, index + 1);
    const { subject, text, html } = messages[index];
    assert.equal(subject, `${heading}: ${title}`);
    assert.ok(text.includes(title));
    assert.ok(html.includes('&lt;img src=x&gt; &amp; &quot;Café&quot; שלום'));
    assert.doesNotMatch(html, /<img|<a /);
    assert.equal(text.includes(reason), event !== 'activate');
    assert.equal(html.includes('Look&lt;/a&gt;'), event !== 'activate');
  }
});

test('with SMTP down a decision stands, and its mail is retried within 30 s', async () => {
  backend.smtp.mode = 'refuse';
  await createMemoryInStatus(roles, 'pending');
  const { id } = await createMemoryInStatus(roles, 'active');
  await expectSuccess(roles.visitor.get(`/memories/${id}`));
  const { retryDelayS } = await waitForFailedJob(backend, 'sendDecisionMail');
  assert.ok(retryDelayS < 30);

  backend.smtp.resume();
  assert.equal((await listDeliveredMail(roles.owner)).length, 1);
  assert.equal((await listDeliveredMail(roles.moderator)).length, 1);
});

test('a moderator gets at most one digest a day, and later arrivals in the next one', async () => {
  const { id } = await createMemoryInStatus(roles, 'pending');
  const [firstDigest] = await listDeliveredMail(roles.moderator);
  assert.match(firstDigest.text, /Submitted:\n1 memory\n/);

  await expectSuccess(roles.moderator.post(`/moderation/${id}/activate`));
  await expectSuccess(roles.visitor.post(`/memories/${id}/report`, { reason: 'Spam' }));
  await Promise.all([1, 2].map(() => createMemoryInStatus(roles, 'pending')));
  assert.equal((await runScheduledDigests(23)).length, 1);

  const digests = await runScheduledDigests(1);
  assert.equal(digests.length, 2);
  assert.match(digests[1].text, /Submitted:\n2 memories\n\nReported by visitors:\n1 memory\n/);
  assert.deepEqual(await listDeliveredMail(roles.otherUser), []);
});

test('a submission during the delivery of a digest causes no second one', async () => {
  backend.smtp.mode = 'stall';
  await createMemoryInStatus(roles, 'pending');
  await backend.smtp.waitForStalledMessage(roles.moderator.profile.email);
  await Promise.all([1, 2, 3].map(() => createMemoryInStatus(roles, 'pending')));
  backend.smtp.resume();
  assert.equal((await listDeliveredMail(roles.moderator)).length, 1);
});

test('no digest is sent while nothing is waiting', async () => {
  await createMemoryInStatus(roles, 'draft');
  assert.deepEqual(await runScheduledDigests(48), []);
});

test('a refused moderator address neither blocks nor repeats the digests of others', async () => {
  const otherModerator = await backend.signIn({ isModerator: true });
  backend.smtp.refusedRecipients.add(roles.moderator.profile.email);
  await createMemoryInStatus(roles, 'pending');
  await waitForFailedJob(backend, 'sendModeratorDigests');
  assert.equal(backend.smtp.listMessages(otherModerator.profile.email).length, 1);

  backend.smtp.refusedRecipients.clear();
  assert.equal((await runScheduledDigests(0)).length, 1);
  assert.equal((await listDeliveredMail(otherModerator)).length, 1);
});

test('every task but the decision mail is on the schedule', () => {
  const { sendDecisionMail, ...scheduledTasks } = createTaskList(backend.dependencies);
  assert.deepEqual(CRON_ITEMS.map(({ task }) => task).sort(), Object.keys(scheduledTasks).sort());
});
