import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '../../../backend/src/duration';
import { expectError, expectSuccess } from '../../support/httpClient';
import { setUpMediaBackend } from '../../support/mediaBackend';
import { createJpeg, createMemoryInStatus, uploadMedia } from '../../support/memoryActions';

const { backend, owner, moderator, getMemory } = await setUpMediaBackend();
const { visitor, clock } = backend;
const PHOTO = { kind: 'image', file: await createJpeg() };

async function createItem(status) {
  const { media } = await createMemoryInStatus({ owner, moderator }, status, { media: [PHOTO] });
  return media[0];
}

const expectNotFound = (url, headers) => expectError(visitor.get(url, headers), 404, 'not_found');
const removeQuery = (url) => url.split('?')[0];

test('serves ranges, HEAD and conditional requests', async () => {
  const { url, sizeBytes } = await createItem('active');
  const { headers, body } = await visitor.get(url);
  assert.equal(headers.get('cache-control'), 'public, no-cache');
  assert.equal(headers.get('accept-ranges'), 'bytes');

  const partial = await visitor.get(url, { range: 'bytes=2-11' });
  assert.deepEqual([partial.status, partial.body], [206, body.subarray(2, 12)]);
  assert.equal(partial.headers.get('content-range'), `bytes 2-11/${sizeBytes}`);
  assert.deepEqual((await visitor.get(url, { range: 'bytes=-4' })).body, body.subarray(-4));

  const unsatisfiable = await visitor.get(url, { range: `bytes=${sizeBytes}-` });
  assert.deepEqual([unsatisfiable.status, unsatisfiable.body.code], [416, 'range_not_satisfiable']);
  assert.equal(unsatisfiable.headers.get('content-range'), `bytes */${sizeBytes}`);

  assert.equal((await visitor.get(url, { 'if-none-match': headers.get('etag') })).status, 304);
  const head = await visitor.sendRequest('HEAD', url);
  assert.equal(head.headers.get('content-length'), String(sizeBytes));
});

for (const [name, sendRequest] of [
  ['edited', (id) => owner.patch(`/memories/${id}`, { title: 'Another title' })],
  ['deactivated', (id) => moderator.post(`/moderation/${id}/deactivate`, { reason: 'Private' })],
  ['deleted', (id) => owner.delete(`/memories/${id}`)],
]) {
  test(`an unsigned URL gives 404 once its memory is ${name}, to a cache too`, async () => {
    const { memoryId, url, thumbnailUrl } = await createItem('active');
    assert.equal(url, removeQuery(url));
    await expectSuccess(visitor.get(thumbnailUrl));
    const etag = (await visitor.get(url)).headers.get('etag');
    await expectSuccess(sendRequest(memoryId));
    await expectNotFound(url, { 'if-none-match': etag });
    await expectNotFound(url, { range: 'bytes=0-1' });
    await expectNotFound(thumbnailUrl);
  });
}

test('the file of a memory that is not active needs its own signature', async () => {
  const otherQuery = new URL((await createItem('draft')).url).search;
  for (const status of ['draft', 'pending', 'rejected']) {
    const item = await createItem(status);
    for (const url of [item.url, item.thumbnailUrl]) {
      const reply = await visitor.get(url);
      assert.deepEqual(
        [reply.status, reply.headers.get('cache-control')],
        [200, 'private, no-cache'],
      );
      await expectNotFound(removeQuery(url));
      await expectNotFound(removeQuery(url) + otherQuery);
      await expectNotFound(url.replace('expires=', 'expires=9'));
      await expectNotFound(`${url.slice(0, -1)}é`);
    }
  }
});

test('a signed URL is stable for half an hour and expires within an hour', async () => {
  const windowMs = 30 * MINUTE_MS;
  clock.advance(windowMs - (clock.now().getTime() % windowMs));
  const { memoryId, url } = await createItem('pending');
  clock.advance(25 * MINUTE_MS);
  assert.equal((await getMemory(memoryId)).media[0].url, url);
  clock.advance(30 * MINUTE_MS);
  await expectSuccess(visitor.get(url));
  clock.advance(5 * MINUTE_MS);
  await expectNotFound(url);
  await expectSuccess(visitor.get((await getMemory(memoryId)).media[0].url));
});

test('a new file under a deleted id gets a new URL', async () => {
  const { memoryId, id, url } = await createItem('draft');
  await expectSuccess(owner.delete(`/memories/${memoryId}/media/${id}`));
  const replacement = await expectSuccess(uploadMedia(owner, memoryId, { ...PHOTO, id }));
  assert.notEqual(removeQuery(replacement.url), removeQuery(url));
  await expectNotFound(url);
});

test('serves nothing but the files of items', async () => {
  const { url } = await createItem('active');
  for (const target of [
    '/media/tmp',
    '/media/..%2Ftmp',
    '/media/%00',
    url.replace('.jpg', '.mp4'),
  ]) {
    await expectNotFound(target);
  }
});
