import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import { expectError, expectSuccess } from '../../support/httpClient';
import { listMediaFiles } from '../../support/mediaFiles';
import {
  createDraft,
  createJpeg,
  createMemoryInStatus,
  MEMORY_CONTENT,
} from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';

let backend;
let owner;
before(async () => (backend = await startTestBackend()));
after(() => backend?.stop());
beforeEach(async () => (owner = await backend.signIn()));

const listOwnMemories = () => expectSuccess(owner.get('/me/memories'));

test('a repeated create returns the stored draft, and another profile cannot take its id', async () => {
  const path = `/memories/${randomUUID().toUpperCase()}`;
  const first = await owner.post(path, MEMORY_CONTENT);
  const repeat = await owner.post(path, { ...MEMORY_CONTENT, title: 'Another title' });
  assert.deepEqual([first.status, repeat.status], [201, 200]);
  assert.deepEqual(repeat.body, first.body);

  const otherUser = await backend.signIn();
  await expectError(otherUser.post(path, MEMORY_CONTENT), 409, 'id_conflict');
  assert.deepEqual(await listOwnMemories(), [first.body]);
});

test('text is normalized, counted in code points and stored as text', async () => {
  const memory = await createDraft(owner, {
    title: ` ${'🌉'.repeat(79)}e\u0301 `,
    body: `'); drop table memories; --\r\n<b>שלום</b> \\u0000`,
    placeLabel: ' ',
    eraYear: '1960s',
  });
  assert.equal(memory.title, `${'🌉'.repeat(79)}é`);
  assert.equal(memory.body, `'); drop table memories; --\n<b>שלום</b> \\u0000`);
  assert.deepEqual([memory.placeLabel, memory.eraYear], [null, 1960]);
});

test('the longest story fits with a byte order mark and every character escaped', async () => {
  const json = `\ufeff{"title":"Bridges","lat":0,"lng":0,"body":"${'\\ud83c\\udf09'.repeat(5000)}"}`;
  const headers = { 'content-type': 'application/json; charset=UTF-8' };
  const memory = await expectSuccess(owner.post(`/memories/${randomUUID()}`, json, headers));
  assert.equal(memory.body, '🌉'.repeat(5000));
});

test('invalid input gets 400 with its cause and changes nothing', async () => {
  const draft = await createDraft(owner);
  const cases = [
    [{ title: 'ab' }, /title needs at least 3/],
    [{ title: 'x'.repeat(81) }, /at most 80/],
    [{ body: 'x'.repeat(5001) }, /at most 5,000/],
    [{ body: 'a\0b' }, /cannot be saved/],
    [{ lat: 90.1 }, /Latitude/],
    [{ lng: null }, /Longitude/],
    [{ eraYear: 1799 }, /1800/],
    [{ eraYear: new Date().getFullYear() + 2 }, /1800/],
  ];
  for (const [fields, expectedMessage] of cases) {
    const creation = owner.post(`/memories/${randomUUID()}`, { ...MEMORY_CONTENT, ...fields });
    assert.match(await expectError(creation, 400, 'invalid_input'), expectedMessage);
    const update = owner.patch(`/memories/${draft.id}`, { placeLabel: 'Quay', ...fields });
    assert.match(await expectError(update, 400, 'invalid_input'), expectedMessage);
  }
  assert.deepEqual(await listOwnMemories(), [draft]);
});

test('extreme coordinates are stored exactly', async () => {
  for (const [lat, lng] of [
    [90, 180],
    [-90, -180],
    [5e-324, 1e-200],
  ]) {
    const memory = await createDraft(owner, { lat, lng });
    assert.deepEqual([memory.lat, memory.lng], [lat, lng]);
  }
});

test('no request body sets the status, owner, revision or author', async () => {
  const fields = { status: 'active', ownerId: randomUUID(), revision: 9999, authorName: 'Mayor' };
  const draft = await createDraft(owner, fields);
  for (const [name, value] of Object.entries(fields)) assert.notEqual(draft[name], value);
  assert.deepEqual(await expectSuccess(owner.patch(`/memories/${draft.id}`, fields)), draft);
});

test('PATCH changes only the given fields, and refuses a stale expectedRevision', async () => {
  const draft = await createDraft(owner, { placeLabel: 'Quay', eraYear: 1964 });
  const path = `/memories/${draft.id}`;
  const expectedRevision = draft.revision;
  const edited = await expectSuccess(owner.patch(path, { eraYear: null, expectedRevision }));
  assert.deepEqual([edited.eraYear, edited.placeLabel, edited.body], [null, 'Quay', draft.body]);
  await expectError(owner.patch(path, { title: 'Stale', expectedRevision }), 409, 'stale_revision');
  assert.deepEqual(await listOwnMemories(), [edited]);
});

test('own memories are listed last changed first', async () => {
  const { id } = await createDraft(owner, { title: 'First' });
  await createDraft(owner, { title: 'Second' });
  await createDraft(owner, { title: 'Third' });
  await expectSuccess(owner.patch(`/memories/${id}`, { eraYear: 1950 }));
  const titles = (await listOwnMemories()).map(({ title }) => title);
  assert.deepEqual(titles, ['First', 'Third', 'Second']);
});

test('a POST without a body works under any content type', async () => {
  for (const type of ['application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
    const { id } = await createDraft(owner);
    const reply = owner.post(`/memories/${id}/submit`, '', { 'content-type': type });
    assert.equal((await expectSuccess(reply)).status, 'pending');
  }
});

test('the files of a memory are gone when DELETE returns', async () => {
  const media = [{ kind: 'image', file: await createJpeg() }];
  const { id } = await createMemoryInStatus({ owner }, 'pending', { media });
  assert.notDeepEqual(listMediaFiles(backend), []);
  assert.equal((await owner.delete(`/memories/${id}`)).status, 204);
  assert.deepEqual(listMediaFiles(backend), []);
  await expectError(owner.delete(`/memories/${id}`), 404, 'not_found');
});

test('concurrent requests cannot take a profile past 500 memories', async () => {
  const { id } = await createDraft(owner);
  await backend.database.pool.query(
    `insert into memories
       (id, owner_id, status, lat, lng, title, body, author_name, media_kinds, created_at, updated_at)
     select gen_random_uuid(), owner_id, status, lat, lng, title, body, author_name, media_kinds,
       created_at, updated_at
     from memories, generate_series(1, 497) where id = $1`,
    [id],
  );
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => owner.post(`/memories/${randomUUID()}`, MEMORY_CONTENT)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 201, 422, 422]);
  assert.equal((await listOwnMemories()).length, 500);
  assert.equal((await owner.post(`/memories/${id}`, MEMORY_CONTENT)).status, 200);
});
