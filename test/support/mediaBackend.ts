import assert from 'node:assert/strict';
import { after } from 'node:test';

import { ERROR_STATUS_BY_CODE } from '@thenabouts/domain';

import { expectError, expectSuccess } from './httpClient';
import { listMediaFiles } from './mediaFiles';
import { createDraft, uploadMedia } from './memoryActions';
import { startTestBackend } from './testBackend';

/** Starts one backend for a file of media tests, with an owner and a moderator. */
export async function setUpMediaBackend() {
  const backend = await startTestBackend();
  after(backend.stop);
  const owner = await backend.signIn();
  const getMemory = (id) => expectSuccess(owner.get(`/memories/${id}`));

  /** Asserts that `sendRequest` fails with `code` and changes neither the memory nor the disk. */
  async function expectNoChange(memoryId, sendRequest, code) {
    const readState = async () => [(await getMemory(memoryId)).revision, listMediaFiles(backend)];
    const initialState = await readState();
    const message = await expectError(sendRequest(), ERROR_STATUS_BY_CODE[code], code);
    assert.deepEqual(await readState(), initialState);
    return message;
  }

  return {
    backend,
    owner,
    moderator: await backend.signIn({ isModerator: true }),
    getMemory,
    expectNoChange,
    /** Uploads to a new draft, and returns the item with the bytes that its URL serves. */
    async storeFile(kind, file, fileName) {
      const { id } = await createDraft(owner);
      const item = await expectSuccess(uploadMedia(owner, id, { kind, file, fileName }));
      const { headers, body: bytes } = await backend.visitor.get(item.url);
      assert.equal(headers.get('content-type'), item.mimeType);
      assert.equal(bytes.length, item.sizeBytes);
      return { ...item, bytes };
    },
    /** Uploads to a new draft, and returns the message of the expected refusal. */
    async expectRefusal(kind, file, code) {
      const { id } = await createDraft(owner);
      return expectNoChange(id, () => uploadMedia(owner, id, { kind, file }), code);
    },
  };
}
