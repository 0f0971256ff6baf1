import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';

import { BYTES_PER_MB } from '@thenabouts/domain';

import { HOUR_MS, MINUTE_MS } from '../../../backend/src/duration';
import { deleteOrphanedFiles } from '../../../backend/src/media/deleteOrphanedFiles';
import { generateStoragePath } from '../../../backend/src/media/fileNames';
import { startBackendProcess } from '../../support/backendProcess';
import { expectSuccess } from '../../support/httpClient';
import { setUpMediaBackend } from '../../support/mediaBackend';
import { listMediaFiles, readMediaFixture } from '../../support/mediaFiles';
import { createDraft, createJpeg, uploadMedia } from '../../support/memoryActions';
import { waitUntil } from '../../support/waitUntil';

const { backend, owner, getMemory, expectNoChange, storeFile } = await setUpMediaBackend();
const { mediaStorage } = backend.dependencies;
const { withTemporaryFiles, persistFiles } = mediaStorage;
const PHOTO = { kind: 'image', file: await createJpeg() };
const VIDEO = { kind: 'video', file: readMediaFixture('clip.mp4') };
/** Every write to this device fails with ENOSPC. */
const FULL_DEVICE = '/dev/full';

const listTemporaryFiles = () =>
  listMediaFiles({ mediaDirectory: path.join(backend.mediaDirectory, 'tmp') });

function runCleanupJob(offsetMs) {
  const clock = { now: () => new Date(Date.now() + offsetMs) };
  return deleteOrphanedFiles({ ...backend.dependencies, clock });
}

/** Sends the first part of a video, and resolves with the open request once it reaches the disk. */
async function startPartialUpload(baseUrl, memoryId) {
  const request = http.request(`${baseUrl}/memories/${memoryId}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  });
  request.on('error', () => undefined);
  const header = '--b\r\nContent-Disposition: form-data; name=';
  request.write(`${header}"id"\r\n\r\n${randomUUID()}\r\n${header}"kind"\r\n\r\nvideo\r\n`);
  request.write(`${header}"file"; filename="a.mp4"\r\n\r\n`);
  request.write(Buffer.concat([VIDEO.file], BYTES_PER_MB));
  await waitUntil(() => listTemporaryFiles().length > 0);
  return request;
}

test('an aborted upload leaves no item and no file', async () => {
  const { id } = await createDraft(owner);
  const request = await startPartialUpload(backend.url, id);
  request.destroy();
  await waitUntil(() => listMediaFiles(backend).length === 0);
  assert.deepEqual((await getMemory(id)).media, []);
});

test('a stalled upload is disconnected and leaves no file', async ({ mock }) => {
  const { id } = await createDraft(owner);
  const timers = mock.method(globalThis, 'setTimeout').mock;
  const request = await startPartialUpload(backend.url, id);
  const [expireTimer] = timers.calls.find((call) => call.arguments[1] === 2 * MINUTE_MS).arguments;
  expireTimer();
  await waitUntil(() => request.destroyed && listMediaFiles(backend).length === 0);
});

for (const [item, pathName] of [
  [PHOTO, 'inputPath'],
  [PHOTO, 'thumbnailPath'],
  [VIDEO, 'outputPath'],
]) {
  const options = { skip: !existsSync(FULL_DEVICE) && `${FULL_DEVICE} does not exist` };
  test(`a full disk at the ${item.kind}'s ${pathName} gives 503`, options, async ({ mock }) => {
    const { id } = await createDraft(owner);
    const sendUpload = () => uploadMedia(owner, id, { ...item, id });
    const withFullDisk = (operation) =>
      withTemporaryFiles(async (paths) => {
        await symlink(FULL_DEVICE, paths[pathName]);
        return operation(paths);
      });
    mock.method(mediaStorage, 'withTemporaryFiles', withFullDisk, { times: 1 });
    assert.match(await expectNoChange(id, sendUpload, 'unavailable'), /storage is full/);
    assert.equal((await sendUpload()).status, 201);
  });
}

test('an upload into a memory that is deleted meanwhile leaves no file', async ({ mock }) => {
  const { id } = await createDraft(owner);
  const files = listMediaFiles(backend);
  mock.method(mediaStorage, 'persistFiles', async (...parameters) => {
    await persistFiles(...parameters);
    await expectSuccess(owner.delete(`/memories/${id}`));
  });
  assert.equal((await uploadMedia(owner, id, PHOTO)).status, 404);
  assert.deepEqual(listMediaFiles(backend), files);
});

test('the cleanup job never leaves an item without its file', async ({ mock }) => {
  let jobOffsetMs = 0;
  mock.method(mediaStorage, 'persistFiles', async (...parameters) => {
    await runCleanupJob(0);
    await persistFiles(...parameters);
    await runCleanupJob(jobOffsetMs);
  });
  const { memoryId } = await storeFile(PHOTO.kind, PHOTO.file);
  jobOffsetMs = 2 * HOUR_MS;
  await expectNoChange(memoryId, () => uploadMedia(owner, memoryId, PHOTO), 'unavailable');
});

test('the cleanup job finishes an interrupted deletion and spares unknown files', async () => {
  const unknownPath = path.join(backend.mediaDirectory, generateStoragePath('jpg'));
  await mkdir(path.dirname(unknownPath), { recursive: true });
  await writeFile(unknownPath, PHOTO.file);
  const files = listMediaFiles(backend);
  const { memoryId } = await storeFile(PHOTO.kind, PHOTO.file);
  await backend.database.deleteFrom('memories').where('id', '=', memoryId).execute();

  await Promise.all([runCleanupJob(2 * HOUR_MS), runCleanupJob(2 * HOUR_MS)]);
  assert.deepEqual(listMediaFiles(backend), files);
  await rm(unknownPath);
});

test('killing the backend during uploads loses nothing that it acknowledged', async () => {
  const initialFileCount = listMediaFiles(backend).length;
  const backendProcess = await startBackendProcess(backend);
  const client = backendProcess.connectAs(owner);
  const drafts = await Promise.all(Array.from({ length: 24 }, () => createDraft(owner)));
  await startPartialUpload(backendProcess.url, drafts[0].id);

  const acknowledgedIds = new Set();
  await Promise.allSettled(
    drafts.map(async ({ id }) => {
      await expectSuccess(uploadMedia(client, id, { ...PHOTO, id }));
      if (acknowledgedIds.add(id).size === 5) await backendProcess.kill('SIGKILL');
    }),
  );
  assert.equal(backendProcess.child.signalCode, 'SIGKILL');
  assert.notDeepEqual(listTemporaryFiles(), []);
  await runCleanupJob(2 * HOUR_MS);

  for (const { id } of drafts) {
    const { status, body: item } = await uploadMedia(owner, id, { ...PHOTO, id });
    if (acknowledgedIds.has(id)) assert.equal(status, 200);
    assert.equal((await expectSuccess(backend.visitor.get(item.url))).length, item.sizeBytes);
    await expectSuccess(backend.visitor.get(item.thumbnailUrl));
  }
  // The first run skips a row that a transaction of the killed process still locks.
  await runCleanupJob(2 * HOUR_MS);
  assert.equal(listMediaFiles(backend).length, initialFileCount + 2 * drafts.length);
});
