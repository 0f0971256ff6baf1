import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  getDistanceBand,
  MEDIA_KINDS,
  MEMORY_STATUSES,
  memoryContentSchema,
} from '@thenabouts/domain';

import { SAMPLE_MEMORIES } from '../../dev/seed/sampleMemories';
import { seedSamples } from '../../dev/seed/seedSamples';
import { TEST_LOGINS } from '../../dev/testLogins';
import { DEFAULT_TOWN_CENTER } from '../../dev/town';
import { expectSuccess } from '../support/httpClient';
import { listMediaFiles } from '../support/mediaFiles';
import { listNearby } from '../support/memoryActions';
import { startTestBackend } from '../support/testBackend';

const backend = await startTestBackend();
after(backend.stop);
await seedSamples(backend.dependencies, DEFAULT_TOWN_CENTER);

test('a visitor at the centre finds every distance band and media kind', async () => {
  const nearby = await listNearby(backend.visitor, DEFAULT_TOWN_CENTER);
  const bands = nearby.map(({ distanceM }) => getDistanceBand(distanceM));
  assert.deepEqual(new Set(bands), new Set(['camera', 'walk', 'drive']));
  assert.deepEqual(new Set(nearby.flatMap(({ mediaKinds }) => mediaKinds)), new Set(MEDIA_KINDS));
  assert.equal(new Set(nearby.map(({ lat, lng }) => `${lat},${lng}`)).size, nearby.length - 1);

  const { media } = await expectSuccess(backend.visitor.get(`/memories/${nearby[0].id}`));
  assert.deepEqual(
    media.map(({ kind }) => kind),
    ['image', 'image', 'audio', 'video'],
  );
  for (const { url } of media) await expectSuccess(backend.visitor.get(url));
});

test('the contributor has a valid memory in every status, dated in the past', async () => {
  const contributor = await backend.signIn(TEST_LOGINS.contributor);
  const memories = await expectSuccess(contributor.get('/me/memories'));
  assert.deepEqual(new Set(memories.map(({ status }) => status)), new Set(MEMORY_STATUSES));
  for (const memory of memories) {
    assert.ok(memoryContentSchema.safeParse(memory).success);
    assert.ok(Date.parse(memory.updatedAt) < Date.now() - 3_600_000);
  }
});

test('the moderator has first submissions, a changed resubmission and a report', async () => {
  const moderator = await backend.signIn(TEST_LOGINS.moderator);
  const [resubmitted, ...others] = await expectSuccess(moderator.get('/moderation/pending'));
  assert.equal(others.length, 2);
  const { title, lastReviewedSnapshot } = await expectSuccess(
    moderator.get(`/memories/${resubmitted.id}`),
  );
  assert.notEqual(lastReviewedSnapshot.title, title);
  assert.equal((await expectSuccess(moderator.get('/moderation/reported'))).length, 1);
});

test('seeding again replaces the samples and their files', async () => {
  const fileCount = listMediaFiles(backend).length;
  await seedSamples(backend.dependencies, DEFAULT_TOWN_CENTER);
  const rows = await backend.database.selectFrom('memories').select('id').execute();
  assert.equal(rows.length, SAMPLE_MEMORIES.length);
  assert.equal(listMediaFiles(backend).length, fileCount);
});
