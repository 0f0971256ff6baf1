import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startBackendProcess } from '../../support/backendProcess';
import { expectSuccess } from '../../support/httpClient';
import { waitForEmptyJobQueue } from '../../support/jobQueue';
import { createMemoryInStatus, signInRoles } from '../../support/memoryActions';
import { startReplica } from '../../support/testBackend';
import { createTestEnvironment } from '../../support/testEnvironment';

test('after a kill, decisions stand and their mail arrives, even mail that was being sent', async (context) => {
  const environment = await createTestEnvironment();
  context.after(environment.destroy);
  const { smtp } = environment;
  const backend = await startBackendProcess(environment);
  const roles = await signInRoles(backend);

  // These two jobs occupy both workers, so the process dies holding them and with a third queued.
  smtp.mode = 'stall';
  const { id } = await createMemoryInStatus(roles, 'pending', { title: 'Locked' });
  await smtp.waitForStalledMessage(roles.moderator.profile.email);
  await expectSuccess(roles.moderator.post(`/moderation/${id}/activate`));
  await smtp.waitForStalledMessage(roles.owner.profile.email);
  await createMemoryInStatus(roles, 'pending');
  await createMemoryInStatus(roles, 'rejected', { title: 'Queued' });
  await backend.kill('SIGKILL');

  smtp.mode = 'accept';
  const { visitor } = await startReplica(environment);
  await expectSuccess(visitor.get(`/memories/${id}`));
  await waitForEmptyJobQueue(environment);
  assert.deepEqual(smtp.messages.map(({ subject }) => subject).sort(), [
    'Memories are waiting for review',
    'Your memory is on the map: Locked',
    'Your memory needs a change: Queued',
  ]);
});
