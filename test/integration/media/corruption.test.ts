import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { expectSuccess } from '../../support/httpClient';
import { setUpMediaBackend } from '../../support/mediaBackend';
import { listMediaFiles, readMediaFixture } from '../../support/mediaFiles';
import { createDraft, createJpeg, uploadMedia } from '../../support/memoryActions';

const { backend, owner } = await setUpMediaBackend();
const { id } = await createDraft(owner);

for (const [format, kind, original, numRuns] of [
  ['JPEG', 'image', await createJpeg(), 20],
  ['HEIC', 'image', readMediaFixture('photo.heic'), 5],
  ['M4A', 'audio', readMediaFixture('tone.m4a'), 20],
  ['MP3', 'audio', readMediaFixture('cover-art.mp3'), 20],
  ['WAV', 'audio', readMediaFixture('tone.wav').subarray(0, 200), 20],
  ['MP4', 'video', readMediaFixture('clip.mp4'), 40],
]) {
  test(`${format} with corrupted bytes is stored or refused, and never causes a 5xx`, async () => {
    const mutation = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1 }), async (mutations) => {
        const file = Buffer.from(original);
        for (const [offset, value] of mutations) file[offset] = value;
        const { status, body } = await uploadMedia(owner, id, { kind, file });
        assert.ok([201, 413, 415].includes(status), `${status}: ${body.message}`);
        if (status === 201) await expectSuccess(owner.delete(`/memories/${id}/media/${body.id}`));
        assert.deepEqual(listMediaFiles(backend), []);
      }),
      { seed: 1, numRuns, unbiased: true },
    );
  });
}
