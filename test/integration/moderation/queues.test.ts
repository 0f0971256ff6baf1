import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { HOUR_MS } from '../../../backend/src/duration';
import { expectError, expectSuccess } from '../../support/httpClient';
import { advanceDraft, createMemoryInStatus, signInRoles } from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';

let backend;
let roles;
before(async () => {
  backend = await startTestBackend();
  roles = await signInRoles(backend);
});
after(() => backend?.stop());
beforeEach(() => backend.database.deleteFrom('memories').execute());

const listIds = (memories) => memories.map(({ id }) => id);
const listReported = () => expectSuccess(roles.moderator.get('/moderation/reported'));
const editTitle = (id, title) => expectSuccess(roles.owner.patch(`/memories/${id}`, { title }));
const moderateMemory = (id, action, body) =>
  expectSuccess(roles.moderator.post(`/moderation/${id}/${action}`, body));

function reportMemory(id, reason) {
  backend.clock.advance(HOUR_MS);
  return expectSuccess(roles.visitor.post(`/memories/${id}/report`, { reason }));
}

async function getPage(target) {
  const { body, headers } = await roles.moderator.get(target);
  return {
    ids: listIds(body),
    totalCount: Number(headers.get('x-total-count')),
    nextUrl: /^<(.+)>; rel="next"$/.exec(headers.get('link'))?.[1],
  };
}

test('both queues page oldest first, and skip nothing after a decision on the first page', async () => {
  const ids = [];
  for (let index = 0; index < 52; index++) {
    ids.push((await createMemoryInStatus(roles, 'pending')).id);
  }

  async function checkPaging(path, expectedIds, action) {
    const firstPage = await getPage(path);
    assert.deepEqual([firstPage.ids, firstPage.totalCount], [expectedIds.slice(0, 50), 52]);
    assert.ok(firstPage.nextUrl.startsWith(backend.url + path));
    await moderateMemory(expectedIds[0], action);
    await moderateMemory(expectedIds[49], action);
    const expectedPage = { ids: expectedIds.slice(50), totalCount: 50, nextUrl: undefined };
    assert.deepEqual(await getPage(firstPage.nextUrl), expectedPage);
    assert.equal((await getPage(path)).nextUrl, undefined);
  }

  await checkPaging('/moderation/pending', ids, 'activate');
  for (const id of (await getPage('/moderation/pending')).ids) await moderateMemory(id, 'activate');
  for (const id of ids.toReversed()) await reportMemory(id, 'Spam');
  await checkPaging('/moderation/reported', ids.toReversed(), 'dismiss-reports');
});

test('an edited pending memory keeps its position, and an edited active one goes last', async () => {
  const active = await createMemoryInStatus(roles, 'active');
  const first = await createMemoryInStatus(roles, 'pending');
  const second = await createMemoryInStatus(roles, 'pending');
  await editTitle(active.id, 'Edited');
  await editTitle(first.id, 'Edited');
  assert.deepEqual((await getPage('/moderation/pending')).ids, listIds([first, second, active]));
});

test('a malformed cursor gets 400', async () => {
  await expectError(roles.moderator.get('/moderation/pending?after=1_x'), 400, 'invalid_input');
});

test('reports are grouped by reason, and leave the memory active until a moderator acts', async () => {
  const { id } = await createMemoryInStatus(roles, 'active');
  const frequentReason = 'Private or sensitive place';
  for (const reason of [frequentReason, frequentReason, 'Spam']) await reportMemory(id, reason);
  const [{ reportCount, reports }] = await listReported();
  assert.equal(reportCount, 3);
  const groups = reports.map(({ reason, count }) => `${count} ${reason}`);
  assert.deepEqual(groups, [`2 ${frequentReason}`, '1 Spam']);

  async function readReportFields(client) {
    const memory = await expectSuccess(client.get(`/memories/${id}`));
    return [memory.reportCount, memory.reports];
  }
  assert.deepEqual(await readReportFields(roles.moderator), [3, reports]);
  assert.deepEqual(await readReportFields(roles.owner), [undefined, undefined]);
  assert.deepEqual(await readReportFields(roles.visitor), [undefined, undefined]);

  await moderateMemory(id, 'dismiss-reports');
  assert.deepEqual(await listReported(), []);
  assert.deepEqual(await readReportFields(roles.moderator), [0, []]);
  await expectSuccess(roles.visitor.get(`/memories/${id}`));
});

test('reports outlast an edit by the owner, but not a deactivation', async () => {
  const { id } = await createMemoryInStatus(roles, 'active');
  await reportMemory(id, 'Spam');
  const { revision } = await editTitle(id, 'Edited');
  assert.deepEqual(await listReported(), []);
  await moderateMemory(id, 'activate', { revision });
  assert.deepEqual(listIds(await listReported()), [id]);

  await moderateMemory(id, 'deactivate', { reason: 'This is an advertisement.' });
  await editTitle(id, 'Corrected');
  await advanceDraft(roles, id, 'active');
  assert.deepEqual(await listReported(), []);
});
