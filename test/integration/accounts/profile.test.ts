import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createSignInCode } from '../../../backend/src/auth/signInCodes';
import { expectError, expectSuccess } from '../../support/httpClient';
import { listMediaFiles } from '../../support/mediaFiles';
import {
  createJpeg,
  createMemoryInStatus,
  listNearby,
  signInRoles,
} from '../../support/memoryActions';
import { startTestBackend } from '../../support/testBackend';

let backend;
before(async () => (backend = await startTestBackend()));
after(() => backend?.stop());

test('PATCH /me changes the display name and nothing else', async () => {
  const client = await backend.signIn();
  const update = { displayName: ' Zoe\u0308 ', isModerator: true, email: 'other@example.org' };
  const expectedProfile = { ...client.profile, displayName: 'Zoë' };
  assert.deepEqual(await expectSuccess(client.patch('/me', update)), expectedProfile);
  for (const displayName of ['x', 'x'.repeat(41), null]) {
    await expectError(client.patch('/me', { displayName }), 400, 'invalid_input');
  }
  assert.deepEqual(await expectSuccess(client.get('/me')), expectedProfile);
});

test('DELETE /me removes the sessions, codes, memories and files of that profile only', async () => {
  const { owner, otherUser, moderator, visitor } = await signInRoles(backend);
  const media = [{ kind: 'image', file: await createJpeg() }];
  const retained = await createMemoryInStatus({ owner: otherUser, moderator }, 'active', { media });
  const retainedFiles = listMediaFiles(backend);
  await createMemoryInStatus({ owner, moderator }, 'active', { media });
  await createMemoryInStatus({ owner, moderator }, 'pending', { media });
  const code = await createSignInCode(backend.dependencies, owner.profile.email);

  assert.equal((await owner.delete('/me')).status, 204);
  assert.deepEqual(listMediaFiles(backend), retainedFiles);
  await expectError(owner.get('/me'), 401, 'unauthenticated');
  await expectError(visitor.post('/auth/verify', { code }), 401, 'link_expired');
  assert.deepEqual(await expectSuccess(moderator.get('/moderation/pending')), []);
  const nearbyIds = (await listNearby(visitor)).map(({ id }) => id);
  assert.deepEqual(nearbyIds, [retained.id]);
});

test('the decisions of a deleted moderator stand, without the name', async () => {
  const roles = await signInRoles(backend);
  const { id } = await createMemoryInStatus(roles, 'active');
  await expectSuccess(roles.moderator.delete('/me'));

  const { moderator } = await signInRoles(backend);
  const history = await expectSuccess(moderator.get(`/memories/${id}/history`));
  assert.deepEqual([history[1].toStatus, history[1].moderatorName], ['active', null]);
  await expectSuccess(roles.visitor.get(`/memories/${id}`));
});
