import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MEDIA_COUNT_MESSAGE, PROFILE_QUOTA } from '@thenabouts/domain';

import { expectError, expectSuccess } from '../../support/httpClient';
import { setUpMediaBackend } from '../../support/mediaBackend';
import { listMediaFiles } from '../../support/mediaFiles';
import {
  createDraft,
  createJpeg,
  createMemoryInStatus,
  listNearby,
  uploadMedia,
} from '../../support/memoryActions';
import { startReplica } from '../../support/testBackend';

const { backend, owner, moderator, getMemory, expectNoChange } = await setUpMediaBackend();
const ownerOnReplica = (await startReplica(backend)).connectAs(owner);
const PHOTO = { kind: 'image', file: await createJpeg() };
const TEXT = { kind: 'text', textContent: 'A caption' };

const createMemory = (status, options) =>
  createMemoryInStatus({ owner, moderator }, status, options);
const getItemPath = ({ memoryId, id }) => `/memories/${memoryId}/media/${id}`;

async function uploadConcurrently(memoryId, item, uploadCount) {
  const replies = await Promise.all(
    Array.from({ length: uploadCount }, (_, index) =>
      uploadMedia(index % 2 ? owner : ownerOnReplica, memoryId, item),
    ),
  );
  return replies.map(({ status }) => status).sort();
}

test('stores a text item normalized, up to 5,000 code points', async () => {
  const { id } = await createDraft(owner);
  const uploadText = (textContent) => uploadMedia(owner, id, { kind: 'text', textContent });
  const { textContent, sizeBytes, url } = await expectSuccess(uploadText(' Cafe\u0301\n<b> '));
  assert.deepEqual([textContent, sizeBytes, url], ['Café\n<b>', 9, null]);
  await expectSuccess(uploadText('🚋'.repeat(5000)));
  assert.match(
    await expectNoChange(id, () => uploadText('a'.repeat(5001)), 'invalid_input'),
    /5,000/,
  );
  assert.match(
    await expectNoChange(id, () => uploadText(`a${' '.repeat(99_000)}b`), 'too_large'),
    /5,000/,
  );
});

test('orders items by sortOrder, and appends an item that has none', async () => {
  const { id, media } = await createMemory('draft', {
    media: [{ ...TEXT, sortOrder: 5 }, PHOTO, { ...TEXT, sortOrder: 2 }],
  });
  assert.deepEqual(
    media.map(({ sortOrder }) => sortOrder),
    [2, 5, 6],
  );
  await expectSuccess(owner.patch(getItemPath(media[2]), { sortOrder: 0 }));
  assert.equal((await getMemory(id)).media[0].kind, 'image');
});

test('a repeated id returns the stored item and is no edit', async () => {
  const memory = await createMemory('active', { media: [PHOTO] });
  const otherFile = await createJpeg({ width: 50 });
  const reply = await uploadMedia(owner, memory.id, {
    ...PHOTO,
    id: memory.media[0].id.toUpperCase(),
    file: otherFile,
  });
  assert.deepEqual([reply.status, reply.body], [200, memory.media[0]]);
  assert.deepEqual(await getMemory(memory.id), memory);
});

test('concurrent repeats on two replicas store one item and one set of files', async () => {
  const { id } = await createDraft(owner);
  const fileCount = listMediaFiles(backend).length;
  assert.deepEqual(
    await uploadConcurrently(id, { ...PHOTO, id: randomUUID() }, 4),
    [200, 200, 200, 201],
  );
  assert.equal((await getMemory(id)).media.length, 1);
  assert.equal(listMediaFiles(backend).length, fileCount + 2);
});

test('concurrent uploads stop at six items, and a repeat still succeeds', async () => {
  const { id } = await createDraft(owner);
  const fileCount = listMediaFiles(backend).length;
  assert.deepEqual(await uploadConcurrently(id, PHOTO, 8), [...Array(6).fill(201), 422, 422]);
  assert.equal(listMediaFiles(backend).length, fileCount + 12);
  assert.equal(
    await expectNoChange(id, () => uploadMedia(owner, id, TEXT), 'rule_not_met'),
    MEDIA_COUNT_MESSAGE,
  );
  await expectSuccess(uploadMedia(owner, id, { ...PHOTO, id: (await getMemory(id)).media[0].id }));
});

test('enforces the storage quota across the memories of one profile', async () => {
  const fullOwner = await backend.signIn();
  const { id: fullId, media } = await createMemoryInStatus({ owner: fullOwner }, 'draft', {
    media: Array(4).fill(PHOTO),
  });
  await backend.database
    .updateTable('mediaItems')
    .set({ sizeBytes: PROFILE_QUOTA.maxStorageBytes / 4 })
    .where('memoryId', '=', fullId)
    .execute();
  const { id } = await createDraft(fullOwner);
  const files = listMediaFiles(backend);
  assert.match(await expectError(uploadMedia(fullOwner, id, PHOTO), 422, 'rule_not_met'), /5 GB/);
  assert.deepEqual(listMediaFiles(backend), files);

  await createMemory('draft', { media: [PHOTO] });
  await expectSuccess(fullOwner.delete(getItemPath(media[0])));
  await expectSuccess(uploadMedia(fullOwner, id, PHOTO));
});

for (const [name, sendRequest, expectedKinds] of [
  ['adding', ({ memoryId }) => uploadMedia(owner, memoryId, PHOTO), ['image', 'text']],
  [
    'rewording',
    (item) => owner.patch(getItemPath(item), { textContent: 'New' }),
    ['image', 'text'],
  ],
  ['reordering', (item) => owner.patch(getItemPath(item), { sortOrder: 9 }), ['image', 'text']],
  ['removing', (item) => owner.delete(getItemPath(item)), ['image']],
]) {
  test(`${name} an item returns an active memory to review`, async () => {
    const memory = await createMemory('active', { media: [TEXT, PHOTO] });
    await expectSuccess(sendRequest(memory.media[0]));
    const { status, revision } = await getMemory(memory.id);
    assert.equal(status, 'pending');
    assert.ok(revision > memory.revision);
    await expectSuccess(moderator.post(`/moderation/${memory.id}/activate`, { revision }));
    const nearby = await listNearby(backend.visitor);
    assert.deepEqual(nearby.find(({ id }) => id === memory.id).mediaKinds, expectedKinds);
  });
}

test('an update that changes nothing is no edit', async () => {
  const memory = await createMemory('active', { media: [TEXT] });
  for (const body of [{}, { textContent: ' A caption ', sortOrder: 0 }]) {
    await expectSuccess(owner.patch(getItemPath(memory.media[0]), body));
  }
  assert.deepEqual(await getMemory(memory.id), memory);
});

test('a submitted memory keeps the last item that it needs', async () => {
  const { id, media } = await createMemory('active', { body: '', media: [PHOTO] });
  await expectNoChange(id, () => owner.delete(getItemPath(media[0])), 'rule_not_met');
});

test('files are gone when an item, a memory or an account has been deleted', async () => {
  const files = listMediaFiles(backend);
  const client = await backend.signIn();
  for (const getPath of [getItemPath, ({ memoryId }) => `/memories/${memoryId}`, () => '/me']) {
    const { media } = await createMemoryInStatus({ owner: client }, 'draft', { media: [PHOTO] });
    await expectSuccess(client.delete(getPath(media[0])));
    assert.deepEqual(listMediaFiles(backend), files);
  }
});

test('accepts the file before the other fields', async () => {
  const form = new FormData();
  form.append('file', new Blob([PHOTO.file]));
  form.append('kind', 'image');
  form.append('id', randomUUID());
  const { id } = await createDraft(owner);
  assert.equal((await owner.post(`/memories/${id}/media`, form)).status, 201);
});

test('refuses invalid fields and changes nothing', async () => {
  const { id, media } = await createMemory('active', { media: [PHOTO] });
  for (const item of [
    { ...PHOTO, id: 'first' },
    { ...PHOTO, kind: 'photo' },
    { ...PHOTO, sortOrder: -1 },
    { ...PHOTO, ...TEXT },
    { kind: 'image' },
    { kind: 'text' },
    { kind: 'text', textContent: 'a\0b' },
  ]) {
    await expectNoChange(id, () => uploadMedia(owner, id, item), 'invalid_input');
  }
  await expectNoChange(id, () => owner.post(`/memories/${id}/media`, TEXT), 'unsupported_type');
  await expectNoChange(id, () => owner.patch(getItemPath(media[0]), TEXT), 'invalid_input');
  const absentItemPath = getItemPath({ memoryId: id, id: randomUUID() });
  await expectNoChange(id, () => owner.delete(absentItemPath), 'not_found');
});

test('refuses a malformed multipart body and changes nothing', async () => {
  const { id } = await createDraft(owner);
  const buildPart = (name, value, suffix = '') =>
    `--b\r\nContent-Disposition: form-data; name="${name}"${suffix}\r\n\r\n${value}\r\n`;
  const fields = buildPart('id', randomUUID()) + buildPart('kind', 'image');
  const file = buildPart('file', PHOTO.file.toString('latin1'), '; filename="a.jpg"');
  for (const [body, parameters = '; boundary=b'] of [
    [`${fields}${file}--b--`, ''],
    [''],
    ['no parts'],
    [fields.slice(0, -5)],
    [fields + file],
    [`${fields}${file}${file}--b--`],
    [`${fields.repeat(20)}${file}--b--`],
    [`${fields}${buildPart('__proto__', 'x')}${file}--b--`],
  ]) {
    const headers = { 'content-type': `multipart/form-data${parameters}` };
    await expectNoChange(
      id,
      () => owner.post(`/memories/${id}/media`, Buffer.from(body, 'latin1'), headers),
      'invalid_input',
    );
  }
});
